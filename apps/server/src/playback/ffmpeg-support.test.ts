import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { eq } from "drizzle-orm";
import { afterAll, expect, test, vi } from "vitest";
import which from "which";
import { openHlsStream } from "../../test/playback/hls-client";
import { createMediaItem, HDR_SOURCE, HLS_PROFILE } from "../../test/playback/videos";
import { startSuiteServer } from "../../test/suite-server";
import { mediaFiles } from "../catalog/schema";
import { checkFfmpegComponents } from "../system/media-tools";

/** Puts an ffmpeg first on PATH whose list of filters has no zscale. */
async function installFfmpegWithoutZscale() {
  const directory = await mkdtemp(path.join(tmpdir(), "mantel-ffmpeg-"));
  afterAll(() => rm(directory, { recursive: true }));
  const ffmpegPath = await which("ffmpeg");
  const script = `#!/bin/sh
case "$*" in
  *-filters) "${ffmpegPath}" "$@" | grep -v zscale ;;
  *) exec "${ffmpegPath}" "$@" ;;
esac
`;
  await writeFile(path.join(directory, "ffmpeg"), script, { mode: 0o755 });
  vi.stubEnv("PATH", `${directory}${path.delimiter}${process.env.PATH}`);
}

await installFfmpegWithoutZscale();
const server = await startSuiteServer();
const hdrItemId = await createMediaItem(server, "hdr.mkv", HDR_SOURCE);
const SDR_SOURCE = ["-f", "lavfi", "-i", "color=size=64x36:duration=1", "-c:v", "mpeg4"];

function requestPlayback(itemId, profileFields = {}) {
  return server.admin.post(`/api/playback/${itemId}`, { profile: { ...HLS_PROFILE, ...profileFields } });
}

test("the log names the missing filter", async () => {
  const logger = { warn: vi.fn() };

  await checkFfmpegComponents(logger);

  expect(logger.warn.mock.calls).toEqual([[expect.stringMatching(/^ffmpeg lacks zscale\. HDR video/)]]);
});

test("an administrator is told of the missing filter", async () => {
  const { body } = await server.admin.get("/api/admin/ffmpeg-problems");

  expect(body).toEqual([{ title: "ffmpeg lacks zscale", description: expect.stringContaining("libzimg") }]);
});

test("an HDR transcode is refused with the cause", async () => {
  const { status, body } = await requestPlayback(hdrItemId, { hdrFormats: [] });

  expect(status).toBe(422);
  expect(body.error).toMatchObject({
    code: "ffmpeg_component_missing",
    message: expect.stringContaining("lacks zscale"),
  });
});

test("a smaller SDR version is transcoded in place of an HDR version", async () => {
  const itemId = await createMediaItem(server, "versions-hdr.mkv", HDR_SOURCE);
  const sdrItemId = await createMediaItem(server, "versions-sdr.mkv", SDR_SOURCE);
  await server.database.update(mediaFiles).set({ itemId }).where(eq(mediaFiles.itemId, sdrItemId));

  const { body } = await requestPlayback(itemId, { hdrFormats: [] });

  expect(body.video).toMatchObject({ width: 64, reencoded: true });
});

test("an HDR remux offers no SDR variant", async () => {
  const { body } = await requestPlayback(hdrItemId, { requiresSdrVariant: true });

  const { masterPlaylist } = await openHlsStream(server.baseUrl, body.streamUrl);

  expect(masterPlaylist.match(/VIDEO-RANGE=\w+/g)).toEqual(["VIDEO-RANGE=PQ"]);
});

test("an HDR video announces no seek previews", async () => {
  const { body } = await requestPlayback(hdrItemId);

  expect(body).toMatchObject({ mode: "remux", seekPreviews: null });
});
