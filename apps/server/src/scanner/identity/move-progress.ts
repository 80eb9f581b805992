import { randomUUID } from "node:crypto";
import { COMPLETED_PERCENT, createPosition } from "@mantel/contract/progress";
import { and, eq, sql, type SQL } from "drizzle-orm";
import { VERSION_ORDER } from "../../catalog/media-files";
import { mediaFiles, type MediaFileRow } from "../../catalog/schema";
import type { Database } from "../../database/connection";
import { addHistoryEntry } from "../../progress/history";
import { storeRecord } from "../../progress/records";
import { progressRecords, type ProgressRow } from "../../progress/schema";
import { groupBy } from "../../utilities/group-by";
import type { KnownFile } from "../store/files";
import { isAnyOf } from "../store/lookups";
import {
  calculateDurationMs,
  calculatePercentError,
  findPlayedFile,
  PERCENT_TOLERANCE,
  type PlaybackEvidence,
} from "./played-file";

/** By name, since `playback` is a layer above the scanner. */
async function findSessionFileId(database: Database, record: ProgressRow): Promise<string | undefined> {
  const { rows } = await database.execute<{ fileId: string }>(sql`
    select session.parts -> 0 ->> 'fileId' as "fileId"
    from playback_sessions as session join logins on logins.id = session.login_id
    where session.item_id = ${record.itemId} and logins.account_id = ${record.accountId}
      and session.created_at <= ${record.updatedAt.toISOString()}
    order by session.created_at desc limit 1`);
  return rows[0]?.fileId;
}

/** True if `record` is completed because its position is near the end of `version`, and not because it was marked. */
function isPlayedToEnd(record: ProgressRow, version: MediaFileRow[]): boolean {
  return (
    !record.markedDone &&
    record.percent >= COMPLETED_PERCENT &&
    Boolean(record.positionMs) &&
    calculatePercentError(record, version) <= PERCENT_TOLERANCE
  );
}

/** `record` on the item and the timeline that `newRows` give its file. Undefined if that changes nothing. */
function translateRecord(
  record: ProgressRow,
  evidence: PlaybackEvidence,
  oldRows: MediaFileRow[],
  newRows: MediaFileRow[],
): ProgressRow | undefined {
  const played = findPlayedFile(evidence, oldRows);
  const file = newRows.find(({ id }) => id === played?.file.id);
  if (!played || !file?.itemId) return undefined;
  const version = file.partGroup ? newRows.filter(({ partGroup }) => partGroup === file.partGroup) : [file];
  const percentError = calculatePercentError(record, version);
  const isTimelineChanged =
    (file.partGroup ?? played.file.partGroup) !== null &&
    (file.startMs !== played.file.startMs || percentError > PERCENT_TOLERANCE) &&
    // A record from before a part went missing is on the new timeline already once that part is back.
    percentError >= calculatePercentError(record, played.version);
  if (file.itemId === record.itemId && !isTimelineChanged) return undefined;

  const versionId = version.find(({ startMs }) => startMs === 0)?.id ?? null;
  const movedRecord = { ...record, itemId: file.itemId, lastItemId: null, versionId };
  if (!isTimelineChanged || record.positionMs === null) return movedRecord;
  const positionMs = record.positionMs - played.file.startMs + file.startMs;
  const hasLaterPart = version.some(({ startMs }) => startMs > file.startMs);
  if (record.completed && !(hasLaterPart && isPlayedToEnd(record, played.version)))
    return { ...movedRecord, positionMs };
  const percent = Math.min(100, (100 * positionMs) / calculateDurationMs(version));
  return { ...movedRecord, positionMs, percent, completed: record.completed && percent >= COMPLETED_PERCENT };
}

function hasKey({ accountId, itemId }: ProgressRow): SQL | undefined {
  return and(eq(progressRecords.accountId, accountId), eq(progressRecords.itemId, itemId));
}

/** If the account has a record of that item too, the newer stays and the older goes into the history. */
async function insertRecord(transaction: Database, record: ProgressRow): Promise<void> {
  const [other] = await transaction.select().from(progressRecords).where(hasKey(record)).for("update");
  const [newer, older] = other && other.updatedAt > record.updatedAt ? [other, record] : [record, other];
  await storeRecord(transaction, newer);
  if (!older) return;
  const entry = { ...createPosition(older), id: randomUUID(), sequenceNumber: null };
  const key = { accountId: record.accountId, itemId: record.itemId };
  await addHistoryEntry(transaction, key, { ...entry, reason: "merged" });
}

/**
 * Keeps each progress record of a video with the file that was played, when `fileRows` move that file to another item
 * or to another offset on a timeline. Call it under `lockCatalog`, before `fileRows` are written.
 */
export async function moveProgressWithFiles(
  transaction: Database,
  fileRows: MediaFileRow[],
  knownFiles: Map<string, KnownFile>,
): Promise<void> {
  const newRows = fileRows.filter(({ streams }) => streams?.video);
  const itemIds = newRows.flatMap(({ relativePath, itemId, partGroup }) => {
    const known = knownFiles.get(relativePath);
    return known?.itemId && (known.itemId !== itemId || (partGroup ?? known.partGroup)) ? known.itemId : [];
  });
  if (itemIds.length === 0) return;
  const records = await transaction
    .select()
    .from(progressRecords)
    .where(isAnyOf(progressRecords.itemId, itemIds))
    .for("update");
  const oldRows = await transaction
    .select()
    .from(mediaFiles)
    .where(isAnyOf(mediaFiles.itemId, itemIds))
    .orderBy(sql`${mediaFiles.status} <> 'indexed'`, mediaFiles.hasMoved, ...VERSION_ORDER);
  const oldRowsByItem = groupBy(oldRows, ({ itemId }) => itemId);

  const movedRecords: ProgressRow[] = [];
  for (const record of records) {
    const evidence = { ...record, sessionFileId: await findSessionFileId(transaction, record) };
    const movedRecord = translateRecord(record, evidence, oldRowsByItem.get(record.itemId) ?? [], newRows);
    if (!movedRecord) continue;
    await transaction.delete(progressRecords).where(hasKey(record));
    movedRecords.push(movedRecord);
  }
  // After all deletions, as two records may exchange their items.
  for (const record of movedRecords) await insertRecord(transaction, record);
}
