import path from "node:path";
import { enableDownloads } from "@mantel/dev/seed/downloads";
import { runAsAdministrator } from "@mantel/dev/seed/seed-demo";
import { expect, pressButton, saveScreenshot, test, waitForPlayback } from "../harness";
import { openManagementPages } from "../harness/management-pages";

test("a requested movie is approved, downloaded, scanned and played", async ({
  server,
  openApp,
  openSecondApp,
}) => {
  await runAsAdministrator(server.baseUrl, (client) =>
    enableDownloads(client, path.join(server.temporaryDirectory, "downloads")),
  );
  const member = await openApp("/requests", { account: await server.signIn("ada") });

  await pressButton(member, "New request");
  await member.getByRole("textbox", { name: "Title" }).fill("night");
  await expect(member.getByRole("radio", { name: /^Night/ })).toHaveCount(2);
  await saveScreenshot(member, "request-suggestions");
  await member.getByRole("radio", { name: /^Night Ferry/ }).click();
  await pressButton(member, "Send request");
  await expect(member.getByText("Request sent")).toBeVisible();

  const administrator = await openSecondApp("/requests");
  await pressButton(administrator, /^Night Ferry/);
  await administrator.getByRole("dialog").getByRole("radio", { name: "Approved" }).click();
  await pressButton(administrator, "Save");
  await expect(administrator.getByText(/^Downloading · \d+%/)).toBeVisible();
  await saveScreenshot(administrator, "request-downloading");
  await expect(administrator.getByRole("button", { name: /^Night Ferry.*Available/ })).toBeVisible({
    timeout: 60_000,
  });

  await member.reload();
  await pressButton(member, /^Night Ferry.*Available/);
  await member
    .getByRole("dialog")
    .getByRole("button", { name: /^Night Ferry/ })
    .click();
  await pressButton(member, "Play");
  await waitForPlayback(member);
});

test("a plugin's form comes from its schema, and tests the connection", async ({ page, server }) => {
  await openManagementPages(page, server, "/plugins");

  await page
    .getByRole("listitem", { name: "Demo downloads" })
    .getByRole("button", { name: "Set up" })
    .click();
  await page.getByLabel("Import folder").fill(server.temporaryDirectory);
  await pressButton(page, "Test connection");
  await expect(page.getByText("Connected to the demo’s stand-in")).toBeVisible();
  await pressButton(page, "Turn on");

  await expect(
    page.getByRole("listitem", { name: "Demo downloads" }).getByText("Connected", { exact: true }),
  ).toBeVisible();
});
