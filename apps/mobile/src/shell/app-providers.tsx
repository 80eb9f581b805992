import { useFonts } from "expo-font";
import { Provider } from "jotai";
import { useState, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { AppearanceProvider } from "../data/appearance";
import { createSessionStore, savedStateAtom } from "../data/saved-servers";
import { selectServerAtom, unlockAccountAtom } from "../data/session";
import type { Store } from "../data/storage";
import { AudioHost } from "../media/audio/use-audio-engine";
import { PlatformContext } from "../platform/context";
import type { PlatformAdapters } from "../platform/types";
import { fontAssets } from "../ui/typography";

interface AppProvidersProps {
  platform: PlatformAdapters;
  children: ReactNode;
}

function createAppStore(platform: PlatformAdapters): Store {
  const store = createSessionStore(platform);
  const { servers, activeServerId } = store.get(savedStateAtom);
  // A television that several people share starts at its profile picker.
  const isShared = platform.isTelevision && servers.flatMap(({ accounts }) => accounts).length > 1;
  if (isShared) store.set(selectServerAtom, activeServerId);
  else store.set(unlockAccountAtom, null);
  return store;
}

/** Everything that routes need above them. The splash screen stays until the router mounts. */
export function AppProviders({ platform, children }: AppProvidersProps): ReactNode {
  const [store] = useState(() => createAppStore(platform));
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  if (!areFontsLoaded && !fontError) return null;
  return (
    <PlatformContext value={platform}>
      <Provider store={store}>
        <AudioHost />
        <AppearanceProvider>
          <GestureHandlerRootView>{children}</GestureHandlerRootView>
        </AppearanceProvider>
      </Provider>
    </PlatformContext>
  );
}
