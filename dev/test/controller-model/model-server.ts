import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createAccount } from "@mantel/server/accounts/accounts";
import { createServer } from "@mantel/server/create-server";
import { closeContext, openContext } from "@mantel/server/open-context";
import { readSettings } from "@mantel/server/settings";
import { ensureServerIdentity } from "@mantel/server/system/server-info";
import { createApiClient } from "@mantel/server/test/api-client";
import { createTemporaryDatabase } from "@mantel/server/test/databases";
import { TEST_PASSWORD } from "@mantel/server/test/test-server";
import { afterAll } from "vitest";

/** The real server with one account. It runs no job workers, so that several seeds can share one PostgreSQL. */
export async function startModelServer() {
  const temporaryDatabase = await createTemporaryDatabase();
  const dataDirectory = await mkdtemp(path.join(tmpdir(), "mantel-test-"));
  const context = await openContext(
    readSettings({ DATABASE_URL: temporaryDatabase.url, DATA_DIRECTORY: dataDirectory, LOG_LEVEL: "error" }),
  );
  const { database } = context;
  const credentials = { username: "maya", password: TEST_PASSWORD };
  await ensureServerIdentity(database);
  await createAccount(database, { ...credentials, isAdmin: false });
  const app = await createServer(context, {});
  const baseUrl = await app.listen({ host: "127.0.0.1", port: 0 });
  afterAll(async () => {
    await app.close();
    await closeContext(context);
    await temporaryDatabase.drop();
    await rm(dataDirectory, { recursive: true });
  });

  const anonymous = createApiClient(baseUrl);
  const { token, user } = (await anonymous.post("/api/auth/login", credentials)).body;
  const serverId = (await anonymous.get("/api/info")).body.id;
  return { app, database, serverId, account: { ...createApiClient(baseUrl, token), id: user.id } };
}
