import { Logger as JobLogger } from "graphile-worker";
import type { Logger } from "pino";

const LOG_LEVELS = { error: "error", warning: "warn", info: "debug", debug: "trace" } as const;

/** A job that fails after `shutdownSignal` was aborted by the shutdown, and is retried at the next start. */
export function createJobLogger(logger: Logger, shutdownSignal?: AbortSignal): JobLogger {
  return new JobLogger(() => (level, message, meta) => {
    const isAbortedJob = shutdownSignal?.aborted && meta?.failure === true;
    logger[isAbortedJob ? "debug" : LOG_LEVELS[level]](message);
  });
}
