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
  --logo-accent: #f4b266;
  --shelf: #3a3028;
  --chevron: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='%23857d75' stroke-width='2' stroke-linecap='round' stroke-linejoin='round'%3E%3Cpath d='m6 9 6 6 6-6'/%3E%3C/svg%3E");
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
    --logo-accent: #de8a3c;
    --shelf: #d9c7ae;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
/* A scrollbar that comes and goes would move the page sideways. */
html:has(.shell) {
  overflow-y: scroll;
}
html {
  scrollbar-color: var(--input-border) transparent;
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
  -webkit-tap-highlight-color: transparent;
}
h1,
h2 {
  font: 400 1.75rem/1.1 var(--serif);
}
h1 {
  font-size: clamp(2rem, 10vw, 2.625rem);
}
p {
  text-wrap: pretty;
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
.clamped {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
.single-line {
  display: block;
  min-height: 1lh;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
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
