import { runExpo } from "@mantel/dev/expo-cli";
import { ensureGeneratedDirectory, hashSources } from "@mantel/dev/generated-directory";
import { PREVIEW_DIRECTORY, STATE_DIRECTORY } from "@mantel/dev/paths";
import { once } from "node:events";
import { createServer } from "node:http";
import path from "node:path";
import sirv from "sirv";

const EXPORT_DIRECTORY = path.join(STATE_DIRECTORY, "preview");
const PREVIEW_SOURCES = [
  "package-lock.json",
  "apps/mobile/{src,assets}/**",
  "dev/preview/{app.json,index.tsx,src/**}",
  "packages/*/{src,dist}/**",
];

/** Exports the preview unless the last export is current, and serves it on a free port. */
export async function startPreviewServer() {
  await ensureGeneratedDirectory(
    EXPORT_DIRECTORY,
    await hashSources(PREVIEW_SOURCES),
    async (outputDirectory) => {
      console.log("Exporting the preview");
      await runExpo(PREVIEW_DIRECTORY, [
        "export",
        "--platform",
        "web",
        "--no-minify",
        "--output-dir",
        outputDirectory,
      ]);
    },
  );
  // `dev` reads the directory on each request, so that a concurrent run may replace the export.
  const server = createServer(
    sirv(EXPORT_DIRECTORY, { single: true, dev: true, etag: true, ignores: false }),
  );
  await once(server.listen(0, "127.0.0.1"), "listening");
  return { url: `http://127.0.0.1:${server.address().port}`, stop: () => server.close() };
}
