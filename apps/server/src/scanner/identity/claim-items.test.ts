import { expect, test } from "vitest";
import { claimItems } from "./claim-items";

const createClaim = (kind, values) => ({
  kind,
  isParent: kind === "gallery",
  isOtherWork: false,
  previousItems: [],
  itemsWithKey: [],
  ...values,
});
const previous = (state, hasSameKey = false) => ({ previousItems: [{ id: "previous", state, hasSameKey }] });
const withKey = (state) => ({ itemsWithKey: [{ id: "with key", state, hasSameKey: true }] });

test.each([
  ["an unchanged version", "movie", previous("anchored", true), "previous"],
  ["a returned track whose item has another file", "track", previous("anchored", true), undefined],
  ["a renamed episode", "episode", previous("vacant"), "previous"],
  [
    "an episode under its neighbour's name",
    "episode",
    { ...previous("vacant"), ...withKey("anchored") },
    "previous",
  ],
  ["a version that is renamed to another title", "movie", previous("anchored"), undefined],
  ["an added version", "movie", withKey("anchored"), "with key"],
  ["a second copy of a track", "track", withKey("anchored"), undefined],
  ["a new episode under a name that was just vacated", "episode", withKey("moving"), undefined],
  ["a better copy of a deleted track", "track", withKey("vacant"), "with key"],
  [
    "another work under a deleted one's name",
    "movie",
    { ...withKey("vacant"), isOtherWork: true },
    undefined,
  ],
  ["the first batch of a renamed gallery", "gallery", previous("moving"), "previous"],
  [
    "a gallery that receives another's last photo",
    "gallery",
    { ...previous("vacant"), ...withKey("anchored") },
    "with key",
  ],
  ["a gallery that swapped names", "gallery", { ...previous("moving"), ...withKey("moving") }, "previous"],
])("%s", (_name, kind, values, expectedId) => {
  const claim = createClaim(kind, values);

  expect(claimItems([claim]).get(claim)).toBe(expectedId);
});

test("an item goes to the claim with its key, and not to an earlier one", () => {
  const claims = [createClaim("movie", previous("vacant")), createClaim("movie", previous("vacant", true))];

  expect([...claimItems(claims)]).toEqual([[claims[1], "previous"]]);
});
