import { http, HttpResponse } from "msw";
import { advanceClock, playAlbum, waitUntil } from "../../test/audio-engine";
import { SERVER_INFO, SERVER_URL } from "../../test/fixtures";
import { mockServer } from "../../test/mock-server";
import { AWAY_QUALITY } from "../data/playback-preferences";
import { updateServerAtom } from "../data/saved-servers";
import { failureAtom, isPlayingAtom, positionMsAtom } from "./audio/audio-state";

const PUBLIC_URL = "https://public.test";

/** From now on, the mock server answers only at `PUBLIC_URL`. */
function leaveHome({ store, stores }, publicUrl = PUBLIC_URL) {
  mockServer.use(
    http.post(`${SERVER_URL}/api/auth/proof`, () => HttpResponse.error()),
    http.all(`${PUBLIC_URL}/*`, async ({ request }) => {
      const body = (await request.text()) || undefined;
      return fetch(request.url.replace(PUBLIC_URL, SERVER_URL), { method: request.method, body });
    }),
  );
  stores.client.addressSelector.invalidate();
  store.set(updateServerAtom, SERVER_INFO.id, () => ({ learnedAddresses: { publicUrl, lanUrls: [] } }));
  return stores.client.addressSelector.select();
}

const waitForPublicFile = ({ player }) =>
  waitUntil(() => player.playing && player.uri === `${PUBLIC_URL}/one`);

test("a song continues at its position from the public address", async () => {
  const app = await playAlbum();
  await app.player.emitTick(42);

  await leaveHome(app);
  await waitForPublicFile(app);

  expect([app.store.get(positionMsAtom), app.store.get(failureAtom)]).toEqual([42_000, null]);
});

test("a song that was requested ahead at home plays from the public address", async () => {
  const app = await playAlbum();
  await app.player.emitTick(190);
  await waitUntil(() => app.playbackRequests.length === 2);
  await leaveHome(app);
  await waitForPublicFile(app);

  await app.player.emitFinish();
  await waitUntil(() => app.player.uri.endsWith("/two"));

  expect(app.player.uri).toBe(`${PUBLIC_URL}/two`);
});

test("the limit for Wi-Fi away from home applies only there", async () => {
  const app = await playAlbum();
  app.stores.client.addressSelector.setAddresses([{ url: SERVER_URL, isHome: true }]);
  app.stores.preferences.set(AWAY_QUALITY, "480p");
  app.engine.skipToNext();
  await app.waitForFile("two");

  await leaveHome(app);
  await waitUntil(() => app.playbackRequests.length === 3);

  expect(app.playbackRequests.map(({ maxBitrate }) => maxBitrate)).toEqual([undefined, undefined, 130_000]);
});

test("a gap between two networks doesn't pause the song", async () => {
  const app = await playAlbum();
  await leaveHome(app, null);
  await waitUntil(() => !app.player.playing);

  await leaveHome(app);
  await waitForPublicFile(app);

  expect([app.store.get(isPlayingAtom), app.store.get(failureAtom)]).toEqual([true, null]);
});

test("the lock screen gets no artwork URL of an address that has lost its proof", async () => {
  const app = await playAlbum();

  await leaveHome(app, null);

  expect(app.player.metadata).toMatchObject({ title: "one", artworkUrl: undefined });
});

test("a song that was paused for a day resumes from a new URL", async () => {
  const { engine, playbackRequests, waitForFile } = await playAlbum();
  engine.pause();
  advanceClock(24 * 3_600_000);

  engine.play();
  await waitUntil(() => playbackRequests.length === 2);
  await waitForFile("one");

  expect(playbackRequests.map(({ id }) => id)).toEqual(["one", "one"]);
});
