const DRAG_THRESHOLD = 8;
const SWIPE_DISTANCE = 40;

export interface GestureListener {
  /** `x` is measured from the left edge of the page's viewport. */
  onTap: (x: number) => void;
  onLink: (href: string) => void;
  onDrag: (offset: number) => void;
  /** `side` is where the new page comes from. */
  onSwipe: (side: "left" | "right") => void;
}

/** Listens in the page's own document or in a section's; events don't cross frames. */
export function listenForGestures(document: Document, listener: GestureListener): void {
  const hasSelection = (): boolean => document.getSelection()?.isCollapsed === false;
  let touchStart: Touch | undefined;
  let dragOffset = 0;

  document.addEventListener("click", (event) => {
    const link = (event.target as Element).closest("a[*|href], area[href]");
    if (link) {
      event.preventDefault();
      return listener.onLink(link.getAttribute("href") ?? link.getAttribute("xlink:href") ?? "");
    }
    if (hasSelection()) return;
    const frame = document.defaultView === window ? null : document.defaultView?.frameElement;
    const bounds = frame?.getBoundingClientRect();
    listener.onTap(
      frame && bounds ? bounds.left + (event.clientX * bounds.width) / frame.clientWidth : event.clientX,
    );
  });

  document.addEventListener("touchstart", ({ touches }) => {
    touchStart = touches.length === 1 ? touches[0] : undefined;
  });

  // Screen coordinates, since the frame moves with the finger.
  document.addEventListener("touchmove", ({ touches: [touch] }) => {
    if (!touch || !touchStart || hasSelection()) return;
    const [x, y] = [touch.screenX - touchStart.screenX, touch.screenY - touchStart.screenY];
    if (dragOffset === 0 && (Math.abs(x) < DRAG_THRESHOLD || Math.abs(x) < Math.abs(y))) return;
    dragOffset = x;
    listener.onDrag(x);
  });

  function endTouch({ type }: Event): void {
    if (type === "touchend" && Math.abs(dragOffset) >= SWIPE_DISTANCE)
      listener.onSwipe(dragOffset < 0 ? "right" : "left");
    else if (dragOffset !== 0) listener.onDrag(0);
    dragOffset = 0;
  }
  document.addEventListener("touchend", endTouch);
  document.addEventListener("touchcancel", endTouch);
}
