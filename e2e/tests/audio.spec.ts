import { execFileSync } from "node:child_process";
import { mkdir } from "node:fs/promises";
import path from "node:path";
import { DEMO_PASSWORD, expect, openRoute, pressButton, scrubTo, test, waitForAudio } from "../harness";

const DRAGGED_ROW_COLOR = "rgb(39, 36, 42)";

async function playAlbum({ server, openApp }, title) {
  const album = await server.findItem("album", title);
  const page = await openApp(`/album/${album.id}`);
  await pressButton(page, "Play");
  await pressButton(page, /^Open player/);
  await waitForAudio(page);
  return page;
}

async function getStoredSeconds(server, book) {
  return (await server.admin.get(`/api/progress/${book.id}`)).body.positionMs / 1000;
}

async function playChapter(page, chapter) {
  await pressButton(page, "Chapters");
  await page.getByRole("dialog").getByText(chapter.title, { exact: true }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(page.getByRole("heading", { name: chapter.title })).toBeVisible();
  await waitForAudio(page);
}

async function dragUp(page, handle, distance) {
  await handle.hover();
  const { x, y } = await handle.boundingBox();
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, offset) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints: [{ x: x + 32, y: y + 30 - offset }] });
  await dispatchTouch("touchStart", 0);
  await expect(handle.locator("..")).toHaveCSS("background-color", DRAGGED_ROW_COLOR);
  for (let offset = 10; offset <= distance; offset += 10) await dispatchTouch("touchMove", offset);
  await expect.poll(async () => (await handle.boundingBox()).y).toBeLessThan(y - distance * 0.7);
  await dispatchTouch("touchEnd", distance);
}

test("an album plays through a track change", async ({ server, openApp }) => {
  const page = await playAlbum({ server, openApp }, "Warm Static");
  await expect(page.getByText("Lossless · FLAC")).toBeVisible();

  await scrubTo(page, 0.95);

  await expect(page.getByRole("heading", { name: "Test Card" })).toBeVisible();
  await waitForAudio(page, 0, 20);
});

test("dragging a song to the top of the queue makes it play next", async ({ server, openApp }) => {
  const page = await playAlbum({ server, openApp }, "Warm Static");
  await pressButton(page, "Queue");

  await dragUp(page, page.getByTestId("drag-handle-2"), 150);
  await expect(page.getByTestId("drag-handle-0").locator("..")).toContainText("Sign-Off");
  await pressButton(page, "Close queue");
  await pressButton(page, "Next song");

  await expect(page.getByRole("heading", { name: "Sign-Off" })).toBeVisible();
  await waitForAudio(page);
});

test("starting a video pauses the music", async ({ server, openApp }) => {
  const page = await playAlbum({ server, openApp }, "Warm Static");
  await pressButton(page, "Close player");

  await page.getByRole("tab", { name: "Home" }).click();
  await page
    .getByRole("button", { name: /Salt Meridian.*left/ })
    .first()
    .click();

  await expect(page.locator("audio")).toHaveJSProperty("paused", true);
});

test("a WMA file is converted, plays and seeks", async ({ server, openApp }) => {
  const directory = path.join(server.temporaryDirectory, "music");
  await mkdir(directory);
  const tags = ["title=Tone", "album=Old Rips", "artist=Oscillator"].flatMap((tag) => ["-metadata", tag]);
  execFileSync("ffmpeg", [
    "-v",
    "error",
    "-f",
    "lavfi",
    "-i",
    "sine=d=120",
    ...tags,
    path.join(directory, "tone.wma"),
  ]);
  const { body: library } = await server.admin.post("/api/admin/libraries", {
    name: "Rips",
    kind: "music",
    paths: [directory],
  });
  await expect
    .poll(async () => (await server.admin.get(`/api/admin/libraries/${library.id}`)).body.scan.status)
    .toBe("completed");

  const page = await playAlbum({ server, openApp }, "Old Rips");
  await scrubTo(page, 0.6);

  await waitForAudio(page, 71, 100);
  await expect(page.getByText("Converted · AAC")).toBeVisible();
});

test("an audiobook seeks across a file boundary and resumes there after a restart", async ({
  server,
  openApp,
}) => {
  const book = await server.findItem("audiobook", "The Night Orchard");
  const boundarySeconds = book.chapters[2].startMs / 1000;
  const secondFileSeconds = boundarySeconds - book.chapters[1].startMs / 1000;
  const page = await openApp(`/item/${book.id}`);
  await pressButton(page, "Listen");
  await playChapter(page, book.chapters[2]);

  await pressButton(page, "Back 15 seconds");
  await pressButton(page, "Back 15 seconds");
  await waitForAudio(page, secondFileSeconds - 30);
  await pressButton(page, "Pause");
  await expect
    .poll(async () => Math.abs((await getStoredSeconds(server, book)) - (boundarySeconds - 16)))
    .toBeLessThan(15);
  await openRoute(page, `/item/${book.id}`);
  await pressButton(page, "Resume listening");

  await waitForAudio(page, secondFileSeconds - 30);
});

test("acceptance check 9: a stale paused audiobook jumps to the newer position", async ({
  server,
  openApp,
  openSecondApp,
}) => {
  const book = await server.findItem("audiobook", "A Year of Tides");
  const [olderChapter, newerChapter] = [book.chapters[1], book.chapters[4]];
  const getStoredChapter = async () => {
    const positionMs = (await getStoredSeconds(server, book)) * 1000;
    return book.chapters.findLast(({ startMs }) => startMs <= positionMs).title;
  };
  async function pauseInChapter(page, chapter) {
    await pressButton(page, "Resume listening");
    await playChapter(page, chapter);
    await pressButton(page, "Pause");
    await expect.poll(getStoredChapter).toBe(chapter.title);
    return page;
  }
  const deviceA = await pauseInChapter(await openApp(`/item/${book.id}`), olderChapter);
  await pauseInChapter(await openSecondApp(`/item/${book.id}`), newerChapter);

  await pressButton(deviceA, "Play");
  await expect(deviceA.getByText("Continued from another device")).toBeVisible();
  await waitForAudio(deviceA, newerChapter.startMs / 1000);
  await pressButton(deviceA, "Pause");

  await expect(deviceA.getByRole("heading", { name: newerChapter.title })).toBeVisible();
  expect(await getStoredChapter()).toBe(newerChapter.title);
});

test("the player shows its cover after a password change has ended the stored URL", async ({
  server,
  openApp,
}) => {
  const album = await server.findItem("album", "Warm Static");
  const page = await openApp(`/album/${album.id}`);
  await pressButton(page, "Play");
  await waitForAudio(page);
  const passwords = { currentPassword: DEMO_PASSWORD, newPassword: "a longer secret" };
  await server.admin.put("/api/account/password", passwords);
  const { artworkUrl } = await server.findItem("album", "Warm Static");

  await pressButton(page, /^Open player/);

  await expect(page.locator(`img[src*="${artworkUrl}"]`).last()).not.toHaveJSProperty("naturalWidth", 0);
  expect(artworkUrl).not.toBe(album.artworkUrl);
});
