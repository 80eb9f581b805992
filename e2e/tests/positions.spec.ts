import { expect, openRoute, pressButton, refuseRequests, test, waitForAudio } from "../harness";
import { addBook, formatParagraphs, setSlider, tapPage, waitForBook } from "../harness/reader";

const getRecord = async (server, { id }) => (await server.admin.get(`/api/progress/${id}`)).body;

test("a refused offline position shows on the card and the detail until the user chooses", async ({
  server,
  openApp,
  openSecondApp,
}) => {
  const book = await server.findItem("audiobook", "The Night Orchard");
  const getChapterIndex = async () => {
    const { positionMs } = await getRecord(server, book);
    return book.chapters.findLastIndex(({ startMs }) => startMs <= positionMs);
  };
  const playChapter = async (page, index) => {
    await pressButton(page, new RegExp(book.chapters[index].title));
    await waitForAudio(page);
    await pressButton(page, "Pause");
    await expect.poll(getChapterIndex).toBe(index);
  };
  const phone = await openApp(`/item/${book.id}`);
  await playChapter(phone, 0);
  const restoreServer = await refuseRequests(phone, /\/api\/(?!files)/);
  await pressButton(phone, "Next chapter");
  await playChapter(await openSecondApp(`/item/${book.id}`, { device: "tablet" }), 3);

  await restoreServer();
  await openRoute(phone, "/");
  await expect(phone.getByText("This phone stopped at chapter 2")).toBeVisible();
  await openRoute(phone, `/item/${book.id}`);
  await pressButton(phone, "Go to chapter 2");

  await expect.poll(getChapterIndex).toBe(1);
  await pressButton(phone, "Close player");
  await expect(phone.getByText(/^This phone stopped/)).toHaveCount(0);
});

test("Contents and search leave the stored position of an EPUB", async ({ server, openApp }) => {
  const bodies = { text: formatParagraphs("A", 200), back: "<p>Colophon. Glossary</p>" };
  const book = await addBook(server, bodies, { Text: "text", Colophon: "back" });
  const page = await openApp(`/read/${book.id}`);
  await waitForBook(page);
  await setSlider(page, "Position in book", 0.4);
  await expect.poll(async () => (await getRecord(server, book)).percent).toBeGreaterThan(30);
  const expected = await getRecord(server, book);

  await pressButton(page, "Contents");
  await pressButton(page, "Colophon");
  await pressButton(page, "Back to where you were");
  await pressButton(page, "Search in book");
  await page.getByRole("searchbox").fill("glossary");
  await pressButton(page, /Glossary/);
  await expect(page.getByText("The end")).toBeVisible();
  await pressButton(page, "Back");

  await expect(page.getByRole("heading", { name: "Continue" })).toBeVisible();
  expect(await getRecord(server, book)).toEqual(expected);
});

test("the reader and the card of a shared pair show one percentage", async ({ server, openApp }) => {
  const ebook = await server.findItem("ebook", "A Year of Tides");
  const page = await openApp(`/read/${ebook.id}`);
  await waitForBook(page);
  await setSlider(page, "Position in book", 0.64);
  await tapPage(page, "right");
  await expect.poll(async () => (await getRecord(server, ebook)).percent).toBeGreaterThan(50);
  const [percentText] = /^\d+%/.exec(await page.getByText(/^\d+% · /).innerText());

  await pressButton(page, "Show controls");
  await pressButton(page, "Back");

  await expect(
    page.getByRole("button", { name: `A Year of Tides, ${percentText} read` }).first(),
  ).toBeVisible();
});

test("the sleep countdown runs on while playback is paused", async ({ server, openApp }) => {
  const book = await server.findItem("audiobook", "The Night Orchard");
  const page = await openApp(`/item/${book.id}`);
  await pressButton(page, /^(Listen|Resume listening)$/);
  await waitForAudio(page);
  await pressButton(page, "Pause");

  await pressButton(page, "Sleep timer");
  await page.getByRole("radio", { name: "5 minutes", exact: true }).click();

  await expect(page.getByRole("button", { name: /^Sleep timer: 4:(5[0-6]|[0-4]\d) left/ })).toBeVisible();
});
