import { setMaxListeners } from "node:events";
import type { FastifyReply } from "fastify";
import { z } from "zod";
import { getVisibleFileRow } from "../../catalog/viewer-policy";
import type { ServerContext } from "../../context";
import type { App } from "../../http/app";
import { getDisconnectionSignal } from "../../http/disconnection";
import { createNotFoundError, HttpError } from "../../http/errors";
import { isTextSubtitle } from "../decision/tracks";
import { createSubtitleReader, type ReadSubtitle } from "./read-subtitle";

const paramsSchema = z.object({ id: z.string(), streamIndex: z.coerce.number().int() });

export function sendWebVtt(reply: FastifyReply, webVtt: string): FastifyReply {
  // `no-transform` keeps Content-Length, by which the app detects a response that was cut off.
  return reply
    .type("text/vtt; charset=utf-8")
    .header("cache-control", "private, no-cache, no-transform")
    .send(webVtt);
}

export function registerSubtitleRoutes(app: App, context: ServerContext): ReadSubtitle {
  const { database } = context;
  const shutdown = new AbortController();
  setMaxListeners(0, shutdown.signal);
  app.addHook("preClose", (done) => {
    shutdown.abort(new HttpError(503, "shutting_down", "The server is shutting down"));
    done();
  });
  const readSubtitle = createSubtitleReader(context, shutdown.signal);

  app.get(
    "/api/files/:id/subtitles/:streamIndex.vtt",
    { config: { access: "signed" }, schema: { params: paramsSchema } },
    async ({ login, params }, reply) => {
      const file = await getVisibleFileRow(database, login.account, params.id);
      const subtitle = file.streams?.subtitles.find(({ index }) => index === params.streamIndex);
      if (!subtitle || !isTextSubtitle(subtitle)) throw createNotFoundError("subtitle");

      return sendWebVtt(reply, await readSubtitle(file, subtitle, getDisconnectionSignal(reply)));
    },
  );
  return readSubtitle;
}
