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

/** Follows static imports. The entry loads one set of adapters with `require`, which this doesn't follow. */
function listImportedPackages(entryFiles) {
  const files = new Set<string>(entryFiles);
  const specifiers = [];
  for (const file of files) {
    const imports = readFileSync(file, "utf8").matchAll(
      /^(?:import|export) (?!type )(?:[^;"]* from )?"([^"]+)";/gm,
    );
    for (const [, specifier] of imports) {
      const basePath = path.join(path.dirname(file), specifier);
      const sourceFile = [`${basePath}.ts`, `${basePath}.tsx`].find((candidate) => existsSync(candidate));
      if (!specifier.startsWith(".")) specifiers.push(specifier);
      else if (sourceFile) files.add(sourceFile);
    }
  }
  return specifiers;
}

test("the podspecs tell which packages tvOS lacks", () => {
  expect(unsupportedPackages).toEqual(expect.arrayContaining(["expo-haptics", "react-native-webview"]));
});

// Both tests are about tvOS, and would give the same result under Android's preset.
if (Platform.OS === "ios") {
  test("the television's entry and routes import no package that tvOS lacks", () => {
    const routeFiles = readdirSync(ROUTES_DIRECTORY, { recursive: true })
      .filter((name) => name.endsWith(".tsx"))
      .map((name) => path.join(ROUTES_DIRECTORY, name));
    const entryFiles = ["index.tsx", "src/platform/television-adapters.ts"].map((name) =>
      path.join(APP_DIRECTORY, name),
    );

    const specifiers = listImportedPackages([...entryFiles, ...routeFiles]);

    expect(specifiers).toContain("expo-video");
    expect(specifiers.filter((specifier) => unsupportedPackages.includes(specifier.split("/")[0]))).toEqual(
      [],
    );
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
