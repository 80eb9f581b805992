import { expect, test } from "../harness";

test.use({ serverContents: "empty" });

const MANAGEMENT_LINK_TEXT = "Open server management";

test("acceptance check 4: an administrator of an empty server sees a management link", async ({
  openApp,
}) => {
  const page = await openApp();

  await expect(page.getByText("No libraries yet")).toBeVisible();
  await expect(page.getByText(MANAGEMENT_LINK_TEXT)).toBeVisible();
});

test("a member of an empty server sees no management link", async ({ openApp, server }) => {
  const page = await openApp("/", { account: await server.createMember("jonah") });

  await expect(page.getByText("No libraries yet")).toBeVisible();
  await expect(page.getByText(MANAGEMENT_LINK_TEXT)).toBeHidden();
});
