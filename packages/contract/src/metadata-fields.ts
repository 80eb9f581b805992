import { z } from "zod";
import { textSchema } from "./common";

/** A `text` is one line, and a `list` holds such lines. */
export type MetadataField = { label: string; isRequired?: boolean } & (
  | { type: "text" | "paragraphs"; maximumLength: number }
  | { type: "integer"; minimum: number; maximum: number }
  | { type: "list"; maximumLength: number; maximumCount: number }
);

/**
 * The fields that every metadata layer may set, in the order of the edit form. Each has a column of its name in
 * the server's `items` table. An item, the edit request and a connected library's items all follow this table.
 */
export const METADATA_FIELDS = {
  title: { label: "Title", type: "text", maximumLength: 500, isRequired: true },
  year: { label: "Year", type: "integer", minimum: 1, maximum: 9999 },
  genres: { label: "Genres", type: "list", maximumLength: 100, maximumCount: 20 },
  overview: { label: "Overview", type: "paragraphs", maximumLength: 20_000 },
} as const satisfies Record<string, MetadataField>;

type Fields = typeof METADATA_FIELDS;
export type MetadataFieldName = keyof Fields;
export const METADATA_FIELD_NAMES = Object.keys(METADATA_FIELDS) as MetadataFieldName[];

interface ValuesByType {
  text: string;
  paragraphs: string;
  integer: number;
  list: string[];
}

/** The type of each field's value, when it is known. */
export type MetadataValues = { [Name in MetadataFieldName]: ValuesByType[Fields[Name]["type"]] };

/** As an item has them: an unknown list is empty, and any other unknown field is null. */
export type ItemMetadata = {
  [Name in MetadataFieldName]: Fields[Name] extends { isRequired: true } | { type: "list" }
    ? MetadataValues[Name]
    : MetadataValues[Name] | null;
};

/** What one layer says. A field that is absent or undefined is left to the lower layers. */
export type PartialMetadata = { [Name in MetadataFieldName]?: MetadataValues[Name] | null };

/** The shape of a zod object whose output is `Values`. */
export type MetadataShape<Values> = { [Name in keyof Values]: z.ZodType<Values[Name], Values[Name]> };

/** Creates an object with an entry for each field. The caller states its type, which the compiler can't derive. */
export function mapMetadataFields<Result extends Partial<Record<MetadataFieldName, unknown>>>(
  getValue: (field: MetadataField, name: MetadataFieldName) => unknown,
): Result {
  return Object.fromEntries(
    METADATA_FIELD_NAMES.map((name) => [name, getValue(METADATA_FIELDS[name], name)]),
  ) as Result;
}

export function pickMetadataFields<Source extends Partial<Record<MetadataFieldName, unknown>>>(
  source: Source,
): Pick<Source, MetadataFieldName> {
  return mapMetadataFields((_field, name) => source[name]);
}

function createItemValueSchema(field: MetadataField): z.ZodType {
  if (field.type === "list") return z.array(z.string());
  const schema = field.type === "integer" ? z.number() : z.string();
  return field.isRequired ? schema : schema.nullable();
}

export const itemMetadataShape = mapMetadataFields<MetadataShape<ItemMetadata>>(createItemValueSchema);

/** Accepts the values within the limits of `field`. Its messages appear in the edit form. */
export function createValueSchema(field: MetadataField): z.ZodType {
  const noun = field.label.toLowerCase();
  switch (field.type) {
    case "text":
    case "paragraphs": {
      const schema = textSchema.trim().max(field.maximumLength);
      return field.isRequired ? schema.min(1, `Enter a ${noun}`) : schema;
    }
    case "integer": {
      const message = `Enter a ${noun} from ${field.minimum} to ${field.maximum}`;
      return z.number().int().min(field.minimum, message).max(field.maximum, message);
    }
    case "list":
      return z.array(textSchema.trim().min(1).max(field.maximumLength)).max(field.maximumCount);
  }
}
