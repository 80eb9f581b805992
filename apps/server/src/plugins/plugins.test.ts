import { readFile } from "node:fs/promises";
import path from "node:path";
import { z } from "zod";
import { expect, test } from "vitest";
import { createScannedLibrary } from "../../test/libraries";
import { createJpeg, writeFiles } from "../../test/media-fixtures";
import { API_KEY, Reply, startFakeServarr } from "../../test/plugins/fake-service";
import { approveNewRequest, enablePlugin, POLL_OPTIONS } from "../../test/plugins/plugin-actions";
import { startSuiteServer } from "../../test/suite-server";
import { PACKAGE_DIRECTORY } from "../package-directory";
import { runPluginCall } from "./calls";

let hangingCallCount = 0;
const FAULTY_PLUGIN = {
  id: "faulty",
  name: "Faulty",
  description: "",
  settingsSchema: z.object({ token: z.string().meta({ writeOnly: true }) }),
  testConnection({ settings }) {
    throw new Error(`Rejected ${settings.token}`);
  },
  acquisition: {
    listKinds: () => ["audiobook"],
    searchTitles: () => new Promise(() => (hangingCallCount += 1)),
  },
};

const server = await startSuiteServer({}, { plugins: [FAULTY_PLUGIN] });
const { admin } = server;
const documentation = await readFile(path.join(PACKAGE_DIRECTORY, "../../docs/plugins.md"), "utf8");
await writeFiles(path.join(server.context.settings.dataDirectory, "plugins"), {
  "captions.mjs": /```js\n([^]*?)```/.exec(documentation)[1],
  "broken.mjs": "throw new Error('Broken at import');",
});

const listPlugins = async () => (await admin.get("/api/admin/plugins")).body;
const testConnection = async (pluginId, settings) =>
  (await admin.post(`/api/admin/plugins/${pluginId}/test`, { settings })).body;

test("the bundled plugins are listed, and all are off", async () => {
  expect(
    (await listPlugins())
      .slice(0, 6)
      .map(({ id, status, capabilities }) => [id, status, ...capabilities].join(" ")),
  ).toEqual([
    "radarr off catalog acquisition",
    "sonarr off catalog acquisition",
    "lidarr off acquisition",
    "jellyfin off catalog",
    "audiobookshelf off catalog",
    "opds off acquisition",
  ]);
});

test("a connection test names what answered", async () => {
  expect(await testConnection("radarr", (await startFakeServarr("Radarr")).settings)).toEqual({
    message: "Radarr 5.0",
  });
});

test.each([
  ["a wrong key", { apiKey: "wrong" }, "Radarr: The credentials were refused"],
  [
    "an unknown quality profile",
    { qualityProfile: "8K" },
    "Radarr: It has no quality profile “8K”, only: HD, Ultra",
  ],
  ["an address without a scheme", { url: "nas" }, "Address: Enter an address such as http://nas:8080"],
])("a connection test explains %s", async (_description, change, message) => {
  const { settings } = await startFakeServarr("Radarr");

  expect((await testConnection("radarr", { ...settings, ...change })).error.message).toBe(message);
});

test("a redirect to another origin isn't followed", async () => {
  const otherService = await startFakeServarr("Radarr");
  const redirect = new Reply(302, undefined, { location: `${otherService.url}/api/v3/system/status` });
  const { settings } = await startFakeServarr("Radarr", { "GET /system/status": redirect });

  expect((await testConnection("radarr", settings)).error.message).toContain(
    "isn’t the address that you entered",
  );
  expect(otherService.exchanges).toEqual([]);
});

test("a saved secret is never returned", async () => {
  const response = await enablePlugin(server, "radarr", (await startFakeServarr("Radarr")).settings);

  expect(JSON.stringify([response.body, await listPlugins()])).not.toContain(API_KEY);
});

test("a saved secret is kept when the other settings change", async () => {
  const { settings } = await startFakeServarr("Radarr");
  await enablePlugin(server, "radarr", settings);

  expect(
    (await enablePlugin(server, "radarr", { url: settings.url, qualityProfile: "Ultra" })).body.status,
  ).toBe("connected");
});

test("a saved secret isn't sent to a new address", async () => {
  await enablePlugin(server, "radarr", (await startFakeServarr("Radarr")).settings);

  expect(
    (await testConnection("radarr", { url: (await startFakeServarr("Radarr")).url })).error.message,
  ).toBe("API key: Enter a value");
});

test("a plugin that throws is failing, and its error holds no secret", async () => {
  expect((await enablePlugin(server, "faulty", { token: "hunter2" })).body).toMatchObject({
    status: "failing",
    lastError: "Faulty: Rejected [secret]",
  });
});

test("a call that never returns times out", async () => {
  const call = runPluginCall(
    { plugin: FAULTY_PLUGIN, settings: { token: "hunter2" } },
    () => new Promise(() => undefined),
    { timeoutMs: 10 },
  );

  await expect(call).rejects.toThrow("Faulty: No answer within 0.01 s");
});

test("a scan completes while a plugin hangs", async () => {
  await enablePlugin(server, "faulty", { token: "hunter2" });
  await approveNewRequest(server, { title: "Anything", kind: "audiobook" });
  await expect.poll(() => hangingCallCount, POLL_OPTIONS).toBe(1);
  const directory = path.join(server.temporaryDirectory, "photos");
  await writeFiles(directory, { "a.jpg": await createJpeg() });

  expect((await createScannedLibrary(admin, "images", directory)).scan.status).toBe("completed");
});

test("a module that fails to load is listed with its error", async () => {
  expect(await listPlugins()).toContainEqual(
    expect.objectContaining({ id: "broken.mjs", status: "failing", lastError: "Error: Broken at import" }),
  );
});

test("the documentation's example plugin describes a library", async () => {
  const directory = path.join(server.temporaryDirectory, "captioned");
  await writeFiles(directory, {
    "Trip/a.jpg": await createJpeg(),
    "captions.json": JSON.stringify({ "Trip/a.jpg": "Low tide" }),
  });
  await enablePlugin(server, "captions", { directory });

  await admin.post("/api/admin/connected-libraries", {
    pluginId: "captions",
    remoteLibraryId: "photos",
    name: "Photos",
    remotePath: "/",
    localPath: "/",
  });

  await expect
    .poll(async () => (await admin.get("/api/items?q=tide")).body.items, POLL_OPTIONS)
    .toMatchObject([{ title: "Low tide" }]);
});
