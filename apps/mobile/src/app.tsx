import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";
import type { PlatformAdapters } from "./platform/types";
import { AppProviders } from "./shell/app-providers";

export function App({ platform }: { platform: PlatformAdapters }): ReactNode {
  return (
    <AppProviders platform={platform}>
      <ExpoRoot context={require.context("./routes")} />
    </AppProviders>
  );
}
