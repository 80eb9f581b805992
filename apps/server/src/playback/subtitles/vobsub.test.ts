import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { expect, test } from "vitest";
import { decodeBytes, openHlsStream } from "../../../test/playback/hls-client";
import { createPgsSubtitle } from "../../../test/playback/pgs";
import { encodeFile, HLS_PROFILE } from "../../../test/playback/videos";
import { scanFiles } from "../../../test/scanned-library";
import { startSuiteServer } from "../../../test/suite-server";

const server = await startSuiteServer();
const supPath = path.join(server.temporaryDirectory, "subtitle.sup");
await writeFile(supPath, createPgsSubtitle(0, 1));
const video = await readFile(
  await encodeFile(server, "video.mkv", ["-f", "lavfi", "-i", "color=black:size=480x200:rate=10:duration=8"]),
);
// One cue of 1 s in each of two streams, each in its own 2,048-byte pack.
const packs = await readFile(
  await encodeFile(server, "cues.sub", [
    "-fix_sub_duration",
    "-i",
    supPath,
    ..."-map 0 -map 0 -c:s dvdsub -f dvd".split(" "),
  ]),
);
const findPack = (streamId) =>
  Array.from({ length: packs.length / 2048 }, (_, index) => index * 2048)
    .find(
      (offset) =>
        packs.readUInt32BE(offset + 14) === 0x1bd && packs[offset + 23 + packs[offset + 22]] === streamId,
    )
    .toString(16);
const INDEX = `# VobSub index file, v7 (do not modify this line!)
size: 1920x1080
palette: ${Array(16).fill("ffffff").join(", ")}
id: en, index: 0
timestamp: 00:00:02:500, filepos: ${findPack(0x20)}
id: de, index: 1
timestamp: 00:00:04:500, filepos: ${findPack(0x21)}
id: fr, index: 2
`;

async function scanMovie(sidecars) {
  const library = await scanFiles(server, "movies", { "Movie (2020)/Movie (2020).mkv": video, ...sidecars });
  const [{ id }] = await library.listItems();
  return async (request = {}) =>
    (await server.admin.post(`/api/playback/${id}`, { profile: HLS_PROFILE, ...request })).body;
}

const requestPlayback = await scanMovie({
  "Movie (2020)/Movie (2020).idx": INDEX,
  "Movie (2020)/Movie (2020).sub": packs,
});

test("each language with cues becomes a track", async () => {
  expect((await requestPlayback()).subtitleTracks).toMatchObject([
    { languageName: "English" },
    { languageName: "German" },
  ]);
});

test.each([
  ["en", [true, false]],
  ["de", [false, true]],
])("the %s track is burned in only during its cue", async (subtitleLanguage, expectedVisibility) => {
  const stream = await openHlsStream(server.baseUrl, (await requestPlayback({ subtitleLanguage })).streamUrl);

  const visibility = [];
  for (const segmentIndex of [1, 2]) {
    const frameArguments = ["-ss", "1", "-frames:v", "1", "-pix_fmt", "gray", "-f", "rawvideo"];
    const frame = await decodeBytes(await stream.fetchPlayableSegment(segmentIndex), frameArguments);
    visibility.push(frame.some((value) => value > 128));
  }

  expect(visibility).toEqual(expectedVisibility);
});

test("an index without its .sub file offers no track", async () => {
  const requestIncompleteMovie = await scanMovie({ "Movie (2020)/Movie (2020).idx": INDEX });

  expect((await requestIncompleteMovie()).subtitleTracks).toEqual([]);
});
