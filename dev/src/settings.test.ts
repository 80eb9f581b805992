import { expect, test } from "vitest";
import { readDevSettings } from "./settings";

test("listens on loopback by default", () => {
  expect(readDevSettings({}).host).toBe("127.0.0.1");
});

test.each([
  [undefined, "mantel_dev"],
  ["postgres://localhost:5432", "mantel_dev"],
  ["postgres://localhost:5432/postgres", "mantel_dev"],
  ["postgres://localhost:5432/second_checkout", "second_checkout"],
])("DATABASE_URL %s selects the database %s", (databaseUrl, expected) => {
  expect(readDevSettings({ DATABASE_URL: databaseUrl }).databaseName).toBe(expected);
});

test("names the setting that is invalid", () => {
  expect(() => readDevSettings({ PREVIEW_PORT: "many" })).toThrow(/^PREVIEW_PORT is invalid/);
});
