import type { Remote, RemoteKey } from "@mantel/mobile/src/platform/remote-types";
import { router } from "expo-router";
import { BrowserFocusGuide, moveFocus, requestFocus } from "./focus-engine";

const REMOTE_KEYS: Record<string, RemoteKey | undefined> = {
  ArrowUp: "up",
  ArrowDown: "down",
  ArrowLeft: "left",
  ArrowRight: "right",
  MediaPlayPause: "playPause",
  " ": "playPause",
};

/** A text field keeps the space bar, and left and right until the caret reaches its end. */
function isEditingKey(key: RemoteKey, target: EventTarget | null): boolean {
  if (!(target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement)) return false;
  if (key === "left") return target.selectionStart !== 0;
  if (key === "right") return target.selectionEnd !== target.value.length;
  return key === "playPause";
}

/** Arrows move focus, Space is play/pause and Escape is Back. react-native-web makes Enter press a control. */
export function createKeyboardRemote(): Remote {
  const keyListeners = new Set<(key: RemoteKey) => void>();
  const backListeners = new Set<() => boolean>();

  /** On a television, the router has its own Back listener, which runs last. */
  function handleBack(): void {
    const isConsumed = [...backListeners].reverse().some((listener) => listener());
    if (!isConsumed && router.canGoBack()) router.back();
  }

  function handleKeyDown(event: KeyboardEvent): void {
    const key = REMOTE_KEYS[event.key];
    if (key ? isEditingKey(key, event.target) : event.key !== "Escape") return;
    event.preventDefault();
    event.stopPropagation();
    if (!key) return handleBack();
    // Listeners run after the move, as on Android TV, which reports a key when it is released.
    if (key !== "playPause") moveFocus(key);
    for (const listener of [...keyListeners]) listener(key);
  }
  window.addEventListener("keydown", handleKeyDown, { capture: true });

  return {
    FocusGuide: BrowserFocusGuide,
    requestFocus: (view) => view instanceof HTMLElement && requestFocus(view),
    addKeyListener(listener) {
      keyListeners.add(listener);
      return () => keyListeners.delete(listener);
    },
    addBackListener(listener) {
      backListeners.add(listener);
      return () => backListeners.delete(listener);
    },
  };
}
