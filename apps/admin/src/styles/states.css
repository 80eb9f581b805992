.empty {
  display: grid;
  justify-items: center;
  gap: 10px;
  padding: 48px 0;
  text-align: center;
}
:is(#root, main) > .empty {
  padding: 22dvh var(--gutter) 48px;
}
/* A page can have several sections, so the failure of one is a single row. */
section > .empty {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 12px 12px 12px 16px;
  border-radius: 16px;
  background: var(--surface);
  text-align: start;
}
section > .empty > :is(.shelf, h2) {
  display: none;
}
section > .empty > p {
  margin: 0;
  color: var(--danger);
}
section > .empty > .button.primary {
  background: var(--fill);
  color: var(--text);
}
.empty h2 {
  margin-top: 32px;
  font-size: 2rem;
}
.empty > p {
  max-width: 320px;
  margin-bottom: 12px;
}
.shelf {
  position: relative;
  display: flex;
  align-items: end;
  justify-content: center;
  gap: 6px;
  width: 220px;
  border-bottom: 7px solid var(--shelf);
  border-radius: 0 0 3px 3px;
  color: var(--accent);
}
/* The two brackets below the board. */
.shelf::after {
  content: "";
  position: absolute;
  inset: calc(100% + 7px) 30px auto;
  height: 11px;
  border-inline: 6px solid var(--shelf);
  opacity: 0.6;
}
.shelf.failure {
  color: var(--danger);
}
.shelf span {
  display: grid;
  place-items: center;
  width: 68px;
  height: 96px;
  border-radius: 7px 7px 2px 2px;
  background: linear-gradient(
    150deg,
    var(--surface-raised),
    color-mix(in srgb, var(--surface-raised) 45%, var(--background))
  );
  box-shadow: inset 0 0 0 1px var(--hairline);
}
.shelf span:nth-child(2) {
  width: 20px;
  height: 80px;
}
.shelf span:nth-child(3) {
  width: 58px;
  height: 58px;
}
.shelf svg {
  width: 26px;
  height: 26px;
}

/* It stays invisible for a fast response, and then pulses. */
.skeleton {
  animation:
    appear 200ms 150ms backwards,
    pulse 900ms 350ms infinite alternate;
}
#root > .skeleton {
  display: none;
}
.skeleton .tile,
.skeleton > header,
.skeleton .grow::before,
.skeleton .grow::after {
  background: var(--fill);
}
.skeleton > header {
  width: 220px;
  border-radius: 10px;
}
.skeleton .grow::before,
.skeleton .grow::after {
  content: "";
  display: block;
  width: min(45%, 200px);
  height: 11px;
  border-radius: 6px;
}
.skeleton .grow::after {
  width: min(75%, 340px);
  margin-top: 10px;
}
.skeleton.line .grow::after {
  display: none;
}
.skeleton:not(.line) .row {
  min-height: 84px;
}
.skeleton.cards .row {
  padding-bottom: 68px;
  min-height: 136px;
  border: 0;
  border-radius: 16px;
  background: var(--surface);
}
@keyframes appear {
  from {
    opacity: 0;
  }
}
@keyframes pulse {
  to {
    opacity: 0.6;
  }
}
