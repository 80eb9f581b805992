import { rm, writeFile } from "node:fs/promises";
import { build } from "esbuild";
import packageJson from "./package.json" with { type: "json" };
import { THREAD_POOL_SIZE } from "./src/storage/thread-pool";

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

const PROGRAM_NAMES = ["main", "worker-main", "reset-password-main", "restore-main"];

await rm("dist", { recursive: true, force: true });
await build({
  entryPoints: [
    ...PROGRAM_NAMES.map((name) => `src/${name}.ts`),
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

// Loading an ES module starts libuv's thread pool, so only a CommonJS launcher can still set its size.
await writeFile("dist/package.json", JSON.stringify({ type: "commonjs" }));
for (const name of PROGRAM_NAMES) {
  const launcher = `process.env.UV_THREADPOOL_SIZE = "${THREAD_POOL_SIZE}";\nimport("./${name}.mjs");\n`;
  await writeFile(`dist/${name}.js`, launcher);
}
