import { join } from "node:path";
import {
  downloadAccessRequestSchema,
  downloadAccessSchema,
  downloadEstimateRequestSchema,
  downloadEstimatesSchema,
  downloadFileSchema,
  downloadRequestSchema,
  downloadSchema,
  type Download,
} from "@mantel/contract/downloads";
import { and, eq, sql, type SQL } from "drizzle-orm";
import type { FastifyReply } from "fastify";
import type { Login } from "../accounts/logins";
import { createSignedQuery } from "../accounts/signed-urls";
import { getAbsolutePath } from "../catalog/media-files";
import { items } from "../catalog/schema";
import { getVisibleFileRow, getVisibleItemRow, isItemVisible } from "../catalog/viewer-policy";
import type { ServerContext } from "../context";
import { parseId } from "../database/queries";
import { idParamsSchema, type App } from "../http/app";
import { getDisconnectionSignal } from "../http/disconnection";
import { createNotFoundError, HttpError } from "../http/errors";
import { sendFile, sendMediaFile } from "../http/send-file";
import { retryAfterRename } from "../playback/renamed-files";
import { listDownloadAccess } from "./access";
import { DOWNLOAD_LIFETIME_MS } from "./cleanup";
import { createDownload, deleteDownload, type DownloadState } from "./create-download";
import { getPreparationDirectory } from "./directories";
import { listDownloadEstimates } from "./estimates";
import { readDiskState } from "./originals";
import { downloadPreparations, downloads, type PreparedFile } from "./schema";

const fileParamsSchema = idParamsSchema.extend({ name: downloadFileSchema.shape.name });

/** Its URLs never change, because iOS can continue a paused transfer only at the same URL. */
function serializeDownload(login: Login, { download, preparation }: DownloadState): Download {
  const { status, percent, error, content } = preparation;
  const filesPath = `/api/downloads/${download.id}/files`;
  const signedQuery = createSignedQuery(
    login,
    filesPath,
    download.createdAt.getTime() + DOWNLOAD_LIFETIME_MS,
  );
  return {
    id: download.id,
    status,
    percent,
    error,
    files: (content?.files ?? []).map((file) => ({
      ...file,
      url: `${filesPath}/${file.name}?${signedQuery}`,
    })),
    playback: content?.playback ?? null,
    reading: content?.reading ?? null,
  };
}

function isOwnDownload(login: Login, downloadId: string): SQL | undefined {
  return and(eq(downloads.id, parseId(downloadId)), eq(downloads.loginId, login.id));
}

export function registerDownloadRoutes(app: App, context: ServerContext): void {
  const { database } = context;
  const config = { access: "member" } as const;

  async function getOwnDownload(login: Login, downloadId: string): Promise<DownloadState> {
    const [state] = await database
      .select({ download: downloads, preparation: downloadPreparations })
      .from(downloads)
      .innerJoin(downloadPreparations, eq(downloadPreparations.id, downloads.preparationId))
      .where(isOwnDownload(login, downloadId));
    if (!state) throw createNotFoundError("download");
    return state;
  }

  /** Selects the one file, because a gallery's preparation lists thousands. */
  async function getDownloadFile(
    login: Login,
    downloadId: string,
    name: string,
  ): Promise<{ preparationId: string; file: PreparedFile }> {
    const [row] = await database
      .select({
        preparationId: downloadPreparations.id,
        file: sql<PreparedFile | null>`jsonb_path_query_first(${downloadPreparations.content},
          '$.files[*] ? (@.name == $name)', jsonb_build_object('name', ${name}::text))`,
      })
      .from(downloads)
      .innerJoin(downloadPreparations, eq(downloadPreparations.id, downloads.preparationId))
      .innerJoin(items, eq(items.id, downloadPreparations.itemId))
      .where(and(isOwnDownload(login, downloadId), isItemVisible(login.account)));
    if (!row?.file) throw createNotFoundError("file");
    return { ...row, file: row.file };
  }

  function sendOriginal(
    login: Login,
    reply: FastifyReply,
    { fileId, diskRevision }: NonNullable<PreparedFile["original"]>,
    contentType: string,
  ): Promise<FastifyReply> {
    return retryAfterRename(
      database,
      async () => ({ file: await getVisibleFileRow(database, login.account, fileId) }),
      async ({ file }) => {
        if ((await readDiskState(file)).diskRevision !== diskRevision)
          throw new HttpError(410, "file_changed", "The file was replaced; request the download again");
        return sendMediaFile(reply, getAbsolutePath(file), { contentType });
      },
    );
  }

  app.post(
    "/api/downloads",
    { config, schema: { body: downloadRequestSchema, response: { 201: downloadSchema } } },
    async ({ login, body }, reply) => {
      const state = await createDownload(context, login, body, getDisconnectionSignal(reply));
      return reply.code(201).send(serializeDownload(login, state));
    },
  );

  app.get(
    "/api/downloads/:id",
    { config, schema: { params: idParamsSchema, response: { 200: downloadSchema } } },
    async ({ login, params }) => {
      const state = await getOwnDownload(login, params.id);
      await getVisibleItemRow(database, login.account, state.preparation.itemId);
      return serializeDownload(login, state);
    },
  );

  app.delete(
    "/api/downloads/:id",
    { config, schema: { params: idParamsSchema } },
    async ({ login, params }, reply) => {
      await deleteDownload(context, (await getOwnDownload(login, params.id)).download);
      return reply.code(204).send();
    },
  );

  app.get(
    "/api/downloads/:id/files/:name",
    { config: { access: "signed" }, schema: { params: fileParamsSchema } },
    async ({ login, params }, reply) => {
      const { preparationId, file } = await getDownloadFile(login, params.id, params.name);
      const { name, original, contentType } = file;
      if (original) return sendOriginal(login, reply, original, contentType);
      return sendFile(reply, join(getPreparationDirectory(context, preparationId), name), { contentType });
    },
  );

  app.post(
    "/api/download-estimates",
    { config, schema: { body: downloadEstimateRequestSchema, response: { 200: downloadEstimatesSchema } } },
    ({ login, body }) => listDownloadEstimates(database, login, body),
  );

  app.post(
    "/api/download-access",
    { config, schema: { body: downloadAccessRequestSchema, response: { 200: downloadAccessSchema } } },
    ({ login, body }) => listDownloadAccess(database, login.account, body.itemIds),
  );
}
