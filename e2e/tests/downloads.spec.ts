import {
  expect,
  getVideoSeconds,
  openRoute,
  pauseVideo,
  pressButton,
  scrubTo,
  test,
  waitForAudio,
  waitForPlayback,
} from "../harness";
import { downloadItem, expectDownloadedImage, restartOffline } from "../harness/downloads";
import { dragMouse, setSlider, tapPage, waitForBook } from "../harness/reader";

const getProgress = async (server, item) => (await server.admin.get(`/api/progress/${item.id}`)).body;
const getAudioSeconds = (page) => page.locator("audio").evaluate((audio) => audio.currentTime);
const getBookPosition = (page) => page.getByRole("slider", { name: "Position in book" });

/** Downloads the item on its screen, and restarts the app there without a server or a cache. */
async function openDownloadOffline({ server, openApp }, kind, title, screen = "item") {
  const item = await server.findItem(kind, title);
  const route = `/${screen}/${item.id}`;
  const page = await openApp(route);
  await downloadItem(page, title);
  const restoreServer = await restartOffline(page, route);
  return { item, page, route, restoreServer };
}

async function expectPage(page, pageNumber) {
  const image = page.getByRole("img", { name: `Page ${pageNumber}`, exact: true });
  await expect(image).toBeInViewport();
  await expectDownloadedImage(image);
}

for (const [kind, title] of [
  ["movie", "Four Dark Minutes"],
  ["episode", "One Careful Owner"],
]) {
  test(`a downloaded ${kind} plays, seeks and resumes offline, and its position arrives`, async ({
    server,
    openApp,
  }) => {
    const { item, page, route, restoreServer } = await openDownloadOffline({ server, openApp }, kind, title);
    const middleSeconds = item.durationMs / 2000;
    await pressButton(page, "Play");
    await waitForPlayback(page);
    await pauseVideo(page);
    await scrubTo(page, 0.5);
    await expect.poll(() => getVideoSeconds(page)).toBeGreaterThan(middleSeconds * 0.95);
    await pressButton(page, "Close player");

    await openRoute(page, route);
    await pressButton(page, "Resume");
    await waitForPlayback(page, middleSeconds * 0.9);

    await restoreServer();
    await expect.poll(async () => (await getProgress(server, item)).percent).toBeGreaterThan(45);
  });
}

test("a downloaded album plays, seeks and resumes its queue offline", async ({ server, openApp }) => {
  const { page, route } = await openDownloadOffline({ server, openApp }, "album", "Warm Static", "album");
  await pressButton(page, "Play");
  await pressButton(page, /^Open player/);
  await waitForAudio(page);
  await pressButton(page, "Next song");
  await expect(page.getByRole("heading", { name: "Test Card" })).toBeVisible();
  await waitForAudio(page);
  await scrubTo(page, 0.4);
  await waitForAudio(page, 8);
  await pressButton(page, "Pause");
  const pausedSeconds = await getAudioSeconds(page);

  await restartOffline(page, route);
  await pressButton(page, /^Open player/);
  await expect(page.getByRole("heading", { name: "Test Card" })).toBeVisible();
  await pressButton(page, "Play");

  await waitForAudio(page);
  expect(await getAudioSeconds(page)).toBeGreaterThan(pausedSeconds - 1);
});

test("a downloaded audiobook plays, seeks and resumes offline, and its position arrives", async ({
  server,
  openApp,
}) => {
  const { item, page, route, restoreServer } = await openDownloadOffline(
    { server, openApp },
    "audiobook",
    "The Night Orchard",
  );
  const chapter = item.chapters[2];
  await pressButton(page, "Listen");
  await waitForAudio(page);
  await pressButton(page, "Chapters");
  await page.getByRole("dialog").getByText(chapter.title, { exact: true }).click();
  await expect(page.getByRole("heading", { name: chapter.title })).toBeVisible();
  await scrubTo(page, 0.5);
  await waitForAudio(page, 60);
  await pressButton(page, "Pause");

  await openRoute(page, route);
  await pressButton(page, "Resume listening");
  await expect(page.getByRole("heading", { name: chapter.title })).toBeVisible();
  await waitForAudio(page);
  expect(await getAudioSeconds(page)).toBeGreaterThan(60);

  await restoreServer();
  await expect
    .poll(async () => (await getProgress(server, item)).positionMs)
    .toBeGreaterThan(chapter.startMs + 60_000);
});

test("a downloaded EPUB opens, seeks and resumes offline, and its position arrives", async ({
  server,
  openApp,
}) => {
  const { item, page, route, restoreServer } = await openDownloadOffline(
    { server, openApp },
    "ebook",
    "The Quiet Signal",
  );
  const getPercent = async () => parseInt(await getBookPosition(page).getAttribute("aria-valuetext"));
  await pressButton(page, "Read");
  await waitForBook(page);
  await setSlider(page, "Position in book", 0.5);
  await expect.poll(getPercent).toBeGreaterThan(45);
  await pressButton(page, "Back");

  await openRoute(page, route);
  await pressButton(page, "Resume reading");
  await expect.poll(getPercent).toBeGreaterThan(45);

  await restoreServer();
  await expect.poll(async () => (await getProgress(server, item)).percent).toBeGreaterThan(45);
});

for (const [name, kind, title] of [
  ["PDF", "ebook", "An Atlas of Ferns"],
  ["comic", "comic", "Ring Patrol #1"],
]) {
  test(`a downloaded ${name} opens, turns and resumes offline, and its position arrives`, async ({
    server,
    openApp,
  }) => {
    const { item, page, route, restoreServer } = await openDownloadOffline({ server, openApp }, kind, title);
    await pressButton(page, "Read");
    await expectPage(page, 1);
    for (const pageNumber of [2, 3]) {
      await dragMouse(page, [350, 400], [40, 400]);
      await expectPage(page, pageNumber);
    }
    await tapPage(page, "center");
    await pressButton(page, "Back");

    await openRoute(page, route);
    await pressButton(page, "Resume reading");
    await expectPage(page, 3);

    await restoreServer();
    await expect.poll(async () => (await getProgress(server, item)).locator).toBe("2");
  });
}

test("a downloaded gallery shows and turns its photos offline", async ({ server, openApp }) => {
  const { item, page } = await openDownloadOffline(
    { server, openApp },
    "gallery",
    "Coast and Dunes",
    "gallery",
  );
  const { photos } = (await server.admin.get(`/api/items/${item.id}/photos`)).body;
  const firstTile = page.getByTestId("photo-tile").first();
  await expectDownloadedImage(firstTile);

  await firstTile.click();
  await expect(page.getByRole("img", { name: photos[0].title })).toBeInViewport();
  await dragMouse(page, [350, 400], [40, 400]);

  const secondPhoto = page.getByRole("img", { name: photos[1].title });
  await expect(secondPhoto).toBeInViewport();
  await expectDownloadedImage(secondPhoto);
});
