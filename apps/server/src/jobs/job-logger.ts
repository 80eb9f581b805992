import { Logger as JobLogger } from "graphile-worker";
import type { Logger } from "pino";

const LOG_LEVELS = { error: "error", warning: "warn", info: "debug", debug: "trace" } as const;

export function createJobLogger(logger: Logger): JobLogger {
  return new JobLogger(() => (level, message) => logger[LOG_LEVELS[level]](message));
}
