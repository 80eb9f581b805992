import { expect, test } from "../harness";

test("acceptance check 12: a member sees neither Server Management nor release-date editing", async ({
  server,
  openApp,
}) => {
  const page = await openApp("/more", { account: await server.signIn("jonah") });
  await expect(page.getByRole("button", { name: "Settings" })).toBeVisible();
  await expect(page.getByText(/server management/i)).toBeHidden();

  await page.getByRole("button", { name: /^Requests/ }).click();
  await page.getByRole("button", { name: /^Polar Station, season 4/ }).click();

  await expect(page.getByRole("button", { name: "Withdraw request" })).toBeVisible();
  await expect(page.getByRole("button", { name: /^Release date/ })).toBeHidden();
});

async function startRequest(page, title) {
  await page.getByRole("button", { name: "New request" }).click();
  await page.getByRole("textbox", { name: "Title" }).fill(title);
}

test("a member files a request", async ({ server, openApp }) => {
  const page = await openApp("/requests", { account: await server.createMember("theo") });

  await startRequest(page, "Low Country");
  await page.getByRole("radio", { name: "Comic" }).click();
  await page.getByRole("button", { name: "Send request" }).click();

  await expect(page.getByRole("button", { name: "Low Country, Comic, Pending" })).toBeVisible();
});

test("the form points out a title that the library has", async ({ openApp }) => {
  const page = await openApp("/requests");

  await startRequest(page, "last lampkeeper");

  await expect(page.getByText("Already in your library")).toBeVisible();
});

test("a member withdraws a request", async ({ server, openApp }) => {
  const member = await server.createMember("theo");
  await member.post("/api/requests", { title: "Low Country", kind: "comic" });
  const page = await openApp("/requests", { account: member });

  await page.getByRole("button", { name: /^Low Country/ }).click();
  await page.getByRole("button", { name: "Withdraw request" }).click();
  await page.getByRole("button", { name: "Remove", exact: true }).click();

  await expect(page.getByText("No requests yet")).toBeVisible();
});

test.describe("west of Greenwich", () => {
  test.use({ timezoneId: "Pacific/Honolulu" });

  test("an administrator's release date is the day that was picked", async ({ server, openApp }) => {
    const { id } = (await server.admin.post("/api/requests", { title: "Low Country", kind: "movie" })).body;
    await server.admin.patch(`/api/requests/${id}`, { releaseDate: "2098-12-31" });
    const page = await openApp("/requests");

    await page.getByRole("button", { name: /^Low Country/ }).click();
    await page.getByRole("dialog").getByRole("radio", { name: "Approved" }).click();
    await page.getByRole("button", { name: "Release date, 31 December 2098" }).click();
    await page.getByRole("button", { name: "Next month" }).click();
    await page.getByRole("radio", { name: "1 January 2099", exact: true }).click();
    await page.getByRole("button", { name: "Save" }).click();

    await expect(page.getByText("Approved · Due 1 January 2099")).toBeVisible();
    expect((await server.admin.get(`/api/requests/${id}`)).body.releaseDate).toBe("2099-01-01");
  });
});
