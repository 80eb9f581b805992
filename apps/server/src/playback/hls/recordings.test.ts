import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { describe, expect, test, vi } from "vitest";
import { decodeBytes, listPackets, openHlsStream } from "../../../test/playback/hls-client";
import { createMediaItem, encodeFile, HLS_PROFILE, insertMediaItem } from "../../../test/playback/videos";
import { startSuiteServer } from "../../../test/suite-server";
import { probeMedia } from "../../formats/probe";
import { keyframeIndexes } from "../schema";

const server = await startSuiteServer();
const CLIP_SECONDS = 6;
const SIGNAL = "between(mod(t,6),2.999,3.39)";
const MPEG2 = "-c:v mpeg2video -c:a ac3";
const H264 = "-c:v libx264 -preset veryfast -g 50 -c:a aac";
const PROFILE = { ...HLS_PROFILE, interlaced: false };

/** A flash and a tone start together at 3 s, 9 s and so on. */
function createSignalArguments(options, seconds = CLIP_SECONDS) {
  return [
    ...["-f", "lavfi", "-i", `color=0x404040:s=128x72:r=25,drawbox=c=white:t=fill:enable='${SIGNAL}'`],
    ...["-f", "lavfi", "-i", `sine=r=48000:samples_per_frame=480,volume=eval=frame:volume='4*${SIGNAL}'`],
    ...`-t ${seconds} -ac 2 ${options}`.split(" "),
  ];
}

let clipCount = 0;

async function createClip(options, extension = "ts", seconds = CLIP_SECONDS) {
  return readFile(
    await encodeFile(server, `${++clipCount}.${extension}`, createSignalArguments(options, seconds)),
  );
}

async function writeRecording(fileName, clips) {
  const filePath = path.join(server.temporaryDirectory, fileName);
  await writeFile(filePath, Buffer.concat(await Promise.all(clips)));
  return filePath;
}

async function requestPlayback(itemId, request = {}) {
  return (await server.admin.post(`/api/playback/${itemId}`, { profile: PROFILE, ...request })).body;
}

/** The times, to a fifth of a second, at which `samples` rise above `threshold`. */
function listOnsets(samples, threshold, getSeconds) {
  const times = [...samples.keys()].filter((index) => Math.abs(samples[index]) > threshold).map(getSeconds);
  return times
    .filter((time, index) => !(time - times[index - 1] < 1))
    .map((time) => Math.round(time * 5) / 5);
}

async function playFrom(itemId, startSeconds) {
  const session = await requestPlayback(itemId, { startPositionMs: startSeconds * 1000 });
  const stream = await openHlsStream(server.baseUrl, session.streamUrl);
  const parts = [await stream.fetchInit()];
  const firstIndex = stream.segments.findLastIndex((segment) => segment.startSeconds <= startSeconds);
  for (let index = firstIndex; index < stream.segments.length; index += 1)
    parts.push(await stream.fetchSegment(index));
  const bytes = Buffer.concat(parts);
  const [frames, audioPackets, brightness, pcm] = await Promise.all([
    listPackets(bytes, "v"),
    listPackets(bytes, "a"),
    decodeBytes(bytes, "-vf scale=1:1 -fps_mode passthrough -pix_fmt gray -f rawvideo".split(" ")),
    decodeBytes(bytes, "-map 0:a -ac 1 -ar 8000 -f s8".split(" "), ["-ignore_editlist", "1"]),
  ]);
  const frameTimes = frames.map(({ time }) => time).sort((left, right) => left - right);
  return {
    bytes,
    frameCount: frames.length,
    signals: {
      endSeconds: Math.round(frameTimes.at(-1)),
      flashes: listOnsets(brightness, 128, (index) => frameTimes[index]),
      tones: listOnsets(new Int8Array(pcm), 8, (index) => audioPackets[0].time + index / 8000),
    },
  };
}

const firstMpeg2 = createClip(`${MPEG2} -output_ts_offset 1000`);
const firstH264 = createClip(`${H264} -output_ts_offset 1000`);
const programStream = createClip("-c:v mpeg2video -c:a mp2", "vob");

/** Sets a high bit in the timestamps of the PES packet in the middle of `bytes`. */
function damageTimestamp(bytes, streamId) {
  const damaged = Buffer.from(bytes);
  const offset = damaged.indexOf(Buffer.from([0, 0, 1, streamId]), bytes.length * 0.6);
  for (const fieldOffset of damaged[offset + 7] & 0x40 ? [9, 14] : [9]) damaged[offset + fieldOffset] |= 2;
  return damaged;
}

