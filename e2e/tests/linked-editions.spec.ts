import { expect, pressButton, test, waitForAudio } from "../harness";
import { setSlider, waitForBook } from "../harness/reader";

const getProgress = async (account, item) => (await account.get(`/api/progress/${item.id}`)).body;
const getAudioMs = (page) => page.evaluate(() => document.querySelector("audio").currentTime * 1000);

async function readToMidpoint(page, { alignment }, span) {
  await waitForBook(page);
  await setSlider(page, "Position in book", (span.textStart + span.textEnd) / 2 / alignment.textLength);
}

async function getPagesLeftText(page) {
  return page.getByText(/left in chapter/).textContent();
}

test("acceptance check 7: Listen from here starts at the chapter's midpoint, and Read from here returns to it", async ({
  server,
  openApp,
}) => {
  const account = await server.signIn("ada");
  const ebook = await server.findItem("ebook", "A Year of Tides");
  const thirdChapter = ebook.alignment.spans[2];
  const page = await openApp(`/read/${ebook.id}`, { account });
  await readToMidpoint(page, ebook, thirdChapter);
  await expect
    .poll(() => getProgress(account, ebook))
    .toMatchObject({ chapterIndex: thirdChapter.textChapterIndex });
  const pagesLeftText = await getPagesLeftText(page);

  await pressButton(page, "Listen from here");
  await waitForAudio(page, thirdChapter.startMs / 1000);

  const audioFraction =
    ((await getAudioMs(page)) - thirdChapter.startMs) / (thirdChapter.endMs - thirdChapter.startMs);
  expect(Math.abs(audioFraction - 0.5)).toBeLessThan(0.05);

  await pressButton(page, "Read from here");
  await waitForBook(page);

  const pageDifference = parseInt(await getPagesLeftText(page)) - parseInt(pagesLeftText);
  expect(Math.abs(pageDifference)).toBeLessThanOrEqual(1);
});

test("acceptance check 8: in separate mode, reading leaves the audiobook's progress unchanged", async ({
  server,
  openApp,
}) => {
  const account = await server.signIn("ada");
  const ebook = await server.findItem("ebook", "The Night Orchard");
  const audiobook = await server.findItem("audiobook", "The Night Orchard");
  const write = { positionMs: 60_000, percent: 3, clientSessionStartedAt: new Date(0).toISOString() };
  const { body: audioProgress } = await account.put(`/api/progress/${audiobook.id}`, write);
  const page = await openApp(`/read/${ebook.id}`, { account });

  await readToMidpoint(page, ebook, ebook.alignment.spans[2]);

  await expect.poll(async () => (await getProgress(account, ebook)).percent).toBeGreaterThan(40);
  expect(await getProgress(account, audiobook)).toEqual(audioProgress);
});

test("the ebook opens where another device stopped listening, with the paragraph highlighted", async ({
  server,
  openApp,
}) => {
  const ebook = await server.findItem("ebook", "A Year of Tides");
  const page = await openApp(`/item/${ebook.id}`);
  await page.addInitScript(() => {
    const animate = Element.prototype.animate;
    Element.prototype.animate = function (...parameters) {
      window.top.highlightedDocumentText = this.ownerDocument.body.textContent;
      return animate.apply(this, parameters);
    };
  });

  await pressButton(page, "Resume reading");

  await expect
    .poll(() => page.evaluate(() => window.highlightedDocumentText))
    .toContain(ebook.chapters[ebook.progress.chapterIndex].title);
});

test("Continue has one card for a shared pair, which opens the edition used last", async ({
  server,
  openApp,
}) => {
  const ebook = await server.findItem("ebook", "A Year of Tides");
  const write = {
    chapterIndex: ebook.alignment.spans[4].textChapterIndex,
    chapterFraction: 0.2,
    percent: 50,
  };
  await server.admin.put(`/api/progress/${ebook.id}`, {
    ...write,
    sessionId: "tablet",
    clientSessionStartedAt: ebook.progress.updatedAt,
  });
  const page = await openApp("/");

  const card = page.getByRole("button", { name: /^A Year of Tides, / }).filter({ hasText: "Soundings" });
  await expect(card).toHaveCount(1);
  await card.click();

  await waitForBook(page);
});
