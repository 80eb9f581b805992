import type { AddressInfo } from "node:net";
import { serverInfoSchema } from "@mantel/contract/accounts";
import { ffmpegProblemSchema, serverSettingsSchema, storageUseSchema } from "@mantel/contract/management";
import { sql } from "drizzle-orm";
import { z } from "zod";
import type { ServerContext } from "../context";
import type { App } from "../http/app";
import { HttpError } from "../http/errors";
import { listNetworkAddresses } from "./addresses";
import { describeFfmpegProblem } from "./media-tools";
import { getServerInfo, renameServer } from "./server-info";
import { measureStorage } from "./storage";

const healthSchema = z.object({ status: z.literal("ok") });

function registerAdministratorRoutes(app: App, context: ServerContext): void {
  const { database } = context;
  const config = { access: "admin" } as const;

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

  app.get("/api/admin/storage", { config, schema: { response: { 200: storageUseSchema } } }, () =>
    measureStorage(context),
  );

  app.get(
    "/api/admin/ffmpeg-problems",
    { config, schema: { response: { 200: z.array(ffmpegProblemSchema) } } },
    async () => (await context.missingFfmpegComponents).map(describeFfmpegProblem),
  );
}

export function registerSystemRoutes(app: App, context: ServerContext): void {
  const { database } = context;
  const config = { access: "public" } as const;
  registerAdministratorRoutes(app, context);

  app.get("/api/info", { config, schema: { response: { 200: serverInfoSchema } } }, () =>
    getServerInfo(database),
  );

  app.get("/api/health", { config, schema: { response: { 200: healthSchema } } }, async () => {
    await database.execute(sql`select 1`).catch(() => {
      throw new HttpError(503, "database_unavailable", "PostgreSQL doesn't answer");
    });
    return { status: "ok" } as const;
  });

  app.get("/api/openapi.json", { config }, () => app.swagger());
}
