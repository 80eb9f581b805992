import { DEMO_LIBRARY_DIRECTORY } from "@mantel/dev/paths";
import { cp, mkdir } from "node:fs/promises";
import path from "node:path";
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

test("an empty Home fills by itself as a scan finds files", async ({ openApp, server }) => {
  const directory = path.join(server.temporaryDirectory, "comics");
  await mkdir(directory);
  const { body: library } = await server.admin.post("/api/admin/libraries", {
    name: "Comics",
    kind: "comics",
    paths: [directory],
  });
  const page = await openApp();
  await expect(page.getByText("Nothing here yet")).toBeVisible();

  await cp(path.join(DEMO_LIBRARY_DIRECTORY, "Comics"), directory, { recursive: true });
  await server.admin.post(`/api/admin/libraries/${library.id}/scan`);

  await expect(page.getByRole("heading", { name: "New in Comics" })).toBeVisible();
});
