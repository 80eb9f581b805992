import { createHash } from "node:crypto";
import { mkdir, writeFile } from "node:fs/promises";
import { build } from "esbuild";

const { outputFiles } = await build({
  entryPoints: ["src/main.ts"],
  bundle: true,
  minify: true,
  write: false,
  target: ["safari16.4", "chrome100"],
  loader: { ".woff2": "binary" },
});
const script = outputFiles[0].text;

// A book's blob: frames inherit this policy, so they run no script and load nothing from a network.
const policy = [
  "default-src 'none'",
  `script-src 'sha256-${createHash("sha256").update(script).digest("base64")}'`,
  "style-src 'unsafe-inline' blob:",
  "img-src blob: data:",
  "font-src blob: data:",
  "media-src blob:",
  "frame-src blob:",
  "base-uri 'none'",
  "form-action 'none'",
].join("; ");

await mkdir("dist", { recursive: true });
await writeFile(
  "dist/page.html",
  `<!doctype html>
<html><head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<style>html, body { height: 100%; margin: 0; overflow: hidden; -webkit-tap-highlight-color: transparent }</style>
</head><body><script>${script}</script></body></html>`,
);
