import type { AddressInfo } from "node:net";
import { serverInfoSchema } from "@mantel/contract/accounts";
import { textSchema } from "@mantel/contract/common";
import {
  activePlaybackSchema,
  directoryListingSchema,
  librarySummarySchema,
  serverSettingsSchema,
  storageUseSchema,
} from "@mantel/contract/management";
import { z } from "zod";
import type { ServerContext } from "../context";
import { idParamsSchema as params, type App } from "../http/app";
import { getLibraryRow } from "../libraries/libraries";
import { getServerInfo, renameServer } from "../system/server-info";
import { listPlaybacks, measureStorage } from "./activity";
import { listNetworkAddresses } from "./addresses";
import { listDirectories } from "./directories";
import { registerItemEditRoutes } from "./item-edits";
import { purgeMissingFiles, summarizeLibrary } from "./library-maintenance";
import { registerManagementLinkRoutes } from "./links";
import { registerPageRoutes } from "./pages";
import { registerSetupRoutes } from "./setup";
import { registerUserRoutes } from "./user-routes";

const config = { access: "admin" } as const;
const directoryQuerySchema = z.object({ path: textSchema.max(4096).default("/") });

function registerLibraryMaintenanceRoutes(app: App, context: ServerContext): void {
  const { database } = context;

  app.get(
    "/api/admin/directories",
    { config, schema: { querystring: directoryQuerySchema, response: { 200: directoryListingSchema } } },
    ({ query }) => listDirectories(query.path),
  );

  app.get(
    "/api/admin/libraries/:id/summary",
    { config, schema: { params, response: { 200: librarySummarySchema } } },
    async (request) => {
      const library = await getLibraryRow(database, request.params.id);
      return summarizeLibrary(database, library.id);
    },
  );

  app.delete(
    "/api/admin/libraries/:id/missing-files",
    { config, schema: { params } },
    async (request, reply) => {
      const library = await getLibraryRow(database, request.params.id);
      await purgeMissingFiles(context, library.id);
      return reply.code(204).send();
    },
  );
}

function registerServerRoutes(app: App, context: ServerContext): void {
  const { database } = context;

  app.patch(
    "/api/admin/server",
    { config, schema: { body: serverSettingsSchema, response: { 200: serverInfoSchema } } },
    async ({ body }) => {
      await renameServer(database, body.name);
      return getServerInfo(database);
    },
  );

  app.get("/api/admin/addresses", { config, schema: { response: { 200: z.array(z.string()) } } }, () =>
    listNetworkAddresses(app.server.address() as AddressInfo),
  );

  app.get(
    "/api/admin/playbacks",
    { config, schema: { response: { 200: z.array(activePlaybackSchema) } } },
    ({ login }) => listPlaybacks(database, login),
  );

  app.get("/api/admin/storage", { config, schema: { response: { 200: storageUseSchema } } }, () =>
    measureStorage(context),
  );
}

export function registerManagementRoutes(app: App, context: ServerContext, pagesDirectory?: string): void {
  registerPageRoutes(app, pagesDirectory);
  registerSetupRoutes(app, context);
  registerManagementLinkRoutes(app, context);
  registerUserRoutes(app, context);
  registerItemEditRoutes(app, context);
  registerLibraryMaintenanceRoutes(app, context);
  registerServerRoutes(app, context);
}
