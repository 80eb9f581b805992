import { createWriteStream, existsSync } from "node:fs";
import { readdir } from "node:fs/promises";
import path from "node:path";
import type { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import pg from "pg";
import { to as copyTo } from "pg-copy-streams";
import { ZipFile } from "yazl";
import type { ConnectedDatabase } from "../database/connection";
import { readSchemaVersion } from "../database/migrations";
import {
  BACKED_UP_DIRECTORIES,
  FILE_ENTRY_PREFIX,
  getTableEntryName,
  MANIFEST_ENTRY_NAME,
  type Manifest,
} from "./format";
import { listBackedUpTables } from "./tables";

async function addDataFiles(zip: ZipFile, dataDirectory: string): Promise<void> {
  const directories = BACKED_UP_DIRECTORIES.map((name) => path.join(dataDirectory, name)).filter(existsSync);
  for (const directory of directories) {
    for (const entry of await readdir(directory, { recursive: true, withFileTypes: true })) {
      const filePath = path.join(entry.parentPath, entry.name);
      if (!entry.isFile() || entry.name.endsWith(".tmp")) continue;
      zip.addFile(filePath, FILE_ENTRY_PREFIX + path.relative(dataDirectory, filePath), { compress: false });
    }
  }
}

/** Streams one consistent snapshot while the server keeps running. */
export async function writeArchive(
  database: ConnectedDatabase,
  dataDirectory: string,
  outputPath: string,
): Promise<void> {
  const schemaVersion = await readSchemaVersion(database);
  const client = await database.$client.connect();
  try {
    await client.query("begin isolation level repeatable read read only");
    const manifest: Manifest = { schemaVersion, tableNames: await listBackedUpTables(client) };

    const zip = new ZipFile();
    const output = zip.outputStream as Readable;
    const failArchive = (error: Error): void => void output.destroy(error);
    zip.on("error", failArchive);
    await addDataFiles(zip, dataDirectory);
    zip.addBuffer(Buffer.from(JSON.stringify(manifest)), MANIFEST_ENTRY_NAME);
    for (const tableName of manifest.tableNames) {
      zip.addReadStreamLazy(getTableEntryName(tableName), (provideStream) =>
        provideStream(
          null,
          client.query(copyTo(`copy ${pg.escapeIdentifier(tableName)} to stdout`)).on("error", failArchive),
        ),
      );
    }
    zip.end();
    // The backup holds password hashes and plugin secrets.
    await pipeline(output, createWriteStream(outputPath, { mode: 0o600, flush: true }));
  } finally {
    // Closing the connection also ends its transaction and any unfinished COPY.
    client.release(true);
  }
}
