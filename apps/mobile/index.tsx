import { registerRootComponent } from "expo";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { App } from "./src/app";
import type * as PhoneAdapters from "./src/platform/phone-adapters";
import type * as TelevisionAdapters from "./src/platform/television-adapters";
import { createAppStore } from "./src/shell/app-providers";

// The phone's set imports native modules that a television lacks, and such an import throws when evaluated.
/* eslint-disable @typescript-eslint/no-require-imports */
const platform = Platform.isTV
  ? (require("./src/platform/television-adapters") as typeof TelevisionAdapters).createTelevisionAdapters()
  : (require("./src/platform/phone-adapters") as typeof PhoneAdapters).createPhoneAdapters();
/* eslint-enable @typescript-eslint/no-require-imports */

const store = createAppStore(platform);

function Root(): ReactElement {
  return <App store={store} />;
}

registerRootComponent(Root);
