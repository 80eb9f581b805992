import { expect, openRoute, pressButton, waitForAudio } from "../harness";
import { captureFlow, PHONE_SIZES } from "../harness/flow-variants";
import { waitForBook } from "../harness/reader";

captureFlow("linked editions", PHONE_SIZES, async ({ page, server, startApp, saveImage }) => {
  await startApp(`/item/${(await server.findItem("ebook", "A Year of Tides")).id}`);
  await page.getByText("shared with the audiobook").scrollIntoViewIfNeeded();
  await saveImage("editions-detail");

  await pressButton(page, "Resume reading");
  await waitForBook(page);
  await saveImage("editions-reader");

  await pressButton(page, "Listen from here");
  await waitForAudio(page);
  await openRoute(page, "/");
  await expect(page.getByText("The Spring Ebb").first()).toBeAttached();
  await saveImage("editions-continue");
});
