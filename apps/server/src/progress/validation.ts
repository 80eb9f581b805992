import { parsePageIndex, type Position, type ProgressWrite } from "@mantel/contract/progress";
import { eq } from "drizzle-orm";
import { mediaFiles, type ItemRow } from "../catalog/schema";
import type { Database } from "../database/connection";
import { HttpError } from "../http/errors";

/** A player's duration differs slightly from the container's. */
const DURATION_TOLERANCE = 1.02;
const MAXIMUM_CLOCK_SKEW_MS = 5_000;

function createPositionError(message: string): HttpError {
  return new HttpError(400, "position_out_of_range", message);
}

/** Includes missing files, as a device may have played one before its mount went. */
async function getLongestDurationMs(database: Database, item: ItemRow): Promise<number> {
  const { startMs, durationMs, itemId } = mediaFiles;
  const files = await database.select({ startMs, durationMs }).from(mediaFiles).where(eq(itemId, item.id));
  return Math.max(item.durationMs ?? 0, ...files.map((file) => file.startMs + (file.durationMs ?? 0)));
}

/** Throws 400 for a time past the end of the item's longest version, or a page that it doesn't have. */
export async function assertPositionInItem(
  database: Database,
  item: ItemRow,
  { positionMs, locator }: Position,
): Promise<void> {
  if (positionMs !== null && item.durationMs && positionMs > item.durationMs) {
    const durationMs = await getLongestDurationMs(database, item);
    if (positionMs > durationMs * DURATION_TOLERANCE) {
      throw createPositionError(`positionMs ${positionMs} is past the item's duration of ${durationMs} ms`);
    }
  }
  if (item.format !== "epub" && item.pageCount && (parsePageIndex(locator) ?? 0) >= item.pageCount) {
    throw createPositionError(`locator ${locator} is past the item's last page index, ${item.pageCount - 1}`);
  }
}

/** Without `sessionId`, the start comes from the client's clock, and a future one would win every conflict. */
export function assertSessionStartNotInFuture({ sessionId, clientSessionStartedAt }: ProgressWrite): void {
  if (sessionId === undefined && Date.parse(clientSessionStartedAt) > Date.now() + MAXIMUM_CLOCK_SKEW_MS) {
    const message = `clientSessionStartedAt ${clientSessionStartedAt} is in the future`;
    throw new HttpError(400, "session_start_in_future", message);
  }
}
