import { execFile } from "node:child_process";
import { readFile } from "node:fs/promises";
import { promisify } from "node:util";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { listPackets, openHlsStream } from "../../../test/playback/hls-client";
import { encodeFile, HLS_PROFILE } from "../../../test/playback/videos";
import { scanFiles } from "../../../test/scanned-library";
import { startSuiteServer } from "../../../test/suite-server";

const server = await startSuiteServer();
const FRAME_RATE = 10;
const PROFILE = { ...HLS_PROFILE, containers: ["hls", "mp4", "mkv"] };

async function createPart(
  fileName,
  color,
  seconds,
  { size = "96x64", options = "-c:v libx264 -c:a aac" } = {},
) {
  const inputs = [`color=${color}:size=${size}:rate=${FRAME_RATE}`, "sine=sample_rate=48000"];
  const filePath = await encodeFile(server, fileName, [
    ...inputs.flatMap((input) => ["-f", "lavfi", "-i", input]),
    ...`-t ${seconds} -g 20 -pix_fmt yuv420p ${options}`.split(" "),
  ]);
  return readFile(filePath);
}

const [blackPart, whitePart, otherFormatPart, silentPart, wholeVideo] = await Promise.all([
  createPart("black.mp4", "black", 14),
  createPart("white.mp4", "white", 12),
  createPart("other.avi", "white", 4, { size: "48x32", options: "-c:v mpeg4 -c:a ac3 -ar 44100 -ac 2" }),
  createPart("silent.mp4", "white", 2, { options: "-an" }),
  createPart("whole.mp4", "gray", 26),
]);
const createCue = (text) => `1\n00:00:01,000 --> 00:00:02,500\n${text}\n`;

const library = await scanFiles(server, "movies", {
  "Ferry (1990)/Ferry-cd1.mp4": blackPart,
  "Ferry (1990)/Ferry-cd2.mp4": whitePart,
  "Ferry (1990)/Ferry-cd1.en.srt": createCue("One"),
  "Ferry (1990)/Ferry-cd2.en.srt": createCue("Two"),
  "Ferry (1990)/Ferry-cd2.fr.srt": createCue("Deux"),
  "Ferry (1990)/Ferry.de.srt": createCue("Ganz"),
  "Discs (1991)/CD1/discs.mp4": blackPart,
  "Discs (1991)/CD2/discs.mp4": whitePart,
  "Discs (1991)/CD2/discs.en.srt": createCue("Two"),
  "Mixed (1992) cd1.mp4": blackPart,
  "Mixed (1992) cd2.avi": otherFormatPart,
  "Silent (1993) cd1.mp4": blackPart,
  "Silent (1993) cd2.mp4": silentPart,
  "Both (1994) cd1.mp4": blackPart,
  "Both (1994) cd2.mp4": whitePart,
  "Both (1994).mp4": wholeVideo,
});

async function requestPlayback(filePath, fields = {}) {
  const { itemId } = await library.getFile(filePath);
  return (await server.admin.post(`/api/playback/${itemId}`, { profile: PROFILE, ...fields })).body;
}

/** The numbers of dark and of bright frames that follow each other, as ffmpeg plays the stream. */
async function countFrameRuns(streamUrl) {
  const { stdout } = await promisify(execFile)(
    "ffmpeg",
    [
      "-v",
      "error",
      "-i",
      server.baseUrl + streamUrl,
      ..."-vf scale=1:1 -fps_mode passthrough -pix_fmt gray -f rawvideo -".split(" "),
    ],
    { encoding: "buffer" },
  );
  const brightness = Array.from(stdout, (luma) => Number(luma > 128)).join("");
  return brightness.match(/0+|1+/g).map(({ length }) => length);
}

