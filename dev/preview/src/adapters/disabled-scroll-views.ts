/**
 * On a phone, a scroll view with `scrollEnabled={false}` leaves a touch to other gestures. Gesture Handler's web
 * handler claims it after 15 points regardless, so this cancels that handler's touch, and no other's.
 */
export function releaseTouchesOfDisabledScrollViews(): void {
  function cancelScrollHandler(event: PointerEvent): void {
    // Gesture Handler sets this style on the views that it wraps.
    const scrollView = (event.target as Element).closest('[style*="touch-action: auto"]');
    if (!scrollView) return;
    const { overflowX, overflowY } = getComputedStyle(scrollView);
    if (overflowX !== "hidden" || overflowY !== "hidden") return;
    const { pointerId, pointerType } = event;
    scrollView.dispatchEvent(new PointerEvent("pointercancel", { pointerId, pointerType }));
  }
  document.body.addEventListener("pointermove", cancelScrollHandler, { capture: true });
}
