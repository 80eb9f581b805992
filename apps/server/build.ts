import { rm } from "node:fs/promises";
import { build } from "esbuild";
import packageJson from "./package.json" with { type: "json" };

await rm("dist", { recursive: true, force: true });
await build({
  entryPoints: [
    "src/main.ts",
    "src/worker-main.ts",
    "src/reset-password-main.ts",
    "src/restore-main.ts",
    "src/formats/worker/decode-worker.ts",
  ],
  entryNames: "[name]",
  outdir: "dist",
  platform: "node",
  target: "node20",
  format: "esm",
  bundle: true,
  splitting: true,
  // Workspace packages are TypeScript source, so only they are bundled.
  external: Object.keys(packageJson.dependencies).filter((name) => !name.startsWith("@mantel/")),
});
