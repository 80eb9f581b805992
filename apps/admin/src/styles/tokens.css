/* The app's colours and type; see LOOK.md. */
:root {
  --background: #0c0b0d;
  --surface: #19171b;
  --surface-raised: #27242a;
  --text: #f6f2ec;
  --text-secondary: #bdb6b0;
  --text-tertiary: #98918c;
  --accent: #f4b266;
  --success: #7fd1a0;
  --danger: #ff948a;
  --info: #8dbcf5;
  --input-border: #706a70;
  --fill: rgb(255 255 255 / 11%);
  --hairline: rgb(255 255 255 / 9%);
  --glow: #3a2610;
  --serif: "Instrument Serif", Georgia, serif;
  --gutter: 20px;
}
@media (prefers-color-scheme: light) {
  :root {
    --background: #f8f5f0;
    --surface: #ffffff;
    --surface-raised: #ece7df;
    --text: #1b1816;
    --text-secondary: #57504a;
    --text-tertiary: #6b645d;
    --accent: #9a4a05;
    --success: #1b6b40;
    --danger: #b3261e;
    --info: #1c5ba6;
    --input-border: #857d75;
    --fill: rgb(27 24 22 / 7%);
    --hairline: rgb(27 24 22 / 10%);
    --glow: #f6e2c6;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    400 0.9375rem/1.4 "Inter Variable",
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-font-smoothing: antialiased;
}
h1,
h2 {
  font: 400 1.75rem/1.1 var(--serif);
}
h1 {
  font-size: 2.625rem;
}
ul,
fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
  list-style: none;
}
a,
button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: start;
  text-decoration: none;
  cursor: pointer;
}
svg {
  flex: none;
  width: 20px;
  height: 20px;
  stroke-width: 1.9;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
.secondary {
  color: var(--text-secondary);
}
.hint {
  display: block;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 400;
}
.overline {
  color: var(--text-secondary);
  font:
    600 0.6875rem/1.3 "Inter Variable",
    system-ui,
    sans-serif;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}
@media (prefers-reduced-motion: reduce) {
  *,
  ::before,
  ::backdrop {
    animation-duration: 0s !important;
    transition: none !important;
  }
}
