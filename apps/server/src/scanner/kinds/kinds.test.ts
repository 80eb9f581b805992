import { eq } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import {
  createAudio,
  createEpub,
  createImage,
  createJpeg,
  createPdf,
  createVideo,
  createZip,
} from "../../../test/media-fixtures";
import { scanFiles } from "../../../test/scanned-library";
import { startSuiteServer } from "../../../test/suite-server";
import { mediaFiles } from "../../catalog/schema";

const server = await startSuiteServer();
const [video, largerVideo, audio, image] = await Promise.all([
  createVideo(),
  createVideo("mp4", "128x72"),
  createAudio(),
  createJpeg(),
]);

describe("movies", async () => {
  const library = await scanFiles(server, "movies", {
    "Glass (2010)/Glass (2010) - SD.mkv": video,
    "Glass (2010)/Glass (2010) - Director's Cut.mp4": largerVideo,
    "Glass (2010)/POSTER.JPG": image,
    "Glass (2010)/movie.nfo": "<movie><title>Glass &amp; Salt</title><genre>Drama / Crime</genre></movie>",
    "Plain (2011)/Plain (2011).mkv": video,
    "Plain (2011)/Plain (2011).de.forced.srt": "1",
    "Plain (2011)/Subs/2_English.sdh.srt": "1",
    "Deep (2012).mkv": video,
    "Deep (2012).nfo": `<movie>${"<a>".repeat(200)}`,
    "Broken (2013).mkv": "not a video",
    "-i $(name) %d; 'a'.mkv": video,
    "Playlist.mkv": "ffconcat version 1.0\nfile 'clip.bin'\n",
    "clip.bin": video,
  });

  test("versions form one movie, described by its sidecars", async () => {
    expect(await library.getItemOfFile("Glass (2010)/Glass (2010) - SD.mkv")).toMatchObject({
      title: "Glass & Salt",
      year: 2010,
      genres: ["Drama", "Crime"],
      artworkUrl: expect.any(String),
      versions: [{ label: "Director's Cut" }, { label: "SD" }],
    });
  });

  test("a movie without a poster gets a frame as its backdrop", async () => {
    const { artworkUrl, backdropUrl } = await library.getItemOfFile("Plain (2011)/Plain (2011).mkv");

    expect(artworkUrl).toBeNull();
    expect((await server.anonymous.get(backdropUrl)).headers.get("content-type")).toBe("image/jpeg");
  });

  test("sidecar subtitles join the file's streams", async () => {
    const [file] = await server.database
      .select()
      .from(mediaFiles)
      .where(eq(mediaFiles.relativePath, "Plain (2011)/Plain (2011).mkv"));

    expect(file.streams.subtitles).toMatchObject([
      { index: 1000, language: "de", isForced: true },
      { index: 1001, language: "en", isHearingImpaired: true, sidecarPath: "Subs/2_English.sdh.srt" },
    ]);
  });

  test("a sidecar past a limit is reported, and its movie stays playable", async () => {
    expect(await library.getFile("Deep (2012).mkv")).toMatchObject({
      status: "indexed",
      error: expect.stringMatching(/nfo was skipped.*depth/),
    });
  });

  test("an unreadable file is reported with its cause", async () => {
    expect(await library.getFile("Broken (2013).mkv")).toMatchObject({
      status: "unreadable",
      itemId: null,
      error: expect.stringMatching(/damaged/),
    });
  });

  test("a file name stays inert as an argument", async () => {
    const { backdropUrl } = await library.getItemOfFile("-i $(name) %d; 'a'.mkv");

    expect((await server.anonymous.get(backdropUrl)).status).toBe(200);
  });

  test("a playlist that is named like a video doesn't open the file that it lists", async () => {
    expect(await library.getFile("Playlist.mkv")).toMatchObject({
      status: "unreadable",
      error: expect.stringMatching(/whitelist/),
    });
  });
});

