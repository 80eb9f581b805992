import { serverInfoSchema } from "@mantel/contract/accounts";
import { sql } from "drizzle-orm";
import { z } from "zod";
import type { ServerContext } from "../context";
import type { App } from "../http/app";
import { HttpError } from "../http/errors";
import { getServerInfo } from "./server-info";

const healthSchema = z.object({ status: z.literal("ok") });

export function registerSystemRoutes(app: App, { database }: ServerContext): void {
  const config = { access: "public" } as const;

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
