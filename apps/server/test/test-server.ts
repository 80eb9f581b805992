import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import type { ServerExtensions } from "../src/create-server";
import { readSettings } from "../src/settings";
import { startServer } from "../src/start-server";
import { createApiClient } from "./api-client";
import { createTemporaryDatabase } from "./databases";

export const TEST_PASSWORD = "correct horse battery";

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestAccount = TestServer["admin"];

/** A real server on a free loopback port, with its own database and temporary directory. */
export async function startTestServer(
  environment: Record<string, string> = {},
  extensions: ServerExtensions = {},
) {
  const temporaryDatabase = await createTemporaryDatabase();
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), "mantel-test-"));
  const settings = readSettings({
    DATABASE_URL: temporaryDatabase.url,
    HOST: "127.0.0.1",
    PORT: "0",
    DATA_DIRECTORY: path.join(temporaryDirectory, "data"),
    ADMIN_USERNAME: "admin",
    ADMIN_PASSWORD: TEST_PASSWORD,
    LOG_LEVEL: process.env.LOG_LEVEL ?? "error",
    ...environment,
  });
  const server = await startServer(settings, extensions);
  const baseUrl = `http://127.0.0.1:${server.port}`;
  const anonymous = createApiClient(baseUrl);

  async function signIn(username: string, password = TEST_PASSWORD) {
    const { body } = await anonymous.post("/api/auth/login", { username, password });
    return { ...createApiClient(baseUrl, body.token), id: body.user.id as string, username };
  }

  const admin = await signIn("admin");

  return {
    baseUrl,
    app: server.app,
    context: server.context,
    database: server.context.database,
    /** For the test's media files; removed by `stop`. */
    temporaryDirectory,
    anonymous,
    admin,
    signIn,
    async createMember(username = `member-${randomUUID()}`) {
      await admin.post("/api/admin/users", { username, password: TEST_PASSWORD, isAdmin: false });
      return signIn(username);
    },
    /** Another server on the same database and data directory, as after a restart. The caller stops it. */
    startSecondInstance: () => startServer(settings, extensions),
    async stop() {
      await server.stop();
      await temporaryDatabase.drop();
      await rm(temporaryDirectory, { recursive: true, force: true });
    },
  };
}
