import { once } from "node:events";
import { createServer } from "node:http";
import { expect, refuseRequests, test } from "../harness";
import {
  addBook,
  formatParagraphs,
  getSection,
  listVisibleParagraphs,
  setSlider,
  tapPage,
  waitForBook,
} from "../harness/reader";

test.use({ serverContents: "empty", hasTouch: true });

// "Two" starts inside the first document and runs on through the second.
const BODIES = {
  first: `<p>Opening. <a href="last#note">1</a> <a href="https://publisher.invalid/">Site</a></p>${formatParagraphs("A", 20)}
    <h2 id="two">Two</h2>${formatParagraphs("B", 10)}`,
  second: formatParagraphs("C", 30),
  last: `${formatParagraphs("D", 20)}<p id="note">Footnote. Café</p>`,
};
const CONTENTS = { One: "first", Two: "first#two", Three: "last" };

async function openBook({ server, openApp }, { query = "", position = null, device = "phone" } = {}) {
  const book = await addBook(server, BODIES, CONTENTS);
  const progressPath = `/api/progress/${book.id}`;
  if (position)
    await server.admin.put(progressPath, { ...position, clientSessionStartedAt: new Date(0).toISOString() });
  const page = await openApp(`/read/${book.id}${query}`, { device });
  await waitForBook(page);
  return { page, getProgress: async () => (await server.admin.get(progressPath)).body };
}

const expectParagraph = (page, label) => expect.poll(() => listVisibleParagraphs(page)).toContain(label);

test("each setting changes the rendered page", async ({ server, openApp }) => {
  const { page } = await openBook({ server, openApp });
  const paragraph = getSection(page).locator("p").first();
  const measureLeft = () => paragraph.evaluate((element) => element.getBoundingClientRect().left);
  const listLoadedFonts = () =>
    paragraph.evaluate(() =>
      [...document.fonts].filter(({ status }) => status === "loaded").map(({ family }) => family),
    );
  await page.getByRole("button", { name: "Reading settings" }).click();

  await test.step("font", async () => {
    await page.getByRole("radio", { name: "Inter" }).click();
    await expect(paragraph).toHaveCSS("font-family", /^Inter/);
    await expect.poll(listLoadedFonts).toContain("Inter");
    await page.getByRole("radio", { name: "Original" }).click();
    await expect(paragraph).toHaveCSS("font-family", "monospace");
  });
  await test.step("size, of text that the book sets in pixels", async () => {
    await setSlider(page, "Size", 1);
    await expect(paragraph).toHaveCSS("font-size", "22px");
  });
  await test.step("line spacing", async () => {
    await setSlider(page, "Line spacing", 1);
    await expect(paragraph).toHaveCSS("line-height", "44px");
  });
  await test.step("margins", async () => {
    await setSlider(page, "Margins", 0);
    await expect.poll(measureLeft).toBe(0);
    await setSlider(page, "Margins", 1);
    await expect.poll(measureLeft).toBe(48);
  });
  await test.step("theme", async () => {
    await page.getByRole("radio", { name: "Sepia" }).click();
    await expect(paragraph).toHaveCSS("color", "rgb(58, 44, 28)");
    await expect(page.frameLocator("iframe").locator("body")).toHaveCSS(
      "background-color",
      "rgb(244, 234, 213)",
    );
  });
  await test.step("layout", async () => {
    await page.getByRole("radio", { name: "Scroll" }).click();
    await expect(getSection(page).locator("html")).toHaveCSS("column-width", "auto");
  });
});

test("the position survives new settings, a rotation and a restart without the server", async ({
  server,
  openApp,
}) => {
  const { page } = await openBook({ server, openApp }, { query: "?chapterIndex=2" });
  await tapPage(page, "right");
  await page.getByRole("button", { name: "Show controls" }).click();
  // While the page slides, the previous page's paragraphs are still visible.
  await expect
    .poll(() =>
      page
        .frameLocator("iframe")
        .locator("body")
        .evaluate(() => document.getAnimations().length),
    )
    .toBe(0);
  const [paragraph] = await listVisibleParagraphs(page);
  expect(paragraph).not.toBe("D1");

  await page.getByRole("button", { name: "Reading settings" }).click();
  await setSlider(page, "Size", 1);
  await page.getByRole("button", { name: "Done" }).click();
  await expectParagraph(page, paragraph);
  await page.setViewportSize({ width: 1100, height: 700 });
  await expect(getSection(page).locator("html")).toHaveCSS("column-width", "454px");
  await expectParagraph(page, paragraph);

  await refuseRequests(page);
  // Without `chapterIndex`, as Resume opens it.
  await page.goto(page.url().split("?")[0]);
  await waitForBook(page);
  await expectParagraph(page, paragraph);
  await expect(getSection(page).locator("html")).toHaveCSS("font-size", "32px");
});

