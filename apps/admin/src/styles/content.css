.card {
  overflow: hidden;
  border-radius: 16px;
  background: var(--surface);
}
.row {
  position: relative;
  display: flex;
  align-items: center;
  gap: 14px;
  width: 100%;
  min-height: 52px;
  padding: 12px 16px;
}
.row + .row {
  border-top: 1px solid var(--hairline);
}
.row > svg,
.row > .actions > svg {
  color: var(--text-tertiary);
}
.row-link,
.row-title:not(.clamped) {
  display: block;
}
.row-title {
  font-weight: 500;
}
/* The link covers its row, and the row's buttons lie above it. */
.row-link::after {
  content: "";
  position: absolute;
  inset: 0;
}
.row .button {
  position: relative;
}
.row:has(.row-link:hover),
button.row:hover {
  background: color-mix(in srgb, var(--fill) 45%, transparent);
}
.row:has(.row-link:active),
button.row:active {
  background: var(--fill);
}
.row-link:focus-visible {
  outline: none;
}
.row-link:focus-visible::after,
button.row:focus-visible {
  border-radius: 16px;
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}
.row.pair {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  padding-block: 6px;
}
.row.pair:not(.overline) {
  font-size: 0.875rem;
}
.row.pair.overline {
  min-height: 40px;
}
.join {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 20px;
  padding: 20px;
}
.join > svg {
  width: 164px;
  height: 164px;
  border-radius: 12px;
}
.join > .grow {
  flex-basis: 240px;
  gap: 12px;
}
/* Where the text wraps below the code. */
.centered .join {
  text-align: center;
}
@media (max-width: 503px) {
  .join {
    text-align: center;
  }
}
.address {
  font-size: 1.125rem;
  font-weight: 600;
  user-select: all;
}
.panel,
.note {
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding: 16px;
}
.panel > .actions {
  flex-wrap: wrap;
  margin-top: auto;
}
.panel > .actions > .button:not(.round) {
  padding-inline: 14px;
}
.panel > .actions > :first-child {
  flex: 1;
}
.note code {
  padding: 12px 14px;
  border-radius: 10px;
  background: var(--background);
  font-size: 0.875rem;
}
.bullets {
  display: grid;
  gap: 4px;
  padding-left: 20px;
  color: var(--text);
  list-style: disc;
}

.tile,
.cover,
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  overflow: hidden;
}
.tile {
  width: 44px;
  height: 44px;
  border-radius: 12px;
  background: var(--surface-raised);
  color: var(--accent);
}
.cover {
  position: relative;
  width: 44px;
  aspect-ratio: 2 / 3;
  border-radius: 6px;
  background: var(--surface-raised);
  color: var(--text-tertiary);
}
.cover[data-shape="square"] {
  aspect-ratio: 1;
}
.cover[data-shape="wide"] {
  width: 72px;
  aspect-ratio: 16 / 9;
}
.cover img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.cover.large {
  width: 100%;
  border-radius: 8px;
}
.cover.large img {
  object-fit: contain;
}
.artwork-editor {
  width: 200px;
  margin: 0 auto;
}
.avatar {
  width: 40px;
  height: 40px;
  border-radius: 50%;
  background: linear-gradient(140deg, #f6b873, #dd7f3b);
  color: #1b1816;
  font: 400 1.375rem/1 var(--serif);
  text-transform: uppercase;
}
.avatar.member {
  background: linear-gradient(140deg, #94d0c6, #4c9aa0);
}

.status {
  display: flex;
  align-items: baseline;
  gap: 7px;
  margin-top: 3px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-variant-numeric: tabular-nums;
}
.status::before {
  content: "";
  flex: none;
  width: 7px;
  height: 7px;
  border-radius: 50%;
  background: var(--tone, var(--text-tertiary));
}
.status.success {
  --tone: var(--success);
}
.status.info {
  --tone: var(--info);
}
.status.accent {
  --tone: var(--accent);
}
.status.danger {
  --tone: var(--danger);
  color: var(--danger);
}

@media (max-width: 359px) {
  .row:has(> .actions) > .tile,
  .panel > .actions > .button:not(.round) svg {
    display: none;
  }
}
