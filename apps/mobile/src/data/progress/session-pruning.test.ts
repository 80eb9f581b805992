import { createMemoryStorage } from "../../../test/fake-platform";
import { MAXIMUM_SESSION_COUNT, pruneStoredSessions, recordSessionUse } from "./session-pruning";

/** Uses sessions 0 to `MAXIMUM_SESSION_COUNT`, then `reusedKeys`, and returns the keys that pruning removes. */
function listPrunedKeys({ reusedKeys = [], writes = [] }) {
  const storage = createMemoryStorage();
  const keys = Array.from({ length: MAXIMUM_SESSION_COUNT + 1 }, (_, index) => `progress/${index}`);
  for (const key of [...keys, ...reusedKeys]) {
    storage.setItem(key, "{}");
    recordSessionUse(storage, key);
  }
  pruneStoredSessions({ storage, pendingWrites: { getState: () => ({ writes }) } });
  return keys.filter((key) => storage.getItem(key) === null);
}

test("the least recently used session past the limit is removed", () => {
  expect(listPrunedKeys({ reusedKeys: ["progress/0"] })).toEqual(["progress/1"]);
});

test("a session with an unsent write is kept", () => {
  expect(listPrunedKeys({ writes: [{ coalescingKey: "progress/0" }] })).toEqual([]);
});
