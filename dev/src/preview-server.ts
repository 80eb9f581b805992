import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";
import sirv from "sirv";
import { runExpo } from "./expo-cli";
import { ensureGeneratedDirectory, hashSources } from "./generated-directory";
import { PREVIEW_DIRECTORY, STATE_DIRECTORY } from "./paths";

const EXPORT_DIRECTORY = path.join(STATE_DIRECTORY, "preview");
const PREVIEW_SOURCES = [
  "package-lock.json",
  "apps/mobile/{src,assets}/**",
  "dev/preview/{app.json,index.tsx,src/**}",
  "packages/*/{src,dist}/**",
];

/** Exports the preview unless the last export is current, and serves it on a free port. */
export async function startPreviewServer(): Promise<{ url: string; stop: () => void }> {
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
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, stop: () => server.close() };
}
