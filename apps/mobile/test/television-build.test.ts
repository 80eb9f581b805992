import { execFileSync } from "node:child_process";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { Platform } from "react-native";
import { dependencies } from "../package.json";

const APP_DIRECTORY = path.join(__dirname, "..");
const ROUTES_DIRECTORY = path.join(APP_DIRECTORY, "src/routes");

/** `min_supported_versions` is React Native's own list of platforms, which has tvOS. */
const supportsTvos = (podspecPath) => /tvos|min_supported_versions/.test(readFileSync(podspecPath, "utf8"));

function listPodspecs(packageName) {
  const packageDirectories = module.paths.map((directory) => path.join(directory, packageName));
  const packageDirectory = packageDirectories.find((directory) => existsSync(directory));
  return [packageDirectory, path.join(packageDirectory, "ios")]
    .filter((directory) => existsSync(directory))
    .flatMap((directory) => readdirSync(directory).map((name) => path.join(directory, name)))
    .filter((filePath) => filePath.endsWith(".podspec"));
}

// expo-router's pod holds only its toolbar and link preview views, which the app doesn't render.
const unsupportedPackages = Object.keys(dependencies).filter(
  (name) => name !== "expo-router" && !listPodspecs(name).every(supportsTvos),
);

test("the podspecs tell which packages tvOS lacks", () => {
  expect(unsupportedPackages).toEqual(expect.arrayContaining(["expo-haptics", "react-native-webview"]));
});

// Both tests are about tvOS, and would give the same result under Android's preset.
if (Platform.OS === "ios") {
  test("the television's entry and routes load no package that tvOS lacks", () => {
    const loadedPackages = [];
    for (const name of unsupportedPackages) jest.doMock(name, () => loadedPackages.push(name));
    jest.spyOn(Platform, "isTV", "get").mockReturnValue(true);
    jest.doMock("expo-sqlite/kv-store", () => ({ SQLiteStorage: class {} }));
    jest.doMock("expo-audio", () => ({}));
    jest.doMock("expo-video", () => ({}));
    const routeFiles = readdirSync(ROUTES_DIRECTORY, { recursive: true }).filter((name) =>
      name.endsWith(".tsx"),
    );

    require("../index");
    for (const routeFile of routeFiles) require(path.join(ROUTES_DIRECTORY, routeFile));

    expect(loadedPackages).toEqual([]);
  });

  test("the television build links no React Native module that tvOS lacks", () => {
    const cliPath = require.resolve("expo/bin/autolinking");
    const output = execFileSync(
      process.execPath,
      [cliPath, "react-native-config", "--platform", "ios", "--json"],
      {
        cwd: APP_DIRECTORY,
        env: { ...process.env, EXPO_TV: "1" },
        encoding: "utf8",
      },
    );
    const podspecPaths = Object.values(JSON.parse(output).dependencies).flatMap(
      ({ platforms }) => platforms.ios?.podspecPath ?? [],
    );

    expect(podspecPaths.length).toBeGreaterThan(0);
    expect(podspecPaths.filter((podspecPath) => !supportsTvos(podspecPath))).toEqual([]);
  });
}
