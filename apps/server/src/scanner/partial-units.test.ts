import { expect, test } from "vitest";
import { createAudio } from "../../test/media-fixtures";
import { scanFiles } from "../../test/scanned-library";
import { startSuiteServer } from "../../test/suite-server";
import { divideUnit } from "./partial-units";

const server = await startSuiteServer();
const sound = await createAudio("mp3", {}, { seconds: 0.2 });
const untaggedSound = sound.subarray(10 + sound.readUInt16BE(8));

function createTrack(title, artist, album) {
  const frames = Object.entries({ TIT2: title, TPE1: artist, TALB: album }).map(
    ([id, text]) => `${id}\0\0\0${String.fromCharCode(text.length + 1)}\0\0\0${text}`,
  );
  const body = frames.join("");
  return Buffer.concat([
    Buffer.from(`ID3\x03\0\0\0\0\0${String.fromCharCode(body.length)}${body}`),
    untaggedSound,
  ]);
}

/** 700 tracks in albums of 10. Every 150th belongs to a compilation instead, so that it crosses each slice. */
function scanFlatDirectory() {
  const files = Array.from({ length: 700 }, (_, index) => {
    const album = Math.floor(index / 10);
    const track =
      index % 150 === 0
        ? createTrack(`Song ${index}`, `Guest ${index}`, "Compilation")
        : createTrack(`Song ${index}`, `Artist ${album}`, `Album ${album}`);
    return [`${1000 + index}.mp3`, track];
  });
  return scanFiles(server, "music", Object.fromEntries(files));
}

const library = await scanFlatDirectory();

test("a compilation that is spread over a flat directory is one album", async () => {
  expect(await library.listItems(`libraryId=${library.id}&kind=album&q=Compilation`)).toMatchObject([
    { artist: "Various Artists", childCount: 5 },
  ]);
});

test("the scan of a flat directory counts each file once", () => {
  expect(library.scan).toMatchObject({ status: "completed", processedFileCount: 700, totalFileCount: 700 });
});

test("an unchanged flat directory isn't read again", async () => {
  expect(await library.rescan()).toMatchObject({ changedFileCount: 0 });
});

test("a track that is added to a flat directory is read with its album alone", async () => {
  await library.write({ "0001.mp3": createTrack("Bonus", "Artist 5", "Album 5") });

  expect(await library.rescan()).toMatchObject({ changedFileCount: 1 + 11 });
});

test("a file that is added to a group of 30,000 changes at most two slices", () => {
  const listDigests = (paths) =>
    divideUnit(
      { rootPath: "/", segments: [], sidecars: {}, files: paths.map((path) => ({ path })) },
      () => "album",
    ).map(({ digest }) => digest);
  const paths = Array.from({ length: 30_000 }, (_, index) => `${100_000 + index}.mp3`);
  const digests = new Set(listDigests(paths));

  const changedDigests = listDigests(["0.mp3", ...paths]).filter((digest) => !digests.has(digest));

  expect(changedDigests.length).toBeLessThanOrEqual(2);
});
