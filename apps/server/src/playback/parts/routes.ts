import { z } from "zod";
import type { Login } from "../../accounts/logins";
import { listVersionFiles, type VersionFiles } from "../../catalog/media-files";
import { getVisibleFileRow } from "../../catalog/viewer-policy";
import type { ServerContext } from "../../context";
import { idParamsSchema, type App } from "../../http/app";
import { getDisconnectionSignal } from "../../http/disconnection";
import { createNotFoundError } from "../../http/errors";
import { isTextSubtitle } from "../decision/tracks";
import { sheetQuerySchema } from "../seek-previews/seek-previews";
import { readTimelineSubtitle, type ReadSubtitle } from "../subtitles/read-subtitle";
import { sendWebVtt } from "../subtitles/routes";
import { createTimelineSheet } from "./join-previews";
import { listTimelineSubtitles } from "./tracks";

const subtitleParamsSchema = idParamsSchema.extend({ streamIndex: z.coerce.number().int() });

/** The subtitles and seek previews of a version in several parts. Each `id` is the version's. */
export function registerTimelineRoutes(
  app: App,
  { database, cache }: ServerContext,
  readSubtitle: ReadSubtitle,
): void {
  const config = { access: "signed" } as const;

  async function getVersionFiles(login: Login, fileId: string): Promise<VersionFiles> {
    return listVersionFiles(database, await getVisibleFileRow(database, login.account, fileId));
  }

  app.get(
    "/api/files/:id/timeline-subtitles/:streamIndex.vtt",
    { config, schema: { params: subtitleParamsSchema } },
    async ({ login, params }, reply) => {
      const files = await getVersionFiles(login, params.id);
      const track = listTimelineSubtitles(files).find(({ index }) => index === params.streamIndex);
      if (!track || !isTextSubtitle(track)) throw createNotFoundError("subtitle");
      const abortSignal = getDisconnectionSignal(reply);
      return sendWebVtt(reply, await readTimelineSubtitle(readSubtitle, files, track, abortSignal));
    },
  );

  app.get(
    "/api/files/:id/timeline-seek-previews",
    { config, schema: { params: idParamsSchema, querystring: sheetQuerySchema } },
    async ({ login, params, query }, reply) => {
      const sheet = await createTimelineSheet(cache, await getVersionFiles(login, params.id), query.sheet);
      return reply.type("image/jpeg").header("cache-control", "private, max-age=600").send(sheet);
    },
  );
}
