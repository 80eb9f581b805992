import { BackHandler, Platform, TVEventControl, TVEventHandler, TVFocusGuideView } from "react-native";
import type { Remote, RemoteKey } from "./remote-types";

const KEY_ACTION_DOWN = 0;
const KEY_ACTION_UP = 1;
const REPEAT_INTERVAL_MS = 120;

const KEYS_BY_EVENT_TYPE: Record<string, RemoteKey | undefined> = {
  up: "up",
  down: "down",
  left: "left",
  right: "right",
  swipeUp: "up",
  swipeDown: "down",
  swipeLeft: "left",
  swipeRight: "right",
  // Android also delivers this key to the player's media session, so handling it would toggle twice.
  playPause: Platform.OS === "ios" ? "playPause" : undefined,
};

/** Both systems report a held key once when the hold begins and once when it ends. */
const HELD_KEYS_BY_EVENT_TYPE: Record<string, RemoteKey | undefined> = {
  longUp: "up",
  longDown: "down",
  longLeft: "left",
  longRight: "right",
};

function addKeyListener(listener: (key: RemoteKey) => void): () => void {
  let repeatTimer: ReturnType<typeof setInterval> | undefined;
  const subscription = TVEventHandler.addListener(({ eventType, eventKeyAction }) => {
    const heldKey = HELD_KEYS_BY_EVENT_TYPE[eventType];
    const key = KEYS_BY_EVENT_TYPE[eventType];
    if (key || eventKeyAction === KEY_ACTION_UP) clearInterval(repeatTimer);
    if (key) listener(key);
    if (heldKey && eventKeyAction === KEY_ACTION_DOWN) {
      clearInterval(repeatTimer);
      repeatTimer = setInterval(() => listener(heldKey), REPEAT_INTERVAL_MS);
    }
  });
  return () => {
    clearInterval(repeatTimer);
    subscription?.remove();
  };
}

export function createNativeRemote(): Remote {
  let backListenerCount = 0;

  /** tvOS sends Menu to `BackHandler` only while it is enabled, and leaves the app only while it is disabled. */
  function addBackListener(listener: () => boolean): () => void {
    const subscription = BackHandler.addEventListener("hardwareBackPress", listener);
    if (backListenerCount++ === 0) TVEventControl.enableTVMenuKey();
    return () => {
      subscription.remove();
      if (--backListenerCount === 0) TVEventControl.disableTVMenuKey();
    };
  }

  return {
    FocusGuide: TVFocusGuideView,
    requestFocus: (view) => view.requestTVFocus(),
    addKeyListener,
    addBackListener,
  };
}
