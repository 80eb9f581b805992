import { mkdir } from "node:fs/promises";
import { pino, type Logger } from "pino";
import { createBackup } from "./backups/backups";
import { connectDatabase, type ConnectedDatabase } from "./database/connection";
import { migrateDatabase } from "./database/migrations";
import type { Plugin } from "./plugins/plugin";
import type { Settings } from "./settings";
import { StartupError } from "./startup-error";
import { assertMediaToolsInstalled } from "./system/media-tools";

/** What routes and jobs use. The server and each worker process create one. */
export interface ServerContext {
  settings: Settings;
  database: ConnectedDatabase;
  logger: Logger;
  /** Handed in by the dev entry point, beside the bundled ones and those in the data directory. */
  extraPlugins: Plugin[];
}

export async function openContext(settings: Settings, extraPlugins: Plugin[] = []): Promise<ServerContext> {
  await assertMediaToolsInstalled();
  await mkdir(settings.dataDirectory, { recursive: true }).catch((error: Error) => {
    throw new StartupError(`Can't create DATA_DIRECTORY: ${error.message}`);
  });
  const logger = pino({ level: settings.logLevel });
  const database = await connectDatabase(settings.databaseUrl, logger);
  const context = { settings, database, logger, extraPlugins };
  try {
    await migrateDatabase(database, logger, () => createBackup(context, "migration"));
    return context;
  } catch (error) {
    await closeContext(context);
    throw error;
  }
}

export async function closeContext({ database }: ServerContext): Promise<void> {
  await database.$client.end();
}
