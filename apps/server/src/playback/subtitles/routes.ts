import { setMaxListeners } from "node:events";
import path from "node:path";
import { z } from "zod";
import { getAbsolutePath } from "../../catalog/media-files";
import { getVisibleFileRow } from "../../catalog/viewer-policy";
import type { ServerContext } from "../../context";
import { UnreadableFileError } from "../../formats/limits";
import type { App } from "../../http/app";
import { getDisconnectionSignal } from "../../http/disconnection";
import { createNotFoundError, HttpError } from "../../http/errors";
import { isTextSubtitle } from "../decision/tracks";
import { createEmbeddedSubtitleReader } from "./embedded";
import { convertSidecarSubtitle } from "./sidecar";

const paramsSchema = z.object({ id: z.string(), streamIndex: z.coerce.number().int() });

function rethrowAsHttpError(error: NodeJS.ErrnoException): never {
  if (error instanceof UnreadableFileError) throw new HttpError(422, "unreadable_file", error.message);
  throw error.code === "ENOENT" ? createNotFoundError("subtitle") : error;
}

export function registerSubtitleRoutes(app: App, context: ServerContext): void {
  const { database } = context;
  const shutdown = new AbortController();
  setMaxListeners(0, shutdown.signal);
  app.addHook("preClose", (done) => {
    shutdown.abort(new HttpError(503, "shutting_down", "The server is shutting down"));
    done();
  });
  const readEmbeddedSubtitle = createEmbeddedSubtitleReader(context, shutdown.signal);

  app.get(
    "/api/files/:id/subtitles/:streamIndex.vtt",
    { config: { access: "signed" }, schema: { params: paramsSchema } },
    async ({ login, params }, reply) => {
      const file = await getVisibleFileRow(database, login.account, params.id);
      const subtitle = file.streams?.subtitles.find(({ index }) => index === params.streamIndex);
      if (!subtitle || !isTextSubtitle(subtitle)) throw createNotFoundError("subtitle");

      const conversion =
        subtitle.sidecarPath === null
          ? readEmbeddedSubtitle(file, subtitle.index, getDisconnectionSignal(reply))
          : convertSidecarSubtitle(
              path.join(path.dirname(getAbsolutePath(file)), subtitle.sidecarPath),
              subtitle.language,
              file.streams?.video?.frameRate,
            );
      const webVtt = await conversion.catch(rethrowAsHttpError);
      // `no-transform` keeps Content-Length, by which the app detects a response that was cut off.
      return reply
        .type("text/vtt; charset=utf-8")
        .header("cache-control", "private, no-cache, no-transform")
        .send(webVtt);
    },
  );
}
