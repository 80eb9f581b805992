import type { Device, Insets } from "./devices";

// A page can't set env(safe-area-inset-*), so this overrides the padding of the element that measures them.
function createInsetRule(orientation: string, { top, right, bottom, left }: Insets): string {
  return `@media (orientation: ${orientation}) {
    body > [style*="safe-area-inset"] { padding: ${top}px ${right}px ${bottom}px ${left}px !important; }
  }`;
}

/** A device reports every resize. In a browser, the frame is measured only when the insets' transition ends. */
function remeasureSafeArea(): void {
  for (const element of document.querySelectorAll('body > [style*="safe-area-inset"]')) {
    element.dispatchEvent(new Event("webkitTransitionEnd"));
  }
}

/** Gives the page the safe-area insets of `device`, and removes decoration that only a browser draws. */
export function applyDeviceStyles(device: Device): void {
  const styleElement = document.createElement("style");
  styleElement.textContent = `
    ${createInsetRule("portrait", device.portraitInsets)}
    ${createInsetRule("landscape", device.landscapeInsets)}
    /* A covered screen keeps its size on a phone; at zero size, a list would lose its scroll position. */
    [aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }
    /* A browser would take the touch for scrolling and cancel the drag. */
    [data-testid^="drag-handle"] { touch-action: none; }
    * { scrollbar-width: none; -webkit-font-smoothing: antialiased; }
    input, textarea${device.formFactor === "tv" ? ", :focus" : ""} { outline: none; }
  `;
  document.head.append(styleElement);
  window.addEventListener("resize", remeasureSafeArea);
}
