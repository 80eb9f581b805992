import { itemPageSchema } from "@mantel/contract/items";
import { createItem, createPage } from "../../test/fixtures";
import { parseResponse } from "./parse-response";

test("an item in an unknown format is dropped, and its list stays", () => {
  const knownItem = createItem();
  const page = createPage([{ ...createItem(), kind: "ebook", format: "mobi" }, knownItem], 1);

  expect(parseResponse(itemPageSchema, page).data.items).toEqual([knownItem]);
});
