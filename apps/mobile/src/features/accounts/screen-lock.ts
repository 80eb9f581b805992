import { atom } from "jotai";
import { AppState } from "react-native";
import { activeStoresAtom } from "../../data/session";
import type { Store } from "../../data/storage";

const LOCK_TIMEOUT_MS = 5 * 60_000;

/** True while the active account waits for its PIN. Its screens stay mounted, and its audio plays on. */
export const isScreenLockedAtom = atom(false);

/** True while an account with a PIN is in the background, where its last frame would show on return. */
export const isProtectedInBackgroundAtom = atom(false);

/**
 * Locks an account with a PIN when the app returns after `LOCK_TIMEOUT_MS`. It runs for the life of `store`,
 * because Android can unmount React while audio plays, and uses no timer, which Android would stop.
 */
export function watchScreenLock(store: Store): void {
  let inactiveSinceMs: number | null = null;

  AppState.addEventListener("change", (appState) => {
    const stores = store.get(activeStoresAtom);
    const hasPin = stores !== null && store.get(stores.pinStore.isSetAtom);
    if (appState === "active") {
      const elapsedMs = inactiveSinceMs === null ? 0 : Date.now() - inactiveSinceMs;
      inactiveSinceMs = null;
      // `elapsedMs` is negative when the clock was set back.
      if (hasPin && (elapsedMs >= LOCK_TIMEOUT_MS || elapsedMs < 0)) store.set(isScreenLockedAtom, true);
      store.set(isProtectedInBackgroundAtom, false);
    } else {
      inactiveSinceMs ??= Date.now();
      if (appState === "background") store.set(isProtectedInBackgroundAtom, hasPin);
    }
  });
  // An account that becomes active has passed its own check.
  store.sub(activeStoresAtom, () => {
    if (store.get(activeStoresAtom)) store.set(isScreenLockedAtom, false);
  });
}