test("a position from the audiobook opens at its highlighted paragraph, and a swipe saves a new one", async ({
  server,
  openApp,
}) => {
  const position = { chapterIndex: 1, chapterFraction: 0.51, percent: 5 };
  const { page, getProgress } = await openBook({ server, openApp }, { position });
  await expect(getSection(page).getByText("C11.")).toHaveCSS("box-shadow", /inset/);
  await expectParagraph(page, "C11");

  const session = await page.context().newCDPSession(page);
  for (const [type, x] of [["touchStart", 300], ["touchMove", 220], ["touchMove", 120], ["touchEnd"]]) {
    await session.send("Input.dispatchTouchEvent", { type, touchPoints: x ? [{ x, y: 400 }] : [] });
  }

  await expect
    .poll(getProgress)
    .toMatchObject({ locator: expect.stringMatching(/^epubcfi\(\/6\/4!/), chapterIndex: 1 });
  const firstNumber = Number((await listVisibleParagraphs(page))[0].slice(1));
  expect(firstNumber).toBeGreaterThan(11);
  expect((await getProgress()).chapterFraction).toBeCloseTo((10 + firstNumber - 0.5) / 40, 1);
});

test("scrolling runs on into the next and the previous chapter", async ({ server, openApp }) => {
  const { page } = await openBook({ server, openApp }, { query: "?chapterIndex=1" });
  await page.getByRole("button", { name: "Reading settings" }).click();
  await page.getByRole("radio", { name: "Scroll" }).click();
  await page.getByRole("button", { name: "Done" }).click();
  await expectParagraph(page, "B1");
  const scrollAndList = (distance) => async () => {
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, distance);
    return listVisibleParagraphs(page);
  };

  await expect.poll(scrollAndList(3000), { intervals: [200] }).toContain("Footnote");
  await expect(page.getByText("The end")).toBeVisible();
  await expect.poll(scrollAndList(-3000), { intervals: [200] }).toContain("Opening");
});

test("links, Contents and search move through the book", async ({ server, openApp }) => {
  const { page } = await openBook({ server, openApp });

  await test.step("a footnote has a way back", async () => {
    await getSection(page).getByRole("link", { name: "1" }).click();
    await expectParagraph(page, "Footnote");
    await page.getByRole("button", { name: "Back to where you were" }).click();
    await expectParagraph(page, "Opening");
  });
  await test.step("an external link asks first", async () => {
    await getSection(page).getByRole("link", { name: "Site" }).click();
    await expect(page.getByText("https://publisher.invalid/")).toBeVisible();
    await page.getByRole("button", { name: "Close" }).click();
    expect(page.context().pages()).toHaveLength(1);
  });
  await test.step("Contents opens a chapter inside a document", async () => {
    await page.getByRole("button", { name: "Contents" }).click();
    await page.getByRole("button", { name: "Two" }).click();
    await expect(page.getByText(/% · Two/)).toBeVisible();
  });
  await test.step("search ignores case and accents", async () => {
    await page.getByRole("button", { name: "Search in book" }).click();
    await page.getByRole("searchbox").fill("CAFE");
    await page.getByRole("button", { name: /Café/ }).click();
    await expectParagraph(page, "Footnote");
  });
});

test("an endnote doesn't complete the book", async ({ server, openApp }) => {
  const { page, getProgress } = await openBook({ server, openApp }, { query: "?chapterIndex=0" });
  await getSection(page).getByRole("link", { name: "1" }).click();
  await expectParagraph(page, "Footnote");

  await page.getByRole("button", { name: "Back", exact: true }).click();

  await expect.poll(getProgress).toMatchObject({ chapterIndex: 0, completed: false });
});

test("a book's scripts don't run and its remote resources don't load", async ({ server, openApp }) => {
  let connectionCount = 0;
  const remoteServer = createServer((_, response) => response.end()).on(
    "connection",
    () => connectionCount++,
  );
  await once(remoteServer.listen(0, "127.0.0.1"), "listening");
  const url = `http://127.0.0.1:${remoteServer.address().port}/`;
  const book = await addBook(server, {
    only: `<p>Untouched.</p><script>document.querySelector("p").textContent = "Ran"; fetch("${url}")</script>
      <script src="${url}"/><img src="${url}" onerror="document.querySelector('p').textContent = 'Ran'"/>
      <link rel="stylesheet" href="${url}"/><link rel="preconnect" href="${url}"/><iframe src="${url}"/>
      <meta http-equiv="refresh" content="0; url=${url}"/><div style="background: url(${url})">Text</div>`,
  });

  const page = await openApp(`/read/${book.id}`);
  await waitForBook(page);
  remoteServer.close();

  expect(await listVisibleParagraphs(page)).toEqual(["Untouched"]);
  expect(connectionCount).toBe(0);
});
