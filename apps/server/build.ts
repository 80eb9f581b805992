import { rm, writeFile } from "node:fs/promises";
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

const SERVICE_NAMES = ["main", "worker-main"];
const COMMAND_NAMES = ["reset-password-main", "restore-main"];

await rm("dist", { recursive: true, force: true });
await build({
  entryPoints: [
    ...[...SERVICE_NAMES, ...COMMAND_NAMES].map((name) => `src/${name}.ts`),
    "src/formats/worker/decode-worker.ts",
    "src/storage/programs/spawner-process.ts",
  ],
  entryNames: "[name]",
  outdir: "dist",
  outExtension: { ".js": ".mjs" },
  platform: "node",
  target: "node20",
  format: "esm",
  bundle: true,
  splitting: true,
  // A bundled CommonJS module calls require() for Node's built-in modules, and ES modules have no such function.
  banner: { js: 'const require = process.getBuiltinModule("node:module").createRequire(import.meta.url);' },
  external: Object.keys(packageJson.dependencies).filter((name) => !BUNDLED_PACKAGES.includes(name)),
});

// The documented entry points, such as dist/main.js, are CommonJS. launcher.ts gives the reason.
await build({
  entryPoints: ["src/launcher.ts"],
  outdir: "dist",
  platform: "node",
  target: "node20",
  bundle: true,
});
await writeFile("dist/package.json", JSON.stringify({ type: "commonjs" }));
for (const name of SERVICE_NAMES) {
  await writeFile(
    `dist/${name}.js`,
    `require("./launcher.js").launchService(require.resolve("./${name}.mjs"));\n`,
  );
}
for (const name of COMMAND_NAMES) await writeFile(`dist/${name}.js`, `import("./${name}.mjs");\n`);
