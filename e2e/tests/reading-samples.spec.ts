import { createScannedLibrary, listLibraryFiles } from "@mantel/server/test/libraries";
import { readFileSync } from "node:fs";
import path from "node:path";
import { expect, test } from "../harness";
import { setSlider, waitForBook } from "../harness/reader";

const { SAMPLES_DIRECTORY } = process.env;
const TIMEOUT_MS = 600_000;

test.skip(!SAMPLES_DIRECTORY, "Set SAMPLES_DIRECTORY to a directory with an expected.json");
test.use({ serverContents: "empty" });

async function checkSample(page, item, expected, saveCapture) {
  const route = item.kind === "image" ? `/photos/${item.parentId}?imageId=${item.id}` : `/read/${item.id}`;
  await page.goto(new URL(route, page.url()).href);
  if (!expected.opens) {
    await expect(page.getByRole("heading", { name: "This file can’t be opened" })).toBeVisible();
  } else if (item.format === "epub") {
    await waitForBook(page);
    await saveCapture("start");
    await setSlider(page, "Position in book", 0.5);
    await expect(page.getByRole("slider")).not.toHaveAttribute("aria-valuenow", "0");
  } else {
    const image = page
      .getByRole("img", { name: item.kind === "image" ? item.title : /^Page 1/ })
      .locator('img[src^="http"]')
      .last();
    await expect.poll(() => image.evaluate(({ naturalWidth }) => naturalWidth)).toBeGreaterThan(0);
    if (expected.pageCount) await expect(page.getByText(`Page 1 of ${expected.pageCount}`)).toBeVisible();
    if (expected.width) {
      const aspectRatio = await image.evaluate(
        ({ naturalWidth, naturalHeight }) => naturalWidth / naturalHeight,
      );
      expect(aspectRatio).toBeCloseTo(expected.width / expected.height, 1);
    }
  }
  await saveCapture("page");
}

for (const kind of ["books", "comics", "images"] as const) {
  test(`every sample in ${kind} opens or is refused as expected`, async ({ server, openApp }, testInfo) => {
    test.setTimeout(TIMEOUT_MS);
    const samples = JSON.parse(readFileSync(path.join(SAMPLES_DIRECTORY, "expected.json"), "utf8"));
    const library = await createScannedLibrary(server.admin, kind, path.resolve(SAMPLES_DIRECTORY, kind));
    const files = await listLibraryFiles(server.admin, library.id);
    const page = await openApp("/");

    for (const sample of samples.filter((candidate) => candidate.library === kind)) {
      const { itemId } = files.find((file) => `${kind}/${file.path}`.normalize() === sample.path.normalize());
      const item = (await server.admin.get(`/api/items/${itemId}`)).body;
      const saveCapture = (name) =>
        page.screenshot({
          path: testInfo.outputPath(`${path.basename(sample.path)}-${name}.png`),
          animations: "disabled",
        });
      await test.step(sample.path, () => checkSample(page, item, sample.expected, saveCapture));
    }
  });
}
