import { expect, pressButton, saveScreenshot, scrubTo, test, waitForAudio } from "../harness";

test("music", async ({ server, openApp }) => {
  const album = await server.findItem("album", "Warm Static");
  const page = await openApp(`/album/${album.id}`);
  await pressButton(page, "Play");
  await pressButton(page, /^Open player/);
  await waitForAudio(page);
  await pressButton(page, "Pause");
  await scrubTo(page, 0.36);
  await saveScreenshot(page, "audio-player-music");
  await pressButton(page, "Close player");
  await saveScreenshot(page, "audio-mini-player");

  await page.goto(new URL("/library?kind=music", page.url()).href);
  await pressButton(page, "Shuffle all music");
  await waitForAudio(page);
  await pressButton(page, "Pause");
  await pressButton(page, /^Open player/);
  await pressButton(page, "Queue");
  const { x, y } = await page.getByTestId("drag-handle-3").boundingBox();
  await page.mouse.move(x - 20, y + 30);
  await page.mouse.down();
  await page.mouse.move(x - 160, y + 30, { steps: 10 });
  await page.mouse.up();
  await saveScreenshot(page, "audio-queue");
  await pressButton(page, "Clear queue");
  await expect(page.getByText("Your queue is empty")).toBeVisible();
  await saveScreenshot(page, "audio-queue-empty");
});

for (const device of ["phone", "smallPhone"]) {
  test(`audiobook on ${device}`, async ({ server, openApp }) => {
    const book = await server.findItem("audiobook", "A Year of Tides");
    const page = await openApp(`/item/${book.id}`, { device });
    await pressButton(page, "Resume listening");
    await waitForAudio(page);
    await pressButton(page, "Pause");
    await saveScreenshot(page, device === "phone" ? "audio-player-book" : "audio-player-book-small");
    if (device !== "phone") return;
    for (const [button, name] of [
      ["Chapters", "chapters"],
      [/^Speed/, "speed"],
      ["Sleep timer", "sleep-timer"],
    ]) {
      await pressButton(page, button);
      await expect(page.getByRole("dialog")).toBeVisible();
      await saveScreenshot(page, `audio-${name}`);
      await pressButton(page, "Close");
    }
  });
}
