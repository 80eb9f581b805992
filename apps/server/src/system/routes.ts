import type { AddressInfo } from "node:net";
import { serverInfoSchema } from "@mantel/contract/accounts";
import { SERVER_ID_HEADER, serverAddressesSchema } from "@mantel/contract/addresses";
import { ffmpegProblemSchema, serverSettingsSchema, storageUseSchema } from "@mantel/contract/management";
import { sql } from "drizzle-orm";
import { z } from "zod";
import type { ServerContext } from "../context";
import type { App } from "../http/app";
import { HttpError } from "../http/errors";
import { listNetworkAddresses } from "./addresses";
import { describeFfmpegProblem } from "./media-tools";
import { getPublicUrl, getServerInfo, updateServerSettings } from "./server-info";
import { measureStorage } from "./storage";

const healthSchema = z.object({ status: z.literal("ok") });

function registerAdministratorRoutes(app: App, context: ServerContext): void {
  const { database } = context;
  const config = { access: "admin" } as const;

  app.patch(
    "/api/admin/server",
    { config, schema: { body: serverSettingsSchema.partial(), response: { 200: serverInfoSchema } } },
    async ({ body }) => {
      await updateServerSettings(database, body);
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

/** Call it before `enforceAccessLevels`, so that a 401 has the header too. */
export async function addServerIdHeader(app: App, { database }: ServerContext): Promise<void> {
  const { id } = await getServerInfo(database);
  app.addHook("onRequest", (_request, reply, done) => {
    void reply.header(SERVER_ID_HEADER, id);
    done();
  });
}

export function registerSystemRoutes(app: App, context: ServerContext): void {
  const { database } = context;
  const config = { access: "public" } as const;
  registerAdministratorRoutes(app, context);

  app.get("/api/info", { config, schema: { response: { 200: serverInfoSchema } } }, () =>
    getServerInfo(database),
  );

  app.get(
    "/api/addresses",
    { config: { access: "member" }, schema: { response: { 200: serverAddressesSchema } } },
    async () => ({
      publicUrl: await getPublicUrl(database),
      lanUrls: listNetworkAddresses(app.server.address() as AddressInfo),
    }),
  );

  app.get("/api/health", { config, schema: { response: { 200: healthSchema } } }, async () => {
    await database.execute(sql`select 1`).catch(() => {
      throw new HttpError(503, "database_unavailable", "PostgreSQL doesn't answer");
    });
    return { status: "ok" } as const;
  });

  app.get("/api/openapi.json", { config }, () => app.swagger());
}
