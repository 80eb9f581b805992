import type { PluginSettings } from "@mantel/contract/plugins";
import { jsonb, pgTable, text } from "drizzle-orm/pg-core";

/** A plugin is on while it has a row. */
export const pluginConfigurations = pgTable("plugin_configurations", {
  pluginId: text().primaryKey(),
  settings: jsonb().$type<PluginSettings>().notNull(),
  /** Of the latest call; null when that succeeded. */
  lastError: text(),
});
export type PluginConfiguration = typeof pluginConfigurations.$inferSelect;
