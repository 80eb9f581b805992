import { readFile } from "node:fs/promises";
import { expect, test } from "vitest";
import { encodeFile, HLS_PROFILE } from "../../test/playback/videos";
import { scanFiles } from "../../test/scanned-library";
import { startSuiteServer } from "../../test/suite-server";

const server = await startSuiteServer();
const profile = { ...HLS_PROFILE, containers: ["m4a", "hls"], requiresStandardAacLayout: true };

test.each([
  ["5.1", "direct"],
  ["6.0", "transcode"],
])("a music track in %s AAC plays in the mode %s", async (layout, expectedMode) => {
  const source = ["-f", "lavfi", "-i", `sine=duration=1,aformat=channel_layouts=${layout}`, "-c:a", "aac"];
  const track = await readFile(await encodeFile(server, `${layout}.m4a`, source));
  const library = await scanFiles(server, "music", { "Artist/Album/1.m4a": track });
  const { id } = await library.getItemOfFile("Artist/Album/1.m4a");

  const { body } = await server.admin.post(`/api/playback/${id}`, { profile });

  expect(body.mode).toBe(expectedMode);
});
