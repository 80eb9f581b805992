import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";
import { AppProviders } from "./features/shell/app-providers";
import type { PlatformAdapters } from "./platform/types";

export function App({ platform }: { platform: PlatformAdapters }): ReactNode {
  return (
    <AppProviders platform={platform}>
      <ExpoRoot context={require.context("./routes")} />
    </AppProviders>
  );
}
