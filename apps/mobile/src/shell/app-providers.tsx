import { useFonts } from "expo-font";
import { Provider } from "jotai";
import { useEffect, useLayoutEffect, useState, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { AppearanceProvider } from "../data/appearance";
import { startRevocationRetries } from "../data/revocations";
import { createSessionStore, isUnlockedAtom, platformAtom, savedStateAtom } from "../data/saved-servers";
import { selectServerAtom, unlockAccountAtom } from "../data/session";
import type { Store } from "../data/storage";
import { watchScreenLock } from "../features/accounts/screen-lock";
import { AudioEngine } from "../media/audio/audio-engine";
import { isPlayingAtom } from "../media/audio/audio-state";
import { audioEngineAtom } from "../media/audio/use-audio-engine";
import { PlatformContext } from "../platform/context";
import type { PlatformAdapters } from "../platform/types";
import { fontAssets } from "../ui/typography";

/** The entry point calls it once. Android unmounts React when the app leaves Recents, and audio plays on. */
export function createAppStore(platform: PlatformAdapters): Store {
  const store = createSessionStore(platform);
  store.set(audioEngineAtom, new AudioEngine(store));
  watchScreenLock(store);
  return store;
}

/** Each launch asks for the PIN or the profile again, unless that would stop audio that is playing. */
function selectLaunchAccount(store: Store): void {
  if (store.get(isPlayingAtom)) return;
  store.set(isUnlockedAtom, false);
  const { servers, activeServerId } = store.get(savedStateAtom);
  // A television that several people share starts at its profile picker.
  const isShared =
    store.get(platformAtom).isTelevision && servers.flatMap(({ accounts }) => accounts).length > 1;
  if (isShared) store.set(selectServerAtom, activeServerId);
  else store.set(unlockAccountAtom, null);
}

/** Everything that routes need above them. The splash screen stays until the router mounts. */
export function AppProviders({ store, children }: { store: Store; children: ReactNode }): ReactNode {
  useState(() => selectLaunchAccount(store));
  useEffect(() => startRevocationRetries(store), [store]);
  const platform = store.get(platformAtom);
  // The manifest can't lock phones alone, and each Android activity starts without the lock of the previous one.
  useLayoutEffect(() => void platform.orientation.restoreDefault(), [platform]);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  if (!areFontsLoaded && !fontError) return null;
  return (
    <PlatformContext value={platform}>
      <Provider store={store}>
        <AppearanceProvider>
          <GestureHandlerRootView>{children}</GestureHandlerRootView>
        </AppearanceProvider>
      </Provider>
    </PlatformContext>
  );
}
