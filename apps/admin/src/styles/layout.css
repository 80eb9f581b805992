.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
form.stack {
  gap: 20px;
}
.grow {
  flex: 1;
  min-width: 0;
}
.actions {
  display: flex;
  align-items: center;
  gap: 8px;
}
.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(300px, 100%), 1fr));
  gap: 12px;
}
.columns {
  display: grid;
  gap: 32px;
}
footer {
  display: grid;
  gap: 12px;
  padding-top: 8px;
}
footer > .actions {
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: 12px;
}
footer > .actions > .button {
  flex: 1;
  min-height: 50px;
  padding-inline: 14px;
}
footer > .actions + .status {
  justify-self: center;
}
.buttons {
  gap: 12px;
}
.buttons .button {
  min-height: 50px;
}

.logo {
  display: flex;
  align-items: center;
  gap: 10px;
  font: 400 1.75rem/1 var(--serif);
}
.logo svg {
  width: 27px;
  height: 27px;
  fill: currentColor;
}
.logo circle {
  fill: var(--logo-accent);
}
.account {
  display: flex;
  align-items: center;
  gap: 12px;
}

/* A phone has text tabs along the top, and a wider screen the app's sidebar. */
.shell aside {
  position: sticky;
  top: 0;
  z-index: 2;
  border-bottom: 1px solid var(--hairline);
  background: var(--background);
}
.shell aside > :not(nav),
.shell aside nav svg {
  display: none;
}
.shell aside nav {
  display: flex;
  gap: 17px;
  padding: 0 var(--gutter);
  overflow-x: auto;
  scrollbar-width: none;
}
.shell aside nav a {
  display: flex;
  flex: none;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  color: var(--text-secondary);
  font-weight: 500;
}
.shell aside nav a[aria-current] {
  color: var(--text);
  font-weight: 600;
  box-shadow: inset 0 -2px var(--accent);
}

.page {
  display: flex;
  flex-direction: column;
  gap: 24px;
  max-width: 920px;
  margin: 0 auto;
  padding: 24px var(--gutter) 48px;
}
.page > header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px 16px;
  min-height: 46px;
}
.page > header .actions {
  flex-wrap: wrap;
}
/* A title that a file gave can be a paragraph long. */
h1,
dialog h2 {
  display: -webkit-box;
  overflow: hidden;
  padding-bottom: 0.08em;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}
.page > header p {
  flex-basis: 100%;
  padding-right: max(0px, 100% - 620px);
}
.back {
  display: flex;
  align-items: center;
  align-self: start;
  gap: 2px;
  min-height: 44px;
  margin: -16px 0 -24px -6px;
  color: var(--accent);
  font-weight: 500;
}
section > header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 20px;
  margin-bottom: 8px;
}

.centered {
  min-height: 100dvh;
  padding: clamp(32px, 9vh, 96px) var(--gutter) 48px;
  background: linear-gradient(var(--glow), var(--background) 420px);
}
.centered > .stack {
  max-width: 440px;
  margin: 0 auto;
  gap: 24px;
}
.centered > .stack > header {
  display: grid;
  gap: 8px;
  margin-top: 16px;
}

@media (max-width: 359px) {
  :root {
    --gutter: 16px;
  }
}
@media (min-width: 760px) {
  :root {
    --gutter: 32px;
  }
  .shell {
    display: grid;
    grid-template-columns: 232px minmax(0, 1fr);
  }
  .shell aside {
    display: flex;
    flex-direction: column;
    gap: 24px;
    height: 100dvh;
    padding: 32px 14px 20px;
    border-right: 1px solid var(--hairline);
    border-bottom: 0;
    background: color-mix(in srgb, var(--surface) 55%, var(--background));
  }
  .shell aside > :not(nav) {
    display: flex;
    padding: 0 10px;
  }
  .shell aside nav {
    flex: 1;
    flex-direction: column;
    gap: 2px;
    padding: 0;
  }
  .shell aside nav svg {
    display: block;
  }
  .shell aside nav a {
    min-height: 44px;
    padding: 0 14px;
    border-radius: 12px;
    outline-offset: -2px;
  }
  .shell aside nav a:hover {
    color: var(--text);
  }
  .shell aside nav a[aria-current] {
    background: var(--fill);
    box-shadow: none;
  }
  .shell aside nav a[aria-current] svg {
    color: var(--accent);
  }
  .page {
    padding-top: 44px;
  }
  .columns {
    grid-template-columns: 200px 1fr;
  }
  .page footer > .actions > .button {
    flex: none;
    min-width: 120px;
    padding-inline: 20px;
  }
  :is(section, .columns) > form > footer > .actions {
    order: -1;
  }
  section > form > footer,
  .columns > form > footer {
    display: flex;
    flex-direction: row-reverse;
    align-items: center;
    gap: 16px;
  }
}
