import { createPosition } from "@mantel/contract/progress";
import { createItemDetail, createProgress } from "../../../test/fixtures";
import { describeRefusal } from "./refused-position";

const COMIC = createItemDetail({
  id: "comic",
  kind: "comic",
  durationMs: null,
  pageCount: 10,
  progress: createProgress({ itemId: "comic", positionMs: null, locator: "7", percent: 80 }),
});

test.each([
  ["a page number after a no-break space", "2", 30, "This phone stopped at page\u00a03"],
  ["a position within a strip as a percentage", "2.5", 26, "This phone stopped at\u00a026%"],
])("the title states %s", (_name, locator, percent, expected) => {
  expect(describeRefusal(COMIC, createPosition({ locator, percent }), "phone").title).toBe(expected);
});
