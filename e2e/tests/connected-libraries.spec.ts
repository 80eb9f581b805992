import { once } from "node:events";
import { createServer } from "node:http";
import path from "node:path";
import { createVideo, writeFiles } from "@mantel/server/test/media-fixtures";
import { expect, pressButton, saveScreenshot, test as baseTest } from "../harness";
import { openManagementPages } from "../harness/management-pages";

const RADARR_REPLIES = {
  "/api/v3/system/status": { appName: "Radarr", version: "5.0" },
  "/api/v3/rootfolder": [{ id: 1, path: "/data/movies" }],
  "/api/v3/qualityprofile": [{ id: 1, name: "HD" }],
  "/api/v3/movie": [{ id: 1, title: "Harbour Fog", year: 2021, movieFile: { path: "/data/movies/hf.mkv" } }],
};

const test = baseTest.extend({
  /** The Plugins page, with the dialog that maps the path of Radarr's library. */
  async mappingDialog({ page, server }, provide) {
    const radarr = createServer((request, response) =>
      response.end(JSON.stringify(RADARR_REPLIES[request.url.split("?")[0]] ?? [])),
    );
    await once(radarr.listen(0, "127.0.0.1"), "listening");
    const settings = { url: `http://127.0.0.1:${radarr.address().port}`, apiKey: "key" };
    await server.admin.put("/api/admin/plugins/radarr", { settings });
    await openManagementPages(page, server, "/plugins");
    await pressButton(page, "Connect a library");
    await page.getByRole("dialog").getByRole("listitem").getByRole("button").click();
    await provide(page.getByRole("dialog"));
    radarr.close().closeAllConnections();
  },
});

test("a connected library takes its titles from Radarr", async ({ mappingDialog, page, server }) => {
  const directory = path.join(server.temporaryDirectory, "radarr");
  await writeFiles(directory, { "hf.mkv": await createVideo() });

  await mappingDialog.getByLabel("The same folder on this server").fill(directory);
  await pressButton(page, "Connect");

  await expect.poll(async () => (await server.admin.get("/api/items?q=Harbour Fog")).body.totalCount).toBe(1);
  await saveScreenshot(page, "connected-library");
});

test("a wrong path mapping is explained with an example", async ({ mappingDialog, page, server }) => {
  await mappingDialog.getByLabel("The same folder on this server").fill(server.temporaryDirectory);
  await pressButton(page, "Connect");

  await expect(mappingDialog.getByText(path.join(server.temporaryDirectory, "hf.mkv"))).toBeVisible();
  await saveScreenshot(page, "connected-library-wrong-path");
});
