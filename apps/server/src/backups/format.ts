import { z } from "zod";

// A backup is a ZIP file: manifest.json, tables/NAME.copy in the text format of PostgreSQL's COPY, and
// files/PATH for what the data directory holds that can't be rebuilt.

export const MANIFEST_ENTRY_NAME = "manifest.json";
export const FILE_ENTRY_PREFIX = "files/";
export const BACKED_UP_DIRECTORIES = ["artwork", "plugins"];

export const manifestSchema = z.object({
  /** From `readSchemaVersion`. */
  schemaVersion: z.number(),
  tableNames: z.array(z.string()),
});
export type Manifest = z.infer<typeof manifestSchema>;

export function getTableEntryName(tableName: string): string {
  return `tables/${tableName}.copy`;
}
