import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { expect, test } from "vitest";
import { decodeBytes, openHlsStream, probeBytes } from "../../../test/playback/hls-client";
import { createPgsSubtitle } from "../../../test/playback/pgs";
import {
  createMediaItem,
  encodeFile,
  HDR_SOURCE,
  HLS_PROFILE,
  insertMediaItem,
} from "../../../test/playback/videos";
import { startSuiteServer } from "../../../test/suite-server";

const server = await startSuiteServer();
const supPath = path.join(server.temporaryDirectory, "subtitle.sup");
await writeFile(supPath, createPgsSubtitle(2.5, 3.9));
const CROPPED_VIDEO = ["-f", "lavfi", "-i", "color=black:size=480x200:rate=10:duration=6"];

async function openStream(itemId, request = {}, variantIndex = 0) {
  const { body } = await server.admin.post(`/api/playback/${itemId}`, { profile: HLS_PROFILE, ...request });
  return openHlsStream(server.baseUrl, body.streamUrl, variantIndex);
}

async function probeVideo(stream) {
  const entries =
    "stream=width,height,sample_aspect_ratio,pix_fmt,color_transfer,codec_tag_string:stream_side_data=rotation";
  return (await probeBytes(await stream.fetchPlayableSegment(0), entries)).streams[0];
}

/** The grey values of the frame `seconds` into a segment. */
async function decodeFrame(stream, segmentIndex, seconds, filter = "null") {
  const outputArguments = [
    "-ss",
    String(seconds),
    "-frames:v",
    "1",
    "-vf",
    filter,
    ..."-pix_fmt gray -f rawvideo".split(" "),
  ];
  return decodeBytes(await stream.fetchPlayableSegment(segmentIndex), outputArguments);
}

function countWhitePixels(frame) {
  return frame.filter((value) => value > 128).length;
}

test("anamorphic video is transcoded to square pixels", async () => {
  const source = ["-f", "lavfi", "-i", "color=size=180x144:duration=1,setdar=16/9", "-c:v", "mpeg2video"];

  const video = await probeVideo(await openStream(await createMediaItem(server, "anamorphic.mkv", source)));

  expect(video).toMatchObject({ width: 256, height: 144, sample_aspect_ratio: "1:1" });
});

test("rotated video is transcoded upright", async () => {
  const whiteLeftHalf = "color=black:size=128x64:duration=1,drawbox=width=64:color=white:t=fill";
  const storedPath = await encodeFile(server, "stored.mp4", ["-f", "lavfi", "-i", whiteLeftHalf]);
  const bytes = await readFile(storedPath);
  // The track header's matrix, for a quarter turn clockwise. ffmpeg's option for it differs by version.
  const matrixOffset = bytes.indexOf("tkhd") + 44;
  [0, 0x10000, 0, -0x10000, 0].forEach((value, index) => bytes.writeInt32BE(value, matrixOffset + index * 4));
  await writeFile(storedPath, bytes);

  const stream = await openStream(await insertMediaItem(server, storedPath));

  expect(await probeVideo(stream)).toEqual(expect.objectContaining({ width: 64, height: 128 }));
  const [top, bottom] = await decodeFrame(stream, 0, 0, "scale=1:2:flags=area");
  expect([top > 200, bottom < 50]).toEqual([true, true]);
});

const hdrItemId = await createMediaItem(server, "hdr.mkv", HDR_SOURCE);

test("HDR is tone-mapped for a device without it", async () => {
  const stream = await openStream(hdrItemId, { profile: { ...HLS_PROFILE, hdrFormats: [] } });

  expect(await probeVideo(stream)).toMatchObject({ pix_fmt: "yuv420p", color_transfer: "bt709" });
});

test("remuxed HDR HEVC is declared and tagged as AVPlayer needs", async () => {
  const stream = await openStream(hdrItemId);

  expect(stream.masterPlaylist).toMatch(
    /CODECS="hvc1\.2\.4\.L\d+\.B0",RESOLUTION=128x72,FRAME-RATE=25\.000,VIDEO-RANGE=PQ/,
  );
  expect(await probeVideo(stream)).toMatchObject({ codec_tag_string: "hvc1", color_transfer: "smpte2084" });
});

