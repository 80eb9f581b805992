import { mkdir } from "node:fs/promises";
import { join } from "node:path";
import { pino } from "pino";
import { createBackup } from "./backups/backups";
import { listLibraryRows } from "./catalog/libraries";
import type { ServerContext } from "./context";
import { connectDatabase } from "./database/connection";
import { migrateDatabase } from "./database/migrations";
import { DiskCache } from "./disk-cache";
import { ITEM_MERGE_STEPS } from "./item-merge-steps";
import { migrateJobQueue } from "./jobs/queue-migration";
import type { PluginHostContext } from "./plugins/host-context";
import type { Plugin } from "./plugins/plugin";
import { fulfilRequests } from "./requests/fulfilment";
import { SCAN_COMPLETION_STEPS } from "./scan-completion-steps";
import type { ScannerContext } from "./scanner/scanner-context";
import type { Settings } from "./settings";
import { StartupError } from "./startup-error";
import { registerRoots, setVolumeTimeout } from "./storage/volumes";
import { assertMediaToolsInstalled, checkFfmpegComponents } from "./system/media-tools";

/** What all subjects together need. The server and each worker process open one. */
export type ApplicationContext = ScannerContext & PluginHostContext;

export async function openContext(
  settings: Settings,
  extraPlugins: Plugin[] = [],
): Promise<ApplicationContext> {
  await assertMediaToolsInstalled();
  await mkdir(settings.dataDirectory, { recursive: true }).catch((error: Error) => {
    throw new StartupError(`Can't create DATA_DIRECTORY: ${error.message}`);
  });
  const logger = pino({ level: settings.logLevel });
  const database = await connectDatabase(settings.databaseUrl, logger);
  const context: ApplicationContext = {
    settings,
    database,
    cache: new DiskCache(join(settings.dataDirectory, "cache"), settings.cacheBytes, logger),
    logger,
    missingFfmpegComponents: checkFfmpegComponents(logger),
    scanCompletionSteps: SCAN_COMPLETION_STEPS,
    itemMergeSteps: ITEM_MERGE_STEPS,
    extraPlugins,
    // A request may name the title that the other application gave an item.
    onLibrarySynced: () => fulfilRequests(database),
  };
  try {
    await migrateDatabase(database, {
      createBackup: () => createBackup(context, "migration"),
      migrateJobQueue: () => migrateJobQueue(context),
    });
    setVolumeTimeout(settings.mediaTimeoutMs);
    registerRoots((await listLibraryRows(database)).flatMap(({ paths }) => paths));
    return context;
  } catch (error) {
    await closeContext(context);
    throw error;
  }
}

export async function closeContext({ database }: ServerContext): Promise<void> {
  await database.$client.end();
}
