import { connectionTestSchema, pluginSchema, pluginSettingsRequestSchema } from "@mantel/contract/plugins";
import { z } from "zod";
import { idParamsSchema as params, type App } from "../http/app";
import { disablePlugin, enablePlugin, listPlugins, testPluginSettings } from "./configurations";
import type { PluginHostContext } from "./host-context";

export function registerPluginRoutes(app: App, context: PluginHostContext): void {
  const config = { access: "admin" } as const;
  const body = pluginSettingsRequestSchema;

  app.get("/api/admin/plugins", { config, schema: { response: { 200: z.array(pluginSchema) } } }, () =>
    listPlugins(context),
  );

  app.post(
    "/api/admin/plugins/:id/test",
    { config, schema: { params, body, response: { 200: connectionTestSchema } } },
    async (request) => ({
      message: await testPluginSettings(context, request.params.id, request.body.settings),
    }),
  );

  app.put(
    "/api/admin/plugins/:id",
    { config, schema: { params, body, response: { 200: pluginSchema } } },
    (request) => enablePlugin(context, request.params.id, request.body.settings),
  );

  app.delete("/api/admin/plugins/:id", { config, schema: { params } }, async (request, reply) => {
    await disablePlugin(context, request.params.id);
    return reply.code(204).send();
  });
}
