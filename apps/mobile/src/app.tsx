import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";
import type { Store } from "./data/storage";
import { AppProviders } from "./shell/app-providers";

export function App({ store }: { store: Store }): ReactNode {
  return (
    <AppProviders store={store}>
      <ExpoRoot context={require.context("./routes")} />
    </AppProviders>
  );
}
