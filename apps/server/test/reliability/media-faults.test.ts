import { once } from "node:events";
import { chmod, mkdir, readFile, rename, rm, truncate, writeFile } from "node:fs/promises";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { sql } from "drizzle-orm";
import { expect, onTestFinished, test, vi } from "vitest";
import { startMediaProcess } from "../../src/formats/ffmpeg-process";
import { readPdf } from "../../src/formats/pdf";
import { createVideo, writeFiles } from "../media-fixtures";
import { createMediaItem, createSignalInputs, HLS_PROFILE } from "../playback/videos";
import { scanFiles } from "../scanned-library";
import { startSuiteServer } from "../suite-server";
import { startTestServer } from "../test-server";
import { collectSignedUrls, scanEveryMedium } from "./household";

const server = await startSuiteServer();
const mountPath = path.join(server.temporaryDirectory, "mount");
await mkdir(mountPath);
const itemId = await createMediaItem(server, "mount/movie.mp4", [...createSignalInputs(8), "-g", "48"]);
const moviePath = path.join(mountPath, "movie.mp4");

test.each([
  ["direct", ["mp4"]],
  ["converted", ["hls"]],
])("a %s stream reports a vanished mount, and continues when it is back", async (_name, containers) => {
  const { body } = await server.admin.post(`/api/playback/${itemId}`, {
    profile: { ...HLS_PROFILE, containers },
  });
  const getSegment = (index) => server.anonymous.get(body.streamUrl.replace("master.m3u8", `${index}.m4s`));
  await getSegment(3);

  await rename(mountPath, `${mountPath}-absent`);
  const failure = await getSegment(0);
  await rename(`${mountPath}-absent`, mountPath);

  expect(failure).toMatchObject({ status: 404, body: { error: { code: "file_unavailable" } } });
  expect((await getSegment(0)).status).toBe(200);
});

test("output that a vanished mount cut short doesn't count as complete", async () => {
  const inputPath = path.join(server.temporaryDirectory, "vanishing.mp4");
  await writeFile(inputPath, await readFile(moviePath));
  const ffmpeg = startMediaProcess("ffmpeg", ["-i", inputPath, "-f", "rawvideo", "pipe:1"], { inputPath });
  await once(ffmpeg.stdout, "readable");

  await truncate(inputPath);
  await rm(inputPath);
  ffmpeg.stdout.resume();

  await expect(ffmpeg.waitForExit()).rejects.toMatchObject({ code: "ENOENT" });
});

test("a decoder thread reports a vanished file as absent, not as damaged", async () => {
  await expect(readPdf(path.join(mountPath, "absent.pdf"))).rejects.toMatchObject({ code: "ENOENT" });
});

test("a file on which ffprobe crashed is read again by the next scan", async () => {
  const toolDirectory = path.join(server.temporaryDirectory, "tools");
  await writeFiles(toolDirectory, { ffprobe: "#!/bin/sh\nkill -KILL $$\n" });
  await chmod(path.join(toolDirectory, "ffprobe"), 0o755);
  vi.stubEnv("PATH", toolDirectory + path.delimiter + process.env.PATH);
  const library = await scanFiles(server, "movies", { "Tides.mkv": await createVideo() });
  vi.unstubAllEnvs();
  expect(await library.getFile("Tides.mkv")).toMatchObject({ error: "ffprobe crashed (SIGKILL)" });

  await library.rescan();

  expect(await library.getFile("Tides.mkv")).toMatchObject({ status: "indexed" });
});

test("every medium is served again after the cache directory is deleted", async () => {
  const signedUrls = await collectSignedUrls(server.admin, await scanEveryMedium(server, "Tides"));
  const urls = signedUrls.filter((url) => !url.includes("seek-previews"));
  const getStatuses = () => Promise.all(urls.map(async (url) => (await server.anonymous.get(url)).status));
  await getStatuses();

  await rm(path.join(server.context.settings.dataDirectory, "cache"), { recursive: true, maxRetries: 5 });

  expect(await getStatuses()).toEqual(urls.map(() => 200));
});

test("a transaction that fails to begin releases its connection", async () => {
  const pool = server.database.$client;
  const client = await pool.connect();
  const release = vi.spyOn(client, "release");
  vi.spyOn(client, "query").mockRejectedValueOnce(new Error("Connection terminated unexpectedly"));
  vi.spyOn(pool, "connect").mockResolvedValueOnce(client);
  onTestFinished(() => void vi.restoreAllMocks());

  await expect(
    server.database.transaction((transaction) => transaction.execute(sql`select 1`)),
  ).rejects.toThrow(/begin/);

  expect(release).toHaveBeenCalledOnce();
});

test("stopping the server waits for a handler whose connection it closed", async () => {
  const events = [];
  const configureApp = (app) =>
    app.get("/slow", { config: { access: "public" } }, async (_request, reply) => {
      events.push("handler started");
      await once(reply.raw, "close");
      await sleep(200);
      events.push("handler finished");
    });
  const stoppedServer = await startTestServer({}, { configureApp: (app) => void configureApp(app) });
  onTestFinished(() => stoppedServer.stop());
  stoppedServer.anonymous.get("/slow").catch(() => undefined);
  await expect.poll(() => events).toHaveLength(1);

  await stoppedServer.app.close();

  expect(events).toEqual(["handler started", "handler finished"]);
});
