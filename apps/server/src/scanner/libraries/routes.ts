import {
  createLibraryRequestSchema,
  libraryFilePageSchema,
  libraryFileQuerySchema,
  managedLibrarySchema,
  savedLibrarySchema,
  scanSchema,
  updateLibraryRequestSchema,
} from "@mantel/contract/library-management";
import { z } from "zod";
import { getLibraryRow } from "../../catalog/libraries";
import type { ServerContext } from "../../context";
import { idParamsSchema as params, type App } from "../../http/app";
import { queueScan } from "../scan-jobs";
import { cancelScans, listScans, serializeScan } from "../scans";
import {
  addWarnings,
  createLibrary,
  describeLibrary,
  listLibraryFiles,
  listManagedLibraries,
  updateLibrary,
} from "./libraries";
import { registerLibraryMaintenanceRoutes } from "./maintenance-routes";
import { removeLibrary } from "./removal";

const config = { access: "admin" } as const;
const response = { 200: managedLibrarySchema };

function registerScanRoutes(app: App, { database }: ServerContext): void {
  app.post("/api/admin/libraries/:id/scan", { config, schema: { params, response } }, async (request) => {
    const library = await getLibraryRow(database, request.params.id);
    await queueScan(database, library.id, "request");
    return describeLibrary(database, library);
  });

  app.delete("/api/admin/libraries/:id/scan", { config, schema: { params, response } }, async (request) => {
    const library = await getLibraryRow(database, request.params.id);
    await cancelScans(database, library.id);
    return describeLibrary(database, library);
  });

  app.get(
    "/api/admin/libraries/:id/scans",
    { config, schema: { params, response: { 200: z.array(scanSchema) } } },
    async (request) => {
      const library = await getLibraryRow(database, request.params.id);
      return (await listScans(database, library.id)).map(serializeScan);
    },
  );

  app.get(
    "/api/admin/libraries/:id/files",
    {
      config,
      schema: { params, querystring: libraryFileQuerySchema, response: { 200: libraryFilePageSchema } },
    },
    async (request) => {
      const library = await getLibraryRow(database, request.params.id);
      return listLibraryFiles(database, library.id, request.query);
    },
  );
}

export function registerLibraryRoutes(app: App, context: ServerContext, refreshWatcher: () => void): void {
  const { database } = context;

  app.get(
    "/api/admin/libraries",
    { config, schema: { response: { 200: z.array(managedLibrarySchema) } } },
    () => listManagedLibraries(database),
  );

  app.post(
    "/api/admin/libraries",
    { config, schema: { body: createLibraryRequestSchema, response: { 201: savedLibrarySchema } } },
    async (request, reply) => {
      const library = await createLibrary(database, request.body);
      refreshWatcher();
      return reply.code(201).send(await addWarnings(database, library));
    },
  );

  app.get("/api/admin/libraries/:id", { config, schema: { params, response } }, async (request) =>
    describeLibrary(database, await getLibraryRow(database, request.params.id)),
  );

  app.patch(
    "/api/admin/libraries/:id",
    { config, schema: { params, body: updateLibraryRequestSchema, response: { 200: savedLibrarySchema } } },
    async (request) => {
      const library = await updateLibrary(
        database,
        await getLibraryRow(database, request.params.id),
        request.body,
      );
      refreshWatcher();
      return addWarnings(database, library);
    },
  );

  app.delete("/api/admin/libraries/:id", { config, schema: { params } }, async (request, reply) => {
    const library = await getLibraryRow(database, request.params.id);
    await removeLibrary(database, library.id);
    refreshWatcher();
    return reply.code(204).send();
  });

  registerScanRoutes(app, context);
  registerLibraryMaintenanceRoutes(app, context);
}
