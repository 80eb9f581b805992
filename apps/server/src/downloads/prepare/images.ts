import { and, eq, isNotNull } from "drizzle-orm";
import { getRendition } from "../../artwork/renditions";
import { artwork } from "../../catalog/artwork-schema";
import { items, type ItemRow } from "../../catalog/schema";
import { HttpError } from "../../http/errors";
import { stat } from "../../storage/media-file-system";
import type { PreparedContent, PreparedFile } from "../schema";
import { writeOutputBytes, type PreparationTask } from "./task";

const WIDTHS = { artwork: 800, backdrop: 1280, media: 2560 };

/** Empty for a damaged image, which shows a placeholder with the server too. */
async function prepareImage(
  task: PreparationTask,
  role: keyof typeof WIDTHS,
  itemId: string,
  artworkId: string,
): Promise<PreparedFile[]> {
  const { context, abortSignal } = task;
  const [row] = await context.database.select().from(artwork).where(eq(artwork.id, artworkId));
  if (!row) return [];
  const rendition = await getRendition(context, row, WIDTHS[role], abortSignal).catch(
    async (error: unknown) => {
      abortSignal.throwIfAborted();
      // A photo whose disk is absent isn't damaged, and its gallery would be incomplete.
      if (role === "media") await stat(row.source.path);
      context.logger.warn({ err: error, path: row.source.path }, "Can't decode an image of a download");
    },
  );
  if (!rendition) return [];
  const { bytes, contentType } = rendition;
  const extension = contentType === "image/webp" ? "webp" : "jpg";
  return [{ role, itemId, contentType, ...(await writeOutputBytes(task, bytes, extension)) }];
}

async function listLineage({ context, item }: PreparationTask): Promise<ItemRow[]> {
  const lineage = [item];
  for (let { parentId } = item; parentId; parentId = lineage.at(-1)?.parentId ?? null) {
    const [parent] = await context.database.select().from(items).where(eq(items.id, parentId));
    if (!parent) break;
    lineage.push(parent);
  }
  return lineage;
}

/** The artwork and the backdrop of the item and of each of its parents. */
export async function prepareArtwork(task: PreparationTask): Promise<PreparedFile[]> {
  const files: PreparedFile[] = [];
  for (const { id, artworkId, backdropId } of await listLineage(task)) {
    if (artworkId) files.push(...(await prepareImage(task, "artwork", id, artworkId)));
    if (backdropId) files.push(...(await prepareImage(task, "backdrop", id, backdropId)));
  }
  return files;
}

/** The gallery's own photos, as its viewer shows them: upright, and without their location. */
export async function prepareGallery(task: PreparationTask): Promise<PreparedContent> {
  const photos = await task.context.database
    .select({ id: items.id, artworkId: items.artworkId })
    .from(items)
    .where(
      and(
        eq(items.parentId, task.item.id),
        eq(items.kind, "image"),
        eq(items.missing, false),
        isNotNull(items.artworkId),
      ),
    )
    .orderBy(items.orderKey, items.sortTitle, items.id);
  const files: PreparedFile[] = [];
  for (const [index, { id, artworkId }] of photos.entries()) {
    files.push(...(await prepareImage(task, "media", id, artworkId ?? "")));
    task.reportFraction((index + 1) / photos.length);
  }
  if (files.length === 0) throw new HttpError(422, "unreadable_file", "This gallery has no readable photo");
  return { files, playback: null, reading: null };
}
