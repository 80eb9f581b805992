import type { Logger } from "pino";
import type { ConnectedDatabase } from "./database/connection";
import type { FfmpegComponent } from "./formats/ffmpeg-components";
import type { DiskCache } from "./disk-cache";
import type { Settings } from "./settings";

/** What every route and job uses. A subject that needs a callback from a higher layer extends it. */
export interface ServerContext {
  settings: Settings;
  database: ConnectedDatabase;
  cache: DiskCache;
  logger: Logger;
  /** Detected once, without delaying the start. */
  missingFfmpegComponents: Promise<FfmpegComponent[]>;
}
