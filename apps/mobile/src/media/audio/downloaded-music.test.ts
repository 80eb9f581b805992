import { http, HttpResponse } from "msw";
import { playAlbum, startEngine } from "../../../test/audio-engine";
import { createItem, SERVER_URL } from "../../../test/fixtures";
import { ALBUM } from "../../../test/mock-audio-server";
import { mockServer } from "../../../test/mock-server";
import { getLibraries } from "../../api/items";
import { currentEntryAtom, queueAtom } from "./audio-state";

/** Records complete downloads of these songs of `ALBUM`, without their files. */
function markDownloaded({ items, downloads }, trackIds) {
  const tracks = trackIds.map((id) => createItem({ id, kind: "track", parentId: ALBUM.id }));
  items.receive([{ ...ALBUM, childCount: 3 }, ...tracks], true);
  const entry = { kind: "track", groupId: ALBUM.id, state: "complete", quality: "original", sizeBytes: 1 };
  downloads.index.setEntries(
    trackIds.map((itemId, sequenceNumber) => ({ ...entry, itemId, sequenceNumber })),
  );
}

test("offline, Previous passes over a song that isn't downloaded", async () => {
  const { engine, store, stores, waitForFile } = await playAlbum();
  engine.skipToNext();
  engine.skipToNext();
  await waitForFile("three");
  mockServer.use(http.all(`${SERVER_URL}/*`, () => HttpResponse.error()));
  await stores.client.send(getLibraries()).catch(() => {});
  markDownloaded(stores, ["one", "three"]);

  engine.skipToPrevious();

  expect(store.get(currentEntryAtom).id).toBe("one");
});

test("a downloaded album is queued without the server's list of its songs", async () => {
  const { engine, store, stores } = startEngine();
  markDownloaded(stores, ["one", "two", "three"]);
  mockServer.use(http.get(`${SERVER_URL}/api/tracks`, () => HttpResponse.json([])));

  await engine.playMusic(ALBUM);

  expect(store.get(queueAtom).entries).toHaveLength(3);
});
