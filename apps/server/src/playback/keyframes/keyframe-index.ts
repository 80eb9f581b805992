import { and, eq } from "drizzle-orm";
import { getFileRevision } from "../../catalog/file-revision";
import { getAbsolutePath } from "../../catalog/media-files";
import type { MediaFileRow } from "../../catalog/schema";
import type { ServerContext } from "../../context";
import type { Database } from "../../database/connection";
import { isRecordingContainer } from "../../formats/recordings/stretches";
import { enqueueJob, JOB_PRIORITY, type Job } from "../../jobs/job";
import { VolumeTimeoutError } from "../../storage/volume";
import { findActiveFile, runWhileNeeded } from "../background-reads";
import { keyframeIndexes } from "../schema";
import { readMatroskaKeyframes } from "./matroska";
import { readMp4Keyframes } from "./mp4";
import { scanKeyframes } from "./packet-scan";

const CONTAINER_INDEX_READERS: Record<string, (filePath: string) => Promise<number[]>> = {
  mkv: readMatroskaKeyframes,
  webm: readMatroskaKeyframes,
  mp4: readMp4Keyframes,
  mov: readMp4Keyframes,
};

/** A recording's index also depends on its stretches. Without the suffix, it wasn't checked for format changes. */
function getIndexRevision(file: MediaFileRow): string {
  if (!isRecordingContainer(file.container ?? "")) return getFileRevision(file);
  return `${getFileRevision(file)}-${file.streams?.video?.stretchList?.stretches.length ?? 0}`;
}

async function saveKeyframes(
  database: Database,
  file: MediaFileRow,
  exactTimesMs: number[],
): Promise<number[]> {
  const timesMs = exactTimesMs.map(Math.round).sort((left, right) => left - right);
  const values = { fileRevision: getIndexRevision(file), timesMs };
  await database
    .insert(keyframeIndexes)
    .values({ fileId: file.id, ...values })
    .onConflictDoUpdate({ target: keyframeIndexes.fileId, set: values });
  return timesMs;
}

export const indexKeyframesJob: Job<{ fileId: string }> = {
  name: "index_keyframes",
  isBackground: true,
  async run({ database }, { fileId }, abortSignal) {
    const file = await findActiveFile(database, fileId);
    const video = file?.streams?.video;
    if (!file || !video) return;
    const timesMs = await runWhileNeeded(database, { fileId, abortSignal }, (signal) =>
      scanKeyframes(getAbsolutePath(file), video, isRecordingContainer(file.container ?? ""), signal),
    );
    await saveKeyframes(database, file, timesMs);
  },
};

/** Keyframe times on the container's timeline. Empty while a file without an index waits for its job. */
export async function getKeyframeTimes(
  { database, logger }: ServerContext,
  file: MediaFileRow,
): Promise<number[]> {
  const [stored] = await database
    .select()
    .from(keyframeIndexes)
    .where(
      and(eq(keyframeIndexes.fileId, file.id), eq(keyframeIndexes.fileRevision, getIndexRevision(file))),
    );
  if (stored) return stored.timesMs;

  const timesMs = await CONTAINER_INDEX_READERS[file.container ?? ""]?.(getAbsolutePath(file)).catch(
    (error: unknown) => {
      if (error instanceof VolumeTimeoutError) throw error;
      logger.warn(
        { err: error, fileId: file.id },
        "The container's index is unreadable; scanning its packets instead",
      );
    },
  );
  if (timesMs?.length) return saveKeyframes(database, file, timesMs);

  const options = {
    jobKey: `keyframes:${file.id}`,
    queueName: "keyframes",
    priority: JOB_PRIORITY.low,
    maxAttempts: 2,
  };
  await enqueueJob(database, indexKeyframesJob, { fileId: file.id }, options);
  return [];
}
