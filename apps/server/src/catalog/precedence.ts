import { METADATA_FIELDS, type MetadataField } from "@mantel/contract/metadata-fields";
import { collapseWhitespace, type Metadata } from "../formats/metadata";

/** Highest first. */
const LAYER_NAMES = ["edits", "connected", "sidecar", "embedded", "path"] as const;
const FIELDS_BY_NAME: Partial<Record<string, MetadataField>> = METADATA_FIELDS;
/** For a text that only the scanner sets, such as `artist`. */
const DEFAULT_MAXIMUM_LENGTH = 500;

type MetadataLayer = { [Name in keyof Metadata]?: Metadata[Name] | null };
export type MetadataLayers = Partial<Record<(typeof LAYER_NAMES)[number], MetadataLayer | null>>;

/** Truncates `value` to the limits of `field`. Returns undefined for a blank text or an empty list. */
function normalizeValue(field: MetadataField | undefined, value: unknown): unknown {
  if (field?.type === "list" && Array.isArray(value)) {
    const entries = (value as string[]).slice(0, field.maximumCount);
    return entries.length > 0
      ? entries.map((entry) => entry.slice(0, field.maximumLength).normalize())
      : undefined;
  }
  if (typeof value !== "string") return value;
  const text = value.replaceAll("\0", " ").normalize();
  const maximumLength = field && "maximumLength" in field ? field.maximumLength : DEFAULT_MAXIMUM_LENGTH;
  return (
    (field?.type === "paragraphs" ? text.trim() : collapseWhitespace(text)).slice(0, maximumLength) ||
    undefined
  );
}

/**
 * Takes each field from the highest layer that has it. In `edits`, null clears a field that isn't required, and
 * so hides the lower layers' values. In any other layer, null means unknown.
 */
export function resolveMetadata(layers: MetadataLayers): Metadata {
  const resolved: Record<string, unknown> = {};
  for (const layerName of LAYER_NAMES.toReversed()) {
    for (const [name, rawValue] of Object.entries(layers[layerName] ?? {})) {
      const field = FIELDS_BY_NAME[name];
      const value = normalizeValue(field, rawValue);
      if (value !== null && value !== undefined) resolved[name] = value;
      else if (layerName === "edits" && rawValue !== undefined && !field?.isRequired)
        resolved[name] = undefined;
    }
  }
  return resolved;
}
