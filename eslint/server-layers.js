import { readdirSync } from "node:fs";

const SOURCE_DIRECTORY = "./apps/server/src";

/**
 * The directories and shared modules of SOURCE_DIRECTORY, highest first. Each imports only those after it.
 * A module directly in SOURCE_DIRECTORY that isn't listed belongs to the entry points, which no layer imports.
 */
const SERVER_LAYERS = [
  "browse",

  // Subjects
  "users",
  "backups",
  "item-edits",
  "downloads",
  "reading",
  "playback",
  "requests",
  "plugins",
  "scanner",
  "editions",
  "collections",
  "progress",
  "artwork",
  "system",

  "catalog",
  "accounts",

  // These know no subject.
  "http",
  "jobs",
  "context.ts",
  "database",
  "disk-cache.ts",
  "formats",
  "storage",
  "settings.ts",
  "startup-error.ts",
  "server-version.ts",
  "package-directory.ts",
  "utilities",
];

const unlistedDirectories = readdirSync(new URL(`../${SOURCE_DIRECTORY}`, import.meta.url), {
  withFileTypes: true,
})
  .filter((entry) => entry.isDirectory() && !SERVER_LAYERS.includes(entry.name))
  .map(({ name }) => name);
if (unlistedDirectories.length > 0) {
  throw new Error(`Add ${unlistedDirectories.join(", ")} to SERVER_LAYERS in eslint/server-layers.js`);
}

/** Zones for `import-x/no-restricted-paths`, which also checks type imports. */
export const SERVER_ZONES = SERVER_LAYERS.map((layer, index) => ({
  target: `${SOURCE_DIRECTORY}/${layer}`,
  from: SOURCE_DIRECTORY,
  except: SERVER_LAYERS.slice(index),
  message: `${layer} may import only the layers after it in eslint/server-layers.js.`,
}));
