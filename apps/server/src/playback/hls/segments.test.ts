import { beforeAll, describe, expect, test, vi } from "vitest";
import { decodeBytes, listPackets, openHlsStream } from "../../../test/playback/hls-client";
import { createMediaItem, createSignalInputs, HLS_PROFILE } from "../../../test/playback/videos";
import { startSuiteServer } from "../../../test/suite-server";

const server = await startSuiteServer();
const FRAME_SECONDS = 1001 / 24_000;
const DURATION_SECONDS = 13;
const IRREGULAR_KEYFRAMES = "-force_key_frames 0.4,2.7,2.8,6.3,9.9,11 -sc_threshold 0 -g 999".split(" ");
const IRREGULAR_H264 = ["-c:v", "libx264", "-preset", "veryfast", ...IRREGULAR_KEYFRAMES];
const OPEN_GOP_HEVC = "-c:v libx265 -preset ultrafast -x265-params keyint=80:scenecut=0:log-level=none".split(
  " ",
);

/** The indexes at which a signal rises above `threshold` after `gapLength` samples below it. */
function findOnsets(samples, threshold, gapLength) {
  const loudIndexes = [...samples.keys()].filter((index) => Math.abs(samples[index]) > threshold);
  return loudIndexes.filter(
    (index, position) => position === 0 || index - loudIndexes[position - 1] > gapLength,
  );
}

async function downloadBackwards(fileName, codecArguments, expectedOutput) {
  const itemId = await createMediaItem(server, fileName, [
    ...createSignalInputs(DURATION_SECONDS),
    ...codecArguments,
  ]);
  const requestPlayback = async () =>
    (await server.admin.post(`/api/playback/${itemId}`, { profile: HLS_PROFILE })).body;
  // A file without an index is transcoded until its background job has run.
  await vi.waitFor(async () => expect(await requestPlayback()).toMatchObject(expectedOutput), {
    timeout: 30_000,
    interval: 200,
  });

  const stream = await openHlsStream(server.baseUrl, (await requestPlayback()).streamUrl);
  const parts = await stream.fetchSegmentsBackwards();
  const init = await stream.fetchInit();
  let offset = init.length;
  const segments = stream.segments.map((segment, index) => {
    const segmentOffset = offset;
    offset += parts[index].length;
    return { ...segment, offset: segmentOffset };
  });
  return { segments, bytes: Buffer.concat([init, ...parts]) };
}

/** Decodes without looking at timestamps, so a lost or repeated packet shifts every later beep. */
async function listBeepSeconds(bytes) {
  const [firstPacket] = await listPackets(bytes, "a");
  // ffmpeg 9 would take the edit list's 10 s for AAC priming, and drop them.
  const pcm = await decodeBytes(bytes, "-map 0:a -ac 1 -ar 8000 -f s8".split(" "), ["-ignore_editlist", "1"]);
  return findOnsets(new Int8Array(pcm), 20, 2000).map((index) => firstPacket.time + index / 8000);
}

function expectOnePerSecond(times, toleranceSeconds) {
  expect(times).toHaveLength(DURATION_SECONDS);
  // A decoder's priming can cut off the start of the first signal, in the source file too.
  const errors = times.map((time, second) => Math.abs(time - second)).slice(1);
  expect(Math.max(...errors)).toBeLessThan(toleranceSeconds);
}

const copied = { reencoded: false };
const encoded = { reencoded: true };

describe.each([
  ["remux.mkv", [...IRREGULAR_H264, "-c:a", "ac3"], { mode: "remux" }],
  ["remux.mp4", [...IRREGULAR_H264, "-c:a", "alac"], { mode: "remux" }],
  ["remux.ts", [...IRREGULAR_H264, "-c:a", "aac"], { mode: "remux" }],
  ["open-gop.mkv", [...OPEN_GOP_HEVC, "-c:a", "flac"], { mode: "remux" }],
  [
    "truehd.mkv",
    [...IRREGULAR_H264, "-c:a", "truehd", "-ac", "2"],
    { video: copied, audio: { codec: "flac" } },
  ],
  [
    "video-only-transcode.mkv",
    ["-c:v", "mpeg4", "-g", "100", "-c:a", "aac"],
    { video: encoded, audio: copied },
  ],
  [
    "transcode.ts",
    ["-c:v", "mpeg2video", "-g", "60", "-bf", "2", "-c:a", "mp2"],
    { video: encoded, audio: encoded },
  ],
])("%s, with each segment from another ffmpeg run", (fileName, codecArguments, expectedOutput) => {
  let segments, bytes, frames;
  beforeAll(async () => {
    ({ segments, bytes } = await downloadBackwards(fileName, codecArguments, expectedOutput));
    frames = await listPackets(bytes, "v");
  });

  test("each segment starts with a keyframe at its advertised time", () => {
    for (const { offset, startSeconds } of segments) {
      const firstFrame = frames.find((frame) => frame.offset >= offset);
      expect(firstFrame.isKey).toBe(true);
      expect(Math.abs(firstFrame.time - startSeconds)).toBeLessThan(
        startSeconds === 0 ? FRAME_SECONDS : 0.002,
      );
    }
  });

  test("no frame is lost or repeated", () => {
    const times = frames.map(({ time }) => time).sort((left, right) => left - right);
    const intervals = times.slice(1).map((time, index) => time - times[index]);

    expect(intervals.filter((interval) => Math.abs(interval - FRAME_SECONDS) > 0.002)).toEqual([]);
    expect(times.at(-1)).toBeGreaterThan(DURATION_SECONDS - 2 * FRAME_SECONDS);
  });

  test("every flash and every beep is on its second", async () => {
    const brightness = await decodeBytes(
      bytes,
      "-vf scale=1:1 -fps_mode passthrough -pix_fmt gray -f rawvideo".split(" "),
    );

    expectOnePerSecond(
      findOnsets(brightness, 128, 5).map((index) => frames[0].time + index * FRAME_SECONDS),
      0.08,
    );
    expectOnePerSecond(await listBeepSeconds(bytes), 0.04);
  });
});

test.each([
  ["converted.wma", ["-vn", "-c:a", "wmav2"], { audio: { codec: "aac" } }],
  ["converted.opus", ["-vn", "-c:a", "libopus"], { audio: { codec: "aac" } }],
  ["lossless.aiff", ["-vn", "-ar", "44100"], { audio: { codec: "flac", lossless: true } }],
  ["remux.mka", ["-vn", "-c:a", "aac"], { mode: "remux" }],
])(
  "%s keeps every beep on its second across ffmpeg runs",
  async (fileName, codecArguments, expectedOutput) => {
    const { bytes } = await downloadBackwards(fileName, codecArguments, expectedOutput);

    expectOnePerSecond(await listBeepSeconds(bytes), 0.05);
  },
);
