import { writeFile } from "node:fs/promises";
import path from "node:path";
import { expect } from "vitest";
import { createInputArguments, runMediaTool } from "../src/formats/ffmpeg";
import type { TestAccount, TestServer } from "./test-server";

export const DOWNLOAD_PROFILE = {
  containers: ["mp4", "mp3", "m4a"],
  videoCodecs: ["h264"],
  audioCodecs: ["aac", "mp3"],
  maxWidth: 1920,
  maxHeight: 1080,
  lossless: false,
};

export async function requestDownload(account: TestAccount, itemId: string, choices = {}) {
  return (await account.post("/api/downloads", { itemId, profile: DOWNLOAD_PROFILE, ...choices })).body;
}

export async function waitForDownload(account: TestAccount, downloadId: string) {
  const getDownload = async () => (await account.get(`/api/downloads/${downloadId}`)).body;
  await expect.poll(async () => (await getDownload()).status, { timeout: 90_000 }).not.toBe("preparing");
  return getDownload();
}

export async function prepareDownload(account: TestAccount, itemId: string, choices = {}) {
  return waitForDownload(account, (await requestDownload(account, itemId, choices)).id);
}

export const listFiles = (download, role = "media") => download.files.filter((file) => file.role === role);

export async function fetchFile(server: TestServer, { url }) {
  return Buffer.from(await (await fetch(server.baseUrl + url)).arrayBuffer());
}

export async function saveFile(server: TestServer, file) {
  const filePath = path.join(server.temporaryDirectory, file.name);
  await writeFile(filePath, await fetchFile(server, file));
  return filePath;
}

/** Fetches the file, and returns its container's length and its streams. */
export async function probeFile(server: TestServer, file) {
  const filePath = await saveFile(server, file);
  const probeArguments = ["-of", "json", "-show_format", "-show_streams", "-count_frames"];
  const output = await runMediaTool("ffprobe", [...probeArguments, ...createInputArguments(filePath)]);
  const { format, streams } = JSON.parse(String(output));
  return { durationSeconds: Number(format.duration), streams };
}