describe("parts of one format", async () => {
  const session = await requestPlayback("Ferry (1990)/Ferry-cd2.mp4");

  test("are one copied stream", () => {
    expect(session).toMatchObject({ mode: "remux", reason: "The video is joined from 2 files" });
    expect(session.parts).toBeUndefined();
  });

  test("play every frame of the first part and then of the second", async () => {
    expect(await countFrameRuns(session.streamUrl)).toEqual([14 * FRAME_RATE, 12 * FRAME_RATE]);
  });

  test.each(["v", "a"])("a seek into the second part gets track %s at the playlist's time", async (track) => {
    const { streamUrl } = await requestPlayback("Ferry (1990)/Ferry-cd1.mp4", { startPositionMs: 21_000 });
    const stream = await openHlsStream(server.baseUrl, streamUrl);
    const index = stream.segments.findLastIndex(({ startSeconds }) => startSeconds <= 21);

    const [firstPacket] = await listPackets(await stream.fetchPlayableSegment(index), track);

    expect(Math.abs(firstPacket.time - stream.segments[index].startSeconds)).toBeLessThan(0.25);
  });

  test.each([
    ["en", "WEBVTT\n\n00:00:01.000 --> 00:00:02.500\nOne\n\n00:00:15.000 --> 00:00:16.500\nTwo\n"],
    ["fr", "WEBVTT\n\n00:00:15.000 --> 00:00:16.500\nDeux\n"],
    ["de", "WEBVTT\n\n00:00:01.000 --> 00:00:02.500\nGanz\n"],
  ])("have one subtitle track in %s on the whole timeline", async (language, expected) => {
    const [track, ...otherTracks] = session.subtitleTracks.filter((each) => each.language === language);

    expect(String((await server.anonymous.get(track.url)).body)).toBe(expected);
    expect(otherTracks).toEqual([]);
  });

  test("accept a subtitle track that only the second part has", async () => {
    const { index } = session.subtitleTracks.find(({ language }) => language === "fr");

    expect(await requestPlayback("Ferry (1990)/Ferry-cd1.mp4", { subtitleTrack: index })).toMatchObject({
      subtitleTrack: index,
    });
  });

  test("have seek previews of the whole timeline", async () => {
    const { url, width } = session.seekPreviews;
    const fetchSheet = () => server.anonymous.get(`${url}&sheet=0`);
    await expect.poll(async () => (await fetchSheet()).status, { timeout: 40_000, interval: 250 }).toBe(200);

    const pixels = await sharp((await fetchSheet()).body)
      .greyscale()
      .raw()
      .toBuffer();

    expect([0, 1, 2].map((column) => pixels[column * width + 20] > 128)).toEqual([false, false, true]);
  });
});

test("a subtitle in a part's own directory is shifted onto the timeline", async () => {
  const { subtitleTracks } = await requestPlayback("Discs (1991)/CD1/discs.mp4");

  expect(String((await server.anonymous.get(subtitleTracks[0].url)).body)).toContain("00:00:15.000 -->");
});

test("parts that differ in codec and size are encoded alike, and play through", async () => {
  const session = await requestPlayback("Mixed (1992) cd1.mp4");

  expect(session).toMatchObject({
    video: { width: 96, reencoded: true },
    audio: { codec: "aac", reencoded: true },
  });
  expect((await countFrameRuns(session.streamUrl)).map((count) => Math.round(count / FRAME_RATE))).toEqual([
    14, 4,
  ]);
});

test("a part without sound is refused with the cause", async () => {
  expect((await requestPlayback("Silent (1993) cd1.mp4")).error.message).toMatch(/has no sound/);
});

test("a one-file version that plays directly is preferred to parts of the same length", async () => {
  expect(await requestPlayback("Both (1994) cd1.mp4")).toMatchObject({ mode: "direct" });
});

test("the version in parts plays when it is named", async () => {
  const { versions } = await library.getItemOfFile("Both (1994).mp4");
  const { id } = versions.find(({ sizeBytes }) => sizeBytes === blackPart.length + whitePart.length);

  expect(await requestPlayback("Both (1994).mp4", { versionId: id })).toMatchObject({
    mode: "remux",
    versionId: id,
  });
});
