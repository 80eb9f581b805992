import { eq, sql } from "drizzle-orm";
import { accounts } from "../accounts/schema";
import type { Database } from "../database/connection";
import { getOnlyRow, prepareOnce } from "../database/queries";

const getRevisionStatement = prepareOnce((database) =>
  database
    .select({ revision: accounts.completionRevision })
    .from(accounts)
    .where(eq(accounts.id, sql.placeholder("accountId")))
    .prepare("completion_revision"),
);

/** For a cache key. It changes whenever the set of items that the account has completed does. */
export async function getCompletionRevision(database: Database, accountId: string): Promise<string> {
  return getOnlyRow(await getRevisionStatement(database).execute({ accountId })).revision;
}
