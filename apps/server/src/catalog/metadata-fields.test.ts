import { METADATA_FIELD_NAMES, METADATA_FIELDS } from "@mantel/contract/metadata-fields";
import { expect, test } from "vitest";
import { insertItem, insertLibrary } from "../../test/catalog-rows";
import { startSuiteServer } from "../../test/suite-server";

const server = await startSuiteServer();
const { id: libraryId } = await insertLibrary(server.database);

/** The largest value that `field` allows, exceeded by `excess`. */
function createValue(field, excess = 0) {
  if (field.type === "integer") return field.maximum + excess;
  const text = "x".repeat(field.maximumLength + excess);
  return field.type === "list" ? [text] : text;
}

async function editNewItem(changes) {
  const { id } = await insertItem(server.database, { libraryId, title: "Scanned" });
  return server.admin.patch(`/api/admin/items/${id}`, changes);
}

test.each(METADATA_FIELD_NAMES)("an edit of %s reaches the item", async (name) => {
  const changes = { [name]: createValue(METADATA_FIELDS[name]) };

  expect((await editNewItem(changes)).body).toMatchObject(changes);
});

test.each(METADATA_FIELD_NAMES)("an edit of %s past its limit gets 400", async (name) => {
  expect((await editNewItem({ [name]: createValue(METADATA_FIELDS[name], 1) })).status).toBe(400);
});

test("a required field can't be cleared", async () => {
  expect((await editNewItem({ title: null })).status).toBe(400);
});
