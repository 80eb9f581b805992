import type { ServerContext } from "../context";
import type { Plugin } from "./plugin";

/** What the entry point hands to the code that calls plugins. */
export interface PluginHostContext extends ServerContext {
  /** Loaded beside the bundled plugins and those in the data directory. */
  extraPlugins: Plugin[];
  /** Runs after each sync of a connected library. */
  onLibrarySynced: () => Promise<void>;
}
