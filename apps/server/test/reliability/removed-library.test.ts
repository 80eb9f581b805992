import path from "node:path";
import { pino } from "pino";
import { expect, onTestFinished, test } from "vitest";
import { createBackup, getBackupPath } from "../../src/backups/backups";
import { restoreBackup } from "../../src/backups/restore";
import { libraries, removedLibraries } from "../../src/catalog/library-schema";
import { connectDatabase } from "../../src/database/connection";
import { startServer } from "../../src/start-server";
import { createTemporaryDatabase } from "../databases";
import { collectSignedUrls, createPersonalData, scanEveryMedium } from "./household";
import { callRoute, startServerWithRoutes } from "./route-table";

const { server, routes } = await startServerWithRoutes();
const { admin, context, database } = server;
const media = await scanEveryMedium(server, "Tides");
const { collectionId, requestId } = await createPersonalData(admin, media.movie.id);
await admin.patch(`/api/requests/${requestId}`, { status: "approved" });
await admin.put(`/api/progress/${media.movie.id}`, { percent: 50, clientSessionStartedAt: new Date(0) });
const signedUrls = await collectSignedUrls(admin, media);
const removedIds = Object.values(media).flatMap(({ id, libraryId }) => [id, libraryId]);

/** The names of the GET routes whose successful response contains one of `removedIds`. */
async function listRevealingRoutes() {
  const names = new Set();
  for (const route of routes.filter(({ method }) => method === "GET")) {
    for (const id of [collectionId, ...removedIds]) {
      const { status, body } = await callRoute(admin, route, (name) => ({ q: "Tides", id })[name]);
      const text = status === 200 ? JSON.stringify(body) : "";
      if (removedIds.some((removedId) => text.includes(removedId))) names.add(route.name);
    }
  }
  return [...names];
}

const routesBeforeRemoval = await listRevealingRoutes();
// No job is queued, so the rows stay, as they do while a large library is being deleted.
await database.insert(removedLibraries).values(Object.values(media).map(({ libraryId }) => ({ libraryId })));

test("no route names a removed library or its items", async () => {
  expect(routesBeforeRemoval).toEqual(
    expect.arrayContaining([
      "GET /api/home",
      "GET /api/search",
      "GET /api/requests",
      "GET /api/admin/libraries",
    ]),
  );
  expect(await listRevealingRoutes()).toEqual([]);
});

test("a list of every library has none of its items", async () => {
  expect((await admin.get("/api/items")).body).toMatchObject({ items: [], totalCount: 0 });
});

test("its signed URLs end", async () => {
  const responses = await Promise.all(signedUrls.map((url) => server.anonymous.get(url)));

  expect(responses.map(({ status }) => status)).toEqual(signedUrls.map(() => 404));
});

test("its items fulfil no request", async () => {
  const { id } = (await admin.post("/api/requests", { title: "Tides", kind: "movie" })).body;

  const { body } = await admin.patch(`/api/requests/${id}`, { status: "approved" });

  expect(body.status).toBe("approved");
});

test("a server that is restored from a backup finishes the removal", async () => {
  const { id } = await createBackup(context, "manual");
  const { url, drop } = await createTemporaryDatabase();
  const settings = {
    ...context.settings,
    databaseUrl: url,
    dataDirectory: path.join(server.temporaryDirectory, "restored"),
  };
  const emptyDatabase = await connectDatabase(url, pino({ level: "silent" }));
  await restoreBackup(emptyDatabase, settings.dataDirectory, getBackupPath(context.settings, id));
  await emptyDatabase.$client.end();

  const restoredServer = await startServer(settings);
  onTestFinished(() => restoredServer.stop().then(drop));

  await expect.poll(() => restoredServer.context.database.$count(libraries), { timeout: 20_000 }).toBe(0);
});
