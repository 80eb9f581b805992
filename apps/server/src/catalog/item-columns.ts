import type { ItemKind } from "@mantel/contract/items";
import {
  mapMetadataFields,
  type ItemMetadata,
  type MetadataFieldName,
} from "@mantel/contract/metadata-fields";
import { resolveMetadata } from "./precedence";
import type { ItemRow } from "./schema";
import { createTitleKeys, type TitleKeys } from "./sort-keys";

const BOOK_KINDS = new Set<ItemKind>(["audiobook", "ebook", "comic"]);

type LayeredItem = Pick<
  ItemRow,
  "kind" | "artist" | "author" | "seriesTitle" | "scannedMetadata" | "connectedMetadata" | "edits"
>;
type ResolvedColumns = TitleKeys & Pick<ItemRow, MetadataFieldName | "ownArtworkId">;

/** The columns that follow from an item's three stored layers. */
export function resolveItemColumns(item: LayeredItem): ResolvedColumns {
  const { kind, artist, author, seriesTitle } = item;
  const resolved = resolveMetadata({
    edits: item.edits,
    connected: item.connectedMetadata,
    sidecar: item.scannedMetadata,
  });
  const title = resolved.title ?? "Untitled";
  return {
    ...mapMetadataFields<ItemMetadata>(
      (field, name) => resolved[name] ?? (field.type === "list" ? [] : null),
    ),
    title,
    ownArtworkId: resolved.artworkId ?? null,
    ...createTitleKeys({
      title,
      artist,
      author: author === artist ? null : author,
      seriesTitle: BOOK_KINDS.has(kind) ? seriesTitle : null,
    }),
  };
}
