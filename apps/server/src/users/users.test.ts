import { randomUUID } from "node:crypto";
import { expect, onTestFinished, test } from "vitest";
import { insertItem, insertLibrary } from "../../test/catalog-rows";
import { startSuiteServer } from "../../test/suite-server";
import { TEST_PASSWORD } from "../../test/test-server";

const server = await startSuiteServer();
const { admin, anonymous, database } = server;

const updateUser = (user, change) => admin.patch(`/api/admin/users/${user.id}`, change);
const getHomeStatus = async (client) => (await client.get("/api/home")).status;

test("the last administrator can't be demoted", async () => {
  expect(await updateUser(admin, { isAdmin: false })).toMatchObject({
    status: 409,
    body: { error: { code: "last_administrator" } },
  });
});

test("the last administrator can't be deleted", async () => {
  expect((await admin.delete(`/api/admin/users/${admin.id}`)).status).toBe(409);
});

test("a deleted user's token stops working", async () => {
  const member = await server.createMember();

  await admin.delete(`/api/admin/users/${member.id}`);

  expect(await getHomeStatus(member)).toBe(401);
});

test("a reset password signs the user out", async () => {
  const member = await server.createMember();

  await updateUser(member, { password: "a new password" });

  expect(await getHomeStatus(member)).toBe(401);
});

test("revoking a device leaves the user's other devices", async () => {
  const phone = await server.createMember();
  await anonymous.post("/api/auth/login", {
    username: phone.username,
    password: TEST_PASSWORD,
    deviceName: "Tablet",
  });
  const listDevices = async () =>
    (await admin.get("/api/admin/users")).body.find(({ id }) => id === phone.id).devices;

  await admin.delete(
    `/api/admin/devices/${(await listDevices()).find(({ deviceName }) => deviceName === "Tablet").id}`,
  );

  expect(await listDevices()).toMatchObject([{ deviceName: null }]);
});

test.each(["/api/home", "/api/libraries", "/api/search?q=secret", "/api/items?q=secret", "/api/genres"])(
  "%s shows nothing of a library that the user may not see",
  async (path) => {
    const [allowed, restricted] = [await insertLibrary(database), await insertLibrary(database)];
    await insertItem(database, { libraryId: restricted.id, title: "Secret", genres: ["Secret"] });
    const member = await server.createMember();

    await updateUser(member, { libraryIds: [allowed.id] });

    expect(JSON.stringify((await member.get(path)).body)).not.toMatch(new RegExp(`Secret|${restricted.id}`));
  },
);

async function createLimitedMember(libraryIds) {
  const username = randomUUID();
  await admin.post("/api/admin/users", { username, password: TEST_PASSWORD, libraryIds });
  return server.signIn(username);
}

const listLibraryIds = async (client) => (await client.get("/api/libraries")).body.map(({ id }) => id);

test("a new user sees only the chosen libraries", async () => {
  const [allowed] = [await insertLibrary(database), await insertLibrary(database)];

  expect(await listLibraryIds(await createLimitedMember([allowed.id]))).toEqual([allowed.id]);
});

test("a new user with an unknown library is refused", async () => {
  const request = { username: "ada", password: TEST_PASSWORD, libraryIds: [randomUUID()] };

  expect((await admin.post("/api/admin/users", request)).status).toBe(404);
});

test("a limited member who becomes an administrator sees every library", async () => {
  await insertLibrary(database);
  const member = await createLimitedMember([]);
  onTestFinished(() => updateUser(member, { isAdmin: false }));

  await updateUser(member, { isAdmin: true });

  expect(await listLibraryIds(member)).toEqual(await listLibraryIds(admin));
});

test("a member's limit returns after a time as an administrator", async () => {
  const [allowed] = [await insertLibrary(database), await insertLibrary(database)];
  const member = await server.createMember();
  await updateUser(member, { libraryIds: [allowed.id] });

  await updateUser(member, { isAdmin: true });
  await updateUser(member, { isAdmin: false });

  expect(await listLibraryIds(member)).toEqual([allowed.id]);
});

test("a removed library leaves the user's access", async () => {
  const [kept, removed] = [await insertLibrary(database), await insertLibrary(database)];
  const member = await server.createMember();
  await updateUser(member, { libraryIds: [kept.id, removed.id] });

  await admin.delete(`/api/admin/libraries/${removed.id}`);

  const { body: users } = await admin.get("/api/admin/users");
  expect(users.find(({ id }) => id === member.id).libraryIds).toEqual([kept.id]);
});

test("changing one's own password keeps this login and ends the others", async () => {
  const phone = await server.createMember();
  const tablet = await server.signIn(phone.username);

  await phone.put("/api/account/password", { currentPassword: TEST_PASSWORD, newPassword: "a new password" });

  expect([await getHomeStatus(phone), await getHomeStatus(tablet)]).toEqual([200, 401]);
});

test("changing one's own password needs the current one", async () => {
  const member = await server.createMember();

  const response = await member.put("/api/account/password", {
    currentPassword: "wrong",
    newPassword: "a new password",
  });

  expect(response).toMatchObject({ status: 400, body: { error: { code: "wrong_password" } } });
});
