import { createTemporaryDatabase } from "@mantel/server/test/databases";
import { afterEach, beforeEach, expect, test } from "vitest";
import { prepareDatabase, recordSeedHash } from "./database";

let database;

beforeEach(async () => {
  database = await createTemporaryDatabase();
});
afterEach(() => database.drop());

test("refuses to reset a database that it didn't create", async () => {
  await expect(prepareDatabase(database.name, true)).rejects.toThrow("wasn't created by npm run dev");
});

test("returns the seed hash of its own database", async () => {
  await recordSeedHash(database.name, "abc");

  expect(await prepareDatabase(database.name, false)).toBe("abc");
});

test("recreates a dropped database as unseeded", async () => {
  await recordSeedHash(database.name, "abc");
  await database.drop();

  expect(await prepareDatabase(database.name, false)).toBe("");
});
