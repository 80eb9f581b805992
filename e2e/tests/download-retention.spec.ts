import {
  expect,
  openRoute,
  pressButton,
  submitSignIn,
  test,
  waitForAudio,
  waitForPlayback,
} from "../harness";
import { downloadItem, expectDownloadedImage, restartOffline, waitForDownload } from "../harness/downloads";

const ALBUM_TITLE = "Warm Static";
const WARNING_PATTERN = /^Its downloads \(\d+ MB\) will be removed/;

async function downloadAlbum({ server, openApp }, account = server.admin) {
  const album = await server.findItem("album", ALBUM_TITLE);
  const route = `/album/${album.id}`;
  const page = await openApp(route, { account });
  await downloadItem(page, ALBUM_TITLE);
  return { album, page, route };
}

function countStoredFiles(page) {
  return page.evaluate(async () => {
    const waitForResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await waitForResult(indexedDB.open("download-files"));
    return waitForResult(database.transaction("files").objectStore("files").count());
  });
}

test("offline, a series starts at its downloaded episode instead of an earlier one", async ({
  server,
  openApp,
}) => {
  const episode = await server.findItem("episode", "Thaw");
  const page = await openApp(`/item/${episode.id}`);
  await downloadItem(page, episode.title);

  await restartOffline(page, `/item/${episode.seriesId}`);

  await expect(page.getByText("1. Thaw")).toBeVisible();
  await pressButton(page, "Play S3 E1");
  await waitForPlayback(page);
});

test("an album that the server has lost keeps its songs and its cover", async ({ server, openApp }) => {
  const { album, page, route } = await downloadAlbum({ server, openApp });
  await server.context.database.$client.query("update items set missing = true where $1 in (id, parent_id)", [
    album.id,
  ]);

  await openRoute(page, route);

  await expectDownloadedImage(page);
  await page.getByText("Test Card").click();
  await waitForAudio(page);
});

test("an expired login keeps its downloads, and removing the account warns of them", async ({
  server,
  openApp,
}) => {
  const account = await server.signIn("ada");
  const { page, route } = await downloadAlbum({ server, openApp }, account);
  await account.post("/api/auth/logout");
  await openRoute(page, "/");

  await pressButton(page, "Remove from this device");
  await expect(page.getByText(WARNING_PATTERN)).toBeVisible();
  await pressButton(page, "Cancel");

  await submitSignIn(page, "ada");
  await openRoute(page, route);
  await waitForDownload(page, ALBUM_TITLE);
});

test("losing a library's access removes its downloads", async ({ server, openApp }) => {
  const account = await server.signIn("ada");
  const { page } = await downloadAlbum({ server, openApp }, account);
  await server.admin.patch(`/api/admin/users/${account.user.id}`, { libraryIds: [] });

  await openRoute(page, "/");

  await expect.poll(() => countStoredFiles(page)).toBe(0);
});

test("signing out warns of the downloads, and removes them", async ({ server, openApp }) => {
  const { page } = await downloadAlbum({ server, openApp });
  await openRoute(page, "/settings");
  await pressButton(page, "Sign out");
  await expect(page.getByText(WARNING_PATTERN)).toBeVisible();

  await pressButton(page, "Sign out");

  await expect.poll(() => countStoredFiles(page)).toBe(0);
});
