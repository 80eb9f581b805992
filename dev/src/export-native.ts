import { execFileSync } from "node:child_process";
import { statSync } from "node:fs";
import { createRequire } from "node:module";
import { runExpo } from "./expo-cli";
import { findNativeBundle, NATIVE_BUNDLE_DIRECTORY, NATIVE_PLATFORMS } from "./native-bundles";
import { MOBILE_DIRECTORY } from "./paths";

/** By `process.platform`, on the machines for which hermes-compiler has a binary. */
const COMPILER_PATHS: Partial<Record<string, string>> = {
  darwin: "osx-bin/hermesc",
  linux: process.arch === "x64" ? "linux64-bin/hermesc" : undefined,
  win32: "win64-bin/hermesc.exe",
};

function compileBundle(compilerPath: string, bundlePath: string): string {
  const bytecodePath = bundlePath.replace(/\.js$/, ".hbc");
  execFileSync(
    createRequire(import.meta.url).resolve(`hermes-compiler/hermesc/${compilerPath}`),
    // With a separate source map, the bytecode has no debug information.
    ["-emit-binary", "-O", "-w", "-output-source-map", "-out", bytecodePath, bundlePath],
    { stdio: "inherit" },
  );
  return bytecodePath;
}

// As in a release build, Metro writes unminified JavaScript and Hermes compiles it. A television runs the
// phone's bundle: EXPO_TV affects only the native projects.
await runExpo(MOBILE_DIRECTORY, [
  ...["export", ...NATIVE_PLATFORMS.flatMap((platform) => ["--platform", platform])],
  ...["--no-bytecode", "--no-minify", "--output-dir", NATIVE_BUNDLE_DIRECTORY],
]);

const compilerPath = COMPILER_PATHS[process.platform];
for (const bundlePath of NATIVE_PLATFORMS.map(findNativeBundle)) {
  const outputPath = compilerPath ? compileBundle(compilerPath, bundlePath) : bundlePath;
  console.log(`${outputPath} (${(statSync(outputPath).size / 1e6).toFixed(1)} MB)`);
}
