import { writeFile } from "node:fs/promises";
import path from "node:path";
import { gunzipSync } from "node:zlib";
import { expect, test } from "vitest";
import { startSuiteServer } from "../../test/suite-server";
import { createApp } from "./create-app";
import { sendFile } from "./send-file";

const LARGE_TEXT = "line\n".repeat(10_000);

const server = await startSuiteServer();
const filePath = path.join(server.temporaryDirectory, "large.txt");
await writeFile(filePath, LARGE_TEXT);

const app = await createApp(server.context);
app.get("/large", () => ({ text: LARGE_TEXT }));
app.get("/small", () => ({ text: "line" }));
app.get("/playlist", (_request, reply) => reply.type("application/vnd.apple.mpegurl").send(LARGE_TEXT));
app.get("/image", (_request, reply) => reply.type("image/jpeg").send(Buffer.from(LARGE_TEXT)));
app.get("/file", (_request, reply) => sendFile(reply, filePath, { contentType: "application/octet-stream" }));

const sendRequest = (url, headers = {}) =>
  app.inject({ url, headers: { "accept-encoding": "gzip", ...headers } });

test.each([
  ["/large", JSON.stringify({ text: LARGE_TEXT })],
  ["/playlist", LARGE_TEXT],
])("%s is compressed", async (url, expected) => {
  expect(gunzipSync((await sendRequest(url)).rawPayload).toString()).toBe(expected);
});

test.each([
  ["small JSON", "/small", {}],
  ["an image", "/image", {}],
  ["a file of a compressible type", "/file", {}],
  ["a range of a file", "/file", { range: "bytes=10-" }],
  ["JSON for a client without gzip", "/large", { "accept-encoding": "identity" }],
])("%s isn't compressed", async (_description, url, requestHeaders) => {
  const { headers, rawPayload } = await sendRequest(url, requestHeaders);

  expect([headers["content-encoding"], Number(headers["content-length"])]).toEqual([
    undefined,
    rawPayload.length,
  ]);
});
