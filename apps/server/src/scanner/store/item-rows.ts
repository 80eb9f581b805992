import type { ItemKind } from "@mantel/contract/items";
import { resolveItemColumns } from "../../catalog/item-columns";
import { resolveMetadata } from "../../catalog/precedence";
import type { ItemRow } from "../../catalog/schema";
import type { ItemNode } from "./identity";

export type ScannedItemRow = Omit<
  ItemRow,
  | "addedAt"
  | "childCount"
  | "thumbhash"
  | "tint"
  | "linkedEditionId"
  | "linkMode"
  | "edits"
  | "connectedMetadata"
>;

export interface ScannedArtwork {
  artworkId: string | undefined;
  backdropId: string | undefined;
}

/** The parent's values as `updateDerivedFields` passes them down, so that a new row needn't be written twice. */
function getInheritedColumns(kind: ItemKind, parent: ScannedItemRow | undefined): Partial<ScannedItemRow> {
  if (!parent) return {};
  const { id, title, artworkId, backdropId, seriesId, seriesTitle } = parent;
  if (kind === "track") return { artworkId, albumTitle: title };
  if (kind === "season") return { artworkId, backdropId, seriesId: id, seriesTitle: title };
  return kind === "episode" ? { backdropId, seriesId, seriesTitle } : {};
}

export function createItemRow(
  libraryId: string,
  node: ItemNode,
  artwork: ScannedArtwork,
  parent: ScannedItemRow | undefined,
): ScannedItemRow {
  const { draft, known } = node;
  const { kind, metadata } = draft;
  const inherited = getInheritedColumns(kind, parent);
  // A file that joins a visible item adds to what the item's other files have said.
  const isJoining = known !== undefined && !known.missing && !node.previousItems.has(known);
  const { title, year, overview, genres } = isJoining
    ? resolveMetadata({ sidecar: metadata, path: known.scannedMetadata })
    : metadata;
  const searchable = {
    kind,
    artist: metadata.artist ?? null,
    author: metadata.author ?? null,
    seriesTitle: inherited.seriesTitle ?? metadata.seriesTitle ?? null,
    scannedMetadata: { title, year, overview, genres, artworkId: artwork.artworkId },
  };
  const resolved = resolveItemColumns({
    ...searchable,
    edits: known?.edits ?? null,
    connectedMetadata: known?.connectedMetadata ?? null,
  });
  return {
    id: node.id,
    libraryId,
    naturalKey: draft.naturalKey,
    format: draft.format ?? null,
    parentId: parent?.id ?? null,
    seriesId: inherited.seriesId ?? null,
    missing: false,
    orderKey: draft.orderKey ?? "",
    ...searchable,
    ...resolved,
    narrator: metadata.narrator ?? null,
    albumTitle: inherited.albumTitle ?? metadata.albumTitle ?? null,
    seasonNumber: metadata.seasonNumber ?? null,
    episodeNumber: metadata.episodeNumber ?? null,
    lastEpisodeNumber: metadata.lastEpisodeNumber ?? null,
    discNumber: metadata.discNumber ?? null,
    trackNumber: metadata.trackNumber ?? null,
    volumeNumber: metadata.volumeNumber ?? null,
    issueNumber: metadata.issueNumber ?? null,
    readingDirection: metadata.readingDirection ?? null,
    width: draft.width ?? null,
    height: draft.height ?? null,
    capturedAt: draft.capturedAt ?? null,
    durationMs: draft.durationMs ?? null,
    pageCount: draft.pageCount ?? null,
    // An artist or a gallery keeps what it took from a child until that is derived again.
    artworkId:
      resolved.ownArtworkId ??
      inherited.artworkId ??
      (kind === "artist" || kind === "gallery" ? known?.artworkId : null) ??
      null,
    ownBackdropId: artwork.backdropId ?? null,
    backdropId: artwork.backdropId ?? inherited.backdropId ?? null,
  };
}
