import { opendir, stat, statfs } from "node:fs/promises";
import path from "node:path";
import type { StorageUse } from "@mantel/contract/management";
import { sql } from "drizzle-orm";
import type { ServerContext } from "../context";

const DATA_DIRECTORIES = [
  { name: "Caches", relativePath: "cache" },
  { name: "Backups", relativePath: "backups" },
  { name: "Uploaded artwork", relativePath: "artwork" },
];

/** A cache file can vanish while this runs, and an unused directory doesn't exist. */
async function measureSize(entryPath: string): Promise<number> {
  const stats = await stat(entryPath).catch(() => undefined);
  if (!stats?.isDirectory()) return stats?.size ?? 0;
  let sizeBytes = 0;
  for await (const { name } of await opendir(entryPath).catch(() => []))
    sizeBytes += await measureSize(path.join(entryPath, name));
  return sizeBytes;
}

export async function measureStorage({ database, settings }: ServerContext): Promise<StorageUse> {
  const { rows } = await database.execute<{ size: string }>(
    sql`select pg_database_size(current_database()) as size`,
  );
  const directories = await Promise.all(
    DATA_DIRECTORIES.map(async ({ name, relativePath }) => ({
      name,
      sizeBytes: await measureSize(path.join(settings.dataDirectory, relativePath)),
    })),
  );
  const { bavail, blocks, bsize } = await statfs(settings.dataDirectory);
  return {
    storage: [...directories, { name: "Database", sizeBytes: Number(rows[0]?.size) }],
    disk: { freeBytes: bavail * bsize, totalBytes: blocks * bsize },
  };
}
