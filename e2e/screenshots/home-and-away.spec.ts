import { expect, failRequests, pressButton, refuseRequests, saveThemedScreenshots, test } from "../harness";
import { simulateHttpsAddress } from "../harness/addresses";
import { captureFlow, PHONE_SIZES } from "../harness/flow-variants";

captureFlow("connection", [...PHONE_SIZES, "tablet", "television"], async (flow) => {
  const { page, server, startApp, saveImage } = flow;
  await startApp("/settings", { baseUrl: await simulateHttpsAddress(page, server) });
  const row = page.getByRole("button", { name: /^Connection/ });
  await row.scrollIntoViewIfNeeded();
  await saveImage("settings-away");
  await row.click();
  await expect(page.getByText("Home · Not encrypted · Off")).toBeVisible();
  await saveImage("connection-away");
  await page.getByRole("switch").click();
  await expect(page.getByText("Home · Not encrypted · In use")).toBeVisible();
  await saveImage("connection-home");
});

test("connection without a public address", async ({ openApp }) => {
  const page = await openApp("/settings");
  await page.getByRole("button", { name: /^Connection/ }).click();
  await expect(page.getByText("In use")).toBeVisible();
  await saveThemedScreenshots(page, "connection-home-only");
});

test("a change is waiting", async ({ openApp, server }) => {
  const page = await openApp(`/item/${(await server.findItem("movie", "Wickwood")).id}`);
  await failRequests(page, /\/api\/progress/);
  await pressButton(page, "Mark done");
  await expect(page.getByText("A change is waiting").last()).toBeVisible();
  await saveThemedScreenshots(page, "banner-change-waiting");
});

test("a restored server", async ({ openApp, server }) => {
  await server.context.database.$client.query("truncate logins cascade");
  const page = await openApp();
  await expect(page.getByText("The server doesn’t know this device")).toBeVisible();
  await saveThemedScreenshots(page, "banner-unknown-login");
});

test("a sign-out without the server", async ({ openApp }) => {
  const page = await openApp("/settings");
  await pressButton(page, "Sign out");
  await expect(page.getByText(/^Sign out \w+\?$/)).toBeVisible();
  await refuseRequests(page);
  await page.getByRole("button", { name: "Sign out" }).last().click();
  await expect(page.getByText("The server will be told")).toBeVisible();
  await saveThemedScreenshots(page, "signed-out-offline");
});
