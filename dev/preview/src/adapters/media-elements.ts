/**
 * Chromium rejects play() with an AbortError when a pause or a new source interrupts it, and Expo's web
 * players leave that promise unhandled. A native player reports nothing in the same case.
 */
export function ignoreInterruptedPlayback(): void {
  // eslint-disable-next-line @typescript-eslint/unbound-method -- called with an explicit `this` below
  const originalPlay = HTMLMediaElement.prototype.play;
  HTMLMediaElement.prototype.play = function play() {
    return originalPlay.call(this).catch((error: DOMException) => {
      if (error.name !== "AbortError") throw error;
    });
  };
}
