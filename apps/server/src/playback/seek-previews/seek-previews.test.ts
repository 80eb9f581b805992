import sharp from "sharp";
import { expect, test } from "vitest";
import { createMediaItem, HLS_PROFILE } from "../../../test/playback/videos";
import { startSuiteServer } from "../../../test/suite-server";

const server = await startSuiteServer();

test("opening a video makes a thumbnail of every interval", async () => {
  const whiteFrom20To30 =
    "color=black:size=64x36:rate=5:duration=45,drawbox=color=white:t=fill:enable='between(t,19.5,29)'";
  const itemId = await createMediaItem(server, "movie.mp4", [
    "-f",
    "lavfi",
    "-i",
    whiteFrom20To30,
    ..."-g 10 -sc_threshold 0".split(" "),
  ]);

  const { seekPreviews } = (await server.admin.post(`/api/playback/${itemId}`, { profile: HLS_PROFILE }))
    .body;

  const fetchSheet = () => server.anonymous.get(`${seekPreviews.url}&sheet=0`);
  await expect.poll(async () => (await fetchSheet()).status, { timeout: 40_000, interval: 250 }).toBe(200);
  const { data, info } = await sharp((await fetchSheet()).body)
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const isWhite = (column) => data[10 * info.width + column * seekPreviews.width + 10] > 128;
  expect([0, 1, 2, 3, 4].map(isWhite)).toEqual([false, false, true, false, false]);
});
