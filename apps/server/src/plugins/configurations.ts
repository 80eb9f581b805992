import type { PluginDescription, PluginSettings } from "@mantel/contract/plugins";
import { eq } from "drizzle-orm";
import { getOnlyRow } from "../database/queries";
import { runPluginCall, type ConfiguredPlugin } from "./calls";
import type { PluginHostContext } from "./host-context";
import type { Plugin } from "./plugin";
import { getPlugin, getPluginRegistry } from "./registry";
import { pluginConfigurations, type PluginConfiguration } from "./schema";
import { listSettingFields, mergeSettings } from "./settings-fields";

function describePlugin(plugin: Plugin, configuration: PluginConfiguration | undefined): PluginDescription {
  const lastError = configuration?.lastError ?? null;
  const enabledStatus = lastError === null ? "connected" : "failing";
  return {
    id: plugin.id,
    name: plugin.name,
    description: plugin.description,
    capabilities: (["catalog", "acquisition"] as const).filter((capability) => plugin[capability]),
    status: configuration ? enabledStatus : "off",
    lastError,
    fields: listSettingFields(plugin, configuration?.settings ?? {}),
  };
}

export async function listPlugins(context: PluginHostContext): Promise<PluginDescription[]> {
  const { plugins, failures } = await getPluginRegistry(context);
  const configurations = await context.database.select().from(pluginConfigurations);
  return [
    ...plugins.map((plugin) =>
      describePlugin(
        plugin,
        configurations.find(({ pluginId }) => pluginId === plugin.id),
      ),
    ),
    ...failures.map(({ fileName, error }): PluginDescription => ({
      id: fileName,
      name: fileName,
      description: "This module didn’t load.",
      capabilities: [],
      status: "failing",
      lastError: error,
      fields: [],
    })),
  ];
}

async function configurePlugin(
  context: PluginHostContext,
  pluginId: string,
  newSettings: PluginSettings,
): Promise<ConfiguredPlugin> {
  const plugin = await getPlugin(context, pluginId);
  const [saved] = await context.database
    .select()
    .from(pluginConfigurations)
    .where(eq(pluginConfigurations.pluginId, plugin.id));
  return { plugin, settings: mergeSettings(plugin, saved?.settings ?? {}, newSettings) };
}

function testConnection(configured: ConfiguredPlugin): Promise<string> {
  return runPluginCall(configured, (pluginContext) => configured.plugin.testConnection(pluginContext));
}

/** Resolves with what answered, and saves nothing. */
export async function testPluginSettings(
  context: PluginHostContext,
  pluginId: string,
  settings: PluginSettings,
): Promise<string> {
  return testConnection(await configurePlugin(context, pluginId, settings));
}

/** The settings are saved even while the other application is down; the status says that it is. */
export async function enablePlugin(
  context: PluginHostContext,
  pluginId: string,
  settings: PluginSettings,
): Promise<PluginDescription> {
  const configured = await configurePlugin(context, pluginId, settings);
  const lastError = await testConnection(configured).then(
    () => null,
    (error: Error) => error.message,
  );
  const values = { settings: configured.settings, lastError };
  const rows = await context.database
    .insert(pluginConfigurations)
    .values({ pluginId: configured.plugin.id, ...values })
    .onConflictDoUpdate({ target: pluginConfigurations.pluginId, set: values })
    .returning();
  return describePlugin(configured.plugin, getOnlyRow(rows));
}

export async function disablePlugin(context: PluginHostContext, pluginId: string): Promise<void> {
  const plugin = await getPlugin(context, pluginId);
  await context.database.delete(pluginConfigurations).where(eq(pluginConfigurations.pluginId, plugin.id));
}