// prettier-ignore
describe.each([
  ["it's a restart.ts", "transcode", () => [firstMpeg2, firstMpeg2]],
  ["jump.ts", "remux", () => [firstH264, createClip(`${H264} -output_ts_offset 1606`)]],
  ["wrap.ts", "remux", () => [createClip(`${H264} -output_ts_offset 95438`, "ts", 12)]],
  ["restart.mpg", "transcode", () => [programStream, programStream]],
  ["size.ts", "transcode", () => [firstH264, createClip(`${H264} -s 192x108 -output_ts_offset 1006`)]],
  ["channels.ts", "transcode", () => [firstH264, createClip(`${H264} -ac 6 -output_ts_offset 1006`)]],
])("%s as a %s", async (fileName, expectedMode, createClips) => {
  const filePath = await writeRecording(fileName, createClips());
  const itemId = await insertMediaItem(server, filePath);

  test("plays from the start", async () => {
    const { versionId, reason } = await requestPlayback(itemId);
    if (reason === "The file's keyframes aren't indexed")
      await vi.waitFor(async () => expect(await server.database.select().from(keyframeIndexes)).toContainEqual(expect.objectContaining({ fileId: versionId })), { timeout: 30_000 });

    expect((await requestPlayback(itemId)).mode).toBe(expectedMode);
    expect((await playFrom(itemId, 0)).signals).toEqual({ endSeconds: 12, flashes: [3, 9], tones: [3, 9] });
  });

  test("seeks into its second half", async () => {
    expect((await playFrom(itemId, 8.5)).signals).toEqual({ endSeconds: 12, flashes: [9], tones: [9] });
  });
});

test("a damaged timestamp doesn't freeze the picture", async () => {
  const clip = await createClip(`${MPEG2} -b:a 448k`, "ts", 12);
  const filePath = await writeRecording("damaged.ts", [damageTimestamp(damageTimestamp(clip, 0xe0), 0xbd)]);

  const { signals } = await playFrom(await insertMediaItem(server, filePath), 0);

  expect(signals).toMatchObject({ endSeconds: 12, flashes: [3, 9], tones: [3, 9] });
});

test("a change to 4:3 gets bars, and no frame is added or lost", async () => {
  const clips = [firstMpeg2, createClip(`${MPEG2} -s 128x96 -aspect 4:3 -output_ts_offset 1006`)];
  const { bytes, frameCount } = await playFrom(
    await insertMediaItem(server, await writeRecording("shape.ts", clips)),
    0,
  );

  const row = await decodeBytes(
    bytes,
    "-ss 7 -frames:v 1 -vf scale=8:1:flags=area -pix_fmt gray -f rawvideo".split(" "),
  );

  expect([...row].map((value) => value > 32)).toEqual([false, true, true, true, true, true, true, false]);
  expect(frameCount).toBe(300);
});

test("50i plays at 50 frames per second", async () => {
  const fields = "testsrc2=s=64x64:r=50:d=2,tinterlace=interleave_top";
  const source = [
    "-f",
    "lavfi",
    "-i",
    `${fields},setfield=tff`,
    ..."-field_order tt -flags +ilme+ildct -q:v 2 -c:v mpeg2video".split(" "),
  ];
  const { streamUrl } = await requestPlayback(await createMediaItem(server, "interlaced.mkv", source));
  const stream = await openHlsStream(server.baseUrl, streamUrl);

  const checksums = await decodeBytes(await stream.fetchPlayableSegment(0), ["-f", "framemd5"]);

  expect(stream.masterPlaylist).toContain("FRAME-RATE=50.000");
  expect(new Set(String(checksums).match(/[\da-f]{32}$/gm)).size).toBe(100);
});

describe("a Matroska file whose timestamps start at 7 s", async () => {
  const srtPath = path.join(server.temporaryDirectory, "flash.srt");
  await writeFile(srtPath, "1\n00:00:03,000 --> 00:00:03,400\nFlash\n");
  const filePath = await encodeFile(server, "late.mkv", [
    "-i",
    srtPath,
    ...createSignalArguments(`${H264} -c:s srt -output_ts_offset 7`),
  ]);
  const itemId = await insertMediaItem(server, filePath);

  test("has the length of its content", async () => {
    expect((await probeMedia(filePath)).properties.durationMs / 1000).toBeCloseTo(CLIP_SECONDS, 0);
  });

  test("shows its subtitle with the flash", async () => {
    const { mode, subtitleTracks } = await requestPlayback(itemId, {
      profile: { ...PROFILE, containers: ["mkv", "hls"] },
    });

    expect(mode).toBe("remux");
    expect(String((await server.anonymous.get(subtitleTracks[0].url)).body)).toMatch(/00:03\.0\d\d -->/);
    expect((await playFrom(itemId, 0)).signals.flashes).toEqual([3]);
  });
});
