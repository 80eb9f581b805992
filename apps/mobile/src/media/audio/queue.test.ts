import fc from "fast-check";
import { createMemoryStorage } from "../../../test/fake-platform";
import { readQueue, writeQueueCursor, writeQueueEntries } from "../../data/queue-storage";
import {
  addTracks,
  createQueue,
  getAdjacentIndex,
  getCurrentEntry,
  moveEntry,
  removeEntries,
  shuffleQueue,
  unshuffleQueue,
} from "./queue";

const createTracks = (count) =>
  Array.from({ length: count }, (_, index) => ({
    id: `track-${index}`,
    durationMs: 1000,
    albumId: "album",
  }));
const getKeys = (queue) => queue.entries.map(({ key }) => key);
const sortKeys = (keys) => [...keys].sort((left, right) => left - right);
const checkProperty = (...parameters) => fc.assert(fc.property(...parameters), { seed: 6 });

const shuffleArbitrary = fc
  .infiniteStream(fc.nat(1000))
  .map((ranks) => (queue) => shuffleQueue(queue, () => ranks.next().value / 1001));
const editArbitrary = fc.oneof(
  shuffleArbitrary,
  fc.constant(unshuffleQueue),
  fc.tuple(fc.nat(3), fc.constantFrom("next", "last")).map(
    ([count, placement]) =>
      (queue) =>
        addTracks(queue, createTracks(count), placement),
  ),
  fc.tuple(fc.nat(15), fc.integer({ min: -15, max: 15 })).map(
    ([key, offset]) =>
      (queue) =>
        moveEntry(queue, key, offset),
  ),
  fc.nat(15).map((removedKey) => (queue) => removeEntries(queue, (key) => key === removedKey)),
);
const queueArbitrary = fc
  .tuple(fc.integer({ min: 1, max: 12 }), fc.nat(), fc.array(editArbitrary))
  .map(([count, index, edits]) =>
    edits.reduce((queue, edit) => edit(queue), createQueue(createTracks(count), index % count)),
  );

test("no edit changes the current entry", () => {
  checkProperty(queueArbitrary, editArbitrary, (queue, edit) => {
    expect(getCurrentEntry(edit(queue))).toBe(getCurrentEntry(queue));
  });
});

test("keys stay unique", () => {
  checkProperty(queueArbitrary, (queue) => new Set(getKeys(queue)).size === queue.entries.length);
});

test("turning shuffle off keeps every entry, whatever was edited meanwhile", () => {
  checkProperty(queueArbitrary, (queue) => {
    expect(sortKeys(getKeys(unshuffleQueue(queue)))).toEqual(sortKeys(getKeys(queue)));
  });
});

test("turning shuffle off restores the order", () => {
  checkProperty(queueArbitrary.map(unshuffleQueue), shuffleArbitrary, (queue, shuffle) => {
    expect(unshuffleQueue(shuffle(queue))).toEqual(queue);
  });
});

test("a track added to play next follows the current entry, also after shuffle is turned off", () => {
  checkProperty(queueArbitrary, (queue) => {
    const editedQueue = addTracks(queue, [{ ...createTracks(1)[0], id: "added" }], "next");
    for (const { entries, currentIndex } of [editedQueue, unshuffleQueue(editedQueue)]) {
      expect(entries[currentIndex + 1].id).toBe("added");
    }
  });
});

test("a stored queue is read back unchanged", () => {
  checkProperty(queueArbitrary, (queue) => {
    const storage = createMemoryStorage();
    writeQueueEntries(storage, queue, Infinity);
    writeQueueCursor(storage, queue, 500);
    const { queue: readBack, positionMs } = readQueue(storage);
    expect([getKeys(readBack), readBack.currentIndex, readBack.unshuffledKeys, positionMs]).toEqual([
      getKeys(queue),
      queue.currentIndex,
      queue.unshuffledKeys,
      500,
    ]);
  });
});

test.each([
  ["off", null],
  ["all", 0],
])("with repeat %s, the index after the last is %s", (repeatMode, expectedIndex) => {
  expect(getAdjacentIndex(createQueue(createTracks(3), 2), 1, repeatMode)).toBe(expectedIndex);
});
