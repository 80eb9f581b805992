import { expect, pauseVideo, pressButton, scrubTo, waitForPlayback } from "../harness";
import { ALL_SIZES, captureFlow } from "../harness/flow-variants";
import { captureScreenStates, createItemRoute, REQUEST_STATE_NAMES } from "../harness/screen-states";
import { seekToEnd } from "../harness/video";

const LAYOUT_VARIANTS = [...ALL_SIZES, "longTitles"];

async function pauseMovie({ page, server, startApp }) {
  await startApp(`/watch/${(await server.findItem("movie", "Rain on Calder St.")).id}`);
  await waitForPlayback(page);
  await pauseVideo(page);
  await scrubTo(page, 0.3);
}

captureFlow("a paused video", LAYOUT_VARIANTS, async (flow) => {
  const { page, saveImage } = flow;
  await pauseMovie(flow);
  await pressButton(page, "Subtitles");
  await page.getByRole("radiogroup", { name: "Subtitles" }).getByRole("radio").nth(1).click();
  await saveImage("video-tracks");
  await pressButton(page, "Close");
  await saveImage("video-paused");
  await pressButton(page, "Quality");
  await saveImage("video-quality");
});

captureFlow("a transcode, scrubbing and subtitles", ["phone"], async (flow) => {
  const { page, saveImage } = flow;
  await pauseMovie(flow);
  await pressButton(page, "Quality");
  await page.getByRole("radio", { name: /^480p/ }).click();
  await pressButton(page, "Close");
  await expect(page.getByLabel("Stream: Transcode")).toBeVisible();
  await expect(page.getByRole("button", { name: "Play", exact: true })).toBeVisible();
  await saveImage("video-transcode");

  // The thumbnails appear once a background job has made them.
  await expect(async () => {
    await page.mouse.up();
    await page.getByRole("slider", { name: "Position" }).hover();
    await page.mouse.down();
    await page.mouse.move(300, (await page.getByRole("slider").boundingBox()).y + 20);
    await expect(page.getByTestId("seek-preview").locator("img").last()).toHaveJSProperty("complete", true, {
      timeout: 2_000,
    });
    await expect(page.getByTestId("seek-preview")).toBeVisible({ timeout: 500 });
  }).toPass();
  await saveImage("video-scrubbing");
  await page.mouse.up();

  await pressButton(page, "Subtitles");
  await page.getByRole("radiogroup", { name: "Subtitles" }).getByRole("radio").nth(1).click();
  await pressButton(page, "Close");
  await pressButton(page, "Play");
  await expect(page.getByRole("button", { name: "Show controls" })).toBeVisible();
  await expect(page.getByTestId("subtitle")).toBeVisible();
  await saveImage("video-subtitles");
});

captureFlow("the end of an episode", [...LAYOUT_VARIANTS, "noArtwork"], async (flow) => {
  const { page, server, startApp, saveImage } = flow;
  await startApp(`/watch/${(await server.findItem("episode", "Midwinter")).id}`);
  await waitForPlayback(page);
  await pauseVideo(page);
  await scrubTo(page, 0.994);
  await expect(page.getByRole("button", { name: "Next episode" })).toBeVisible();
  await saveImage("video-credits");
  await pressButton(page, "Play");
  await seekToEnd(page);
  await expect(page.getByRole("button", { name: "Play next episode" })).toBeVisible();
  await saveImage("video-up-next");
});

captureScreenStates(
  "Video player",
  [{ name: "video", route: createItemRoute("/watch", "movie", "Far Tethys"), dataPath: /\/api\/playback\// }],
  { stateNames: REQUEST_STATE_NAMES },
);
