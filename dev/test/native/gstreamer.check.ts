import { execFile } from "node:child_process";
import { mkdtemp, readFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { createMediaItem, encodeFile } from "@mantel/server/test/playback/videos";
import { scanFiles } from "@mantel/server/test/scanned-library";
import { startSuiteServer } from "@mantel/server/test/suite-server";
import { describe, expect, test } from "vitest";
import { DEVICE_PROFILES } from "../device-profiles";

const DURATION_SECONDS = 24;
const FRAME_RATE = 25;
const SEEK_SECONDS = 21;
/** GStreamer counts from the first decode time, which B-frames put ahead of the first picture. */
const SEEK_TOLERANCE_SECONDS = 0.2;
const SAMPLE_RATE = 8000;
/** An 8 × 2 picture in I420, whose first byte is luma. */
const FRAME_BYTES = 24;
const BLACK_LUMA = 16;
const LUMA_PER_SECOND = 8;

/** The picture's luma states the current second, and the sound beeps at the start of each. */
const CLOCK_INPUTS = [
  `color=size=96x64:rate=${FRAME_RATE},geq=lum='${BLACK_LUMA}+${LUMA_PER_SECOND}*floor(T+0.001)':cb=128:cr=128`,
  "aevalsrc='0.5*sin(2*PI*1000*t)*lt(mod(t,1),0.2)':sample_rate=48000",
].flatMap((source) => ["-f", "lavfi", "-t", String(DURATION_SECONDS), "-i", source]);

const ALL_FRAME_SECONDS = Array.from({ length: DURATION_SECONDS * FRAME_RATE }, (_, index) =>
  Math.floor(index / FRAME_RATE),
);

const H264 = ["-c:v", "libx264", "-preset", "veryfast", "-g", "70"];
const copied = { reencoded: false };
const encoded = { reencoded: true };

// prettier-ignore
const CASES = [
  { name: "a remux", fileName: "remux.mp4", codecArguments: ["-map", "0", "-map", "1", "-map", "1", ...H264, "-c:a", "aac"], expected: { video: copied, audio: copied } },
  { name: "an audio transcode", fileName: "truehd.mkv", codecArguments: [...H264, "-c:a", "truehd", "-ac", "6"], expected: { video: copied, audio: { codec: "flac" } } },
  { name: "a full transcode", fileName: "transcode.mkv", codecArguments: ["-c:v", "mpeg4", "-q:v", "2", "-c:a", "mp2"], expected: { video: encoded, audio: encoded } },
  { name: "copied parts", fileName: "copied.mp4", isInParts: true, codecArguments: [...H264, "-c:a", "aac"], expected: { video: copied, audio: copied } },
  { name: "encoded parts", fileName: "encoded.mov", isInParts: true, codecArguments: ["-c:v", "mpeg4", "-q:v", "2", "-c:a", "pcm_s16le"], expected: { video: encoded, audio: encoded } },
];

const server = await startSuiteServer();

/** Decodes from `startSeconds` to the end. */
async function playStream(url: string, startSeconds: number) {
  const outputDirectory = await mkdtemp(path.join(server.temporaryDirectory, "output-"));
  // gst-play seeks after playback has begun. In real time it can't reach the end first, and the seek
  // truncates an unbuffered file.
  const sink = `filesink buffer-mode=unbuffered sync=${startSeconds > 0}`;
  const { stderr } = await promisify(execFile)(
    "gst-play-1.0",
    [
      ...["--use-playbin3", "--no-interactive", "--quiet", "--start-position", String(startSeconds)],
      `--videosink=videoconvert ! videoscale ! video/x-raw,format=I420,width=8,height=2 ! ${sink} location=video.raw`,
      `--audiosink=audioconvert ! audioresample ! audio/x-raw,format=S8,channels=1,rate=${SAMPLE_RATE} ! ${sink} location=audio.raw`,
      url,
    ],
    { cwd: outputDirectory, timeout: 45_000, killSignal: "SIGKILL" },
  );
  // The exit code is 0 after an error too.
  expect(stderr).not.toContain("ERROR");
  const lumas = (await readFile(path.join(outputDirectory, "video.raw"))).filter(
    (_, index) => index % FRAME_BYTES === 0,
  );
  return {
    frameSeconds: Array.from(lumas, (luma) => Math.round((luma - BLACK_LUMA) / LUMA_PER_SECOND)),
    samples: new Int8Array(await readFile(path.join(outputDirectory, "audio.raw"))),
  };
}

function countBeeps(samples: Int8Array) {
  const loudIndexes = [...samples.keys()].filter((index) => Math.abs(samples[index]) > 8);
  return loudIndexes.filter(
    (index, position) => index - (loudIndexes[position - 1] ?? -Infinity) > SAMPLE_RATE / 2,
  ).length;
}

/** Scans the halves of the clock as two parts, and returns their item's ID. */
async function createItemInParts(fileName: string, ffmpegArguments: string[]) {
  const partSeconds = DURATION_SECONDS / 2;
  const files = {};
  for (const partIndex of [0, 1]) {
    const partName = fileName.replace(".", `-cd${partIndex + 1}.`);
    const range = ["-ss", String(partIndex * partSeconds), "-t", String(partSeconds)];
    files[partName] = await readFile(await encodeFile(server, partName, [...ffmpegArguments, ...range]));
  }
  const [movie] = await (await scanFiles(server, "movies", files)).listItems();
  return movie.id;
}

describe.each(CASES)("$name", async ({ fileName, isInParts, codecArguments, expected }) => {
  const ffmpegArguments = [...CLOCK_INPUTS, ...codecArguments];
  const itemId = await (isInParts
    ? createItemInParts(fileName, ffmpegArguments)
    : createMediaItem(server, fileName, ffmpegArguments));

  async function playItem(profileName: string, startSeconds: number) {
    const { body } = await server.admin.post(`/api/playback/${itemId}`, {
      profile: DEVICE_PROFILES[profileName],
    });
    expect(body).toMatchObject({ ...expected, streamUrl: expect.stringContaining("master.m3u8") });
    const output = await playStream(server.baseUrl + body.streamUrl, startSeconds);
    await server.admin.delete(`/api/playback-sessions/${body.id}`);
    return output;
  }

  test.each(["ios", "android"])(
    "plays every frame and every beep under the %s profile",
    async (profileName) => {
      const { frameSeconds, samples } = await playItem(profileName, 0);

      expect(frameSeconds).toEqual(ALL_FRAME_SECONDS);
      expect(countBeeps(samples)).toBe(DURATION_SECONDS);
    },
  );

  test.each(["ios", "android"])(
    "continues from the target of a seek under the %s profile",
    async (profileName) => {
      const { frameSeconds, samples } = await playItem(profileName, SEEK_SECONDS);

      const getSeekError = (playedSeconds) => Math.abs(DURATION_SECONDS - playedSeconds - SEEK_SECONDS);
      expect(frameSeconds).toEqual(ALL_FRAME_SECONDS.slice(-frameSeconds.length));
      expect(getSeekError(frameSeconds.length / FRAME_RATE)).toBeLessThan(SEEK_TOLERANCE_SECONDS);
      expect(getSeekError(samples.length / SAMPLE_RATE)).toBeLessThan(SEEK_TOLERANCE_SECONDS);
    },
  );
});
