import { and, not, sql } from "drizzle-orm";
import type { Sharp } from "sharp";
import { rgbaToThumbHash } from "thumbhash";
import { artwork } from "../catalog/artwork-schema";
import { lockCatalog } from "../catalog/catalog-lock";
import { copyArtworkColors } from "../catalog/derived-fields";
import type { Database } from "../database/connection";
import { enqueueJob, JOB_PRIORITY, type Job } from "../jobs/job";
import { VolumeTimeoutError } from "../storage/volume";
import { listUnresponsiveVolumes } from "../storage/volumes";
import { processArtwork } from "./decode";
import { calculateTint } from "./tint";

/** A ThumbHash keeps at most 7 by 7 frequencies, so more pixels only cost time. */
const SAMPLE_SIZE = 32;
const BATCH_SIZE = 100;
/** After this long, a job saves its results and queues the next one, so that other jobs run in between. */
const BATCH_DURATION_MS = 2000;
const UNRESPONSIVE_RETRY_DELAY_MS = 60_000;

async function analyzeImage(image: Sharp): Promise<{ thumbhash: string; tint: string }> {
  const { data, info } = await image
    .resize(SAMPLE_SIZE, SAMPLE_SIZE, { fit: "inside" })
    .toColorspace("srgb")
    .ensureAlpha()
    .raw({ depth: "uchar" })
    .toBuffer({ resolveWithObject: true });
  const thumbhash = Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString("base64");
  // A hero fades from the artwork's lower half into the tint.
  const lowerHalf = data.subarray(Math.floor(info.height / 2) * info.width * info.channels);
  return { thumbhash, tint: calculateTint(lowerHalf) };
}

export const analyzeArtworkJob: Job<void> = {
  name: "analyze_artwork",
  formerName: "analyze-artwork",
  async run(context, _payload, abortSignal) {
    const { database, logger } = context;
    const skippedPrefixes = listUnresponsiveVolumes().map(({ directory }) => `${directory}/`);
    const isSkipped = sql`${artwork.source} ->> 'path' ^@ any(${sql.param(skippedPrefixes)}::text[])`;
    const rows = await database
      .select()
      .from(artwork)
      .where(and(not(artwork.analyzed), sql`not (${isSkipped})`))
      .limit(BATCH_SIZE);
    if (rows.length === 0) {
      if (skippedPrefixes.length > 0) await queueArtworkAnalysis(database, UNRESPONSIVE_RETRY_DELAY_MS);
      return;
    }

    const deadline = Date.now() + BATCH_DURATION_MS;
    const results: { id: string }[] = [];
    for (const row of rows) {
      if (abortSignal.aborted || Date.now() > deadline) break;
      try {
        results.push({
          id: row.id,
          ...(await processArtwork(context, row, { abortSignal, encode: analyzeImage })),
        });
      } catch (error) {
        // Neither says anything about the image, so a later job analyzes it.
        if (abortSignal.aborted || error instanceof VolumeTimeoutError) break;
        logger.warn({ path: row.source.path }, `Can't decode artwork: ${(error as Error).message}`);
        results.push({ id: row.id });
      }
    }
    await database.transaction(async (transaction) => {
      await lockCatalog(transaction);
      await transaction.execute(sql`
        update artwork set analyzed = true, thumbhash = result.thumbhash, tint = result.tint
        from json_to_recordset(${JSON.stringify(results)}::json) as result(id text, thumbhash text, tint text)
        where artwork.id = result.id`);
      const artworkIds = sql.param(results.map(({ id }) => id));
      await copyArtworkColors(
        transaction,
        sql`coalesce(item.artwork_id, item.backdrop_id) = any(${artworkIds}::text[])`,
      );
      await queueArtworkAnalysis(transaction);
    });
  },
};

export function queueArtworkAnalysis(database: Database, delayMs = 0): Promise<void> {
  const { name } = analyzeArtworkJob;
  return enqueueJob(database, analyzeArtworkJob, undefined, {
    jobKey: name,
    queueName: name,
    priority: JOB_PRIORITY.low,
    runAt: delayMs > 0 ? new Date(Date.now() + delayMs) : undefined,
  });
}
