import path from "node:path";
import { runExpo } from "./expo-cli";
import { MOBILE_DIRECTORY } from "./paths";

const EXPO_TV_BY_TARGET = { phone: "0", tv: "1" };

for (const [target, expoTv] of Object.entries(EXPO_TV_BY_TARGET)) {
  const outputDirectory = path.join("dist", target);
  console.log(`Exporting the ${target} bundles to apps/mobile/${outputDirectory}`);
  const output = await runExpo(
    MOBILE_DIRECTORY,
    [
      ...["export", "--platform", "ios", "--platform", "android"],
      // With separate source maps, Hermes leaves debug information out of the bytecode, as a release build does.
      ...["--source-maps", "--output-dir", outputDirectory],
      // hermes-compiler has no binary for Linux on Arm.
      ...(process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : []),
    ],
    { EXPO_TV: expoTv },
  );
  console.log(output.match(/^_expo\/static\/js\/.*\.(hbc|js) .*$/gm)?.join("\n"));
}
