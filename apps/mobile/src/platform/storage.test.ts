import { SQLiteStorage } from "expo-sqlite/kv-store";
import { createSqliteStorage } from "./storage";

// expo-sqlite's synchronous methods on a real SQLite, with one database in memory per name.
jest.mock("expo-sqlite", () => {
  const { Database } = require("node-sqlite3-wasm");
  const databases = {};
  return {
    openDatabaseSync(name) {
      const database = (databases[name] ??= new Database());
      return {
        execSync: (sql) => database.exec(sql),
        runSync: (sql, ...values) => database.run(sql, values),
        getFirstSync: (sql, ...values) => database.get(sql, values),
        getAllSync: (sql, ...values) => database.all(sql, values),
        withTransactionSync: (task) => task(),
      };
    },
  };
});

test("opens what format 1 wrote through expo-sqlite's key-value store", () => {
  new SQLiteStorage("first.db").setItemSync("servers", '{"servers":[]}');

  expect(createSqliteStorage("first.db").getItem("servers")).toBe('{"servers":[]}');
});

test("a batch replaces a key of format 1", () => {
  new SQLiteStorage("replaced.db").setItemSync("format", "1");
  const storage = createSqliteStorage("replaced.db");

  storage.setItems([["format", "2"]]);

  expect([storage.listKeys(), storage.getItem("format")]).toEqual([["format"], "2"]);
});

test.each(["", "null", "007", '{"title": "It’s \\"Été\\" 🎬\\n"}'])(
  "a batch stores %j unchanged",
  (value) => {
    const storage = createSqliteStorage("values.db");

    storage.setItems([["/api/items?q='", value]]);

    expect(storage.getItem("/api/items?q='")).toBe(value);
  },
);

test("lists only the keys that start with a prefix", () => {
  const storage = createSqliteStorage("prefix.db");
  for (const key of ["a", "a/", "a/1", "a/🎬", "a0", "A/1"]) storage.setItem(key, "value");

  expect(storage.listKeys("a/")).toEqual(["a/", "a/1", "a/🎬"]);
});

test("removes only the given keys", () => {
  const storage = createSqliteStorage("removal.db");
  for (const key of ["1", "2", "3"]) storage.setItem(key, "value");

  storage.removeItems(["1", "3"]);

  expect([storage.listKeys(), storage.getItem("1")]).toEqual([["2"], null]);
});
