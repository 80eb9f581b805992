import { randomBytes } from "node:crypto";
import { truncate, writeFile } from "node:fs/promises";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { afterAll, expect, test } from "vitest";
import { startSuiteServer } from "../../test/suite-server";
import { createApp } from "./create-app";
import { sendFile } from "./send-file";

/** More than the sockets' buffers hold, so that the server has to wait for the client. */
const CONTENT = randomBytes(40 * 1024 ** 2 + 1);

const server = await startSuiteServer();
const getFilePath = (name) => path.join(server.temporaryDirectory, name);
const app = await createApp(server.context);
app.get("/:name", ({ params }, reply) =>
  sendFile(reply, getFilePath(params.name), { contentType: "video/mp4" }),
);
const baseUrl = await app.listen({ host: "127.0.0.1", port: 0 });
afterAll(() => app.close());

async function requestFile(name, content, headers = {}) {
  await writeFile(getFilePath(name), content);
  return fetch(`${baseUrl}/${name}`, { headers });
}

const readBody = async (response) => Buffer.from(await response.arrayBuffer());

test("a client that stalls gets the file's bytes", async () => {
  const response = await requestFile("stalled", CONTENT);

  await sleep(200);

  expect((await readBody(response)).equals(CONTENT)).toBe(true);
});

test("a range over several chunks has its bytes", async () => {
  const response = await requestFile("range", CONTENT, { range: "bytes=1000-2000000" });

  expect((await readBody(response)).equals(CONTENT.subarray(1000, 2_000_001))).toBe(true);
});

test("an empty file has an empty body", async () => {
  const response = await requestFile("empty", "");

  expect([response.status, await response.text()]).toEqual([200, ""]);
});

test("a file that shrinks while it is sent ends the connection", async () => {
  const response = await requestFile("shrinking", CONTENT);

  await truncate(getFilePath("shrinking"), 1000);

  await expect(readBody(response)).rejects.toThrow("terminated");
});
