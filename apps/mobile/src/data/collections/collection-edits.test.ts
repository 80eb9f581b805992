import { applyEdit, incrementName, isNameTaken } from "./collection-edits";

const [first, second, third] = ["1", "2", "3"];
const creation = {
  action: "create",
  collectionId: "c",
  name: "Café",
  accountId: "a",
  createdAt: "2027-01-01T00:00:00Z",
};
const createAddition = (itemId, beforeItemId?) => ({
  action: "addItem",
  collectionId: "c",
  itemId,
  beforeItemId,
});

test("edits that a response already includes change nothing", () => {
  const edits = [creation, createAddition(first), { action: "rename", collectionId: "c", name: "Bar" }];
  const collections = edits.reduce(applyEdit, []);

  expect(edits.reduce(applyEdit, collections)).toEqual(collections);
});

test("an item added before another takes that index", () => {
  const edits = [creation, createAddition(first), createAddition(third), createAddition(second, third)];

  expect(edits.reduce(applyEdit, [])).toMatchObject([{ itemIds: ["1", "2", "3"] }]);
});

test("a name is taken whatever its case and Unicode form, except by the collection itself", () => {
  const collections = applyEdit([], creation);

  expect([isNameTaken(collections, " CAFE\u0301"), isNameTaken(collections, "café", "c")]).toEqual([
    true,
    false,
  ]);
});

test.each([
  ["Weekend", "Weekend (2)"],
  ["Weekend (9)", "Weekend (10)"],
  ["🎬".repeat(80), `${"🎬".repeat(76)} (2)`],
])("the name after %s is %s", (name, expected) => {
  expect(incrementName(name)).toBe(expected);
});
