import { execFileSync } from "node:child_process";
import path from "node:path";
import { DEMO_LIBRARY_DIRECTORY, REPOSITORY_DIRECTORY } from "@mantel/dev/paths";
import { createApiClient } from "@mantel/server/test/api-client";
import { createTemporaryDatabase } from "@mantel/server/test/databases";
import { expect, saveScreenshot, test as baseTest, waitForPlayback } from "../harness";
import { decodeJoinCode } from "../harness/management-pages";
import { startProductionServer, startProxy } from "../harness/production-server";

const PASSWORD = "a long password";

const test = baseTest.extend({
  production: async ({ server: { temporaryDirectory } }, use) => {
    const database = await createTemporaryDatabase();
    const environment = {
      DATABASE_URL: database.url,
      DATA_DIRECTORY: path.join(temporaryDirectory, "production"),
    };
    const production = await startProductionServer(environment);
    await use({ ...production, environment });
    expect(await production.stop(), "exit code after SIGTERM").toBe(0);
    await database.drop();
  },
});

function runScript(scriptArguments, environment = {}) {
  return execFileSync("npm", ["run", "--silent", ...scriptArguments], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, ...environment },
    encoding: "utf8",
  });
}

// One worker builds once, and no test starts while another's build replaces the files.
test.describe.configure({ mode: "default" });
test.use({ serverContents: "empty" });
test.beforeAll(() => runScript(["build"]));

async function readSetupCode({ logLines }) {
  const findCode = () => /enter the code ([\w-]+)/.exec(logLines.join("\n"))?.[1];
  await expect.poll(findCode).toBeDefined();
  return findCode();
}

async function setUpServer(page, baseUrl, setupCode) {
  await page.goto(`${baseUrl}/admin`);
  await page.getByLabel("Setup code").fill(setupCode.toLowerCase());
  await page.getByLabel("Server name").fill("Hartley House");
  await page.getByLabel("Username").fill("maya");
  await page.getByLabel("Password").fill(PASSWORD);
  await saveScreenshot(page, "setup-1-administrator");
  await page.getByRole("button", { name: "Continue" }).click();

  await page.getByRole("button", { name: "Add folder" }).click();
  await page.getByLabel("Folder on the server").fill(DEMO_LIBRARY_DIRECTORY);
  await page.getByRole("button", { name: "Movies", exact: true }).click();
  await page.getByRole("button", { name: /^Wickwood/ }).click();
  await page.getByRole("button", { name: "Use this folder" }).click();
  await saveScreenshot(page, "setup-2-library");
  await page.getByRole("button", { name: "Add library" }).click();

  await expect(page.getByRole("list", { name: "Server address" })).toHaveText(baseUrl);
  expect(await decodeJoinCode(page)).toBe(`${baseUrl}/join`);
  await expect(page.getByText("Scanned 1 file")).toBeVisible();
  await saveScreenshot(page, "setup-3-ready");
  await page.getByRole("button", { name: "Open server management" }).click();
}

async function createMember(page) {
  await page.getByRole("link", { name: "Users" }).click();
  await page.getByRole("button", { name: "New user" }).click();
  await page.getByLabel("Username").fill("jonah");
  await page.getByRole("dialog").getByLabel("Password").fill(PASSWORD);
  await page.getByRole("button", { name: "Create user" }).click();
  await expect(page.getByRole("listitem", { name: "jonah" })).toBeVisible();
}

async function playAsMember(app, baseUrl) {
  await app.getByLabel("Server address").fill(baseUrl);
  await app.getByLabel("Server address").press("Enter");
  await app.getByRole("button", { name: "Continue to sign in" }).click();
  await app.getByLabel("Username").fill("jonah");
  await app.getByLabel("Password", { exact: true }).fill(PASSWORD);
  await app.getByRole("button", { name: "Sign in", exact: true }).click();
  await app.getByRole("button", { name: /^Play/ }).click();
  await waitForPlayback(app);
}

for (const prefix of ["", "/media"]) {
  test(`a new server is set up, and its member plays a movie, at the path "${prefix}/"`, async ({
    page,
    production,
    openSecondApp,
  }) => {
    const proxy = await startProxy(production.baseUrl, prefix);

    await setUpServer(page, prefix ? proxy.baseUrl : production.baseUrl, await readSetupCode(production));
    await createMember(page);
    await playAsMember(await openSecondApp("/", { account: null }), proxy.baseUrl);

    await page.reload();
    await page.getByRole("link", { name: "Activity" }).click();
    await expect(page.getByRole("region", { name: "Playing now" })).toContainText(/Wickwood.*jonah.*Direct/);
    await page.getByRole("link", { name: "Backups" }).click();
    await page.getByRole("button", { name: "Back up now" }).click();
    const download = page.waitForEvent("download");
    await page.getByRole("button", { name: "Download" }).first().click();
    expect(await (await download).failure()).toBeNull();
    expect(proxy.refusedPaths).toEqual([]);
    expect(production.logLines.join("\n")).not.toMatch(/signature|Bearer/);
    proxy.stop();
  });
}

async function postSetup(production, code) {
  const { baseUrl } = production;
  return createApiClient(baseUrl).post("/api/setup", {
    code,
    serverName: "Home",
    username: "maya",
    password: PASSWORD,
  });
}

test("setup refuses a wrong code", async ({ production }) => {
  expect((await postSetup(production, "AAAA-AAAA-AAAA")).body.error.code).toBe("wrong_setup_code");
});

test("the reset-password command gives an administrator a working password", async ({ production }) => {
  await postSetup(production, await readSetupCode(production));

  const password = runScript(["reset-password", "--", "Maya"], production.environment)
    .trim()
    .split(" ")
    .at(-1);

  expect(
    (await createApiClient(production.baseUrl).post("/api/auth/login", { username: "maya", password }))
      .status,
  ).toBe(200);
});
