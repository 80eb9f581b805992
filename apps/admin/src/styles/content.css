.card {
  overflow: hidden;
  border-radius: 16px;
  background: var(--surface);
}
dialog .card {
  background: color-mix(in srgb, var(--fill) 55%, transparent);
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
.row.pair > * {
  flex: 1;
  min-width: 0;
}
.row.pair {
  padding-block: 6px;
}
.row.address {
  font-size: 1.125rem;
  font-weight: 600;
  user-select: all;
}
.directories {
  height: min(300px, 38dvh);
  overflow-y: auto;
}
.panel,
.note {
  display: grid;
  gap: 16px;
  padding: 16px;
}
.panel > .actions {
  align-self: end;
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
  width: 44px;
  height: 60px;
  border-radius: 6px;
  background: var(--surface-raised);
  color: var(--text-tertiary);
}
.cover img {
  width: 44px;
  height: 60px;
  object-fit: cover;
}
.cover.large {
  width: 100%;
  height: auto;
  min-height: 120px;
  border-radius: 8px;
}
.cover.large img {
  width: 100%;
  height: auto;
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

.empty {
  display: grid;
  justify-items: center;
  gap: 10px;
  padding: 48px 20px;
  text-align: center;
}
.empty h2 {
  margin-top: 24px;
  font-size: 2rem;
}
.empty p {
  max-width: 320px;
  margin-bottom: 12px;
}
.shelf {
  display: flex;
  justify-content: center;
  width: 210px;
  border-bottom: 7px solid color-mix(in srgb, var(--accent) 16%, var(--surface-raised));
  border-radius: 0 0 3px 3px;
  color: var(--accent);
}
.shelf.failure {
  color: var(--danger);
}
.shelf span {
  display: grid;
  place-items: center;
  width: 84px;
  height: 84px;
  border-radius: 8px 8px 2px 2px;
  background: linear-gradient(150deg, var(--surface-raised), var(--surface));
}
.shelf svg {
  width: 28px;
  height: 28px;
}

.skeleton {
  height: 160px;
  border-radius: 16px;
  background: var(--surface);
  animation: appear 200ms 150ms backwards;
}
#root > .skeleton {
  display: none;
}
@keyframes appear {
  from {
    opacity: 0;
  }
}
