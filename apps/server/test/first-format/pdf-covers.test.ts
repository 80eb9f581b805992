import { pino } from "pino";
import { expect, onTestFinished, test } from "vitest";
import { connectDatabase } from "../../src/database/connection";
import { migrateToVersion } from "../../src/database/migrations";
import { SCANNER_VERSION } from "../../src/scanner/fingerprints";
import { createDatabaseAtMigration, getSchemaVersion } from "./first-format-database";

test("a first-format PDF is due to be read again, for a new cover", async () => {
  const { client, url, drop } = await createDatabaseAtMigration("0002_browsing_indexes");
  const database = await connectDatabase(url, pino({ level: "silent" }));
  onTestFinished(() => Promise.all([client.end(), database.$client.end()]).then(drop));
  await client.query(`
    with library as (insert into libraries (name, kind, paths) values ('Books', 'books', '{/books}') returning id)
    insert into media_files (library_id, root_path, relative_path, size_bytes, modified_at_ms, status, fingerprint, container)
    select id, '/books', 'Paper.pdf', 1, 1, 'indexed', 'path:unit', 'pdf' from library`);

  await migrateToVersion(database, getSchemaVersion("0005_reread_pdfs"));

  const { rows } = await client.query("select scanner_version from media_files");
  expect(rows[0].scanner_version).toBeLessThan(SCANNER_VERSION);
});
