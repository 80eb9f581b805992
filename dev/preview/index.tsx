import "@expo/metro-runtime";
import { App } from "@mantel/mobile/src/app";
import { createAppStore } from "@mantel/mobile/src/shell/app-providers";
import { registerRootComponent } from "expo";
import { releaseTouchesOfDisabledScrollViews } from "./src/adapters/disabled-scroll-views";
import { ignoreInterruptedPlayback } from "./src/adapters/media-elements";
import { createPreviewAdapters } from "./src/adapters/preview-adapters";
import { DEVICES, isDeviceName } from "./src/devices";
import { applyFontScale } from "./src/font-scale";
import { FramePage } from "./src/frame/frame-page";
import { applyDeviceStyles } from "./src/device-styles";

// A window named after a device (the frame page's iframe, or a test's page) runs the app as that device.
if (isDeviceName(window.name)) {
  const device = DEVICES[window.name];
  applyDeviceStyles(device);
  if (device.fontScale) applyFontScale(device.fontScale);
  ignoreInterruptedPlayback();
  releaseTouchesOfDisabledScrollViews();
  void createPreviewAdapters(device).then((platform) => {
    const store = createAppStore(platform);
    registerRootComponent(() => <App store={store} />);
  });
} else {
  registerRootComponent(FramePage);
}
