import { createFakePlatform } from "../../test/fake-platform";
import { createConnectionOptions, createReply } from "../../test/server-replies";
import { enqueueEdit } from "./collections/collection-writes";
import { createConnection } from "./connection";

const ERROR_BODY = { error: { code: "code", message: "Message" } };

/** The server answers 500 to `failingRequest`, such as "PUT /api/progress/a", and accepts every other write. */
function openQueue(failingRequest) {
  const server = { failingRequest, acceptedRequests: [] };
  const { store, pendingWrites } = createConnection(
    createConnectionOptions(createFakePlatform(), async (path, { method }) => {
      const request = `${method} ${path}`;
      if (request === server.failingRequest) return createReply(500, ERROR_BODY);
      server.acceptedRequests.push(request);
      return createReply(204);
    }),
  );
  const listStalledPaths = () =>
    store.get(pendingWrites.stalledWritesAtom).map(({ payload }) => payload.path);
  return { server, queue: pendingWrites, listStalledPaths };
}

function enqueuePaths(queue, paths) {
  for (const path of paths)
    queue.enqueue({ type: "test", payload: { method: "PUT", path }, description: path });
  return queue.flush();
}

const createCreation = (collectionId, name) => ({ action: "create", collectionId, name });

describe("a write that gets 500", () => {
  const PATHS = ["/api/progress/a", "/api/progress/a/hidden", "/api/progress/b"];

  test("doesn't hold up another resource's write", async () => {
    const { server, queue } = openQueue("PUT /api/progress/a");

    await enqueuePaths(queue, PATHS);

    expect(server.acceptedRequests).toEqual(["PUT /api/progress/b"]);
  });

  test("is listed as stalled, with the writes behind it", async () => {
    const { queue, listStalledPaths } = openQueue("PUT /api/progress/a");

    await enqueuePaths(queue, PATHS);

    expect(listStalledPaths()).toEqual(["/api/progress/a", "/api/progress/a/hidden"]);
  });

  test("is sent before its dependants once the server has recovered", async () => {
    const { server, queue } = openQueue("PUT /api/progress/a");
    await enqueuePaths(queue, PATHS);

    server.failingRequest = null;
    await queue.flush();

    expect(server.acceptedRequests.slice(1)).toEqual(["PUT /api/progress/a", "PUT /api/progress/a/hidden"]);
  });

  test("holds up additions to the collection that it creates", async () => {
    const { server, queue } = openQueue("POST /api/collections");

    enqueueEdit(queue, createCreation("new", "Weekend"));
    enqueueEdit(queue, { action: "addItem", collectionId: "new", itemId: "movie" });
    enqueueEdit(queue, { action: "addItem", collectionId: "old", itemId: "movie" });
    await queue.flush();

    expect(server.acceptedRequests).toEqual(["PUT /api/collections/old/items/movie"]);
  });

  test.each([
    ["weekend", []],
    ["Sunday", ["POST /api/collections"]],
  ])("that frees the name Weekend lets the creation of %s send %j", async (name, expected) => {
    const { server, queue } = openQueue("DELETE /api/collections/old");

    enqueueEdit(queue, { action: "delete", collectionId: "old" }, { previousName: "Weekend" });
    enqueueEdit(queue, createCreation("new", name));
    await queue.flush();

    expect(server.acceptedRequests).toEqual(expected);
  });
});

test.each([200, 204, 403, 404])("a proxy's status %i over HTTPS leaves a write queued", async (status) => {
  const { pendingWrites } = createConnection(
    createConnectionOptions(createFakePlatform(), async () => createReply(status, ERROR_BODY, null)),
  );

  await enqueuePaths(pendingWrites, ["/api/progress/a"]);

  expect(pendingWrites.getState()).toMatchObject({
    writes: [{ description: "/api/progress/a" }],
    refusals: [],
  });
});
