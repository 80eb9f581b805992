import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import { globSync } from "tinyglobby";
import { MOBILE_DIRECTORY } from "../../src/paths";

const AUTOLINKING_PATH = createRequire(import.meta.url).resolve("expo/bin/autolinking");

export interface Device {
  platform: "ios" | "android";
  isTelevision: boolean;
}

function runAutolinking(command: string, { platform, isTelevision }: Device) {
  const output = execFileSync(
    process.execPath,
    [AUTOLINKING_PATH, command, "--platform", platform, "--json"],
    {
      cwd: MOBILE_DIRECTORY,
      env: { ...process.env, EXPO_TV: isTelevision ? "1" : "0" },
      encoding: "utf8",
    },
  );
  return JSON.parse(output);
}

/** The first group of each match of `namePattern`, in the files below `directories` that match `filePattern`. */
function findNames(directories: string[], filePattern: string, namePattern: RegExp): Set<string> {
  const filePaths = directories.flatMap((cwd) =>
    globSync(filePattern, { cwd, absolute: true, ignore: "**/node_modules/**" }),
  );
  return new Set(
    filePaths.flatMap((filePath) =>
      [...readFileSync(filePath, "utf8").matchAll(namePattern)].map(([, name]) => name),
    ),
  );
}

/** CocoaPods skips a pod whose podspec doesn't list the target's platform. */
function supportsTvos({ podName, podspecDir }) {
  return readFileSync(path.join(podspecDir, `${podName}.podspec`), "utf8").includes("tvos");
}

/** The Expo modules in the device's build, by the name that each declares in Swift or Kotlin. */
export function listExpoModules(device: Device): Set<string> {
  const { modules } = runAutolinking("resolve", device);
  const directories =
    device.platform === "ios"
      ? modules
          .flatMap(({ pods }) => pods)
          .filter((pod) => !device.isTelevision || supportsTvos(pod))
          .map(({ podspecDir }) => podspecDir)
      : modules.flatMap(({ projects = [] }) => projects).map(({ sourceDir }) => sourceDir);
  return findNames(directories, device.platform === "ios" ? "**/*.swift" : "**/*.kt", /\bName\("(\w+)"\)/g);
}

/** The Turbo modules in the device's build: those that React Native and each linked package have a spec for. */
export function listTurboModules(device: Device): Set<string> {
  const { reactNativePath, dependencies } = runAutolinking("react-native-config", device);
  const packageDirectories = Object.values(dependencies)
    .filter(({ platforms }) => platforms[device.platform])
    .map(({ root }) => root);
  return findNames(
    [reactNativePath, ...packageDirectories],
    "**/Native*.{js,ts}",
    /TurboModuleRegistry\.get\w*(?:<\w+>)?\(\s*['"](\w+)/g,
  );
}
