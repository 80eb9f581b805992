import {
  connectionTestSchema,
  pluginSchema,
  pluginSettingsRequestSchema,
  type PluginDescription,
  type PluginSettings,
} from "@mantel/contract/plugins";
import { eq } from "drizzle-orm";
import { z } from "zod";
import type { ServerContext } from "../context";
import { getOnlyRow } from "../database/queries";
import { idParamsSchema as params, type App } from "../http/app";
import { runPluginCall, type ConfiguredPlugin } from "./calls";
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

async function listPlugins(context: ServerContext): Promise<PluginDescription[]> {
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
  context: ServerContext,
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

export function registerPluginRoutes(app: App, context: ServerContext): void {
  const { database } = context;
  const config = { access: "admin" } as const;
  const body = pluginSettingsRequestSchema;

  app.get("/api/admin/plugins", { config, schema: { response: { 200: z.array(pluginSchema) } } }, () =>
    listPlugins(context),
  );

  app.post(
    "/api/admin/plugins/:id/test",
    { config, schema: { params, body, response: { 200: connectionTestSchema } } },
    async (request) => ({
      message: await testConnection(await configurePlugin(context, request.params.id, request.body.settings)),
    }),
  );

  // The settings are saved even while the other application is down; the status says that it is.
  app.put(
    "/api/admin/plugins/:id",
    { config, schema: { params, body, response: { 200: pluginSchema } } },
    async (request) => {
      const configured = await configurePlugin(context, request.params.id, request.body.settings);
      const values = {
        settings: configured.settings,
        lastError: await testConnection(configured).then(
          () => null,
          (error: Error) => error.message,
        ),
      };
      const rows = await database
        .insert(pluginConfigurations)
        .values({ pluginId: configured.plugin.id, ...values })
        .onConflictDoUpdate({ target: pluginConfigurations.pluginId, set: values })
        .returning();
      return describePlugin(configured.plugin, getOnlyRow(rows));
    },
  );

  app.delete("/api/admin/plugins/:id", { config, schema: { params } }, async (request, reply) => {
    const plugin = await getPlugin(context, request.params.id);
    await database.delete(pluginConfigurations).where(eq(pluginConfigurations.pluginId, plugin.id));
    return reply.code(204).send();
  });
}
