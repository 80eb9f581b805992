import { backupSchema, managementLinkSchema, type Backup } from "@mantel/contract/management";
import { z } from "zod";
import { createSignedUrl } from "../accounts/signed-urls";
import type { ServerContext } from "../context";
import { idParamsSchema, type App } from "../http/app";
import { createNotFoundError } from "../http/errors";
import { sendFile } from "../http/send-file";
import { createBackup, getBackupPath, listBackups } from "./backups";

const LINK_LIFETIME_MS = 60_000;

export function registerBackupRoutes(app: App, context: ServerContext): void {
  const { settings } = context;
  const config = { access: "admin" } as const;

  async function getBackup(backupId: string): Promise<Backup> {
    const backup = (await listBackups(settings)).find(({ id }) => id === backupId);
    if (!backup) throw createNotFoundError("backup");
    return backup;
  }

  app.get("/api/admin/backups", { config, schema: { response: { 200: z.array(backupSchema) } } }, () =>
    listBackups(settings),
  );

  app.post(
    "/api/admin/backups",
    { config, schema: { response: { 201: backupSchema } } },
    async (_request, reply) => reply.code(201).send(await createBackup(context, "manual")),
  );

  // A browser's download can't send a header.
  app.post(
    "/api/admin/backups/:id/link",
    { config, schema: { params: idParamsSchema, response: { 201: managementLinkSchema } } },
    async ({ login, params }, reply) => {
      const { id } = await getBackup(params.id);
      const url = createSignedUrl(login, `/api/admin/backups/${id}`, Date.now() + LINK_LIFETIME_MS);
      return reply.code(201).send({ url });
    },
  );

  app.get(
    "/api/admin/backups/:id",
    { config: { ...config, acceptsSignature: true }, schema: { params: idParamsSchema } },
    async ({ params }, reply) => {
      const backup = await getBackup(params.id);
      void reply.header("content-disposition", `attachment; filename="${backup.id}.zip"`);
      return sendFile(reply, getBackupPath(settings, backup.id), { contentType: "application/zip" });
    },
  );
}
