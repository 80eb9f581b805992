import { startDemoServer } from "@mantel/dev/demo-server";
import { DEMO_ADMINISTRATOR, DEMO_PASSWORD } from "@mantel/dev/seed/accounts";
import { seedDemo } from "@mantel/dev/seed/seed-demo";
import { createApiClient } from "@mantel/server/test/api-client";
import { createTemporaryDatabase } from "@mantel/server/test/databases";
import { cp, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import waitUntil from "p-wait-for";

async function startTemporaryServer(templateName?: string, templateDataDirectory?: string) {
  const database = await createTemporaryDatabase(templateName);
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), "mantel-e2e-"));
  const dataDirectory = path.join(temporaryDirectory, "data");
  const remove = () =>
    Promise.all([database.drop(), rm(temporaryDirectory, { recursive: true, force: true })]);
  try {
    if (templateDataDirectory) await cp(templateDataDirectory, dataDirectory, { recursive: true });
    const server = await startDemoServer({
      DATABASE_URL: database.url,
      DATA_DIRECTORY: dataDirectory,
      HOST: "127.0.0.1",
      PORT: "0",
      LOG_LEVEL: process.env.LOG_LEVEL ?? "error",
    });
    const baseUrl = `http://127.0.0.1:${server.port}`;
    return { server, baseUrl, databaseName: database.name, temporaryDirectory, dataDirectory, remove };
  } catch (error) {
    await remove();
    throw error;
  }
}

async function isJobQueueIdle(server) {
  const { rowCount } = await server.context.database.$client.query(
    "select from graphile_worker.jobs where locked_at is not null or (run_at <= now() and attempts = 0) limit 1",
  );
  return rowCount === 0;
}

/** Seeds the demo and finishes its background jobs, then disconnects so that the database can be copied. */
export async function createTemplate() {
  const { server, baseUrl, ...template } = await startTemporaryServer();
  try {
    await seedDemo(server, baseUrl);
    await waitUntil(() => isJobQueueIdle(server), { interval: 100 });
  } catch (error) {
    await server.stop();
    await template.remove();
    throw error;
  }
  await server.stop();
  return template;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestAccount = TestServer["admin"];

/** "demo" is a private copy of the seeded demo; "empty" has only the administrator. */
export async function startTestServer(contents: "demo" | "empty") {
  const { server, baseUrl, temporaryDirectory, remove } = await (contents === "demo"
    ? startTemporaryServer(process.env.TEMPLATE_DATABASE_NAME, process.env.TEMPLATE_DATA_DIRECTORY)
    : startTemporaryServer());
  const anonymous = createApiClient(baseUrl);

  /** A new login, and an API client that uses it. */
  async function signIn(username: string, password = DEMO_PASSWORD) {
    const { status, body } = await anonymous.post("/api/auth/login", { username, password });
    if (status !== 200) throw new Error(`Signing in as ${username} failed with status ${status}`);
    return { ...createApiClient(baseUrl, body.token), user: body.user };
  }

  const admin = await signIn(DEMO_ADMINISTRATOR);

  return {
    baseUrl,
    context: server.context,
    /** For the test's own media files. */
    temporaryDirectory,
    anonymous,
    admin,
    signIn,
    async createMember(username: string) {
      await admin.post("/api/admin/users", { username, password: DEMO_PASSWORD, isAdmin: false });
      return signIn(username);
    },
    /** The details of the item of `kind` with exactly this title, as the administrator sees it. */
    async findItem(kind: string, title: string) {
      const { body } = await admin.get(`/api/items?${new URLSearchParams({ kind, q: title })}`);
      const item = body.items.find((candidate) => candidate.title === title);
      if (!item) throw new Error(`The server has no ${kind} titled "${title}"`);
      return (await admin.get(`/api/items/${item.id}`)).body;
    },
    async stop() {
      await server.stop();
      await remove();
    },
  };
}
