import { NO_RECORD_TIMESTAMP } from "@mantel/contract/progress";
import {
  expect,
  openRoute,
  pressButton,
  refuseRequests,
  scrubTo,
  waitForAudio,
  waitForPlayback,
} from "../harness";
import { captureFlow, PHONE_SIZES } from "../harness/flow-variants";

const DEVICES = [...PHONE_SIZES, "portraitTablet", "television"];

/** As another device that has seen the record. */
async function writePercent(
  server,
  item,
  percent,
  fields = { positionMs: (item.durationMs * percent) / 100 },
) {
  const path = `/api/progress/${item.id}`;
  const clientSessionStartedAt = (await server.admin.get(path)).body.updatedAt ?? NO_RECORD_TIMESTAMP;
  await server.admin.put(path, {
    ...fields,
    percent,
    clientSessionStartedAt,
    sessionId: `device-${percent}`,
  });
}

captureFlow("a refused position", DEVICES, async ({ page, server, startApp, saveImage }) => {
  const book = await server.findItem("audiobook", "The Night Orchard");
  await writePercent(server, book, 5);
  await startApp(`/item/${book.id}`);
  await pressButton(page, "Resume listening");
  await waitForAudio(page);
  await pressButton(page, "Pause");
  await expect
    .poll(async () => (await server.admin.get(`/api/progress/${book.id}`)).body.sessionId)
    .not.toBe("device-5");
  const restoreServer = await refuseRequests(page, /\/api\/(?!files)/);
  await pressButton(page, "Next chapter");
  await expect(page.getByText(/^Jumped from/)).toBeVisible();
  await saveImage("audio-way-back");

  await writePercent(server, book, 80);
  await restoreServer();
  await openRoute(page, "/");
  await page
    .getByText(/stopped at chapter\s2$/)
    .evaluate((element) => element.scrollIntoView({ block: "center" }));
  await saveImage("refused-position-home");
  await openRoute(page, `/item/${book.id}`);
  await page.getByRole("button", { name: "Go to chapter 2" }).last().scrollIntoViewIfNeeded();
  await saveImage("refused-position-detail");
});

captureFlow("completed with more to come", ["phone", "portraitTablet", "television"], async (flow) => {
  const { page, server, startApp, saveImage } = flow;
  const movie = await server.findItem("movie", "The Last Lampkeeper");
  const book = await server.findItem("audiobook", "A Year of Tides");
  await writePercent(server, movie, 95.1);
  await writePercent(server, book, 95.1);
  await startApp(`/item/${movie.id}`);
  await expect(page.getByRole("button", { name: "Start over" })).toBeVisible();
  await saveImage("completed-movie-resume");
  await openRoute(page, `/item/${book.id}`);
  await expect(page.getByRole("button", { name: "Resume listening" })).toBeVisible();
  await saveImage("completed-book-resume");
});

captureFlow("the way back in a video", ["phone", "tablet"], async ({ page, server, startApp, saveImage }) => {
  const movie = await server.findItem("movie", "Salt Meridian");
  await startApp(`/watch/${movie.id}`);
  await waitForPlayback(page);
  await scrubTo(page, 0.98);
  await expect(page.getByText(/^Jumped from/)).toBeVisible();
  await saveImage("video-way-back");
});

captureFlow(
  "the way back in a PDF",
  ["phone", "portraitTablet"],
  async ({ page, server, startApp, saveImage }) => {
    const book = await server.findItem("ebook", "An Atlas of Ferns");
    await startApp(`/read/${book.id}`);
    await pressButton(page, "Contents");
    await pressButton(page, book.chapters.at(-1).title);
    await expect(page.getByRole("button", { name: "Back to where you were" })).toBeVisible();
    await saveImage("pages-way-back");
  },
);