describe("series", async () => {
  const library = await scanFiles(server, "series", {
    "Ward/poster.jpg": image,
    "Ward/Specials/Ward S00E01.mkv": video,
    "Ward/Season 10/Ward S10E01.mkv": video,
    "Ward/Season 2/Ward S02E10.mkv": video,
    "Ward/Season 2/Ward S02E09.mkv": video,
  });
  const [series] = await library.listItems();
  const seasons = await library.listItems(`parentId=${series.id}`);

  test("seasons are in numeric order, with specials last", () => {
    expect(seasons.map(({ title, childCount }) => [title, childCount])).toEqual([
      ["Season 2", 2],
      ["Season 10", 1],
      ["Specials", 1],
    ]);
  });

  test("a season without a poster shows that of its series", () => {
    expect(seasons[0].artworkVersion).toBe(series.artworkVersion);
  });

  test("episodes are in order, each with a still and a backdrop", async () => {
    const images = { artworkUrl: expect.any(String), backdropUrl: expect.any(String), seriesId: series.id };

    expect(await library.listItems(`parentId=${seasons[0].id}`)).toMatchObject([
      { episodeNumber: 9, ...images },
      { episodeNumber: 10, ...images },
    ]);
  });
});

describe("music", async () => {
  const library = await scanFiles(server, "music", {
    "Mara/Rains/CD2/01 Last.mp3": audio,
    "Mara/Rains/CD1/10 Middle.mp3": audio,
    "Mara/Rains/CD1/2 First.mp3": audio,
    "Mara/Rains/cover.jpg": image,
    "Mix/1.mp3": await createAudio(
      "mp3",
      { album: "Summer", artist: "AC/DC", id3v2_version: "3" },
      { cover: image },
    ),
    "Mix/2.flac": await createAudio("flac", { album: "Summer", artist: "Other" }),
  });
  const [rains, summer] = await library.listItems();

  test("discs form one album, in order", async () => {
    const tracks = await library.listItems(`parentId=${rains.id}`);

    expect(tracks.map(({ title }) => title)).toEqual(["First", "Middle", "Last"]);
    expect(rains.durationMs).toBe(3 * tracks[0].durationMs);
  });

  test("an album of several artists is a compilation", () => {
    expect(summer).toMatchObject({ title: "Summer", artist: "Various Artists", childCount: 2 });
  });

  test("an embedded cover serves the album, its other tracks and its artist", async () => {
    const others = [await library.getItemOfFile("Mix/2.flac"), await library.getItem(summer.parentId)];

    expect(others.map(({ artworkVersion }) => artworkVersion)).toEqual([
      summer.artworkVersion,
      summer.artworkVersion,
    ]);
    expect((await server.anonymous.get(summer.artworkUrl)).status).toBe(200);
  });
});

describe("audiobooks", async () => {
  const m4b = await createAudio("m4b");
  const library = await scanFiles(server, "audiobooks", {
    "Ann Lee/Tides/10 Storm.mp3": audio,
    "Ann Lee/Tides/2 Calm.mp3": audio,
    "Bo Ray/One.m4b": m4b,
    "Bo Ray/Two.m4b": m4b,
    "Cy Fox/Book/book.mp3": audio,
    "Cy Fox/Book/metadata.json": JSON.stringify({
      title: "Reeds",
      series: ["Fens #2.5"],
      chapters: [{ title: "Opening", start: 0.25 }],
    }),
  });

  test("parts share one timeline, with a chapter each", async () => {
    const book = await library.getItemOfFile("Ann Lee/Tides/2 Calm.mp3");

    expect(book.chapters).toMatchObject([
      { title: "Calm", startMs: 0 },
      { title: "Storm", startMs: book.durationMs / 2 },
    ]);
  });

  test("unnumbered M4B files in one directory are separate books", async () => {
    expect(await library.getItemOfFile("Bo Ray/Two.m4b")).toMatchObject({ title: "Two", author: "Bo Ray" });
  });

  test("Audiobookshelf's metadata.json outranks the path", async () => {
    expect(await library.getItemOfFile("Cy Fox/Book/book.mp3")).toMatchObject({
      title: "Reeds",
      author: "Cy Fox",
      seriesTitle: "Fens",
      volumeNumber: 2.5,
      chapters: [{ title: "Opening", startMs: 250 }],
    });
  });
});

