import { expect, onTestFinished, test, vi } from "vitest";
import { openHlsStream } from "../../../test/playback/hls-client";
import {
  createLongMovie,
  HLS_PROFILE,
  insertMediaItem,
  listStreamingProcessIds,
} from "../../../test/playback/videos";
import { startSuiteServer } from "../../../test/suite-server";

const server = await startSuiteServer();
const moviePath = await createLongMovie(server, "movie.mkv");
const itemId = await insertMediaItem(server, moviePath);
const POLL = { timeout: 20_000 };

async function startStreaming(baseUrl) {
  const { body } = await server.admin.post(`/api/playback/${itemId}`, { profile: HLS_PROFILE });
  const stream = await openHlsStream(baseUrl, body.streamUrl);
  await stream.fetchSegment(0);
  expect(listStreamingProcessIds(moviePath)).toHaveLength(1);
  onTestFinished(async () => void (await server.admin.delete(`/api/playback-sessions/${body.id}`)));
  return stream;
}

test("an idle ffmpeg is stopped, and the stream continues afterwards", async () => {
  const stream = await startStreaming(server.baseUrl);

  const getRealTime = Date.now;
  const clock = vi.spyOn(Date, "now").mockImplementation(() => getRealTime() + 31_000);
  onTestFinished(() => clock.mockRestore());

  await expect.poll(() => listStreamingProcessIds(moviePath), POLL).toEqual([]);
  expect((await stream.fetchSegment(30)).length).toBeGreaterThan(0);
});
