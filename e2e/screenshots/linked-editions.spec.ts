import { pressButton, saveScreenshot, test, waitForAudio } from "../harness";
import { waitForBook } from "../harness/reader";

test("linked editions", async ({ server, openApp }) => {
  const ebook = await server.findItem("ebook", "A Year of Tides");
  const page = await openApp(`/item/${ebook.id}`);
  await page.getByText("shared with the audiobook").waitFor();
  await saveScreenshot(page, "editions-detail");

  await pressButton(page, "Resume reading");
  await waitForBook(page);
  await saveScreenshot(page, "editions-reader");

  await pressButton(page, "Contents");
  await page.getByRole("dialog").waitFor();
  await saveScreenshot(page, "editions-contents");

  await pressButton(page, "Listen from here");
  await waitForAudio(page);
  await pressButton(page, "Pause");
  await saveScreenshot(page, "editions-player");

  await page.goto(process.env.PREVIEW_URL);
  await page.getByText("The Spring Ebb").waitFor();
  await saveScreenshot(page, "editions-continue");
});
