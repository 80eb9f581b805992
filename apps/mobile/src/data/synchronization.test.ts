import { createFakePlatform } from "../../test/fake-platform";
import { SERVER_INFO } from "../../test/fixtures";
import { createConnectionOptions, createReply } from "../../test/server-replies";
import { getServerInfo } from "../api/accounts";
import { createConnection } from "./connection";
import { startSynchronization } from "./synchronization";

const MAXIMUM_WRITE_ATTEMPT_COUNT = 10;

afterEach(() => jest.useRealTimers());

test("a write that gets no answer while reads do isn't retried in a tight loop", async () => {
  jest.useFakeTimers();
  const platform = createFakePlatform();
  let writeAttemptCount = 0;
  async function fetch(_path, { method }) {
    if (method === "PUT" && ++writeAttemptCount < MAXIMUM_WRITE_ATTEMPT_COUNT)
      throw new TypeError("Network request failed");
    await new Promise((resolve) => setTimeout(resolve, 10));
    return createReply(200, SERVER_INFO);
  }
  const connection = createConnection(createConnectionOptions(platform, fetch));
  connection.store.sub(connection.invalidationCountAtom, () => void connection.client.send(getServerInfo()));
  connection.pendingWrites.enqueue({
    type: "test",
    payload: { method: "PUT", path: "/a" },
    description: "a",
  });

  const stopSynchronization = startSynchronization(connection, platform.network, () => {});
  connection.invalidateQueries();
  await jest.advanceTimersByTimeAsync(1000);
  stopSynchronization();

  expect(writeAttemptCount).toBe(2);
});
