import { playbackRequestSchema, playbackSessionSchema } from "@mantel/contract/playback";
import { getAbsolutePath } from "../catalog/media-files";
import { getVisibleFileRow } from "../catalog/visibility";
import type { ServerContext } from "../context";
import { idParamsSchema, type App } from "../http/app";
import { sendFile } from "../http/send-file";
import { getContentType } from "./content-types";
import { createPlaybackSession } from "./playback-session";

export function registerPlaybackRoutes(app: App, { database }: ServerContext): void {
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
    (request) => createPlaybackSession(database, request.login, request.params.id, request.body),
  );

  app.get(
    "/api/files/:id/original",
    { config: { access: "signed" }, schema: { params: idParamsSchema } },
    async (request, reply) => {
      const file = await getVisibleFileRow(database, request.login.account, request.params.id);
      return sendFile(reply, getAbsolutePath(file), { contentType: getContentType(file.container) });
    },
  );
}
