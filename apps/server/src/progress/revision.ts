import { eq, sql } from "drizzle-orm";
import type { Database } from "../database/connection";
import { getOnlyRow, prepareOnce } from "../database/queries";
import { progressRecords } from "./schema";

const getRevisionStatement = prepareOnce((database) =>
  database
    .select({
      revision: sql<string>`concat(count(*), ' ', sum(${progressRecords.updatedAt} - 'epoch'::timestamptz))`,
    })
    .from(progressRecords)
    .where(eq(progressRecords.accountId, sql.placeholder("accountId")))
    .prepare("progress_revision"),
);

/** A cache key that every write to the account's progress changes, since each write raises an `updatedAt`. */
export async function getProgressRevision(database: Database, accountId: string): Promise<string> {
  return `${accountId} ${getOnlyRow(await getRevisionStatement(database).execute({ accountId })).revision}`;
}
