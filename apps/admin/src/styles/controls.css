.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 20px;
  border-radius: 999px;
  font-weight: 600;
  white-space: nowrap;
  transition:
    transform 120ms,
    opacity 120ms;
}
@media (hover: hover) {
  .button:enabled:hover,
  a.button:hover {
    opacity: 0.88;
  }
}
.button:active {
  transform: scale(0.97);
}
.button:disabled {
  opacity: 0.45;
  cursor: default;
}
.button.primary {
  background: var(--text);
  color: var(--background);
}
.button.secondary {
  background: var(--fill);
  color: var(--text);
}
.button.danger {
  background: var(--danger);
  color: var(--background);
}
.button.text {
  min-width: 44px;
  padding: 0;
  color: var(--accent);
}
.button.round {
  width: 44px;
  padding: 0;
}
.spinning {
  animation: spin 900ms linear infinite;
}
@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}

.field {
  display: flex;
  flex-direction: column;
  gap: 8px;
}
.field > p {
  margin-top: -2px;
}
.field > label,
legend {
  padding: 0;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 500;
}
legend {
  margin-bottom: 8px;
}
/* A smaller font makes iOS zoom in on focus. */
input,
textarea,
select {
  width: 100%;
  min-height: 50px;
  padding: 12px 16px;
  border: 1px solid var(--input-border);
  border-radius: 14px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-size: 1rem;
}
textarea {
  min-height: 138px;
  max-height: 360px;
  resize: none;
  field-sizing: content;
}
::placeholder {
  color: var(--text-tertiary);
}
:is(input, textarea, select):focus-visible {
  border-color: var(--accent);
  outline-width: 1px;
  outline-offset: 0;
}
[aria-invalid="true"],
[aria-invalid="true"]:focus-visible {
  border-color: var(--danger);
  outline-color: var(--danger);
}
.password,
.search {
  position: relative;
}
.password input {
  padding-right: 50px;
}
.password button {
  position: absolute;
  inset: 0 0 0 auto;
  display: grid;
  place-items: center;
  width: 50px;
  border-radius: 14px;
  color: var(--text-secondary);
}
.search svg {
  position: absolute;
  inset: 12px auto auto 14px;
  color: var(--text-secondary);
  pointer-events: none;
}
.search input {
  min-height: 44px;
  padding: 0 16px 0 44px;
  border-color: transparent;
  border-radius: 999px;
  background: var(--fill);
  appearance: none;
}
.search ::placeholder {
  color: var(--text-secondary);
}
.search ::-webkit-search-cancel-button,
::-webkit-inner-spin-button {
  display: none;
}
select {
  padding-right: 40px;
  background: var(--chevron) no-repeat right 12px center / 18px var(--surface);
  text-overflow: ellipsis;
  appearance: none;
  cursor: pointer;
}
.pair select {
  min-height: 44px;
  padding: 0 30px 0 10px;
  background-position: right 8px center;
  font-size: 0.875rem;
}
.error,
.warning {
  display: flex;
  gap: 6px;
  color: var(--danger);
  font-size: 0.8125rem;
  font-weight: 500;
}
.warning {
  color: var(--accent);
  overflow-wrap: anywhere;
}
.error svg,
.warning svg {
  width: 16px;
  height: 18px;
}

.toast {
  position: fixed;
  inset: auto var(--gutter) 24px;
  z-index: 3;
  width: fit-content;
  margin-inline: auto;
  padding: 14px 18px;
  border-radius: 16px;
  background: var(--surface-raised);
  box-shadow: 0 8px 28px rgb(0 0 0 / 30%);
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.chip {
  position: relative;
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 40px;
  padding: 0 14px;
  border-radius: 999px;
  background: var(--fill);
  font-size: 0.875rem;
  font-weight: 500;
}
.chip svg {
  width: 16px;
}
.chip input {
  position: absolute;
  inset: -2px 0;
  height: auto;
  min-height: 0;
  opacity: 0;
  cursor: pointer;
}
.chip:active {
  transform: scale(0.97);
}
.chip:has(:checked) {
  background: var(--text);
  color: var(--background);
}
.chip:has(:focus-visible) {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.switch {
  display: flex;
  align-items: center;
  gap: 16px;
  min-height: 48px;
  padding-block: 4px;
  font-weight: 500;
  cursor: pointer;
}
.switch input {
  flex: none;
  width: 50px;
  min-height: 30px;
  padding: 3px;
  border: 0;
  border-radius: 999px;
  background: var(--input-border);
  appearance: none;
  cursor: pointer;
  transition: background 160ms;
}
.switch input::before {
  content: "";
  display: block;
  width: 24px;
  height: 24px;
  border-radius: 50%;
  background: white;
  transition: transform 160ms;
}
.switch input:checked {
  background: var(--accent);
}
.switch input:checked::before {
  transform: translateX(20px);
}
.switches {
  padding: 4px 16px;
}

progress {
  display: block;
  width: 100%;
  height: 4px;
  margin-top: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 2px;
  background: var(--fill);
  appearance: none;
}
progress::-webkit-progress-bar {
  background: none;
}
progress::-webkit-progress-value {
  background: var(--accent);
  transition: width 400ms;
}
progress::-moz-progress-bar {
  background: var(--accent);
}
.pagination {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 16px;
  margin-top: 12px;
}

@media (max-width: 759px) {
  .row .wide-only {
    display: none;
  }
  .row .button:has(.wide-only) {
    width: 44px;
    padding: 0;
  }
}
