import { randomUUID } from "node:crypto";
import type { LibraryKind } from "@mantel/contract/libraries";
import { libraries } from "../src/catalog/library-schema";
import { items } from "../src/catalog/schema";
import { createTitleKeys } from "../src/catalog/sort-keys";
import type { Database } from "../src/database/connection";
import { getOnlyRow } from "../src/database/queries";
import { progressRecords } from "../src/progress/schema";

/** Rows without files, for tests whose subject isn't the scanner. */
export async function insertLibrary(database: Database, kind: LibraryKind = "movies") {
  return getOnlyRow(await database.insert(libraries).values({ name: kind, kind, paths: [] }).returning());
}

type ItemValues = Partial<typeof items.$inferInsert> & { libraryId: string; title: string };

export async function insertItems(database: Database, values: ItemValues[]) {
  const rows = values.map((value) => ({
    kind: "movie" as const,
    naturalKey: randomUUID(),
    ...createTitleKeys(value),
    ...value,
  }));
  return database.insert(items).values(rows).returning();
}

export async function insertItem(database: Database, values: ItemValues) {
  return getOnlyRow(await insertItems(database, [values]));
}

type ProgressValues = Partial<typeof progressRecords.$inferInsert> & {
  accountId: string;
  itemId: string;
  percent: number;
};

export async function insertProgress(database: Database, values: ProgressValues) {
  await database.insert(progressRecords).values({
    completed: values.percent >= 95,
    updatedAt: new Date(),
    clientSessionStartedAt: new Date(0),
    sessionId: randomUUID(),
    ...values,
  });
}
