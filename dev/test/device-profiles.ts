import { ANDROID_DEVICE_PROFILE, APPLE_DEVICE_PROFILE } from "../../apps/mobile/src/platform/device-profiles";
import { CHROMIUM_DEVICE_PROFILE } from "../preview/src/adapters/chromium-profile";

export const DEVICE_PROFILES = {
  ios: APPLE_DEVICE_PROFILE,
  android: ANDROID_DEVICE_PROFILE,
  preview: CHROMIUM_DEVICE_PROFILE,
};
