import { readFile, rm } from "node:fs/promises";
import { describe, expect, test } from "vitest";
import { createCueSheet } from "../../test/cue-sheets";
import { createDsdiff } from "../../test/dsdiff-fixture";
import { decodeBytes, openHlsStream } from "../../test/playback/hls-client";
import { encodeFile, HLS_PROFILE } from "../../test/playback/videos";
import { scanFiles } from "../../test/scanned-library";
import { startSuiteServer } from "../../test/suite-server";
import { parseBuffer } from "music-metadata";

const server = await startSuiteServer();
const SAMPLE_RATE = 44_100;
const PCM_ARGUMENTS = ["-ar", String(SAMPLE_RATE), "-ac", "1", "-f", "s16le"];
const DIRECT_PROFILE = {
  ...HLS_PROFILE,
  containers: ["flac", "mp3", "m4a", "ogg"],
  audioCodecs: ["flac", "mp3", "aac", "opus"],
};
/** The middle track lasts 10 s. Each has a tone of its own: 300, 600 and 900 Hz. */
const TRACKS = { Dusk: "00:00:00", Midnight: "00:02:01", Dawn: "00:12:01" };
const SOURCE = "aevalsrc='0.5*sin(2*PI*t*300*(1+gte(t,151/75)+gte(t,901/75)))':d=14";

async function scanImage(extension: string, ...options: string[]) {
  const image = await readFile(
    await encodeFile(server, `${crypto.randomUUID()}.${extension}`, [
      "-f",
      "lavfi",
      "-i",
      SOURCE,
      ...options,
    ]),
  );
  return {
    image,
    ...(await scanTracks({ [`A/a.${extension}`]: image, "A/a.cue": createCueSheet("a.wav", TRACKS) })),
  };
}

async function scanTracks(files) {
  const library = await scanFiles(server, "music", files);
  const [album] = await library.listItems(`libraryId=${library.id}&kind=album`);
  return { library, tracks: await library.listItems(`parentId=${album.id}`) };
}

const startPlayback = async ({ id }, profile) =>
  (await server.admin.post(`/api/playback/${id}`, { profile })).body;
const fetchDirectly = async (track) =>
  (await server.anonymous.get((await startPlayback(track, DIRECT_PROFILE)).streamUrl)).body;

async function fetchHls(track, profile = HLS_PROFILE) {
  const stream = await openHlsStream(server.baseUrl, (await startPlayback(track, profile)).streamUrl);
  return Buffer.concat([await stream.fetchInit(), ...(await stream.fetchSegmentsBackwards())]);
}

/** The length, and the frequency of 0.2 s near each end. */
async function measureAudio(bytes: Buffer) {
  const pcm = await decodeBytes(bytes, PCM_ARGUMENTS);
  const samples = Array.from({ length: pcm.length / 2 }, (_, index) => pcm.readInt16LE(2 * index));
  const measureFrequency = (span: number[]) =>
    Math.round(span.filter((sample, index) => sample >= 0 && span[index - 1] < 0).length / 20) * 100;
  const spans = [
    samples.slice(0.1 * SAMPLE_RATE, 0.3 * SAMPLE_RATE),
    samples.slice(-0.3 * SAMPLE_RATE, -0.1 * SAMPLE_RATE),
  ];
  return { seconds: samples.length / SAMPLE_RATE, frequencies: spans.map(measureFrequency) };
}

const MIDDLE_TRACK = { seconds: expect.closeTo(10, 0.7), frequencies: [600, 600] };

describe.each(["flac", "wv", "mp3", "opus"])("a track of a cue sheet in %s", async (extension) => {
  const { tracks } = await scanImage(extension);

  test("plays directly between its boundaries", async () => {
    expect(await measureAudio(await fetchDirectly(tracks[1]))).toEqual(MIDDLE_TRACK);
  });

  test("states its own length to the player", async () => {
    expect(
      (await parseBuffer(await fetchDirectly(tracks[1]), undefined, { duration: true })).format.duration,
    ).toBeCloseTo(10, 0.7);
  });

  test.each([true, false])("plays and seeks in HLS, with lossless %s", async (lossless) => {
    expect(await measureAudio(await fetchHls(tracks[1], { ...HLS_PROFILE, lossless }))).toEqual(MIDDLE_TRACK);
  });
});

describe("a lossless image", async () => {
  const { library, image, tracks } = await scanImage("flac", "-sample_fmt", "s16");

  test("is the sum of its tracks, sample for sample", async () => {
    const parts = await Promise.all(
      tracks.map(async (track) => decodeBytes(await fetchDirectly(track), PCM_ARGUMENTS)),
    );

    expect(Buffer.concat(parts).equals(await decodeBytes(image, PCM_ARGUMENTS))).toBe(true);
  });

  test("is cut again after the cache was deleted", async () => {
    await fetchDirectly(tracks[1]);
    await rm(server.context.cache.getPath("videos"), { recursive: true });

    expect(await measureAudio(await fetchDirectly(tracks[1]))).toEqual(MIDDLE_TRACK);
  });

  test("follows an edited sheet", async () => {
    await fetchDirectly(tracks[1]);
    await library.write({ "A/a.cue": createCueSheet("a.flac", { ...TRACKS, Dawn: "00:05:01" }) });
    await library.rescan();

    expect(await measureAudio(await fetchDirectly(tracks[1]))).toMatchObject({ seconds: 3 });
  });

  test("is found after a rename that no scan has seen", async () => {
    await library.move("A", "B");

    expect(await measureAudio(await fetchDirectly(tracks[2]))).toMatchObject({ frequencies: [600, 900] });
  });
});

test("a joined MP3 is served with a header of its true length", async () => {
  const part = await readFile(await encodeFile(server, "part.mp3", ["-f", "lavfi", "-i", "sine=d=5"]));
  const { tracks } = await scanTracks({ "A/a.mp3": Buffer.concat([part, part]) });

  expect((await parseBuffer(await fetchDirectly(tracks[0]))).format.duration).toBeCloseTo(10, 0);
});

test.each([true, false])("a DFF file is converted, with lossless %s", async (lossless) => {
  const { tracks } = await scanTracks({ "A/a.dff": createDsdiff(1) });

  expect((await measureAudio(await fetchHls(tracks[0], { ...HLS_PROFILE, lossless }))).seconds).toBeCloseTo(
    1,
    1,
  );
});
