import { readFile } from "node:fs/promises";
import { describe, expect, test } from "vitest";
import {
  DOWNLOAD_PROFILE,
  fetchFile,
  listFiles,
  prepareDownload,
  probeFile,
  requestDownload,
  saveFile,
} from "../../test/downloads";
import { createAudio, createEpub, createJpeg, createPdf, createZip } from "../../test/media-fixtures";
import { createSignalInputs, encodeFile } from "../../test/playback/videos";
import { SRT } from "../../test/reliability/household";
import { scanFiles } from "../../test/scanned-library";
import { startSuiteServer } from "../../test/suite-server";
import { withArchive } from "../formats/archive";
import { listComicPages } from "../formats/comic";

const server = await startSuiteServer();
const { admin } = server;

const encodeVideo = async (fileName, seconds, outputArguments = [], size = undefined) =>
  readFile(
    await encodeFile(server, fileName, [
      ...createSignalInputs(seconds, size),
      ...["-c:v", "libx264"],
      "-c:a",
      "aac",
      ...outputArguments,
    ]),
  );

async function scanItem(kind, files, query = "") {
  const library = await scanFiles(server, kind, files);
  return (await library.listItems(`libraryId=${library.id}${query}`))[0];
}

const listCodecs = ({ streams }) => streams.map(({ codec_name }) => codec_name);

describe("a video", () => {
  test("that the device plays is ready at once, as it is", async () => {
    const bytes = await encodeVideo("direct.mp4", 1);
    const movie = await scanItem("movies", { "Direct.mp4": bytes });

    const download = await requestDownload(admin, movie.id);

    expect(await fetchFile(server, listFiles(download)[0])).toEqual(bytes);
  });

  test.each(["mkv", "ts"])("in %s is remuxed into an MP4 of the same length", async (extension) => {
    const movie = await scanItem("movies", {
      [`Remux.${extension}`]: await encodeVideo(`remux.${extension}`, 3),
    });

    const download = await prepareDownload(admin, movie.id);

    expect(download.playback.mode).toBe("remux");
    expect((await probeFile(server, listFiles(download)[0])).durationSeconds).toBeCloseTo(3, 0);
  });

  test("is transcoded to the requested height", async () => {
    const movie = await scanItem("movies", { "Large.mp4": await encodeVideo("large.mp4", 1, [], "320x180") });

    const download = await prepareDownload(admin, movie.id, { maxHeight: 90 });

    const { streams } = await probeFile(server, listFiles(download)[0]);
    expect(streams[0]).toMatchObject({ codec_name: "h264", width: 160, height: 90 });
  });

  test("has only the chosen audio track", async () => {
    const tracks = ["-map", "0", "-map", "1", "-map", "1", "-ac:a:1", "2"];
    const movie = await scanItem("movies", { "Tracks.mkv": await encodeVideo("tracks.mkv", 1, tracks) });

    const download = await prepareDownload(admin, movie.id, { audioTrack: 2 });

    const { streams } = await probeFile(server, listFiles(download)[0]);
    expect(streams.slice(1).map(({ channels }) => channels)).toEqual([2]);
  });

  test.each([
    ["equal", []],
    ["different", ["-profile:v", "baseline"]],
  ])("in parts with %s codec parameters is one file with every frame", async (name, secondArguments) => {
    const movie = await scanItem("movies", {
      "Split cd1.mkv": await encodeVideo(`${name}1.mkv`, 2),
      "Split cd2.mkv": await encodeVideo(`${name}2.mkv`, 3, secondArguments),
    });

    const files = listFiles(await prepareDownload(admin, movie.id));

    const { streams } = await probeFile(server, files[0]);
    expect(files).toHaveLength(1);
    expect(Number(streams[0].nb_read_frames) / 24).toBeCloseTo(5, 0);
  });

  test("brings its text subtitles as WebVTT", async () => {
    const movie = await scanItem("movies", {
      "Text.mp4": await encodeVideo("text.mp4", 2),
      "Text.en.srt": SRT,
    });

    const [subtitle] = listFiles(await prepareDownload(admin, movie.id), "subtitle");

    expect(String(await fetchFile(server, subtitle))).toMatch(/^WEBVTT[^]*Hello/);
  });

  test("brings the artwork of its series", async () => {
    const files = {
      "Tides/Season 1/Tides S01E01.mp4": await encodeVideo("episode.mp4", 4),
      "Tides/poster.jpg": await createJpeg(),
    };
    const episode = await scanItem("series", files, "&kind=episode");

    const download = await prepareDownload(admin, episode.id);

    expect(listFiles(download, "artwork").map(({ itemId }) => itemId)).toContain(episode.seriesId);
  });
});

