import path from "node:path";
import { globSync } from "tinyglobby";
import { MOBILE_DIRECTORY } from "./paths";

export const NATIVE_PLATFORMS = ["ios", "android"] as const;
export const NATIVE_BUNDLE_DIRECTORY = path.join(MOBILE_DIRECTORY, "dist");

/** The path of the JavaScript that `npm run export:native` wrote for `platform`. */
export function findNativeBundle(platform: (typeof NATIVE_PLATFORMS)[number]): string {
  const pattern = `_expo/static/js/${platform}/*.js`;
  const [bundlePath] = globSync(pattern, { cwd: NATIVE_BUNDLE_DIRECTORY, absolute: true });
  if (!bundlePath) throw new Error(`No bundle matches ${pattern}. Run npm run export:native first.`);
  return bundlePath;
}
