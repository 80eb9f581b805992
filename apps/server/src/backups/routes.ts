import { backupSchema } from "@mantel/contract/management";
import { z } from "zod";
import type { ServerContext } from "../context";
import { idParamsSchema, type App } from "../http/app";
import { createNotFoundError } from "../http/errors";
import { sendFile } from "../http/send-file";
import { createBackup, getBackupPath, listBackups } from "./backups";

export function registerBackupRoutes(app: App, context: ServerContext): void {
  const { settings } = context;
  const config = { access: "admin" } as const;

  app.get("/api/admin/backups", { config, schema: { response: { 200: z.array(backupSchema) } } }, () =>
    listBackups(settings),
  );

  app.post(
    "/api/admin/backups",
    { config, schema: { response: { 201: backupSchema } } },
    async (_request, reply) => reply.code(201).send(await createBackup(context, "manual")),
  );

  app.get(
    "/api/admin/backups/:id",
    { config, schema: { params: idParamsSchema } },
    async ({ params }, reply) => {
      const backup = (await listBackups(settings)).find(({ id }) => id === params.id);
      if (!backup) throw createNotFoundError("backup");
      void reply.header("content-disposition", `attachment; filename="${backup.id}.zip"`);
      return sendFile(reply, getBackupPath(settings, backup.id), { contentType: "application/zip" });
    },
  );
}
