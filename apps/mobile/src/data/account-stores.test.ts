import { z } from "zod";
import { createFakePlatform } from "../../test/fake-platform";
import { createHome, createItem } from "../../test/fixtures";
import { createConnectionOptions, createReply } from "../../test/server-replies";
import { getHome } from "../api/items";
import { createAccountStores } from "./account-stores";

const FONT_SIZE = { key: "reader.fontSize", schema: z.number().max(32), defaultValue: 18 };

/** `respond` returns the status for a path, or throws for a lost connection. */
function openConnection(platform, respond = () => 200, accountId = "maya") {
  const sentPaths = [];
  async function fetch(path) {
    const status = respond(path);
    sentPaths.push(path);
    return createReply(status, { error: { code: "code", message: "Refused" } });
  }
  const connection = createAccountStores(createConnectionOptions(platform, fetch, accountId));
  return { ...connection, sentPaths };
}

function loseConnection() {
  throw new TypeError("Network request failed");
}

async function enqueueWrites({ pendingWrites }, paths, options = {}) {
  for (const path of paths) {
    pendingWrites.enqueue({ type: "test", payload: { method: "PUT", path }, description: path, ...options });
  }
  await pendingWrites.flush();
}

describe("pending writes", () => {
  test("a restart mid-replay continues, in order, from the first unanswered write", async () => {
    const platform = createFakePlatform();
    await enqueueWrites(
      openConnection(platform, (path) => (path === "/a" ? 200 : loseConnection())),
      ["/a", "/b", "/c"],
    );

    const restarted = openConnection(platform);
    await restarted.pendingWrites.flush();

    expect(restarted.sentPaths).toEqual(["/b", "/c"]);
  });

  test("an unreadable write doesn't cost the others", async () => {
    const platform = createFakePlatform();
    const { storage, pendingWrites } = openConnection(platform, loseConnection);
    await enqueueWrites({ pendingWrites }, ["/a", "/b"]);
    storage.setItem("pending-writes", storage.getItem("pending-writes").replace('"PUT"', "7"));

    const restarted = openConnection(platform);
    await restarted.pendingWrites.flush();

    expect(restarted.sentPaths).toEqual(["/b"]);
  });

  test("writes with one coalescingKey leave only the last", async () => {
    const connection = openConnection(createFakePlatform(), loseConnection);

    await enqueueWrites(connection, ["/a", "/b"], { coalescingKey: "key" });

    expect(connection.pendingWrites.getState().writes).toMatchObject([{ payload: { path: "/b" } }]);
  });

  test("a refused write is recorded and doesn't block the next", async () => {
    const connection = openConnection(createFakePlatform(), (path) => (path === "/a" ? 409 : 200));

    await enqueueWrites(connection, ["/a", "/b"]);

    expect(connection.sentPaths).toEqual(["/a", "/b"]);
    expect(connection.pendingWrites.getState().refusals).toMatchObject([
      { description: "/a", reason: "Refused" },
    ]);
  });

  test.each([401, 429, 500])("status %i keeps a write queued", async (status) => {
    const connection = openConnection(createFakePlatform(), () => status);

    await enqueueWrites(connection, ["/a"]);

    expect(connection.pendingWrites.getState().writes).toHaveLength(1);
  });

  test("clearing the response cache keeps them", async () => {
    const platform = createFakePlatform();
    const connection = openConnection(platform, loseConnection);
    await enqueueWrites(connection, ["/a"]);

    connection.responses.index.clear();

    expect(openConnection(platform).pendingWrites.getState().writes).toHaveLength(1);
  });
});

describe("storage of an account", () => {
  async function fillStorage(connection) {
    connection.setToken("secret");
    connection.preferences.set(FONT_SIZE, 24);
    connection.responses.receive(getHome().path, createHome({ continueItems: [createItem()] }));
    await enqueueWrites(connection, ["/a"]);
  }

  test("a preference outlives a restart", () => {
    const platform = createFakePlatform();
    openConnection(platform).preferences.set(FONT_SIZE, 24);

    expect(openConnection(platform).preferences.get(FONT_SIZE)).toBe(24);
  });

  test("another account sees none of it", async () => {
    const platform = createFakePlatform();
    await fillStorage(openConnection(platform, loseConnection));

    const other = openConnection(platform, loseConnection, "jonah");

    expect(other.preferences.get(FONT_SIZE)).toBe(18);
    expect(other.responses.get(getHome())).toBeUndefined();
    expect(other.pendingWrites.getState().writes).toEqual([]);
  });

  test("destroy removes all of it, and a late write brings nothing back", async () => {
    const platform = createFakePlatform();
    const connection = openConnection(platform, loseConnection);
    await fillStorage(connection);

    await connection.destroy();
    await enqueueWrites(connection, ["/late"]);

    const { secureStorage, durableStorage, cacheStorage } = platform;
    expect([secureStorage, durableStorage, cacheStorage].flatMap((storage) => storage.listKeys())).toEqual(
      [],
    );
  });
});
