import { expect, test } from "vitest";
import { decodeBytes, listPackets, openHlsStream, probeBytes } from "../../../test/playback/hls-client";
import { createMediaItem, createSignalInputs, HLS_PROFILE } from "../../../test/playback/videos";
import { startSuiteServer } from "../../../test/suite-server";
import { runMediaTool } from "../../formats/ffmpeg";

const server = await startSuiteServer();
const transcodedItemId = await createMediaItem(server, "transcoded.mkv", [
  ...createSignalInputs(6),
  ...["-c:v", "mpeg4", "-c:a", "aac"],
]);

async function openStream(itemId, profileFields = {}) {
  const profile = { ...HLS_PROFILE, ...profileFields };
  const { body } = await server.admin.post(`/api/playback/${itemId}`, { profile });
  return openHlsStream(server.baseUrl, body.streamUrl);
}

test("segments of 2 s declare a target duration of 6 s", async () => {
  const { mediaPlaylist } = await openStream(transcodedItemId);

  expect(mediaPlaylist).toContain("#EXT-X-TARGETDURATION:6\n");
});

test("with alignsHlsTimestamps, each track has an edit list that shifts nothing", async () => {
  const stream = await openStream(transcodedItemId, { alignsHlsTimestamps: true });

  const bytes = await stream.fetchPlayableSegment(0);

  expect(String(await stream.fetchInit()).match(/elst/g)).toHaveLength(2);
  expect((await listPackets(bytes, "v"))[0].time).toBe(10);
});

/** Eight channels of independent noise, which FLAC can't compress. */
const NOISE_INPUT = [
  "-f",
  "lavfi",
  "-t",
  "1",
  "-i",
  `${Array.from({ length: 8 }, (_, seed) => `anoisesrc=seed=${seed + 1}[n${seed}];`).join("")}[n0][n1][n2][n3][n4][n5][n6][n7]join=inputs=8:channel_layout=7.1`,
];

async function convertNoiseToFlac(bitDepth) {
  const fileName = `noise-${bitDepth}.wav`;
  const itemId = await createMediaItem(server, fileName, [...NOISE_INPUT, "-c:a", `pcm_s${bitDepth}le`]);
  return { fileName, bytes: await (await openStream(itemId)).fetchPlayableSegment(0) };
}

const surround = await convertNoiseToFlac(24);

test("the FLAC frames of 24-bit 7.1 fit a 32 KiB buffer", async () => {
  const { packets } = await probeBytes(surround.bytes, "packet=size");

  expect(Math.max(...packets.map(({ size }) => Number(size)))).toBeLessThan(32_768);
});

test("24-bit 7.1 keeps every sample as FLAC", async () => {
  const hashArguments = ["-c:a", "pcm_s24le", "-f", "md5"];
  const sourcePath = `${server.temporaryDirectory}/${surround.fileName}`;

  const expectedHash = await runMediaTool("ffmpeg", ["-i", sourcePath, ...hashArguments, "pipe:1"]);

  expect(String(await decodeBytes(surround.bytes, hashArguments))).toBe(String(expectedHash));
});

test.each([
  [16, "16"],
  [24, "24"],
  [32, "24"],
])("%i-bit audio becomes FLAC of %s bits", async (bitDepth, expectedBitDepth) => {
  const { bytes } = bitDepth === 24 ? surround : await convertNoiseToFlac(bitDepth);

  const { streams } = await probeBytes(bytes, "stream=codec_name,bits_per_raw_sample");

  expect(streams).toMatchObject([{ codec_name: "flac", bits_per_raw_sample: expectedBitDepth }]);
});
