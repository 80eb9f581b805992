import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { TEST_PASSWORD } from "../test-server";
import { collectSignedUrls, createPersonalData, scanEveryMedium } from "./household";
import { callRoute, startServerWithRoutes } from "./route-table";

const { server, routes } = await startServerWithRoutes();
const media = await scanEveryMedium(server, "Tides");
const member = await server.createMember();
const personalData = await createPersonalData(member, media.movie.id);
const signedUrls = await collectSignedUrls(member, media);

const PUBLIC_API_PATTERN =
  /^\/api\/(info|health|setup|openapi\.json|auth\/(login|proof|management-login|management-link|device-codes(\/poll)?))$/;
const guardedRoutes = routes.filter(({ access }) => access !== "public");
const memberRoutes = guardedRoutes.filter(({ access }) => access !== "admin");
const adminRoutes = guardedRoutes.filter(({ access }) => access === "admin");

const getStatuses = (urls) => Promise.all(urls.map(async (url) => (await server.anonymous.get(url)).status));
const restrictLibraries = ({ id }) => server.admin.patch(`/api/admin/users/${id}`, { libraryIds: [] });

/** The names of the routes whose status passes `isSelected`. Logout comes last, as it ends the client's login. */
async function selectRoutes(client, candidates, isSelected) {
  const isLogout = ({ url }) => Number(url === "/api/auth/logout");
  const names = [];
  for (const route of candidates.toSorted((left, right) => isLogout(left) - isLogout(right))) {
    if (isSelected((await callRoute(client, route, () => randomUUID())).status)) names.push(route.name);
  }
  return names;
}

/** The names of the member routes that answer one of `knownIds` differently from an unknown ID. */
async function listRevealingRoutes(client, knownIds) {
  const artworkId = new URL(media.movie.artworkUrl, server.baseUrl).pathname.split("/").at(-1);
  const names = [];
  for (const route of memberRoutes.filter(
    ({ url }) => url !== "/api/auth/logout" && !/password|device-codes/.test(url),
  )) {
    async function getAnswer(id) {
      const getText = (name) => (name === "artworkId" ? artworkId : /^id$|Ids?$/.test(name) ? id : "text");
      const { status, body } = await callRoute(client, route, getText);
      // A creation differs only in the new entity's own ID and time.
      return JSON.stringify([status, status === 201 ? null : body]);
    }
    const expected = await getAnswer(randomUUID());
    for (const id of knownIds) if ((await getAnswer(id)) !== expected) names.push(route.name);
  }
  return names;
}

describe("the route table", () => {
  test("only the documented API routes are public", () => {
    const publicUrls = routes.filter(({ access }) => access === "public").map(({ url }) => url);

    expect(publicUrls.filter((url) => url.startsWith("/api/") && !PUBLIC_API_PATTERN.test(url))).toEqual([]);
  });

  test("every route under /api/admin requires an administrator", () => {
    expect(routes.filter(({ url, access }) => url.startsWith("/api/admin") && access !== "admin")).toEqual(
      [],
    );
  });

  test("an anonymous client gets 401 from every guarded route", async () => {
    expect(await selectRoutes(server.anonymous, guardedRoutes, (status) => status === 401)).toHaveLength(
      guardedRoutes.length,
    );
  });

  test("an anonymous client gets an answer from every public route", async () => {
    const publicRoutes = routes.filter(({ access }) => access === "public");

    expect(await selectRoutes(server.anonymous, publicRoutes, (status) => status >= 500)).toEqual([]);
  });

  test("a member gets 403 from every administrator route", async () => {
    expect(await selectRoutes(member, adminRoutes, (status) => status !== 403)).toEqual([]);
  });

  test("a member reaches every member route", async () => {
    const isRefused = (status) => status === 401 || status === 403 || status >= 500;

    expect(await selectRoutes(await server.createMember(), memberRoutes, isRefused)).toEqual([]);
  });

  test("an administrator reaches every route", async () => {
    const isRefused = (status) => status === 401 || status === 403 || status >= 500;

    expect(await selectRoutes(await server.signIn("admin"), guardedRoutes, isRefused)).toEqual([]);
  });

  test("another member's collection, request and playback session look like unknown IDs", async () => {
    const otherMember = await server.createMember();

    expect(await listRevealingRoutes(otherMember, Object.values(personalData))).toEqual([]);
    expect((await member.get(`/api/collections/${personalData.collectionId}`)).status).toBe(200);
  });

  test("the items and files of a hidden library look like unknown IDs", async () => {
    const restrictedMember = await server.createMember();
    await restrictLibraries(restrictedMember);
    const { versions } = (await server.admin.get(`/api/items/${media.movie.id}`)).body;
    const knownIds = [...Object.values(media).map(({ id }) => id), media.movie.libraryId, versions[0].id];

    expect(await listRevealingRoutes(restrictedMember, knownIds)).toEqual([]);
  });
});

describe("signed URLs", () => {
  test("the tested URLs cover every signed route", () => {
    const isCovered = ({ url }) =>
      signedUrls.some((signedUrl) => new RegExp(`^${url.replace(/:\w+/g, "[^/]+")}\\?`).test(signedUrl));

    expect(routes.filter((route) => route.access === "signed" && !isCovered(route))).toEqual([]);
  });

  test("each works without a header", async () => {
    // Seek previews appear once their job has run.
    await expect
      .poll(() => getStatuses(signedUrls), { timeout: 30_000, interval: 500 })
      .toEqual(signedUrls.map(() => 200));
  });

  test("a signature opens no other resource", async () => {
    const getResource = (url) => url.split(/[/?]/, 5).join("/");
    const swappedUrls = signedUrls.flatMap((target) =>
      signedUrls
        .filter((source) => getResource(source) !== getResource(target))
        .map((source) => `${target.split("?")[0]}?${source.split("?")[1]}`),
    );

    expect(new Set(await getStatuses(swappedUrls))).toEqual(new Set([401]));
  });

  test.each([
    ["logout", 401, (account) => account.post("/api/auth/logout")],
    [
      "a password change",
      401,
      (account) =>
        account.put("/api/account/password", {
          currentPassword: TEST_PASSWORD,
          newPassword: "a new password",
        }),
    ],
    ["lost library access", 404, restrictLibraries],
  ])("all end with %s", async (_name, expectedStatus, endAccess) => {
    const account = await server.createMember();
    const urls = await collectSignedUrls(account, media);

    await endAccess(account);

    expect(await getStatuses(urls)).toEqual(urls.map(() => expectedStatus));
  });
});

test("no cache may store an account's data", async () => {
  expect((await member.get("/api/home")).headers.get("cache-control")).toBe("no-store");
});
