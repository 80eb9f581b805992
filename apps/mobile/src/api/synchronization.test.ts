import { z } from "zod";
import { createFakePlatform } from "../../test/fake-platform";
import { SERVER_INFO } from "../../test/fixtures";
import { createConnection } from "./connection";
import { startSynchronization } from "./synchronization";

const MAXIMUM_WRITE_ATTEMPT_COUNT = 10;

afterEach(() => jest.useRealTimers());

test("a write that gets no answer while reads do isn't retried in a tight loop", async () => {
  jest.useFakeTimers();
  const platform = createFakePlatform();
  let writeAttemptCount = 0;
  const connection = createConnection({
    serverId: "server",
    accountId: "maya",
    platform,
    getBaseUrl: () => "",
    onUnauthorized: () => {},
    async fetch(_path, { method }) {
      if (method === "PUT" && ++writeAttemptCount < MAXIMUM_WRITE_ATTEMPT_COUNT)
        throw new TypeError("Network request failed");
      await new Promise((resolve) => setTimeout(resolve, 10));
      return { status: 200, text: async () => JSON.stringify(SERVER_INFO) };
    },
  });
  connection.revalidations.subscribe(() => void connection.client.get("/api/info", z.unknown()));
  connection.pendingWrites.enqueue({
    type: "test",
    payload: { method: "PUT", path: "/a" },
    description: "a",
  });

  const stopSynchronization = startSynchronization(connection, platform.network, () => {});
  connection.revalidations.emit();
  await jest.advanceTimersByTimeAsync(1000);
  stopSynchronization();

  expect(writeAttemptCount).toBe(2);
});
