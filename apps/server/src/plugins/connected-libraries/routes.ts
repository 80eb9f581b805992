import {
  connectedLibrarySchema,
  connectLibraryRequestSchema,
  remoteLibrarySchema,
} from "@mantel/contract/plugins";
import { eq } from "drizzle-orm";
import { z } from "zod";
import { getLibraryRow } from "../../catalog/libraries";
import { idParamsSchema as params, type App } from "../../http/app";
import { getEnabledPlugin } from "../calls";
import type { PluginHostContext } from "../host-context";
import { connectLibrary, listConnectedLibraries, listRemoteLibraries } from "./connections";
import { connectedLibraries } from "./schema";
import { queueSyncs } from "./sync";

export function registerConnectedLibraryRoutes(
  app: App,
  context: PluginHostContext,
  refreshWatcher: () => void,
): void {
  const { database } = context;
  const config = { access: "admin" } as const;

  app.get(
    "/api/admin/plugins/:id/libraries",
    { config, schema: { params, response: { 200: z.array(remoteLibrarySchema) } } },
    async (request) => listRemoteLibraries(context, await getEnabledPlugin(context, request.params.id)),
  );

  app.get(
    "/api/admin/connected-libraries",
    { config, schema: { response: { 200: z.array(connectedLibrarySchema) } } },
    () => listConnectedLibraries(database),
  );

  app.post(
    "/api/admin/connected-libraries",
    { config, schema: { body: connectLibraryRequestSchema, response: { 201: connectedLibrarySchema } } },
    async ({ body }, reply) => {
      const connectedLibrary = await connectLibrary(context, body);
      refreshWatcher();
      return reply.code(201).send(connectedLibrary);
    },
  );

  app.post(
    "/api/admin/connected-libraries/:id/sync",
    { config, schema: { params } },
    async (request, reply) => {
      await queueSyncs(database, (await getLibraryRow(database, request.params.id)).id);
      return reply.code(204).send();
    },
  );

  // The library stays, with the metadata and artwork that it has.
  app.delete("/api/admin/connected-libraries/:id", { config, schema: { params } }, async (request, reply) => {
    const library = await getLibraryRow(database, request.params.id);
    await database.delete(connectedLibraries).where(eq(connectedLibraries.libraryId, library.id));
    return reply.code(204).send();
  });
}
