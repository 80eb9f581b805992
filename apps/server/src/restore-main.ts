import path from "node:path";
import { pino } from "pino";
import { restoreBackup } from "./backups/restore";
import { connectDatabase } from "./database/connection";
import { readSettings } from "./settings";
import { exitWithError, StartupError } from "./startup-error";

try {
  const [backupPath] = process.argv.slice(2);
  if (!backupPath) throw new StartupError("Usage: npm run restore -- BACKUP.zip");
  const settings = readSettings(process.env);
  const database = await connectDatabase(settings.databaseUrl, pino({ level: settings.logLevel }));
  // npm runs scripts in the repository's root, and keeps the caller's directory in INIT_CWD.
  await restoreBackup(
    database,
    settings.dataDirectory,
    path.resolve(process.env.INIT_CWD ?? ".", backupPath),
  );
  await database.$client.end();
  console.log("The backup is restored. Start the server, and sign in again on each device.");
} catch (error) {
  exitWithError(error);
}
