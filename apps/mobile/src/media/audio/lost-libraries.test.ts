import { http } from "msw";
import { playAlbum, playBook, waitUntil } from "../../../test/audio-engine";
import { createHome, MOVIE_LIBRARY, SERVER_URL } from "../../../test/fixtures";
import { ALBUM } from "../../../test/mock-audio-server";
import { createErrorResponse, mockGet, mockServer } from "../../../test/mock-server";
import { getHome } from "../../api/items";
import { readQueue } from "../../data/queue-storage";
import { nowPlayingAtom, queueAtom } from "./audio-state";

const OTHER_LIBRARY = { ...MOVIE_LIBRARY, id: "other-library" };
const OTHER_ALBUM = { ...ALBUM, id: "other-album", libraryId: OTHER_LIBRARY.id };

/** The server lists only `libraries`, and Home has just been refreshed. */
function limitLibraries({ stores }, libraries) {
  mockGet("/api/libraries", libraries);
  const recentlyAdded = libraries.map((library) => ({ library, items: [] }));
  stores.responses.receive(getHome().path, createHome({ recentlyAdded }));
}

async function playTwoLibraries() {
  const app = await playAlbum();
  const tracks = [{ id: "four", title: "four", artist: "Halcyon", durationMs: 200_000 }];
  mockGet("/api/tracks", [{ album: OTHER_ALBUM, tracks }]);
  await app.engine.enqueue(OTHER_ALBUM, "last");
  return app;
}

test("a lost library's songs leave the player and the stored queue", async () => {
  const app = await playAlbum();

  limitLibraries(app, []);

  await waitUntil(() => app.store.get(nowPlayingAtom) === null);
  expect([app.player.playing, readQueue(app.stores.storage).queue.entries]).toEqual([false, []]);
});

test("after the current song's library is lost, the queue waits at another library's song", async () => {
  const app = await playTwoLibraries();

  limitLibraries(app, [OTHER_LIBRARY]);

  await waitUntil(() => app.store.get(queueAtom).entries.length === 1);
  expect([app.player.playing, app.store.get(nowPlayingAtom).title]).toEqual([false, "four"]);
});

test("the current song plays on when another library is lost", async () => {
  const app = await playTwoLibraries();

  limitLibraries(app, [MOVIE_LIBRARY]);

  await waitUntil(() => app.store.get(queueAtom).entries.length === 3);
  expect([app.player.playing, app.store.get(nowPlayingAtom).title]).toEqual([true, "one"]);
});

test("a lost library's audiobook closes", async () => {
  const app = await playBook();

  limitLibraries(app, []);

  await waitUntil(() => app.store.get(nowPlayingAtom) === null);
  expect(app.player.playing).toBe(false);
});

test("a stored album whose library is unknown leaves the queue when the server hides it", async () => {
  const { store, stores } = await playAlbum();
  mockServer.use(http.get(`${SERVER_URL}/api/tracks`, () => createErrorResponse(404, "item_not_found")));

  stores.items.receive([{ ...ALBUM, libraryId: null }], true);

  await waitUntil(() => store.get(nowPlayingAtom) === null);
  expect(readQueue(stores.storage).queue.entries).toEqual([]);
});
