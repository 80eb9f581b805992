import { eq, sql } from "drizzle-orm";
import iconv from "iconv-lite";
import { describe, expect, test } from "vitest";
import { createDsdiff } from "../../../test/dsdiff-fixture";
import { createAudio, createJpeg } from "../../../test/media-fixtures";
import { encodeFile } from "../../../test/playback/videos";
import { scanFiles } from "../../../test/scanned-library";
import { startSuiteServer } from "../../../test/suite-server";
import { items, mediaFiles } from "../../catalog/schema";
import { readWholeFile } from "../../formats/file-bytes";

const server = await startSuiteServer();
const encodeMp3 = async (name: string, source: string, ...options: string[]) =>
  readWholeFile(await encodeFile(server, name, ["-f", "lavfi", "-i", source, ...options]), name, Infinity);
const [untagged, pictured, long] = await Promise.all([
  encodeMp3("untagged.mp3", "sine=d=1", "-id3v2_version", "0"),
  createAudio("mp3", {}, { cover: await createJpeg() }),
  createAudio("mp3", {}, { seconds: 10 }),
]);

/** ID3v2.3 text frames that declare Latin-1. */
function addLegacyTags(encoding: string, textsByFrame: Record<string, string>) {
  const frames = Object.entries(textsByFrame).flatMap(([name, text]) => {
    const bytes = iconv.encode(text, encoding);
    return [Buffer.from(name), Buffer.of(0, 0, 0, bytes.length + 1, 0, 0, 0), bytes];
  });
  const header = Buffer.of(3, 0, 0, 0, 0, 0, Buffer.concat(frames).length);
  return Buffer.concat([Buffer.from("ID3"), header, ...frames, untagged]);
}

test.each([
  ["gbk", "清晨的歌", "林小雨", "回到海边"],
  ["windows-1251", "Утро", "Анна Рид", "У моря"],
  ["shift_jis", "朝のうた", "小林", "海へ"],
])("tags in %s read correctly", async (encoding, title, artist, albumTitle) => {
  const file = addLegacyTags(encoding, { TIT2: title, TPE1: artist, TALB: albumTitle });

  const library = await scanFiles(server, "music", { "a/b/01.mp3": file });

  expect(await library.getItemOfFile("a/b/01.mp3")).toMatchObject({ title, artist, albumTitle });
});

test.each([
  ["cut", () => long.subarray(0, long.length / 2), 5000],
  ["joined", () => Buffer.concat([long, long]), 20_000],
  [
    "of variable bitrate without a header",
    () => encodeMp3("vbr.mp3", "anoisesrc=d=27:seed=1,adelay=3000", "-q:a", "2", "-write_xing", "0"),
    30_000,
  ],
])("an audiobook's MP3 part that is %s has its true length", async (_name, createPart, durationMs) => {
  const library = await scanFiles(server, "audiobooks", {
    "A/B/1.mp3": await createPart(),
    "A/B/2.mp3": untagged,
  });

  const { chapters } = await library.getItemOfFile("A/B/1.mp3");

  expect(Math.abs(chapters[1].startMs - durationMs)).toBeLessThan(200);
});

describe.each(["", "Loose/"])("untagged tracks in %j", (directory) => {
  const scanTracks = () =>
    scanFiles(server, "music", { [`${directory}a.mp3`]: pictured, [`${directory}b.mp3`]: untagged });

  test("show only their own pictures", async () => {
    const library = await scanTracks();

    expect(await library.listItems(`libraryId=${library.id}&kind=track`)).toMatchObject([
      { artworkUrl: expect.any(String) },
      { artworkUrl: null },
    ]);
  });

  test("lose a picture that their album had taken from one of them", async () => {
    const library = await scanTracks();
    const { id, parentId } = await library.getItemOfFile(`${directory}a.mp3`);
    const scannedMetadata = sql`(select scanned_metadata from items where id = ${id})`;
    await server.database.update(items).set({ scannedMetadata }).where(eq(items.id, parentId));
    await server.database.update(mediaFiles).set({ fingerprint: null });

    await library.rescan();

    expect(await library.getItemOfFile(`${directory}b.mp3`)).toMatchObject({ artworkUrl: null });
  });
});

test("an untagged track that follows another has its own picture", async () => {
  const library = await scanFiles(server, "music", { "a.mp3": untagged, "b.mp3": pictured });

  expect((await library.getItemOfFile("b.mp3")).artworkUrl).not.toBeNull();
});

test("a stale header is found behind a large picture", async () => {
  const cover = await createJpeg("teal", 4000, 4000);
  const whole = await createAudio("mp3", {}, { seconds: 10, cover });

  const library = await scanFiles(server, "music", { "a.mp3": whole.subarray(0, -long.length / 2) });

  expect((await library.getItemOfFile("a.mp3")).durationMs / 1000).toBeCloseTo(5, 0);
});

test("an MP3 that broke off in its first second keeps its stated length", async () => {
  const library = await scanFiles(server, "music", { "a.mp3": long.subarray(0, 3000) });

  expect((await library.getItemOfFile("a.mp3")).durationMs / 1000).toBeCloseTo(10, 0);
});

test("a DFF file is a track", async () => {
  const library = await scanFiles(server, "music", { "A/B/01 Stream.dff": createDsdiff(1) });

  expect(await library.getItemOfFile("A/B/01 Stream.dff")).toMatchObject({
    title: "Stream",
    durationMs: 1000,
  });
});
