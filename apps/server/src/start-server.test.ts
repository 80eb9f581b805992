import { sql } from "drizzle-orm";
import { expect, onTestFinished, test, vi } from "vitest";
import { startSuiteServer } from "../test/suite-server";
import { createServer } from "./create-server";
import { readSettings } from "./settings";
import { startServer } from "./start-server";

const server = await startSuiteServer();
const { settings } = server.context;

test("a missing DATABASE_URL is named", () => {
  expect(() => readSettings({})).toThrow(/^DATABASE_URL is invalid: Set it to PostgreSQL's address/);
});

test("there is no default administrator", () => {
  expect(readSettings({ DATABASE_URL: settings.databaseUrl }).firstAdministrator).toBeNull();
});

test("a database that refuses the connection is named without its password", async () => {
  const databaseUrl = new URL(settings.databaseUrl);
  databaseUrl.password = "secret-password";
  databaseUrl.pathname = "absent_database";

  const error = await startServer({ ...settings, databaseUrl: databaseUrl.href }).catch((error) => error);

  expect(error.message).toMatch(
    /^Can't connect to PostgreSQL at .*absent_database.* correct DATABASE_URL\.$/,
  );
  expect(error.message).not.toContain("secret-password");
});

test("a busy port is named", async () => {
  const port = Number(new URL(server.baseUrl).port);

  await expect(startServer({ ...settings, port })).rejects.toThrow(`Port ${port} is already in use`);
});

test("a missing ffmpeg is named", async () => {
  vi.stubEnv("PATH", server.temporaryDirectory);
  onTestFinished(() => void vi.unstubAllEnvs());

  await expect(startServer(settings)).rejects.toThrow(/^ffmpeg was not found.*PATH\.$/);
});

test("a database from a newer version is refused", async () => {
  await server.database.execute(
    sql`insert into drizzle.__drizzle_migrations (hash, created_at) values ('newer', 9e12)`,
  );
  onTestFinished(async () => {
    await server.database.execute(sql`delete from drizzle.__drizzle_migrations where hash = 'newer'`);
  });

  await expect(startServer(settings)).rejects.toThrow("migrated by a newer Mantel");
});

test("ADMIN_PASSWORD changes nothing once an account exists", async () => {
  const firstAdministrator = { username: "second", password: "another password" };
  const restartedServer = await startServer({ ...settings, firstAdministrator });
  await restartedServer.stop();

  expect((await server.anonymous.post("/api/auth/login", firstAdministrator)).status).toBe(401);
});

test("a route without an access level fails at start", async () => {
  const app = await createServer(server.context, {});
  onTestFinished(() => app.close());

  expect(() => app.get("/api/undeclared", () => "")).toThrow(
    "Route GET /api/undeclared must declare config.access",
  );
});

test("the OpenAPI description lists the routes with their parameters", async () => {
  const { body } = await server.anonymous.get("/api/openapi.json");

  expect(body.paths["/api/items"].get.parameters.map(({ name }) => name)).toContain("unwatched");
});

test.each([
  ["/api/absent", 404, "route_not_found"],
  ["/api/items/%E0%A4%A", 400, "bad_request"],
])("%s gets the standard error body", async (path, status, code) => {
  expect(await server.admin.get(path)).toMatchObject({ status, body: { error: { code } } });
});
