import { useFonts } from "expo-font";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ApiProvider } from "../../api/api-provider";
import { PlatformContext } from "../../platform/context";
import type { PlatformAdapters } from "../../platform/types";
import { fontAssets } from "../../ui/typography";
import { AppearanceProvider } from "../settings/appearance";
import { AudioHost } from "../audio/use-audio-engine";

interface AppProvidersProps {
  platform: PlatformAdapters;
  children: ReactNode;
}

/** Everything that routes need above them. The splash screen stays until the router mounts. */
export function AppProviders({ platform, children }: AppProvidersProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  if (!areFontsLoaded && !fontError) return null;
  return (
    <PlatformContext value={platform}>
      <ApiProvider>
        <AudioHost />
        <AppearanceProvider>
          <GestureHandlerRootView>{children}</GestureHandlerRootView>
        </AppearanceProvider>
      </ApiProvider>
    </PlatformContext>
  );
}
