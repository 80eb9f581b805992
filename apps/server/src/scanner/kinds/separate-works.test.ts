import { eq } from "drizzle-orm";
import { describe, expect, test } from "vitest";
import { createAudio, createDistinctCopy, createJpeg, createZip } from "../../../test/media-fixtures";
import { scanFiles } from "../../../test/scanned-library";
import { startSuiteServer } from "../../../test/suite-server";
import { items, mediaFiles } from "../../catalog/schema";

const server = await startSuiteServer();
const createTrack = (tags) => createAudio("flac", { artist: "Pines", album: "Pines", ...tags });
const [early, late, blue, green, page] = await Promise.all([
  createTrack({ date: "1994" }),
  createTrack({ date: "2001" }),
  createTrack({ date: "1994", MUSICBRAINZ_ALBUMID: "11111111-1111-4111-8111-111111111111" }),
  createTrack({ date: "1994", MUSICBRAINZ_ALBUMID: "22222222-2222-4222-8222-222222222222" }),
  createJpeg(),
]);
const rereadFiles = async (library) => {
  await server.database
    .update(mediaFiles)
    .set({ fingerprint: null })
    .where(eq(mediaFiles.libraryId, library.id));
  await library.rescan();
};

describe("albums of one title", () => {
  const scanTracks = (files: Record<string, Buffer>) =>
    scanFiles(
      server,
      "music",
      Object.fromEntries(Object.entries(files).map(([path, bytes]) => [path, createDistinctCopy(bytes)])),
    );

  test.each([
    ["different years", { "P/Blue/1.flac": early, "P/Green/1.flac": late }, 2],
    ["different MusicBrainz IDs", { "P/Blue/1.flac": blue, "P/Green/1.flac": green }, 2],
    ["one year", { "P/Blue/1.flac": early, "P/Green/2.flac": early }, 1],
    ["years in one directory", { "P/Pines/1.flac": early, "P/Pines/2.flac": late }, 1],
    ["years in disc directories", { "P/Pines/CD1/1.flac": early, "P/Pines/CD2/1.flac": late }, 1],
    ["years in discs side by side", { "P/Pines/1.flac": early, "P/Pines (Disc 2)/1.flac": late }, 1],
    [
      "two sets of discs",
      {
        "P/Blue CD1/1.flac": early,
        "P/Blue CD2/1.flac": early,
        "P/Green CD1/1.flac": late,
        "P/Green CD2/1.flac": late,
      },
      2,
    ],
  ])("%s", async (_name, files, albumCount) => {
    const library = await scanTracks(files);

    expect(await library.listItems(`libraryId=${library.id}&kind=album`)).toHaveLength(albumCount);
  });

  test("a split keeps the items of the merged album and of every track", async () => {
    const library = await scanTracks({ "P/Blue/1.flac": early, "P/Green/1.flac": late });
    const tracks = await library.listItems(`libraryId=${library.id}&kind=track`);
    const [mergedId, otherId] = tracks.map(({ parentId }) => parentId);
    await server.database.update(items).set({ parentId: mergedId }).where(eq(items.parentId, otherId));
    await server.database.delete(items).where(eq(items.id, otherId));
    await server.database.update(items).set({ naturalKey: "former key" }).where(eq(items.id, mergedId));

    await rereadFiles(library);

    const splitTracks = await library.listItems(`libraryId=${library.id}&kind=track`);
    expect(splitTracks.map(({ id }) => id)).toEqual(tracks.map(({ id }) => id));
    expect(splitTracks.filter(({ parentId }) => parentId === mergedId)).toHaveLength(1);
  });
});

describe("runs of a comic", async () => {
  const createIssue = (year: number, issueNumber: number) =>
    createZip({
      "1.jpg": createDistinctCopy(page),
      "ComicInfo.xml": `<ComicInfo><Series>Owl</Series><Volume>${year}</Volume><Number>${issueNumber}</Number></ComicInfo>`,
    });
  const createUntaggedIssue = () => createZip({ "1.jpg": createDistinctCopy(page) });
  const library = await scanFiles(server, "comics", {
    "Moth (2011)/Moth 002 (2011).cbz": await createUntaggedIssue(),
    "Moth (2016)/Moth 001 (2016).cbz": await createUntaggedIssue(),
    "Moth (2016)/Moth 003 (2017).cbz": await createUntaggedIssue(),
    "Owl/a.cbz": await createIssue(2011, 2),
    "Owl/b.cbz": await createIssue(2016, 1),
    "Owl/c.cbz": await createIssue(2016, 3),
  });

  test.each([
    ["Moth (2016)/Moth 001 (2016).cbz", "Moth (2016)"],
    ["Owl/b.cbz", "Owl (2016)"],
  ])("Next on %s stays in %s", async (path, seriesTitle) => {
    expect(await library.getItemOfFile(path)).toMatchObject({
      seriesTitle,
      nextItem: { seriesTitle, issueNumber: 3 },
    });
  });

  test("an issue keeps its item when its series gains the year", async () => {
    const { id } = await library.getItemOfFile("Owl/a.cbz");
    await server.database
      .update(items)
      .set({ naturalKey: "former key", seriesTitle: "Owl" })
      .where(eq(items.id, id));

    await rereadFiles(library);

    expect(await library.getItemOfFile("Owl/a.cbz")).toMatchObject({ id, seriesTitle: "Owl (2011)" });
  });
});
