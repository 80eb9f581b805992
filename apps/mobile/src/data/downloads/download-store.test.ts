import fc from "fast-check";
import { zipSync } from "fflate";
import { Platform } from "react-native";
import { createItemDetail } from "../../../test/fixtures";
import { createSimulatedDownloads } from "../../../test/simulated-downloads";
import { getHome, getItem } from "../../api/items";
import { DOWNLOAD_ONLY_ON_WIFI } from "./download-preferences";
import { RESERVED_BYTES } from "./download-store";

const MOVIE = createItemDetail({ id: "movie", title: "Wickwood" });
const ARTIST = createItemDetail({ id: "artist", kind: "artist" });
const ALBUM = createItemDetail({ id: "album", kind: "album", parentId: "artist" });
const TRACKS = ["track1", "track2"].map((id) => createItemDetail({ id, kind: "track", parentId: "album" }));
const BYTES = Buffer.from(Array.from({ length: 200 }, (_, index) => index));
const COVER = { role: "artwork", name: "cover.jpg", bytes: Buffer.from("cover") };

let account;
beforeEach(() => void jest.useFakeTimers());
afterEach(() => {
  account.stopQueue();
  jest.useRealTimers();
});

function openAccount() {
  account?.stopQueue();
  account = createSimulatedDownloads([MOVIE, ARTIST, ALBUM], {
    movie: [{ name: "movie.mp4", bytes: BYTES }],
    track1: [{ name: "track1.mp3", bytes: BYTES }, COVER],
    track2: [{ name: "track2.mp3", bytes: BYTES }, COVER],
  });
  return account;
}

const runQueue = () => jest.advanceTimersByTimeAsync(60_000);
const getEntry = (itemId = "movie") => account.downloads.index.getEntry(itemId);
const listFileNames = () =>
  [...account.platform.downloadFiles.entries.keys()].map((path) => path.split("/").pop());
const readMovie = () => account.platform.downloadFiles.entries.get(`${account.key}/movie/movie.mp4`);

async function downloadItems(...items) {
  const requests = items.map((item) => ({ item, sizeBytes: 100 }));
  account.downloads.add(requests, { quality: "original" });
  await runQueue();
}

function restartWithoutCache() {
  const { cacheStorage } = account.platform;
  cacheStorage.removeItems(cacheStorage.listKeys());
  account.restartApp();
}

describe("a transfer", () => {
  test("stores the file's bytes", async () => {
    openAccount();

    await downloadItems(MOVIE);

    expect(readMovie()).toEqual(BYTES);
    expect(getEntry()).toMatchObject({ state: "complete", sizeBytes: 200 });
  });

  test("that is cut at random offsets gives the right bytes", async () => {
    // iOS starts again after each cut, so only a cut after more bytes than before counts as progress.
    const maxLength = Platform.OS === "ios" ? 3 : 30;
    const offsets = fc.array(fc.integer({ min: 1, max: BYTES.length }), { maxLength });
    const property = fc.asyncProperty(offsets, async (cutOffsets) => {
      openAccount().server.cutOffsets = [...cutOffsets];

      await downloadItems(MOVIE);

      expect(readMovie()).toEqual(BYTES);
    });
    await fc.assert(property, { seed: 1, numRuns: 40 });
  });

  test("continues at its offset after a restart", async () => {
    const { server } = openAccount();
    server.holdOffset = 96;
    await downloadItems(MOVIE);

    account.stopQueue();
    await runQueue();
    server.holdOffset = Infinity;
    account.restartApp();
    await runQueue();

    expect([readMovie(), server.sentByteCount]).toEqual([BYTES, 200]);
  });

  test("of the wrong size isn't kept", async () => {
    openAccount().server.files.movie[0].sizeBytes = 300;

    await downloadItems(MOVIE);

    expect([getEntry().state, listFileNames()]).toEqual(["failed", []]);
  });

  test("starts again when the source changes, and drops the earlier bytes", async () => {
    const { server, downloads } = openAccount();
    server.holdOffset = 96;
    await downloadItems(MOVIE);
    downloads.pause(["movie"]);
    await runQueue();

    Object.assign(server, { holdOffset: Infinity, files: { movie: [{ name: "new.mp4", bytes: BYTES }] } });
    downloads.resume(["movie"]);
    await runQueue();

    expect(listFileNames()).toEqual(["new.mp4"]);
  });

  test("unpacks an archive, and keeps only its entries", async () => {
    const bytes = Buffer.from(zipSync({ "00000.jpg": BYTES }));
    openAccount().server.files.movie = [{ name: "pages.zip", bytes, isArchive: true }];

    await downloadItems(MOVIE);

    expect(listFileNames()).toEqual(["00000.jpg"]);
  });

  test("of an album fetches the shared cover once", async () => {
    const { server } = openAccount();

    await downloadItems(...TRACKS);

    expect(server.sentByteCount).toBe(2 * BYTES.length + COVER.bytes.length);
  });

  test("frees the server's prepared files when it completes", async () => {
    const { server } = openAccount();

    await downloadItems(MOVIE);

    expect(server.requests).toContain("DELETE /api/downloads/movie");
  });
});

