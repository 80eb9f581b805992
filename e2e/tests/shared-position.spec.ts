import { expect, pressButton, test, waitForAudio } from "../harness";
import { tapPage, waitForBook } from "../harness/reader";

test("the audio player follows the reader of a shared pair, and Mark done", async ({ server, openApp }) => {
  const audiobook = await server.findItem("audiobook", "A Year of Tides");
  const getPositionMs = async () => (await server.admin.get(`/api/progress/${audiobook.id}`)).body.positionMs;
  const findChapter = (positionMs) => audiobook.chapters.findLast(({ startMs }) => startMs <= positionMs);
  const nextChapter = audiobook.chapters[4];
  await server.admin.put(`/api/progress/${audiobook.id}`, {
    positionMs: nextChapter.startMs - 30_000,
    percent: 40,
    sessionId: "tablet",
    clientSessionStartedAt: audiobook.progress.updatedAt,
  });
  const page = await openApp("/");
  await page
    .getByRole("button", { name: /^A Year of Tides, .*left/ })
    .first()
    .click();
  await waitForAudio(page);
  await expect(page.getByRole("heading", { name: audiobook.chapters[3].title })).toBeVisible();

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
