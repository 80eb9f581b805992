import { randomUUID } from "node:crypto";
import { access } from "node:fs/promises";
import type { DownloadRequest } from "@mantel/contract/downloads";
import { and, eq, lt, sql } from "drizzle-orm";
import type { Login } from "../accounts/logins";
import { listPresentFiles } from "../catalog/media-files";
import { items, type ItemRow } from "../catalog/schema";
import { getVisibleItemRow } from "../catalog/viewer-policy";
import type { ServerContext } from "../context";
import type { Database } from "../database/connection";
import { getOnlyRow } from "../database/queries";
import { enqueueJob, JOB_PRIORITY } from "../jobs/job";
import { createDigest } from "../utilities/digest";
import { deleteUnusedPreparations, DOWNLOAD_LIFETIME_MS, removePreparationDirectory } from "./cleanup";
import { getPreparationDirectory } from "./directories";
import { readDiskState } from "./originals";
import { prepareDownloadJob, writePreparation } from "./preparations";
import { planDownload, type DownloadPlan } from "./prepare/plan-download";
import {
  downloadedItems,
  downloadPreparations,
  downloads,
  type DownloadRow,
  type PreparationRow,
} from "./schema";

/** Each shutdown during a preparation uses one. */
const MAXIMUM_ATTEMPT_COUNT = 12;

export interface DownloadState {
  download: DownloadRow;
  preparation: PreparationRow;
}

/** Changes with anything that the prepared files are made from. */
async function createRequestKey(
  database: Database,
  item: ItemRow,
  request: DownloadRequest,
): Promise<string> {
  const fileStates = (await listPresentFiles(database, item.id)).map(async (file) => {
    // The disk of a version that isn't chosen may be absent.
    const diskState = await readDiskState(file).catch(() => null);
    return [file.id, file.startMs, file.streams, diskState];
  });
  const photos =
    item.kind === "gallery" &&
    (await database
      .select({ id: items.id, artworkId: items.artworkId, missing: items.missing })
      .from(items)
      .where(eq(items.parentId, item.id))
      .orderBy(items.id));
  return createDigest(JSON.stringify([request, await Promise.all(fileStates), photos]));
}

/** Deletes an earlier preparation that failed, or whose files are gone, so that this request makes a new one. */
async function findUsablePreparation(
  context: ServerContext,
  requestKey: string,
): Promise<PreparationRow | undefined> {
  const { database } = context;
  const [preparation] = await database
    .select()
    .from(downloadPreparations)
    .where(eq(downloadPreparations.requestKey, requestKey));
  if (!preparation || preparation.status === "preparing") return preparation;
  const hasDirectory = await access(getPreparationDirectory(context, preparation.id)).then(
    () => true,
    () => false,
  );
  if (preparation.status === "ready" && hasDirectory) return preparation;
  await database.delete(downloadPreparations).where(eq(downloadPreparations.id, preparation.id));
  return undefined;
}

function queuePreparation(
  transaction: Database,
  preparationId: string,
  { work }: DownloadPlan,
): Promise<void> {
  const options = {
    queueName: `downloads_${work}`,
    priority: JOB_PRIORITY.low,
    maxAttempts: MAXIMUM_ATTEMPT_COUNT,
  };
  return enqueueJob(transaction, prepareDownloadJob, { preparationId }, options);
}

async function insertDownload(
  transaction: Database,
  login: Login,
  preparation: PreparationRow,
): Promise<DownloadRow> {
  const values = { loginId: login.id, preparationId: preparation.id };
  const isOwn = and(eq(downloads.loginId, login.id), eq(downloads.preparationId, preparation.id));
  // Its URLs have expired, and the hourly job hasn't deleted it yet.
  await transaction
    .delete(downloads)
    .where(and(isOwn, lt(downloads.createdAt, new Date(Date.now() - DOWNLOAD_LIFETIME_MS))));
  await transaction.insert(downloads).values(values).onConflictDoNothing();
  await transaction
    .insert(downloadedItems)
    .values({ accountId: login.account.id, itemId: preparation.itemId })
    .onConflictDoNothing();
  return getOnlyRow(await transaction.select().from(downloads).where(isOwn));
}

export async function createDownload(
  context: ServerContext,
  login: Login,
  request: DownloadRequest,
  abortSignal: AbortSignal,
): Promise<DownloadState> {
  const { database } = context;
  const item = await getVisibleItemRow(database, login.account, request.itemId);
  const plan = await planDownload(context, item, request);
  const requestKey = await createRequestKey(database, item, request);
  const earlierPreparation = await findUsablePreparation(context, requestKey);

  const id = randomUUID();
  const task = { context, item, request, abortSignal, reportFraction: () => undefined };
  const content = plan.work === "none" && !earlierPreparation ? await writePreparation(id, plan, task) : null;
  const state = await database.transaction(async (transaction) => {
    // The update locks an existing row against `deleteUnusedPreparations`.
    const preparation = getOnlyRow(
      await transaction
        .insert(downloadPreparations)
        .values({
          id,
          requestKey,
          itemId: item.id,
          request,
          content,
          status: content ? "ready" : "preparing",
          percent: content ? 100 : 0,
        })
        .onConflictDoUpdate({
          target: downloadPreparations.requestKey,
          set: { requestKey: sql`excluded.request_key` },
        })
        .returning(),
    );
    if (preparation.id === id && !content) await queuePreparation(transaction, id, plan);
    return { preparation, download: await insertDownload(transaction, login, preparation) };
  });
  if (content && state.preparation.id !== id) await removePreparationDirectory(context, id);
  return state;
}

/** Also ends the preparation, unless another download shares it. */
export async function deleteDownload(
  context: ServerContext,
  { id, preparationId }: DownloadRow,
): Promise<void> {
  await context.database.delete(downloads).where(eq(downloads.id, id));
  await deleteUnusedPreparations(context, eq(downloadPreparations.id, preparationId));
}
