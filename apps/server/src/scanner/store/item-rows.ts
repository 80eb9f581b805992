import { pickMetadataFields } from "@mantel/contract/metadata-fields";
import { resolveItemColumns } from "../../catalog/item-columns";
import { resolveMetadata } from "../../catalog/precedence";
import type { ItemRow } from "../../catalog/schema";
import type { ItemNode } from "../identity/identify-items";

export type ScannedItemRow = Omit<
  ItemRow,
  | "addedAt"
  | "seriesId"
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

/** The columns that an item takes from its parent are set afterwards, by `inheritFromParents`. */
export function createItemRow(libraryId: string, node: ItemNode, artwork: ScannedArtwork): ScannedItemRow {
  const { draft, known } = node;
  const { kind, metadata } = draft;
  // If a file joins a visible item, the fields that it lacks keep their values from `known.scannedMetadata`.
  const isJoining = known !== undefined && !known.missing && !node.previousItems.has(known);
  const scannedMetadata = isJoining
    ? resolveMetadata({ sidecar: metadata, path: known.scannedMetadata })
    : metadata;
  const searchable = {
    kind,
    artist: metadata.artist ?? null,
    author: metadata.author ?? null,
    seriesTitle: metadata.seriesTitle ?? null,
    scannedMetadata: { ...pickMetadataFields(scannedMetadata), artworkId: artwork.artworkId },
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
    parentId: node.parent?.id ?? null,
    missing: false,
    successorId: null,
    orderKey: draft.orderKey ?? "",
    ...searchable,
    ...resolved,
    narrator: metadata.narrator ?? null,
    albumTitle: metadata.albumTitle ?? null,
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
    // An artist or a gallery keeps the `artworkId` of its first child until `summarizeChildren` runs.
    artworkId:
      resolved.ownArtworkId ?? (kind === "artist" || kind === "gallery" ? known?.artworkId : null) ?? null,
    ownBackdropId: artwork.backdropId ?? null,
    backdropId: artwork.backdropId ?? null,
  };
}
