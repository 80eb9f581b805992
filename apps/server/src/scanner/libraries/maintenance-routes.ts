import { textSchema } from "@mantel/contract/common";
import {
  directoryListingSchema,
  librarySummarySchema,
  purgeRequestSchema,
} from "@mantel/contract/management";
import { z } from "zod";
import { getLibraryRow } from "../../catalog/libraries";
import type { ServerContext } from "../../context";
import { idParamsSchema as params, type App } from "../../http/app";
import { listDirectories } from "./directories";
import { purgeMissingFiles, summarizeLibrary } from "./maintenance";

const config = { access: "admin" } as const;
const directoryQuerySchema = z.object({ path: textSchema.max(4096).default("/") });

export function registerLibraryMaintenanceRoutes(app: App, context: ServerContext): void {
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
      return summarizeLibrary(database, library);
    },
  );

  app.delete(
    "/api/admin/libraries/:id/missing-files",
    { config, schema: { params, body: purgeRequestSchema.nullish() } },
    async (request, reply) => {
      const library = await getLibraryRow(database, request.params.id);
      await purgeMissingFiles(context, library, request.body?.emptyDirectories ?? []);
      return reply.code(204).send();
    },
  );
}
