import { rm } from "node:fs/promises";
import { build } from "esbuild";
import packageJson from "./package.json" with { type: "json" };

/** The contract is TypeScript source. The others have many modules, which take most of the start time. */
const BUNDLED_PACKAGES = [
  "@mantel/contract",
  "drizzle-orm",
  "fastify-type-provider-zod",
  "htmlparser2",
  "mediabunny",
  "music-metadata",
  "strtok3",
  "zod",
];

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
  // A bundled CommonJS module calls require() for Node's built-in modules, and ES modules have no such function.
  banner: { js: 'const require = process.getBuiltinModule("node:module").createRequire(import.meta.url);' },
  external: Object.keys(packageJson.dependencies).filter((name) => !BUNDLED_PACKAGES.includes(name)),
});