describe("the queue", () => {
  test("transfers nothing on cellular", async () => {
    openAccount().platform.network.setState({ isCellular: true });

    await downloadItems(MOVIE);

    expect([getEntry().state, account.server.sentByteCount]).toEqual(["queued", 0]);
  });

  test.each([
    ["Wi-Fi returns", () => account.platform.network.setState({ isCellular: false })],
    ["the preference allows cellular", () => account.preferences.set(DOWNLOAD_ONLY_ON_WIFI, false)],
    ["the download allows cellular", () => account.downloads.resume(["movie"], { allowsCellular: true })],
  ])("leaves its wait on cellular when %s", async (_, endWait) => {
    openAccount().platform.network.setState({ isCellular: true });
    await downloadItems(MOVIE);

    endWait();
    await runQueue();

    expect(getEntry().state).toBe("complete");
  });

  test("stops a running transfer when the device changes to cellular", async () => {
    const { server, platform, store, downloads } = openAccount();
    server.holdOffset = 96;
    await downloadItems(MOVIE);

    platform.network.setState({ isCellular: true });
    await runQueue();

    expect(store.get(downloads.queue.activitiesAtom).size).toBe(0);
  });

  test("waits out an outage instead of failing", async () => {
    const { server, client } = openAccount();
    server.isOnline = false;
    await downloadItems(MOVIE);

    server.isOnline = true;
    await client.send(getItem("movie"));
    await runQueue();

    expect(getEntry().state).toBe("complete");
  });

  test("reports the server's preparation", async () => {
    const { server, store, downloads } = openAccount();
    server.downloadFields = { status: "preparing", percent: 40, files: [] };

    await downloadItems(MOVIE);

    expect(store.get(downloads.queue.activitiesAtom).get("movie")).toEqual({
      phase: "preparing",
      percent: 40,
    });
  });

  test("cancels the server's preparation when the download is removed", async () => {
    const { server, downloads } = openAccount();
    server.downloadFields = { status: "preparing", percent: 40, files: [] };
    await downloadItems(MOVIE);

    await downloads.remove(["movie"]);
    await runQueue();

    expect(server.requests.at(-1)).toBe("DELETE /api/downloads/movie");
  });
});

describe("a failure", () => {
  const failPreparation = (code) => () => {
    account.server.downloadFields = { status: "failed", error: { code, message: "" }, files: [] };
  };

  test.each([
    ["deviceDiskFull", () => (account.platform.downloadFiles.capacityBytes = RESERVED_BYTES + 100)],
    ["serverDiskFull", failPreparation("server_disk_full")],
    ["conversionFailed", failPreparation("conversion_failed")],
    ["itemRemoved", () => delete account.server.files.movie],
  ])("of %s is named, and removes the bytes that had arrived", async (failure, causeFailure) => {
    const { server, downloads } = openAccount();
    server.holdOffset = 96;
    await downloadItems(MOVIE);
    downloads.pause(["movie"]);
    await runQueue();

    causeFailure();
    downloads.resume(["movie"]);
    await runQueue();

    expect([getEntry().failure, listFileNames()]).toEqual([failure, []]);
  });

  test("of a connection that keeps dropping is named", async () => {
    openAccount().server.cutOffsets = Array(20).fill(0);

    await downloadItems(MOVIE);

    expect(getEntry().failure).toBe("connectionLost");
  });

  test("of the connection is retried at the next start", async () => {
    const { server } = openAccount();
    server.cutOffsets = Array(20).fill(0);
    await downloadItems(MOVIE);

    server.cutOffsets = [];
    account.restartApp();
    await runQueue();

    expect(readMovie()).toEqual(BYTES);
  });
});

describe("a finished download", () => {
  test("keeps its item and its parents when the cache is emptied", async () => {
    openAccount();
    await downloadItems(TRACKS[0]);

    restartWithoutCache();

    const { items, responses } = account;
    const ids = [items.get("track1"), responses.get(getItem("album")), responses.get(getItem("artist"))];
    expect(ids.map((item) => item?.id)).toEqual(["track1", "album", "artist"]);
  });

  test("keeps the latest response of its item", async () => {
    const { server } = openAccount();
    await downloadItems(MOVIE);
    server.details = [{ ...MOVIE, title: "Wickwood, corrected" }];
    await account.responses.fetch(getItem("movie"));

    restartWithoutCache();

    expect(account.responses.get(getItem("movie")).title).toBe("Wickwood, corrected");
  });

  test("keeps its item after a 404", async () => {
    const { server, responses } = openAccount();
    await downloadItems(MOVIE);

    server.details = [];
    await Promise.allSettled([responses.fetch(getItem("movie")), responses.fetch(getHome())]);

    expect(responses.get(getItem("movie")).title).toBe("Wickwood");
  });

  test.each([
    ["allowed", ["movie.mp4"]],
    ["missing", ["movie.mp4"]],
    ["revoked", []],
  ])("that the server reports as %s leaves the files %j", async (access, expectedNames) => {
    const { server } = openAccount();
    await downloadItems(MOVIE);

    server.access = { movie: access };
    account.restartApp();
    await runQueue();

    expect(listFileNames()).toEqual(expectedNames);
  });

  test("leaves the shared cover to the album's other song when it is removed", async () => {
    const { downloads } = openAccount();
    await downloadItems(...TRACKS);

    await downloads.remove(["track1"]);

    expect(listFileNames().sort()).toEqual(["cover.jpg", "track2.mp3"]);
  });

  test("leaves nothing on the device when it is removed", async () => {
    const { downloads, platform } = openAccount();
    await downloadItems(MOVIE, ...TRACKS);

    await downloads.remove(["movie", "track1", "track2"]);

    expect([listFileNames(), platform.downloadStorage.listKeys()]).toEqual([[], []]);
  });
});
