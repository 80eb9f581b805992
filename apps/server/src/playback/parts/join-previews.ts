import type { OverlayOptions } from "sharp";
import { sumDurationsMs, type VersionFiles } from "../../catalog/media-files";
import type { MediaFileRow } from "../../catalog/schema";
import type { DiskCache } from "../../disk-cache";
import { openImage } from "../../formats/image";
import { createNotFoundError } from "../../http/errors";
import { groupBy } from "../../utilities/group-by";
import {
  COLUMN_COUNT,
  getSheetPath,
  getThumbnailSize,
  INTERVAL_SECONDS,
  ROW_COUNT,
} from "../seek-previews/seek-previews";

const INTERVAL_MS = INTERVAL_SECONDS * 1000;
const CELL_COUNT = COLUMN_COUNT * ROW_COUNT;

/** The part at `timeMs` of the timeline, and the index of its thumbnail that is nearest to that time. */
function findThumbnail(files: VersionFiles, timeMs: number): { file: MediaFileRow; index: number } {
  const file = files.findLast(({ startMs }) => startMs <= timeMs) ?? files[0];
  // A container may outlast its last frame by a little, and that time has no thumbnail.
  const lastIndex = Math.max(0, Math.floor(((file.durationMs ?? 0) - 1000) / INTERVAL_MS));
  return { file, index: Math.min(lastIndex, Math.round((timeMs - file.startMs) / INTERVAL_MS)) };
}

function getCellPosition(index: number, width: number, height: number): { left: number; top: number } {
  return {
    left: (index % COLUMN_COUNT) * width,
    top: (Math.floor(index / COLUMN_COUNT) % ROW_COUNT) * height,
  };
}

/** A JPEG sheet of the timeline of `files`, cut from the sheets of its parts. Throws 404 until those exist. */
export async function createTimelineSheet(
  cache: DiskCache,
  files: VersionFiles,
  sheetIndex: number,
): Promise<Buffer> {
  const video = files[0].streams?.video;
  const cells = Array.from({ length: CELL_COUNT }, (_, cellIndex) => sheetIndex * CELL_COUNT + cellIndex)
    .filter((timelineIndex) => timelineIndex * INTERVAL_MS <= sumDurationsMs(files))
    .map((timelineIndex) => ({ timelineIndex, ...findThumbnail(files, timelineIndex * INTERVAL_MS) }));
  if (!video || cells.length === 0) throw createNotFoundError("file");

  const { width, height } = getThumbnailSize(video);
  const raw = { width: width * COLUMN_COUNT, height: height * ROW_COUNT, channels: 3 } as const;
  const overlays: OverlayOptions[] = [];
  const cellsBySheet = groupBy(cells, ({ file, index }) =>
    getSheetPath(cache, file, Math.floor(index / CELL_COUNT)),
  );
  for (const [sheetPath, sheetCells] of cellsBySheet) {
    const jpeg = await cache.readFile(sheetPath);
    if (!jpeg) throw createNotFoundError("file");
    const pixels = await (
      await openImage(jpeg)
    )
      .resize(raw.width, raw.height, { fit: "fill" })
      .raw()
      .toBuffer();
    for (const { index, timelineIndex } of sheetCells) {
      const region = { ...getCellPosition(index, width, height), width, height };
      const input = await (await openImage(pixels, { raw })).extract(region).raw().toBuffer();
      overlays.push({
        input,
        raw: { ...raw, width, height },
        ...getCellPosition(timelineIndex, width, height),
      });
    }
  }
  const sheet = await openImage(Buffer.alloc(raw.width * raw.height * raw.channels), { raw });
  return sheet.composite(overlays).jpeg({ quality: 70 }).toBuffer();
}
