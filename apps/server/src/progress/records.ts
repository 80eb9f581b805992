import { createPosition, type HideFromContinueRequest, type Position } from "@mantel/contract/progress";
import { and, eq, inArray, lte, or, sql, type SQL } from "drizzle-orm";
import type { Database } from "../database/connection";
import { prepareOnce } from "../database/queries";
import { createNotFoundError } from "../http/errors";
import { addHistoryEntry } from "./history";
import { listItemIds, progressRecords, type ProgressRow, type RecordKey } from "./schema";

export interface WritingSession {
  sessionId: string;
  sequenceNumber: number | null;
  clientSessionStartedAt: Date;
  /** The item that the write names. */
  lastItemId: string;
  deviceName: string | null;
}

export const CURRENT_TIME = sql`date_trunc('milliseconds', clock_timestamp())`;

/** Strictly increases, also when the server's clock is set back. */
export const NEXT_UPDATED_AT = sql`greatest(${CURRENT_TIME}, ${progressRecords.updatedAt} + interval '1 ms')`;

function hasKey(key: RecordKey): SQL | undefined {
  return and(eq(progressRecords.accountId, key.accountId), inArray(progressRecords.itemId, listItemIds(key)));
}

const KEY_PLACEHOLDERS = { accountId: sql.placeholder("accountId"), itemId: sql.placeholder("itemId") };

const getRecordStatement = prepareOnce((database) =>
  database
    .select()
    .from(progressRecords)
    .where(
      and(
        eq(progressRecords.accountId, KEY_PLACEHOLDERS.accountId),
        eq(progressRecords.itemId, KEY_PLACEHOLDERS.itemId),
      ),
    )
    .prepare("progress_record"),
);

/** The conflict rule is the statement's condition, so concurrent writes can't both pass it. */
const getWriteStatement = prepareOnce((database) => {
  const values = {
    positionMs: sql`${sql.placeholder("positionMs")}`,
    locator: sql`${sql.placeholder("locator")}`,
    chapterIndex: sql`${sql.placeholder("chapterIndex")}`,
    chapterFraction: sql`${sql.placeholder("chapterFraction")}`,
    versionId: sql`${sql.placeholder("versionId")}`,
    partId: sql`${sql.placeholder("partId")}`,
    partOffsetMs: sql`${sql.placeholder("partOffsetMs")}`,
    lastItemId: sql`${sql.placeholder("lastItemId")}`,
    deviceName: sql`${sql.placeholder("deviceName")}`,
    percent: sql`${sql.placeholder("percent")}`,
    completed: sql`${sql.placeholder("completed")}`,
    markedDone: sql`${sql.placeholder("markedDone")}`,
    sessionId: sql`${sql.placeholder("sessionId")}`,
    sequenceNumber: sql`${sql.placeholder("sequenceNumber")}`,
    clientSessionStartedAt: sql`${sql.placeholder("clientSessionStartedAt")}`,
    hiddenFromContinue: false,
  };
  return database
    .insert(progressRecords)
    .values({ ...KEY_PLACEHOLDERS, ...values, updatedAt: CURRENT_TIME })
    .onConflictDoUpdate({
      target: [progressRecords.accountId, progressRecords.itemId],
      set: { ...values, updatedAt: NEXT_UPDATED_AT },
      setWhere: sql`case when ${progressRecords.sessionId} = excluded.session_id
        then coalesce(excluded.sequence_number > ${progressRecords.sequenceNumber}, true)
        else ${progressRecords.updatedAt} <= excluded.client_session_started_at end`,
    })
    .returning()
    .prepare("write_progress_record");
});

async function findRecord(database: Database, key: RecordKey): Promise<ProgressRow | undefined> {
  const [record] = await getRecordStatement(database).execute({ ...key });
  return record;
}

export async function getRecord(database: Database, key: RecordKey): Promise<ProgressRow> {
  const record = await findRecord(database, key);
  if (!record) throw createNotFoundError("progress");
  return record;
}

/** Replaces a record without the conflict rule. */
export async function storeRecord(database: Database, record: ProgressRow): Promise<void> {
  await database
    .insert(progressRecords)
    .values(record)
    .onConflictDoUpdate({ target: [progressRecords.accountId, progressRecords.itemId], set: record });
}

/** Undefined when the conflict rule refuses the write. */
async function applyWrite(
  database: Database,
  key: RecordKey,
  values: WritingSession & Position,
): Promise<ProgressRow | undefined> {
  const { copyItemId, ...recordKey } = key;
  if (copyItemId === undefined)
    return (await getWriteStatement(database).execute({ ...recordKey, ...values }))[0];
  return database.transaction(async (transaction) => {
    const written = await applyWrite(transaction, recordKey, values);
    if (written) await storeRecord(transaction, { ...written, itemId: copyItemId });
    return written;
  });
}

/** Returns the record as it is afterwards. A refused or replaced position goes into the history. */
export async function writeRecord(
  database: Database,
  key: RecordKey,
  session: WritingSession,
  position: Position,
): Promise<{ record: ProgressRow; isConflict: boolean }> {
  const previous = await findRecord(database, key);
  const written = await applyWrite(database, key, { ...session, ...position });
  const record = written ?? (await getRecord(database, key));
  const isConflict = record.sessionId !== session.sessionId;

  if (isConflict) {
    const { sessionId: id, sequenceNumber } = session;
    await addHistoryEntry(database, key, { ...position, id, sequenceNumber, reason: "refused" });
  } else if (written && previous && previous.sessionId !== session.sessionId) {
    const { sessionId: id, sequenceNumber } = previous;
    await addHistoryEntry(database, key, {
      ...createPosition(previous),
      id,
      sequenceNumber,
      reason: "replaced",
    });
  }
  return { record, isConflict };
}

/** Leaves `updatedAt` alone, so that no session becomes stale. The next accepted write shows the card again. */
export async function hideFromContinue(
  database: Database,
  key: RecordKey,
  { sessionId, clientSessionStartedAt }: HideFromContinueRequest,
): Promise<void> {
  const isKnownToSession = or(
    eq(progressRecords.sessionId, sessionId),
    lte(progressRecords.updatedAt, new Date(clientSessionStartedAt)),
  );
  await database
    .update(progressRecords)
    .set({ hiddenFromContinue: true })
    .where(and(hasKey(key), isKnownToSession));
}

export async function showInContinue(database: Database, key: RecordKey): Promise<void> {
  await database.update(progressRecords).set({ hiddenFromContinue: false }).where(hasKey(key));
}
