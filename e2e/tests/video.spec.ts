import {
  expect,
  getVideoSeconds,
  pauseVideo,
  pressButton,
  refuseRequests,
  scrubTo,
  test,
  waitForPlayback,
} from "../harness";

const getFact = (page, name) => page.getByLabel(new RegExp(`^${name}: `));

async function expectFramesToAdvance(page) {
  const countFrames = () =>
    page
      .locator("video")
      .evaluate((video: HTMLVideoElement) => video.getVideoPlaybackQuality().totalVideoFrames);
  const initialFrameCount = await countFrames();
  await expect.poll(countFrames).toBeGreaterThan(initialFrameCount + 5);
}

async function playFromFraction(page, movie, fraction) {
  const expectedSeconds = (movie.durationMs * fraction) / 1000;
  await scrubTo(page, fraction);
  await pressButton(page, "Play");
  await waitForPlayback(page, expectedSeconds * 0.99);
  await expectFramesToAdvance(page);
  expect(await getVideoSeconds(page)).toBeLessThan(expectedSeconds * 1.01 + 20);
}

test("acceptance check 5: a direct-playable movie shows its facts when paused", async ({
  openApp,
  server,
}) => {
  const movie = await server.findItem("movie", "The Last Lampkeeper");
  const page = await openApp(`/item/${movie.id}`);
  await pressButton(page, "Play");
  await waitForPlayback(page);

  await pauseVideo(page);

  await expect(getFact(page, "Stream")).toContainText("Direct");
  await expect(getFact(page, "Resolution")).toContainText(`${movie.width} × ${movie.height}`);
  await expect(getFact(page, "Audio")).toContainText("AAC");
  await expect(getFact(page, "Subtitles")).toContainText("Off");
  await expect(getFact(page, "Speed")).toContainText("1.0×");
  await playFromFraction(page, movie, 0.8);
});

test("acceptance check 6: an unsupported codec is transcoded, and seeks", async ({ openApp, server }) => {
  const movie = await server.findItem("movie", "The Ninth Landing");
  const page = await openApp(`/watch/${movie.id}?fromStart=true`);
  await waitForPlayback(page);

  await pauseVideo(page);

  await expect(getFact(page, "Stream")).toContainText("Transcode");
  await playFromFraction(page, movie, 0.8);
});

test("a remux seeks, and continues at its position after an outage", async ({ openApp, server }) => {
  const movie = await server.findItem("movie", "Mount Ansa");
  const page = await openApp(`/watch/${movie.id}?fromStart=true`);
  await waitForPlayback(page);
  await pauseVideo(page);
  // MPEG-TS has no index, so the first viewing is transcoded while a job finds the keyframes.
  await expect(async () => {
    await page.reload();
    await waitForPlayback(page);
    await pauseVideo(page);
    await expect(getFact(page, "Stream")).toContainText("Remux", { timeout: 500 });
  }).toPass();
  await playFromFraction(page, movie, 0.8);
  await pauseVideo(page);

  const restoreServer = await refuseRequests(page);
  await scrubTo(page, 0.4);
  await expect(page.getByText("Playback needs the server")).toBeVisible();
  await restoreServer();

  await expect(getFact(page, "Stream")).toContainText("Remux");
  expect((await getVideoSeconds(page)) / (movie.durationMs / 1000)).toBeCloseTo(0.4, 1);
});

test("changing tracks, quality and speed keeps the position", async ({ openApp, server }) => {
  const movie = await server.findItem("movie", "Rain on Calder St.");
  const page = await openApp(`/watch/${movie.id}`);
  await waitForPlayback(page);
  await pauseVideo(page);
  await scrubTo(page, 0.5);
  await expect.poll(() => getVideoSeconds(page)).toBeGreaterThan(movie.durationMs / 2100);
  const expectedSeconds = await getVideoSeconds(page);

  await pressButton(page, "Subtitles");
  await page.getByRole("radiogroup", { name: "Audio" }).getByRole("radio").last().click();
  await page
    .getByRole("radiogroup", { name: "Subtitles" })
    .getByRole("radio", { name: /^French/ })
    .click();
  await pressButton(page, "Close");
  await expect(getFact(page, "Stream")).toContainText("Remux");
  await pressButton(page, "Quality");
  await page.getByRole("radio", { name: /^480p/ }).click();
  await page.getByRole("radio", { name: "1.5×" }).click();
  await pressButton(page, "Close");

  await expect(getFact(page, "Resolution")).toContainText("480p · from");
  await expect(getFact(page, "Subtitles")).toContainText("French");
  expect(await getVideoSeconds(page)).toBeCloseTo(expectedSeconds, 0);
  await pressButton(page, "Play");
  await waitForPlayback(page, expectedSeconds);
  await expect(page.locator("video")).toHaveJSProperty("playbackRate", 1.5);
  await expect(page.getByTestId("subtitle")).toHaveText(/pont|hier|Écoute|nuit/);
});
