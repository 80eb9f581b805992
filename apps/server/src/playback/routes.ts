import { activePlaybackSchema } from "@mantel/contract/management";
import { playbackRequestSchema, playbackSessionSchema } from "@mantel/contract/playback";
import { z } from "zod";
import { getAbsolutePath } from "../catalog/media-files";
import { getVisibleFileRow } from "../catalog/viewer-policy";
import type { ServerContext } from "../context";
import { idParamsSchema, type App } from "../http/app";
import { sendFile, sendMediaFile } from "../http/send-file";
import { listPlaybacks } from "./activity";
import { getContentType } from "./content-types";
import { resolveExcerpt } from "./excerpts";
import { registerHlsRoutes } from "./hls/routes";
import { StreamRegistry } from "./hls/stream-registry";
import { registerTimelineRoutes } from "./parts/routes";
import { createPlaybackSession } from "./playback-session";
import { retryAfterRename } from "./renamed-files";
import { getSheetPath, sheetQuerySchema } from "./seek-previews/seek-previews";
import { endSession } from "./sessions";
import { registerSubtitleRoutes } from "./subtitles/routes";

export function registerPlaybackRoutes(app: App, context: ServerContext): void {
  const { database, cache } = context;
  const registry = new StreamRegistry(context);
  app.addHook("onReady", () => registry.cache.clear());
  app.addHook("onClose", () => registry.close());

  app.post(
    "/api/playback/:id",
    {
      config: { access: "member" },
      schema: {
        params: idParamsSchema,
        body: playbackRequestSchema,
        response: { 200: playbackSessionSchema },
      },
    },
    ({ login, params, body }) => createPlaybackSession(context, registry, login, params.id, body),
  );

  app.delete(
    "/api/playback-sessions/:id",
    { config: { access: "member" }, schema: { params: idParamsSchema } },
    async ({ login, params }, reply) => {
      await registry.closeSession(await endSession(database, login, params.id));
      return reply.code(204).send();
    },
  );

  app.get(
    "/api/files/:id/original",
    { config: { access: "signed" }, schema: { params: idParamsSchema } },
    ({ login, params }, reply) =>
      retryAfterRename(
        database,
        async () => ({ file: await getVisibleFileRow(database, login.account, params.id) }),
        async ({ file }) =>
          sendMediaFile(reply, getAbsolutePath(await resolveExcerpt(cache, file)), {
            contentType: getContentType(file.container),
          }),
      ),
  );

  app.get(
    "/api/files/:id/seek-previews",
    { config: { access: "signed" }, schema: { params: idParamsSchema, querystring: sheetQuerySchema } },
    async ({ login, params, query }, reply) => {
      const file = await getVisibleFileRow(database, login.account, params.id);
      return sendFile(reply, getSheetPath(cache, file, query.sheet), { contentType: "image/jpeg" });
    },
  );

  app.get(
    "/api/admin/playbacks",
    { config: { access: "admin" }, schema: { response: { 200: z.array(activePlaybackSchema) } } },
    ({ login }) => listPlaybacks(database, login),
  );

  registerHlsRoutes(app, context, registry);
  const readSubtitle = registerSubtitleRoutes(app, context);
  registerTimelineRoutes(app, context, readSubtitle);
}