test("the SDR variant beside remuxed HDR is tone-mapped H.264", async () => {
  const stream = await openStream(hdrItemId, { profile: { ...HLS_PROFILE, requiresSdrVariant: true } }, 1);

  expect(stream.masterPlaylist).toMatch(/"hvc1.*VIDEO-RANGE=PQ\n.*\n.*"avc1.*VIDEO-RANGE=SDR\n/);
  expect(await probeVideo(stream)).toMatchObject({ codec_tag_string: "avc1", color_transfer: "bt709" });
});

test("the HDR variant keeps its own segments after the SDR variant was played", async () => {
  const profile = { ...HLS_PROFILE, requiresSdrVariant: true };
  const { body } = await server.admin.post(`/api/playback/${hdrItemId}`, { profile });
  await (await openHlsStream(server.baseUrl, body.streamUrl, 1)).fetchPlayableSegment(0);

  const video = await probeVideo(await openHlsStream(server.baseUrl, body.streamUrl, 0));

  expect(video).toMatchObject({ codec_tag_string: "hvc1", color_transfer: "smpte2084" });
});

/** The 800×80 rectangle, on its canvas scaled from 1080 to 200 rows, in whole pixels. */
const SUBTITLE_PIXEL_COUNT = 148 * 14;

test.each([
  ["embedded PGS", "copy"],
  ["embedded VobSub", "dvdsub"],
])("%s is burned in whole on cropped video", async (name, codec) => {
  const muxArguments = [
    ...CROPPED_VIDEO,
    "-copyts",
    "-fix_sub_duration",
    "-i",
    supPath,
    ..."-map 0 -map 1 -c:s".split(" "),
    codec,
  ];
  const stream = await openStream(await createMediaItem(server, `${name}.mkv`, muxArguments), {
    subtitleTrack: 1,
  });

  expect(countWhitePixels(await decodeFrame(stream, 1, 1)) / SUBTITLE_PIXEL_COUNT).toBeCloseTo(1, 1);
});

test("a sidecar PGS subtitle is burned in only during its cue", async () => {
  const videoPath = await encodeFile(server, "with-sidecar.mkv", CROPPED_VIDEO);
  const itemId = await insertMediaItem(server, videoPath, [
    { codec: "hdmv_pgs_subtitle", sidecarPath: "subtitle.sup" },
  ]);
  const stream = await openStream(itemId, { subtitleTrack: 1000 });

  const frames = [
    await decodeFrame(stream, 1, 0.2),
    await decodeFrame(stream, 1, 1),
    await decodeFrame(stream, 2, 1),
  ];

  expect(frames.map((frame) => countWhitePixels(frame) > 0)).toEqual([false, true, false]);
});

test("the last frame is held when the audio outlasts the video", async () => {
  const inputs = "-f lavfi -i color=white:size=64x64:duration=2 -f lavfi -i sine=duration=10".split(" ");
  const stream = await openStream(
    await createMediaItem(server, "short-video.mkv", [...inputs, "-c:v", "mpeg4"]),
  );

  expect(countWhitePixels(await decodeFrame(stream, stream.segments.length - 1, 0))).toBe(64 * 64);
});

test.each(["sidecar", "embedded"])("a %s PGS cue that began before a seek is shown", async (kind) => {
  const cuePath = path.join(server.temporaryDirectory, `${kind}.sup`);
  await writeFile(cuePath, createPgsSubtitle(70, 79));
  const video = ["-f", "lavfi", "-i", "color=black:size=192x108:rate=5:duration=82"];
  const muxArguments =
    kind === "embedded" ? ["-copyts", "-i", cuePath, ..."-map 0 -map 1 -c:s copy".split(" ")] : [];
  const videoPath = await encodeFile(server, `${kind}-seek.mkv`, [...video, ...muxArguments, "-g", "5"]);
  const itemId = await insertMediaItem(server, videoPath, [
    { codec: "hdmv_pgs_subtitle", sidecarPath: `${kind}.sup` },
  ]);
  const stream = await openStream(itemId, {
    subtitleTrack: kind === "embedded" ? 1 : 1000,
    startPositionMs: 76_000,
  });

  const frames = [await decodeFrame(stream, 38, 0), await decodeFrame(stream, 40, 0)];

  expect(frames.map((frame) => countWhitePixels(frame) > 0)).toEqual([true, false]);
});
