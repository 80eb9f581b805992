import { scanFiles } from "@mantel/server/test/scanned-library";
import { expect, refuseRequests, saveScreenshot, test } from "../harness";
import { addBook, formatParagraphs, getSection, setSlider, tapPage, waitForBook } from "../harness/reader";

const press = (page, name, role = "button") => page.getByRole(role, { name, exact: true }).click();

for (const device of ["phone", "tablet"] as const) {
  test(`EPUB on a ${device}`, async ({ openApp, server }) => {
    const book = await server.findItem("ebook", "A Year of Tides");
    const page = await openApp(`/read/${book.id}?chapterIndex=2`, { device });
    await waitForBook(page);
    await press(page, "Contents");
    await saveScreenshot(page, "reader-contents");
    await press(page, "Close");
    await press(page, "Reading settings");
    await press(page, "Sepia", "radio");
    await saveScreenshot(page, "reader-settings");
    await press(page, "Done");
    await saveScreenshot(page, "reader-sepia");
    await press(page, "Search in book");
    await page.getByRole("searchbox").fill("water");
    await expect(page.getByText(/\d matches/)).toBeVisible();
    await saveScreenshot(page, "reader-search");
    await press(page, "Close");
    await press(page, "Reading settings");
    await press(page, "Light", "radio");
    await press(page, "Done");
    await tapPage(page, "right");
    await saveScreenshot(page, "reader-light");
  });

  test(`comic and PDF on a ${device}`, async ({ openApp, server }) => {
    const page = await openApp(`/read/${(await server.findItem("comic", "Inspector Moth #2")).id}`, {
      device,
    });
    await expect(page.getByRole("img", { name: "Page 1" })).toBeVisible();
    await setSlider(page, "Page", 0.6);
    await saveScreenshot(page, "comic");
    await setSlider(page, "Page", 1);
    await saveScreenshot(page, "comic-end");

    await page.goto(
      new URL(`/read/${(await server.findItem("ebook", "An Atlas of Ferns")).id}?chapterIndex=1`, page.url())
        .href,
    );
    await press(page, "Contents");
    await saveScreenshot(page, "pdf-contents");
    await press(page, "Close");
    await press(page, "Reading settings");
    await saveScreenshot(page, "pdf-settings");
    await press(page, "Scroll", "radio");
    await press(page, "Done");
    await saveScreenshot(page, "pdf-scroll");
  });

  test(`gallery on a ${device}`, async ({ openApp, server }) => {
    const gallery = await server.findItem("gallery", "Summer in the North");
    const { photos } = (await server.admin.get(`/api/items/${gallery.id}/photos`)).body;
    const page = await openApp(`/gallery/${gallery.id}`, { device });
    await expect(page.getByRole("button", { name: photos[0].title, exact: true })).toBeVisible();
    await saveScreenshot(page, "gallery");
    await press(page, photos[5].title);
    await saveScreenshot(page, "photo-viewer");
  });
}

test("reader states", async ({ openApp, server }) => {
  const book = await addBook(server, {
    text: `<p>A <a href="notes#one">note</a> and a <a href="https://publisher.invalid/tides">site</a>.</p>`,
    notes: `<p id="one">The tide tables were corrected in 1931.</p>${formatParagraphs("Note ", 3)}`,
  });
  const page = await openApp(`/read/${book.id}`);
  await waitForBook(page);
  await getSection(page).getByText("site").click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await saveScreenshot(page, "reader-link");
  await press(page, "Close");
  await getSection(page).getByRole("link", { name: "note" }).click();
  await expect(page.getByText("Back to where you were")).toBeVisible();
  await saveScreenshot(page, "reader-footnote");

  const library = await scanFiles(server, "comics", { "Damaged.cbz": "not an archive" });
  await page.goto(new URL(`/read/${(await library.getItemOfFile("Damaged.cbz")).id}`, page.url()).href);
  await expect(page.getByRole("heading")).toBeVisible();
  await saveScreenshot(page, "reader-unreadable");

  await refuseRequests(page, /\/file$/);
  await page.goto(
    new URL(`/read/${(await server.findItem("ebook", "A Year of Tides")).id}`, page.url()).href,
  );
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await saveScreenshot(page, "reader-download-failed");
});
