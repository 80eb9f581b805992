import { sql, type SQL } from "drizzle-orm";
import { artwork, type Artwork } from "../../catalog/artwork-schema";
import type { ArtworkSource } from "../../catalog/artwork-source";
import { inheritFromParents, summarizeChildren } from "../../catalog/derived-fields";
import type { LibraryRow } from "../../catalog/library-schema";
import { chapters, items, mediaFiles } from "../../catalog/schema";
import { addSplitItemsToCollections } from "../../collections/split-entries";
import type { Database } from "../../database/connection";
import { relocatePositions } from "../../progress/relocate-positions";
import { stat } from "../../storage/media-file-system";
import { createDigest } from "../../utilities/digest";
import { isSharedKind } from "../identity/claim-items";
import { identifyItems, type ItemNode } from "../identity/identify-items";
import { moveProgressWithFiles } from "../identity/move-progress";
import { separateNamesakes } from "../identity/namesakes";
import { findSplitItems } from "../identity/split-items";
import { nameSuccessors } from "../identity/successors";
import type { Work } from "../works";
import { createFileRow, type KnownFile, type ScannedFile } from "./files";
import { createItemRow } from "./item-rows";
import { isAnyOf } from "./lookups";
import { upsertRows } from "./upsert";

/** Counting a larger parent's children in every batch would be quadratic, so `updateCatalog` counts them. */
const MAXIMUM_SUMMARIZED_CHILD_COUNT = 1000;
const MAXIMUM_CHAPTER_TITLE_LENGTH = 500;

/** The IDs of artwork that `nodes` had and whose file is unchanged, although it lies outside this batch's directories. */
async function findRetainedArtwork(
  database: Database,
  nodes: ItemNode[],
): Promise<Set<string | null | undefined>> {
  // An album no longer keeps a picture that has become the artwork of one of its tracks.
  const tracks = nodes.filter(({ draft }) => draft.kind === "track" && draft.artwork);
  const trackArtworkIds = new Set(tracks.map(({ draft }) => createDigest(JSON.stringify(draft.artwork))));
  const artworkIds = nodes
    .filter(({ draft }) => isSharedKind(draft.kind))
    .flatMap(({ draft, known }) => [
      draft.artwork ? null : known?.scannedMetadata.artworkId,
      draft.backdrop ? null : known?.ownBackdropId,
    ])
    .filter((id) => id && !trackArtworkIds.has(id));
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

  const itemRows = nodes.map((node) =>
    createItemRow(libraryId, node, {
      artworkId: chooseArtworkId(node.draft.artwork, node.known?.scannedMetadata.artworkId),
      backdropId: chooseArtworkId(node.draft.backdrop, node.known?.ownBackdropId),
    }),
  );
  await upsertRows(database, artwork, [...artworkRows.values()], "ignore");
  await upsertRows(database, items, itemRows);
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

function createScope(nodes: ItemNode[]): SQL {
  return sql`item.id = any(${sql.param(nodes.map(({ id }) => id))}::uuid[])`;
}

/** Makes a batch's items browsable before the scan's end, when `updateCatalog` derives the whole library. */
async function deriveFromRelatives(database: Database, nodes: ItemNode[]): Promise<void> {
  const parents = nodes.filter(
    ({ works, known }) => works.length === 0 && (known?.childCount ?? 0) < MAXIMUM_SUMMARIZED_CHILD_COUNT,
  );
  if (parents.length > 0) await summarizeChildren(database, createScope(parents));
  const children = nodes.filter(({ parent }) => parent);
  if (children.length > 0) await inheritFromParents(database, createScope(children));
}

/** Writes one batch, under `lockCatalog`. `files` also lists the unreadable files, which no work has. */
export async function storeWorks(
  transaction: Database,
  library: LibraryRow,
  works: Work[],
  files: ScannedFile[],
  knownFiles: Map<string, KnownFile>,
): Promise<void> {
  const distinctWorks = await separateNamesakes(transaction, library.id, works, knownFiles);
  const { nodes, abandonedItems } = await identifyItems(
    transaction,
    library,
    distinctWorks,
    files,
    knownFiles,
  );
  await storeItems(transaction, library.id, nodes);
  await nameSuccessors(transaction, abandonedItems);
  await addSplitItemsToCollections(transaction, findSplitItems(nodes, knownFiles));

  const leaves = nodes.filter((node) => node.works.length > 0);
  await storeChapters(transaction, leaves);
  const drafts = new Map(
    leaves.flatMap((node) =>
      node.works.flatMap((work) =>
        work.files.map((file) => [
          file.entry.path,
          { ...file, itemId: node.id, providerIds: work.providerIds },
        ]),
      ),
    ),
  );
  const fileRows = files.map((file) =>
    createFileRow(library.id, file, knownFiles.get(file.entry.path), drafts.get(file.entry.path)),
  );
  await moveProgressWithFiles(transaction, fileRows, knownFiles);
  await upsertRows(transaction, mediaFiles, fileRows);
  await relocatePositions(
    transaction,
    leaves.flatMap(({ known }) => known ?? []),
  );

  await deriveFromRelatives(transaction, nodes);
}
