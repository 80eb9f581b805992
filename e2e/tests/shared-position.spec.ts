import { expect, pressButton, test, waitForAudio } from "../harness";
import { setSlider, tapPage, waitForBook } from "../harness/reader";

test("the audio player follows the reader of a shared pair, and Mark done", async ({ server, openApp }) => {
  const ebook = await server.findItem("ebook", "A Year of Tides");
  const audiobook = await server.findItem("audiobook", "A Year of Tides");
  const getPositionMs = async () => (await server.admin.get(`/api/progress/${audiobook.id}`)).body.positionMs;
  const findChapter = (positionMs) => audiobook.chapters.findLast(({ startMs }) => startMs <= positionMs);
  const page = await openApp(`/item/${audiobook.id}`);
  await pressButton(page, "Resume listening");
  await waitForAudio(page);
  const nextChapter = audiobook.chapters.find(({ startMs }) => startMs > ebook.progress.positionMs);
  await setSlider(page, "Position", 0.9);

  await pressButton(page, "Read from here");
  await waitForBook(page);
  for (let turnCount = 0; turnCount < 2; turnCount++) {
    const previousMs = await getPositionMs();
    await tapPage(page, "right");
    await expect.poll(getPositionMs).toBeGreaterThan(previousMs);
  }
  await page.goBack();
  await expect.poll(getPositionMs).toBeGreaterThanOrEqual(nextChapter.startMs);
  const readerMs = await getPositionMs();
  const { title } = findChapter(readerMs);

  await pressButton(page, `Open player: ${title}`);
  await expect(page.getByRole("heading", { name: title })).toBeVisible();

  await pressButton(page, "Back 15 seconds");
  await expect.poll(getPositionMs).toBeCloseTo(readerMs - 15_000, -1);

  await pressButton(page, "More actions");
  await pressButton(page, /^Mark (as )?done/);
  await expect(page.getByText("Finished", { exact: true }).last()).toBeVisible();
});
