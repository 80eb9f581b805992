import {
  expect,
  holdRequests,
  openRoute,
  pressButton,
  refuseRequests,
  scrubTo,
  waitForAudio,
} from "../harness";
import { ALL_SIZES, captureFlow, PHONE_SIZES } from "../harness/flow-variants";
import { dragMouse } from "../harness/reader";

const PLAYBACK_PATH = /\/api\/playback\//;
const ALL_VARIANTS = [...ALL_SIZES, "longTitles", "noArtwork", "televisionLongTitles"];

async function openSheet(page, buttonName) {
  await pressButton(page, buttonName);
  await expect(page.getByRole("dialog")).toBeVisible();
}

async function pauseAudiobook({ page, server, startApp }) {
  await startApp(`/item/${(await server.findItem("audiobook", "A Year of Tides")).id}`);
  await pressButton(page, "Resume listening");
  await waitForAudio(page);
  await pressButton(page, "Pause");
}

captureFlow("music", ALL_VARIANTS, async ({ page, server, startApp, saveImage }) => {
  await startApp(`/album/${(await server.findItem("album", "Long Wave")).id}`);
  await pressButton(page, "Play");
  await waitForAudio(page);
  await saveImage("audio-mini-player");
  await pressButton(page, /^Open player/);
  await pressButton(page, "Pause");
  await scrubTo(page, 0.36);
  await saveImage("audio-player-music");
  await pressButton(page, "Queue");
  await saveImage("audio-queue");
});

captureFlow("audiobook", ALL_VARIANTS, async (flow) => {
  await pauseAudiobook(flow);
  await flow.saveImage("audio-player-book");
  await openSheet(flow.page, "Chapters");
  await flow.saveImage("audio-chapters");
});

captureFlow("speed and sleep timer", PHONE_SIZES, async (flow) => {
  const { page, saveImage } = flow;
  await pauseAudiobook(flow);
  await openSheet(page, /^Speed/);
  await page.getByRole("radio", { name: "1.25×" }).click();
  await saveImage("audio-speed");
  await pressButton(page, "Close");
  await openSheet(page, "Sleep timer");
  await saveImage("audio-sleep-timer");
  await page.getByRole("radio", { name: "30 minutes" }).click();
  await saveImage("audio-player-sleep-timer");
});

captureFlow("audio states", PHONE_SIZES, async ({ page, server, startApp, saveImage }) => {
  await startApp("/player");
  await expect(page.getByText("Nothing is playing")).toBeVisible();
  await saveImage("audio-player-empty");

  const releaseRequests = await holdRequests(page, PLAYBACK_PATH);
  await openRoute(page, `/album/${(await server.findItem("album", "Warm Static")).id}`);
  await pressButton(page, "Play");
  await pressButton(page, /^Open player/);
  await expect(page.getByText("Loading…")).toBeVisible();
  await saveImage("audio-player-loading");
  await releaseRequests();

  await refuseRequests(page, /\/api\/(?!.*artwork)/);
  await page.reload();
  await pressButton(page, "Play");
  await expect(page.getByText("Server not reachable").first()).toBeVisible();
  await saveImage("audio-player-offline");
});

captureFlow("editing the queue", ["phone"], async ({ page, startApp, saveImage }) => {
  await startApp("/library?kind=music");
  await pressButton(page, "Shuffle all music");
  await waitForAudio(page);
  await openRoute(page, "/queue");
  const { x, y } = await page.getByTestId("drag-handle-3").boundingBox();
  await dragMouse(page, [x - 20, y + 30], [x - 160, y + 30]);
  await saveImage("audio-queue-swiped");
  await pressButton(page, "Clear queue");
  await expect(page.getByText("Your queue is empty")).toBeVisible();
  await saveImage("audio-queue-empty");
});
