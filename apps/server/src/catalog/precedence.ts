import { collapseWhitespace, type Metadata } from "../formats/metadata";

/** Highest first. */
const LAYER_NAMES = ["edits", "connected", "sidecar", "embedded", "path"] as const;
const MAXIMUM_NAME_LENGTH = 500;
const MAXIMUM_OVERVIEW_LENGTH = 20_000;
const MAXIMUM_GENRE_COUNT = 20;
const MAXIMUM_GENRE_LENGTH = 100;

type MetadataLayer = { [Field in keyof Metadata]?: Metadata[Field] | null };
export type MetadataLayers = Partial<Record<(typeof LAYER_NAMES)[number], MetadataLayer | null>>;

/** Gives undefined for a blank value. */
function normalizeValue(field: string, value: unknown): unknown {
  if (Array.isArray(value)) {
    const genres = (value as string[]).slice(0, MAXIMUM_GENRE_COUNT);
    return genres.length > 0
      ? genres.map((genre) => genre.slice(0, MAXIMUM_GENRE_LENGTH).normalize())
      : undefined;
  }
  if (typeof value !== "string") return value;
  const text = value.replaceAll("\0", " ").normalize();
  if (field === "overview") return text.trim().slice(0, MAXIMUM_OVERVIEW_LENGTH) || undefined;
  return collapseWhitespace(text).slice(0, MAXIMUM_NAME_LENGTH) || undefined;
}

/**
 * Takes each field from the highest layer that has it. An administrator clears a field with null, which
 * hides the lower layers' values; in any other layer, null means unknown.
 */
export function resolveMetadata(layers: MetadataLayers): Metadata {
  const resolved: Record<string, unknown> = {};
  for (const layerName of LAYER_NAMES.toReversed()) {
    for (const [field, rawValue] of Object.entries(layers[layerName] ?? {})) {
      const value = normalizeValue(field, rawValue);
      if (value !== null && value !== undefined) resolved[field] = value;
      else if (layerName === "edits" && rawValue !== undefined && field !== "title")
        resolved[field] = undefined;
    }
  }
  return resolved;
}
