import { once } from "node:events";
import { readFile } from "node:fs/promises";
import { createServer } from "node:http";
import { writeFiles } from "@mantel/server/test/media-fixtures";
import { expect, pressButton, test } from "../harness";
import { openManagementPages } from "../harness/management-pages";

test("Server Management opens inside the app, already signed in", async ({ openApp }) => {
  const page = await openApp("/management?page=users");

  await expect(page.frameLocator("iframe").getByRole("listitem", { name: "jonah" })).toBeVisible();
});

test("a correction made in the pages reaches members as text", async ({ page, server }) => {
  const movie = await server.findItem("movie", "Wickwood");
  const title = "<img src=x onerror=alert(1)> & Wickwood";
  await openManagementPages(page, server, `/libraries/items/${movie.id}`);

  await page.getByLabel("Title").fill(title);
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByRole("heading", { level: 1 })).toHaveText(title);
  expect((await server.admin.get(`/api/items/${movie.id}`)).body).toMatchObject({
    title,
    year: movie.year,
    genres: movie.genres,
  });
});

test("a member's libraries are chosen in the pages", async ({ page, server }) => {
  await openManagementPages(page, server, "/users");

  await page.getByRole("listitem", { name: "ada" }).getByRole("button", { name: "Access" }).click();
  await page.getByRole("switch", { name: /^Every library/ }).uncheck();
  await page.getByRole("switch", { name: "Movies" }).uncheck();
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByRole("dialog")).toBeHidden();
  const { body: libraries } = await (await server.signIn("ada")).get("/api/libraries");
  expect(libraries.map(({ kind }) => kind).sort()).toEqual([
    "audiobooks",
    "books",
    "comics",
    "images",
    "music",
    "series",
  ]);
});

test("a chapter pair is corrected in the pages", async ({ page, server }) => {
  await openManagementPages(page, server, "/editions");

  await page.getByRole("button", { name: "A Year of Tides", exact: true }).click();
  await page.getByRole("switch", { name: /^Pair chapters by hand/ }).check();
  await page.getByRole("combobox", { name: /Soundings/ }).selectOption({ label: "Not paired" });
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByText("8 chapters paired")).toBeVisible();
});

test("the folder picker offers the folders that a half-typed name could be", async ({ page, server }) => {
  await writeFiles(server.temporaryDirectory, { "media/Music/a": "", "media/Photos/a": "" });
  await openManagementPages(page, server, "/libraries");
  await pressButton(page, "New library");
  await pressButton(page, "Add folder");

  await page.getByLabel("Folder on the server").fill(`${server.temporaryDirectory}/media/mu`);

  const picker = page.getByRole("dialog", { name: "Choose a folder" });
  await expect(picker.getByRole("button")).toHaveText(["", "Up one level", "Music", "Use this folder"]);
  await expect(picker.getByRole("alert")).toBeHidden();
});

test("a taken username is reported beside its field", async ({ page, server }) => {
  await openManagementPages(page, server, "/users");
  await pressButton(page, "New user");
  await page.getByLabel("Username").fill("ada");
  await page.getByLabel("Password", { exact: true }).fill("a long password");

  await pressButton(page, "Create user");

  await expect(page.getByLabel("Username")).toHaveAccessibleDescription("Username already used");
});

test("removing a library says what is lost first", async ({ page, server }) => {
  const { libraryId } = await server.findItem("movie", "Wickwood");
  await openManagementPages(page, server, `/libraries/${libraryId}`);

  await page.getByRole("button", { name: "Remove library" }).click();
  await expect(page.getByRole("dialog")).toContainText("12 items");
  await page.getByRole("dialog").getByRole("button", { name: "Remove library" }).click();

  await expect(page.getByRole("heading", { name: "Libraries" })).toBeVisible();
  await expect(page.getByRole("link", { name: "Movies" })).toBeHidden();
});

test("another port of the host gets no credential from the browser", async ({ page, server }) => {
  const receivedHeaders = [];
  const otherApplication = createServer((request, response) => {
    receivedHeaders.push(request.headers);
    response.setHeader("content-type", "text/html").end();
  });
  await once(otherApplication.listen(0, "127.0.0.1"), "listening");
  await openManagementPages(page, server, "/users");

  await page.goto(`http://127.0.0.1:${otherApplication.address().port}/api/status`);

  otherApplication.close().closeAllConnections();
  expect(receivedHeaders[0].cookie ?? receivedHeaders[0].authorization).toBeUndefined();
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
});

test("the pages inside the app stay signed in after a reload, and show artwork", async ({
  openApp,
  server,
}) => {
  const movie = await server.findItem("movie", "Wickwood");
  const page = await openApp("/management");
  await page.frameLocator("iframe").getByRole("link", { name: "Movies" }).waitFor();
  const [frame] = page.mainFrame().childFrames();

  await frame.goto(`${server.baseUrl}/admin/?reloaded#/libraries/items/${movie.id}`);

  await expect(frame.locator(".cover img").first()).not.toHaveJSProperty("naturalWidth", 0);
});

test("a new user's libraries are chosen in the form", async ({ page, server }) => {
  await openManagementPages(page, server, "/users");
  await pressButton(page, "New user");
  await page.getByLabel("Username").fill("theo");
  await page.getByLabel("Password", { exact: true }).fill("a long password");
  await page.getByRole("switch", { name: /^Every library/ }).uncheck();
  await page.getByRole("switch", { name: "Movies" }).uncheck();

  await pressButton(page, "Create user");

  await expect(page.getByRole("listitem", { name: "theo" })).toContainText("6 libraries");
});

test("a backup downloads", async ({ page, server }) => {
  const { id } = (await server.admin.post("/api/admin/backups")).body;
  await openManagementPages(page, server, "/backups");
  const download = page.waitForEvent("download");

  await page.getByRole("button", { name: "Download" }).first().click();

  const expected = (await server.admin.get(`/api/admin/backups/${id}`)).body;
  expect((await readFile(await (await download).path())).equals(expected)).toBe(true);
});

test("Download after the session has ended shows the sign-in", async ({ page, server }) => {
  await server.admin.post("/api/admin/backups");
  await openManagementPages(page, server, "/backups");
  const downloadButton = page.getByRole("button", { name: "Download" }).first();
  await downloadButton.waitFor();
  await server.admin.post("/api/auth/logout");

  await downloadButton.click();

  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();
});
