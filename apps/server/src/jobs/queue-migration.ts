import { runMigrations } from "graphile-worker";
import type { ServerContext } from "../context";
import { createJobLogger } from "./job-logger";

/** Creates or updates graphile-worker's own schema. */
export function migrateJobQueue({ database, logger }: ServerContext): Promise<void> {
  return runMigrations({ pgPool: database.$client, logger: createJobLogger(logger) });
}
