import { expect, failRequests, openRoute, pressButton, test } from "../harness";
import { createServerHeaders } from "../harness/network-faults";

test("a corrupt cache and an unexpected response give Retry, and keep a pending write", async ({
  openApp,
  server,
}) => {
  const movie = await server.findItem("movie", "Wickwood");
  const page = await openApp(`/item/${movie.id}`);
  const restoreProgress = await failRequests(page, /\/api\/progress/);
  await pressButton(page, "Mark done");
  await page.waitForFunction(() => Object.values(localStorage).join().includes('"type":"progress"'));

  const headers = await createServerHeaders(server.baseUrl);
  const answerUnexpectedly = (route) => route.fulfill({ headers, json: { id: [] } });
  await page.route(`**/api/items/${movie.id}`, answerUnexpectedly);
  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage))
      if (key.startsWith("cache:")) localStorage.setItem(key, '{"id":');
  });
  await page.reload();
  await expect(page.getByText("The server sent an answer that this app can’t read")).toBeVisible();
  await page.unroute(`**/api/items/${movie.id}`, answerUnexpectedly);
  await pressButton(page, "Retry");
  await expect(page.getByRole("button", { name: /^Add to collection/ })).toBeVisible();
  await restoreProgress();

  await expect
    .poll(async () => (await server.admin.get(`/api/progress/${movie.id}`)).body.completed)
    .toBe(true);
});

test("a screen that throws while rendering gives Retry", async ({ openApp, server, pageErrors }) => {
  const movie = await server.findItem("movie", "Wickwood");
  const page = await openApp(`/item/${movie.id}`);
  await expect(page.getByRole("button", { name: "Mark done" })).toBeVisible();
  await page.addInitScript((itemId) => {
    const { getItem } = Storage.prototype;
    window.isStorageFailing = true;
    Storage.prototype.getItem = function (key) {
      if (window.isStorageFailing && key.endsWith(`/api/items/${itemId}`))
        throw new Error("Simulated storage failure");
      return getItem.call(this, key);
    };
  }, movie.id);

  await openRoute(page, `/item/${movie.id}`);
  await expect.poll(() => pageErrors).toEqual([expect.stringContaining("Simulated storage failure")]);
  pageErrors.length = 0;
  await page.evaluate(() => (window.isStorageFailing = false));
  await pressButton(page, "Retry");

  await expect(page.getByText("Wickwood").first()).toBeVisible();
});