describe("books and comics", async () => {
  const books = await scanFiles(server, "books", {
    "Ledger/book.epub": await createEpub({
      metadata: "<dc:title>Embedded</dc:title><dc:creator>Nora</dc:creator>",
    }),
    "Ledger/metadata.opf": "<package><metadata><dc:title>Sidecar</dc:title></metadata></package>",
    "Radios.pdf": createPdf(),
    "Valves.pdf": createPdf(),
    "Valves.jpg": "<html>Not found</html>",
    "Broken.epub": "not a book",
  });
  const page = await createZip({ "1.jpg": image });
  const comics = await scanFiles(server, "comics", {
    "Moth/Moth 10.cbz": page,
    "Moth/Moth 1.5.cbr": page,
    "Moth/Moth 2.cbz": page,
  });

  test("an OPF sidecar outranks the book's own metadata, field by field", async () => {
    expect(await books.getItemOfFile("Ledger/book.epub")).toMatchObject({ title: "Sidecar", author: "Nora" });
  });

  test("a PDF's first page is its cover", async () => {
    const { pageCount, artworkUrl } = await books.getItemOfFile("Radios.pdf");

    expect([pageCount, (await server.anonymous.get(artworkUrl)).status]).toEqual([1, 200]);
  });

  test("a cover sidecar that isn't an image gives way to the first page", async () => {
    const { artworkUrl } = await books.getItemOfFile("Valves.pdf");

    expect((await server.anonymous.get(artworkUrl)).status).toBe(200);
  });

  test("an unreadable book still has an item", async () => {
    expect(await books.getItemOfFile("Broken.epub")).toMatchObject({ title: "Broken", unreadable: true });
  });

  test("the issues of a series are in numeric order, with the format of their content", async () => {
    expect(await comics.listItems(`libraryId=${comics.id}&seriesTitle=Moth`)).toMatchObject([
      { title: "Moth #1.5", format: "cbz" },
      { title: "Moth #2" },
      { title: "Moth #10" },
    ]);
  });
});

describe("images", async () => {
  const createPhoto = (DateTimeOriginal) =>
    createImage().withExif({ IFD2: { DateTimeOriginal } }).jpeg().toBuffer();
  const library = await scanFiles(server, "images", {
    "Trip/a.jpg": await createPhoto("2020:06:02 10:00:00"),
    "Trip/b.jpg": await createPhoto("2020:06:01 10:00:00"),
    "Trip/Zoo/c.jpg": await createImage().withMetadata({ orientation: 6 }).jpeg().toBuffer(),
    "loose.jpg": image,
  });

  test("a gallery lists nested galleries, then photos in capture order", async () => {
    const { parentId } = await library.getItemOfFile("Trip/a.jpg");

    expect(await library.listItems(`parentId=${parentId}`)).toMatchObject([
      { title: "Zoo", kind: "gallery" },
      { title: "b", capturedAt: "2020-06-01T10:00:00.000Z" },
      { title: "a" },
    ]);
  });

  test("a rotated photo reports its displayed size", async () => {
    expect(await library.getItemOfFile("Trip/Zoo/c.jpg")).toMatchObject({ width: 90, height: 60 });
  });

  test("a photo directly in the root belongs to a gallery", async () => {
    const { parentId, artworkVersion } = await library.getItemOfFile("loose.jpg");

    expect(await library.getItem(parentId)).toMatchObject({ kind: "gallery", childCount: 1, artworkVersion });
  });
});
