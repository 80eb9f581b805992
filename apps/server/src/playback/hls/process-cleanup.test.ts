import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";
import { expect, onTestFinished, test, vi } from "vitest";
import { openHlsStream } from "../../../test/playback/hls-client";
import {
  createSignalInputs,
  encodeFile,
  HLS_PROFILE,
  insertMediaItem,
  listStreamingProcessIds,
} from "../../../test/playback/videos";
import { startSuiteServer } from "../../../test/suite-server";
import { PACKAGE_DIRECTORY } from "../../package-directory";

const server = await startSuiteServer();
const clipPath = await encodeFile(server, "clip.mp4", [...createSignalInputs(4), "-g", "48", "-c:a", "flac"]);
const moviePath = await encodeFile(server, "movie.mkv", [
  "-stream_loop",
  "150",
  "-i",
  clipPath,
  "-c",
  "copy",
]);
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

async function startServerProcess() {
  const child = spawn(process.execPath, ["--import", "tsx", "src/main.ts"], {
    cwd: PACKAGE_DIRECTORY,
    stdio: ["ignore", "pipe", "inherit"],
    env: {
      ...process.env,
      DATABASE_URL: server.context.settings.databaseUrl,
      DATA_DIRECTORY: path.join(server.temporaryDirectory, "process-data"),
      HOST: "127.0.0.1",
      PORT: "0",
      LOG_LEVEL: "info",
    },
  });
  onTestFinished(() => void child.kill("SIGKILL"));
  for await (const line of createInterface(child.stdout)) {
    const baseUrl = /listening at (http:[^"]+)/.exec(line)?.[1];
    if (baseUrl) return { child, baseUrl };
  }
  throw new Error("The server exited before it listened");
}

test("an idle ffmpeg is stopped, and the stream continues afterwards", async () => {
  const stream = await startStreaming(server.baseUrl);

  const getRealTime = Date.now;
  const clock = vi.spyOn(Date, "now").mockImplementation(() => getRealTime() + 31_000);
  onTestFinished(() => clock.mockRestore());

  await expect.poll(() => listStreamingProcessIds(moviePath), POLL).toEqual([]);
  expect((await stream.fetchSegment(30)).length).toBeGreaterThan(0);
});

test("no ffmpeg survives a SIGKILL of the server", async () => {
  const { child, baseUrl } = await startServerProcess();
  await startStreaming(baseUrl);

  child.kill("SIGKILL");
  await once(child, "exit");

  await expect.poll(() => listStreamingProcessIds(moviePath), POLL).toEqual([]);
});