describe("audio", () => {
  test.each([
    ["AAC", DOWNLOAD_PROFILE, "aac"],
    [
      "the original",
      { ...DOWNLOAD_PROFILE, containers: ["flac"], audioCodecs: ["flac"], lossless: true },
      "flac",
    ],
  ])("of a FLAC song can be %s", async (name, profile, expectedCodec) => {
    const track = await scanItem(
      "music",
      { "Ann/Night/01.flac": await createAudio("flac", { title: name }) },
      "&kind=track",
    );

    const download = await prepareDownload(admin, track.id, { profile });

    expect(listCodecs(await probeFile(server, listFiles(download)[0]))).toEqual([expectedCodec]);
  });

  test("of a cue sheet's track is that track alone", async () => {
    const bytes = await readFile(
      await encodeFile(server, "set.flac", ["-f", "lavfi", "-i", "sine=duration=5"]),
    );
    const cueSheet =
      'FILE "Set.flac" WAVE\nTRACK 01 AUDIO\nTITLE "A"\nINDEX 01 00:00:00\nTRACK 02 AUDIO\nTITLE "B"\nINDEX 01 00:02:00\n';
    const track = await scanItem(
      "music",
      { "Ann/Set/Set.flac": bytes, "Ann/Set/Set.cue": cueSheet },
      "&kind=track",
    );

    const download = await prepareDownload(admin, track.id);

    expect((await probeFile(server, listFiles(download)[0])).durationSeconds).toBeCloseTo(2, 0);
  });

  test("of an audiobook has each part with its start", async () => {
    const book = await scanItem("audiobooks", {
      "Ann/Tides/1.mp3": await createAudio("mp3", { title: "One" }),
      "Ann/Tides/2.mp3": await createAudio("mp3", { title: "Two" }),
    });

    const download = await prepareDownload(admin, book.id);

    expect(listFiles(download).map(({ startMs }) => startMs)).toEqual([
      0,
      expect.closeTo(book.durationMs / 2, -1),
    ]);
  });
});

describe("a publication", () => {
  const listEntryNames = async (download) =>
    withArchive(await saveFile(server, listFiles(download)[0]), (archive) =>
      listComicPages(archive).map(({ name }) => name),
    );

  test("in EPUB is ready at once, as it is", async () => {
    const bytes = await createEpub();
    const book = await scanItem("books", { "Tides.epub": bytes });

    const download = await requestDownload(admin, book.id);

    expect(await fetchFile(server, listFiles(download)[0])).toEqual(bytes);
  });

  test("in PDF is an archive of its rendered pages", async () => {
    const book = await scanItem("books", { "Ferns.pdf": createPdf() });

    const download = await prepareDownload(admin, book.id);

    expect(await listEntryNames(download)).toHaveLength(book.pageCount);
  });

  test("as a comic is an archive of its pages alone", async () => {
    const image = await createJpeg();
    const comic = await scanItem("comics", {
      "Moth.cbz": await createZip({ "b.jpg": image, "a.jpg": image, "x.txt": "x" }),
    });

    const download = await prepareDownload(admin, comic.id);

    expect(await listEntryNames(download)).toEqual(["00000.jpg", "00001.jpg"]);
  });
});

test("a gallery has a file for each photo", async () => {
  const gallery = await scanItem("images", {
    "Summer/1.jpg": await createJpeg("red"),
    "Summer/2.jpg": await createJpeg("blue"),
  });
  const { photos } = (await admin.get(`/api/items/${gallery.id}/photos`)).body;

  const download = await prepareDownload(admin, gallery.id);

  expect(listFiles(download).map(({ itemId }) => itemId)).toEqual(photos.map(({ id }) => id));
});

describe("estimates", () => {
  const listEstimates = async (target, limits = [{}]) =>
    (await admin.post("/api/download-estimates", { target, limits, profile: DOWNLOAD_PROFILE })).body;

  test("of a series list its episodes in order", async () => {
    const names = ["S02E01", "S01E10", "S01E02"];
    const videos = await Promise.all(
      names.map((name, index) => encodeVideo(`${name}.mp4`, 0.3 + index / 10)),
    );
    const series = await scanItem(
      "series",
      Object.fromEntries(names.map((name, index) => [`Polar/Polar ${name}.mp4`, videos[index]])),
    );

    const estimates = await listEstimates({ type: "item", id: series.id });

    expect(estimates.map(({ item }) => [item.seasonNumber, item.episodeNumber])).toEqual([
      [1, 2],
      [1, 10],
      [2, 1],
    ]);
  });

  test("give the exact size of an original, and mark a conversion", async () => {
    const bytes = await encodeVideo("sizes.mp4", 1.5);
    const movie = await scanItem("movies", { "Sizes.mp4": bytes });

    const [{ sizes }] = await listEstimates({ type: "item", id: movie.id }, [{}, { maxHeight: 32 }]);

    expect(sizes).toMatchObject([{ sizeBytes: bytes.length, isConverted: false }, { isConverted: true }]);
  });

  test("of a collection list a song once when its album is there too", async () => {
    const track = await scanItem(
      "music",
      { "Bo/Day/01.mp3": await createAudio("mp3", { title: "Day" }) },
      "&kind=track",
    );
    const collection = (
      await admin.post("/api/collections", { name: "Trip", itemIds: [track.id, track.parentId] })
    ).body;

    const estimates = await listEstimates({ type: "collection", id: collection.id });

    expect(estimates.map(({ item }) => item.id)).toEqual([track.id]);
  });

  test("of a comic's series list every issue", async () => {
    const createIssue = async (color) => createZip({ "1.jpg": await createJpeg(color) });
    const comic = await scanItem("comics", {
      "Ring/Ring 010.cbz": await createIssue("red"),
      "Ring/Ring 002.cbz": await createIssue("blue"),
    });

    const estimates = await listEstimates({ type: "bookSeries", id: comic.id });

    expect(estimates.map(({ item }) => item.issueNumber)).toEqual([2, 10]);
  });
});
