import {
  DEMO_PASSWORD,
  expect,
  getVideoSeconds,
  openRoute,
  pauseVideo,
  refuseRequests,
  scrubTo,
  test,
  waitForPlayback,
} from "../harness";

const TITLE = "The Last Lampkeeper";

async function getStoredMinutes(server, movie) {
  const { body } = await server.admin.get(`/api/progress/${movie.id}`);
  return Math.round(body.positionMs / 60_000);
}

async function pauseAtMinute(page, movie, minutes) {
  await waitForPlayback(page);
  await pauseVideo(page);
  await scrubTo(page, (minutes * 60_000) / movie.durationMs);
}

test("a movie plays, pauses and resumes from the Continue row", async ({ openApp, server }) => {
  const movie = await server.findItem("movie", TITLE);
  const page = await openApp(`/item/${movie.id}`);
  await page.getByRole("button", { name: "Play", exact: true }).click();
  await pauseAtMinute(page, movie, 20);
  await expect.poll(() => getStoredMinutes(server, movie)).toBe(20);
  await page.getByRole("button", { name: "Close player" }).click();

  await page.getByRole("button", { name: "Back" }).click();
  // The movie's card in Continue comes before its card in the recently added row.
  const cards = page.getByLabel(new RegExp(`${TITLE}.*left`));
  await expect(cards).toHaveCount(2);
  await cards.first().click();

  await waitForPlayback(page, 19.5 * 60);
  expect(await getVideoSeconds(page)).toBeLessThan(21 * 60);
});

test("acceptance check 9: a stale paused device jumps to the newer position and doesn't overwrite it", async ({
  openApp,
  openSecondApp,
  server,
}) => {
  const movie = await server.findItem("movie", TITLE);
  const deviceA = await openApp(`/watch/${movie.id}`);
  await pauseAtMinute(deviceA, movie, 10);
  await expect.poll(() => getStoredMinutes(server, movie)).toBe(10);
  const deviceB = await openSecondApp(`/watch/${movie.id}`);
  await pauseAtMinute(deviceB, movie, 30);
  await expect.poll(() => getStoredMinutes(server, movie)).toBe(30);
  const { sessionId: sessionIdOfB } = (await server.admin.get(`/api/progress/${movie.id}`)).body;

  await deviceA.getByRole("button", { name: "Play", exact: true }).click();
  await expect(deviceA.getByText("Continued from another device")).toBeVisible();
  await waitForPlayback(deviceA, 29.5 * 60);
  await pauseVideo(deviceA);

  await expect
    .poll(async () => (await server.admin.get(`/api/progress/${movie.id}`)).body.sessionId)
    .not.toBe(sessionIdOfB);
  expect(await getStoredMinutes(server, movie)).toBe(30);
  expect(Math.round((await getVideoSeconds(deviceA)) / 60)).toBe(30);
});

test("a position saved offline outlives a restart and an expired login", async ({ openApp, server }) => {
  const movie = await server.findItem("movie", TITLE);
  const account = await server.signIn("maya");
  const page = await openApp("/", { account });
  await expect(page.getByRole("heading", { name: "Continue" })).toBeVisible();
  await openRoute(page, `/watch/${movie.id}`);
  await waitForPlayback(page);
  await pauseVideo(page);
  const restoreServer = await refuseRequests(page, /\/api\/(?!files)/);
  await scrubTo(page, (40 * 60_000) / movie.durationMs);
  await expect(page.getByTestId("elapsed-time")).toHaveText(/^(39|40):/);

  await openRoute(page, "/");
  await expect(page.getByText("1 change will sync when you reconnect")).toBeVisible();
  await expect(page.getByRole("heading", { name: "Continue" })).toBeVisible();
  await account.post("/api/auth/logout");
  await restoreServer();
  await page.getByLabel("Password", { exact: true }).fill(DEMO_PASSWORD);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();

  await expect.poll(() => getStoredMinutes(server, movie)).toBe(40);
  await expect(page.getByText("Offline", { exact: true })).toBeHidden();
});
