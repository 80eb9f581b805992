import { mkdir, rm } from "node:fs/promises";
import type { Download } from "@mantel/contract/downloads";
import { and, eq, exists } from "drizzle-orm";
import { listPresentFiles } from "../catalog/media-files";
import { items, type ItemRow } from "../catalog/schema";
import type { ServerContext } from "../context";
import { isDatabaseUnavailable } from "../database/connection-errors";
import { MediaProcessError } from "../formats/ffmpeg-process";
import { HttpError, isDiskFull } from "../http/errors";
import type { Job } from "../jobs/job";
import { indexKeyframesJob, getKeyframeTimes } from "../playback/keyframes/keyframe-index";
import { assertFreeSpace, getPreparationDirectory } from "./directories";
import { planDownload, prepareContent, type DownloadPlan } from "./prepare/plan-download";
import type { PreparationTask } from "./prepare/task";
import { downloadPreparations, downloads, type PreparationRow, type PreparedContent } from "./schema";

const PROGRESS_INTERVAL_MS = 500;

/** Empties the preparation's directory first, and leaves none behind when it fails. */
export async function writePreparation(
  preparationId: string,
  plan: DownloadPlan,
  task: Omit<PreparationTask, "outputDirectory">,
): Promise<PreparedContent> {
  const outputDirectory = getPreparationDirectory(task.context, preparationId);
  const removeDirectory = (): Promise<void> => rm(outputDirectory, { recursive: true, force: true });
  await removeDirectory();
  try {
    if (plan.work !== "none") await assertFreeSpace(task.context, plan.outputBytes);
    await mkdir(outputDirectory, { recursive: true });
    return await prepareContent(plan, { ...task, outputDirectory });
  } catch (error) {
    await removeDirectory();
    throw error;
  }
}

function describeError(error: unknown): Download["error"] {
  const isFull =
    isDiskFull(error) ||
    (error instanceof HttpError && error.code === "disk_full") ||
    (error instanceof MediaProcessError && error.errorText.includes("No space left on device"));
  if (isFull) return { code: "server_disk_full", message: "The server's disk is full" };
  const message = error instanceof HttpError ? error.message : "The server couldn't convert this file";
  return { code: "conversion_failed", message };
}

/** A stream doesn't wait for a missing index, and encodes the video instead. A download waits, and can copy it. */
async function indexKeyframes(
  context: ServerContext,
  item: ItemRow,
  abortSignal: AbortSignal,
): Promise<void> {
  for (const file of await listPresentFiles(context.database, item.id)) {
    const needsIndex = file.streams?.video && (await getKeyframeTimes(context, file)).length === 0;
    if (needsIndex) await indexKeyframesJob.run(context, { fileId: file.id }, abortSignal);
  }
}

/** Stores the progress twice a second. Ends early once no download needs the preparation, or the disk is nearly full. */
async function runPreparation(
  context: ServerContext,
  { id, request }: PreparationRow,
  item: ItemRow,
  shutdownSignal: AbortSignal,
): Promise<PreparedContent> {
  const { database } = context;
  const cancellation = new AbortController();
  const abortSignal = cancellation.signal;
  const forwardShutdown = (): void => cancellation.abort(shutdownSignal.reason);
  let percent = 0;
  async function storeProgress(): Promise<void> {
    const isNeeded = exists(database.select().from(downloads).where(eq(downloads.preparationId, id)));
    const { rowCount } = await database
      .update(downloadPreparations)
      .set({ percent })
      .where(and(eq(downloadPreparations.id, id), isNeeded));
    if (rowCount === 0) cancellation.abort(new HttpError(410, "cancelled", "The download was cancelled"));
    await assertFreeSpace(context, 0).catch((error: unknown) => cancellation.abort(error));
  }
  shutdownSignal.throwIfAborted();
  // The preparation continues while PostgreSQL is unavailable.
  const timer = setInterval(() => void storeProgress().catch(() => undefined), PROGRESS_INTERVAL_MS);
  shutdownSignal.addEventListener("abort", forwardShutdown);
  try {
    await indexKeyframes(context, item, abortSignal);
    const reportFraction = (fraction: number): void =>
      void (percent = Math.min(99, Math.ceil(fraction * 100)));
    const plan = await planDownload(context, item, request);
    return await writePreparation(id, plan, { context, item, request, abortSignal, reportFraction });
  } catch (error) {
    abortSignal.throwIfAborted();
    throw error;
  } finally {
    clearInterval(timer);
    shutdownSignal.removeEventListener("abort", forwardShutdown);
  }
}

/** After a shutdown or a crash, it runs again from the start. */
export const prepareDownloadJob: Job<{ preparationId: string }> = {
  name: "prepare_download",
  isBackground: true,
  async run(context, { preparationId }, shutdownSignal) {
    const { database, logger } = context;
    const isWaiting = and(
      eq(downloadPreparations.id, preparationId),
      eq(downloadPreparations.status, "preparing"),
    );
    const [row] = await database
      .select({ preparation: downloadPreparations, item: items })
      .from(downloadPreparations)
      .innerJoin(items, eq(items.id, downloadPreparations.itemId))
      .where(isWaiting);
    if (!row) return;
    const outcome = await runPreparation(context, row.preparation, row.item, shutdownSignal).then(
      (content) => ({ status: "ready" as const, percent: 100, content }),
      (error: unknown) => {
        if (shutdownSignal.aborted || isDatabaseUnavailable(error)) throw error;
        if (!(error instanceof HttpError))
          logger.warn({ err: error, itemId: row.item.id }, "Can't prepare a download");
        return { status: "failed" as const, error: describeError(error) };
      },
    );
    const { rowCount } = await database.update(downloadPreparations).set(outcome).where(isWaiting);
    if (rowCount === 0)
      await rm(getPreparationDirectory(context, preparationId), { recursive: true, force: true });
  },
};
