import { stat } from "node:fs/promises";
import { sql } from "drizzle-orm";
import { artwork, type Artwork } from "../../catalog/artwork-schema";
import type { ArtworkSource } from "../../catalog/artwork-source";
import { lockCatalog } from "../../catalog/catalog-lock";
import { summarizeChildren } from "../../catalog/derived-fields";
import { markLibraryChanged } from "../../catalog/libraries";
import { chapters, items, mediaFiles } from "../../catalog/schema";
import type { Database } from "../../database/connection";
import { createDigest } from "../../utilities/digest";
import type { Work } from "../works";
import { createFileRow, matchFiles, type ScannedFile } from "./files";
import { identifyItems, isSharedKind, type ItemNode } from "./identity";
import { createItemRow, type ScannedItemRow } from "./item-rows";
import { isAnyOf } from "./lookups";
import { upsertRows } from "./upsert";

/** Counting a larger parent's children in every batch would be quadratic, so it waits for the scan's end. */
const MAXIMUM_SUMMARIZED_CHILD_COUNT = 1000;
const MAXIMUM_CHAPTER_TITLE_LENGTH = 500;

/** The previous artwork that this batch didn't see but whose file is unchanged, as in another directory of an album. */
async function findRetainedArtwork(
  database: Database,
  nodes: ItemNode[],
): Promise<Set<string | null | undefined>> {
  const artworkIds = nodes
    .filter(({ draft }) => isSharedKind(draft.kind))
    .flatMap(({ draft, known }) => [
      draft.artwork ? null : known?.scannedMetadata.artworkId,
      draft.backdrop ? null : known?.ownBackdropId,
    ]);
  const retainedIds = new Set<string>();
  if (!artworkIds.some(Boolean)) return retainedIds;
  for (const { id, source } of await database.select().from(artwork).where(isAnyOf(artwork.id, artworkIds))) {
    const stats = await stat(source.path).catch(() => undefined);
    if (stats?.size === source.sizeBytes && Math.trunc(stats.mtimeMs) === source.modifiedAtMs)
      retainedIds.add(id);
  }
  return retainedIds;
}

async function storeItems(database: Database, libraryId: string, nodes: ItemNode[]): Promise<void> {
  const retainedIds = await findRetainedArtwork(database, nodes);
  const artworkRows = new Map<string, Artwork>();

  function chooseArtworkId(
    source: ArtworkSource | undefined,
    previousId: string | null | undefined,
  ): string | undefined {
    if (!source) return previousId && retainedIds.has(previousId) ? previousId : undefined;
    const id = createDigest(JSON.stringify(source));
    artworkRows.set(id, { id, source });
    return id;
  }

  const itemRows = new Map<ItemNode | undefined, ScannedItemRow>();
  for (const node of nodes) {
    const artworkId = chooseArtworkId(node.draft.artwork, node.known?.scannedMetadata.artworkId);
    const backdropId = chooseArtworkId(node.draft.backdrop, node.known?.ownBackdropId);
    itemRows.set(node, createItemRow(libraryId, node, { artworkId, backdropId }, itemRows.get(node.parent)));
  }
  await upsertRows(database, artwork, [...artworkRows.values()], "ignore");
  await upsertRows(database, items, [...itemRows.values()]);
}

async function storeChapters(database: Database, leaves: ItemNode[]): Promise<void> {
  await database.delete(chapters).where(
    isAnyOf(
      chapters.itemId,
      leaves.map(({ known }) => known?.id),
    ),
  );
  const rows = leaves.flatMap(({ id: itemId, works }) =>
    (works[0]?.chapters ?? []).map(({ title, depth = 0, startMs = null, textLocator = null }, index) => ({
      title: title.trim().slice(0, MAXIMUM_CHAPTER_TITLE_LENGTH) || `Chapter ${index + 1}`,
      ...{ itemId, index, depth, startMs, textLocator },
    })),
  );
  await upsertRows(database, chapters, rows, "ignore");
}

/** Writes one batch. `files` lists all of its files, including the unreadable ones that no work has. */
export async function storeWorks(
  transaction: Database,
  libraryId: string,
  works: Work[],
  files: ScannedFile[],
): Promise<{ movedFileCount: number }> {
  await lockCatalog(transaction);
  await markLibraryChanged(transaction, libraryId);
  const knownFiles = await matchFiles(transaction, libraryId, files);
  const nodes = await identifyItems(transaction, libraryId, works, knownFiles);
  await storeItems(transaction, libraryId, nodes);

  const leaves = nodes.filter((node) => node.works.length > 0);
  await storeChapters(transaction, leaves);
  const drafts = new Map(
    leaves.flatMap((node) =>
      node.works.flatMap((work) => work.files.map((file) => [file.entry.path, { ...file, itemId: node.id }])),
    ),
  );
  const fileRows = files.map((file) =>
    createFileRow(libraryId, file, knownFiles.get(file.entry.path), drafts.get(file.entry.path)),
  );
  await upsertRows(transaction, mediaFiles, fileRows);

  const parentIds = nodes
    .filter(
      (node) => node.works.length === 0 && (node.known?.childCount ?? 0) < MAXIMUM_SUMMARIZED_CHILD_COUNT,
    )
    .map(({ id }) => id);
  if (parentIds.length > 0)
    await summarizeChildren(transaction, sql`item.id = any(${sql.param(parentIds)}::uuid[])`);
  return { movedFileCount: [...knownFiles.values()].filter(({ hasMoved }) => hasMoved).length };
}
