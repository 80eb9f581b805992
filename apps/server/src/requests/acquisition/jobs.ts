import { PRIMARY_ITEM_KINDS, type ItemKind } from "@mantel/contract/items";
import type { Acquisition } from "@mantel/contract/plugins";
import { and, eq, isNull, min, ne, sql } from "drizzle-orm";
import { listLibraryRows } from "../../catalog/libraries";
import type { Database } from "../../database/connection";
import { enqueueJob, type Job } from "../../jobs/job";
import type { PluginHostContext } from "../../plugins/host-context";
import { queueScan } from "../../scanner/scan-jobs";
import { requests } from "../schema";
import { advanceDownload } from "./download";
import { acquisitions } from "./schema";
import { listPluginsForKind } from "./suggestions";

const CHECK_INTERVALS_MS: Record<Acquisition["state"], number> = {
  downloading: 3000,
  waiting: 30_000,
  failed: 10 * 60_000,
  imported: 0,
};
const IS_APPROVED = eq(requests.status, "approved");
const IS_UNFINISHED = and(IS_APPROVED, ne(acquisitions.state, "imported"));
/** A check that is further ahead than every one of `CHECK_INTERVALS_MS` was planned while the clock was wrong. */
const IS_DUE = sql`${acquisitions.nextCheckAt} not between now() and now() + interval '1 hour'`;
const IS_OF_REQUEST = eq(acquisitions.requestId, requests.id);

/** Gives each approved request in free text to the first plugin that handles its kind. */
async function assignPlugins(context: PluginHostContext): Promise<void> {
  const { database } = context;
  const unassigned = await database
    .select({ id: requests.id, kind: requests.kind })
    .from(requests)
    .leftJoin(acquisitions, IS_OF_REQUEST)
    .where(and(IS_APPROVED, isNull(acquisitions.requestId)));
  for (const { id, kind } of unassigned) {
    const [configured] = await listPluginsForKind(context, kind);
    if (configured)
      await database
        .insert(acquisitions)
        .values({ requestId: id, pluginId: configured.plugin.id })
        .onConflictDoNothing();
  }
}

/** The watcher misses a file that arrives on a network mount. */
async function scanLibrariesOfKind(database: Database, kind: ItemKind): Promise<void> {
  for (const library of await listLibraryRows(database)) {
    if (PRIMARY_ITEM_KINDS[library.kind] === kind) await queueScan(database, library.id, "request");
  }
}

async function advanceDueDownloads(context: PluginHostContext, abortSignal: AbortSignal): Promise<void> {
  const { database } = context;
  const dueRows = await database
    .select({ request: requests, acquisition: acquisitions })
    .from(requests)
    .innerJoin(acquisitions, IS_OF_REQUEST)
    .where(and(IS_UNFINISHED, IS_DUE))
    .orderBy(acquisitions.nextCheckAt);

  for (const { request, acquisition } of dueRows) {
    const saveChange = (change: Partial<typeof acquisition>): Promise<unknown> =>
      database.update(acquisitions).set(change).where(eq(acquisitions.requestId, request.id));
    const status = await advanceDownload(context, { request, acquisition, saveChange, abortSignal });
    if (status.state === "imported") await scanLibrariesOfKind(database, request.kind);
    await saveChange({ ...status, nextCheckAt: new Date(Date.now() + CHECK_INTERVALS_MS[status.state]) });
  }
}

export const advanceDownloadsJob: Job<undefined, PluginHostContext> = {
  name: "advance_downloads",
  isBackground: true,
  async run(context, _payload, abortSignal) {
    await assignPlugins(context);
    await advanceDueDownloads(context, abortSignal);
    const [next] = await context.database
      .select({ checkAt: min(acquisitions.nextCheckAt) })
      .from(requests)
      .innerJoin(acquisitions, IS_OF_REQUEST)
      .where(IS_UNFINISHED);
    // With the `jobKey` of `queueDownloadCheck`, this would postpone a check that an approval has just queued.
    if (next?.checkAt)
      await enqueueJob(context.database, advanceDownloadsJob, undefined, {
        jobKey: "downloads:next",
        queueName: "downloads",
        runAt: next.checkAt,
      });
  },
};

export function queueDownloadCheck(database: Database): Promise<void> {
  return enqueueJob(database, advanceDownloadsJob, undefined, {
    jobKey: "downloads:now",
    queueName: "downloads",
  });
}

/** Approving a request again retries its download at once, from the start. */
export async function restartDownload(database: Database, requestId: string): Promise<void> {
  await database
    .update(acquisitions)
    .set({ state: "waiting", reference: null, error: null, percent: null, nextCheckAt: new Date(0) })
    .where(and(eq(acquisitions.requestId, requestId), eq(acquisitions.state, "failed")));
  await queueDownloadCheck(database);
}

/** Picks up requests that were approved before their plugin was turned on. */
export const scheduleDownloadCheckJob: Job<undefined> = {
  name: "schedule_download_check",
  schedule: "*/10 * * * *",
  run: ({ database }) => queueDownloadCheck(database),
};
