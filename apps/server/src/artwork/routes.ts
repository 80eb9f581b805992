import { and, eq, or, sql } from "drizzle-orm";
import type { FastifyReply } from "fastify";
import { z } from "zod";
import { artwork, type Artwork } from "../catalog/artwork-schema";
import { items } from "../catalog/schema";
import { bindViewer, isItemVisible, VIEWER_PLACEHOLDERS } from "../catalog/viewer-policy";
import type { ServerContext } from "../context";
import { parseId, prepareOnce } from "../database/queries";
import type { App } from "../http/app";
import { getDisconnectionSignal } from "../http/disconnection";
import { createNotFoundError, HttpError } from "../http/errors";
import { VolumeTimeoutError } from "../storage/volume";
import { getRendition } from "./renditions";

const DEFAULT_WIDTH = 1280;

export const artworkRouteSchema = {
  params: z.object({ id: z.string(), artworkId: z.string().regex(/^[\w-]+$/) }),
  querystring: z.object({ width: z.coerce.number().positive().default(DEFAULT_WIDTH) }),
};

const getArtworkStatement = prepareOnce((database) =>
  database
    .select({ id: artwork.id, source: artwork.source })
    .from(items)
    .innerJoin(artwork, eq(artwork.id, sql.placeholder("artworkId")))
    .where(
      and(
        eq(items.id, sql.placeholder("itemId")),
        or(eq(items.artworkId, artwork.id), eq(items.backdropId, artwork.id)),
        isItemVisible(VIEWER_PLACEHOLDERS),
      ),
    )
    .prepare("artwork_of_item"),
);

export async function sendRendition(
  context: ServerContext,
  reply: FastifyReply,
  row: Artwork,
  width: number,
): Promise<FastifyReply> {
  const { bytes, contentType } = await getRendition(context, row, width, getDisconnectionSignal(reply)).catch(
    (error: unknown) => {
      if (error instanceof HttpError || error instanceof VolumeTimeoutError) throw error;
      reply.log.warn({ err: error, path: row.source.path }, "Can't decode artwork");
      throw new HttpError(422, "unreadable_file", "This image can't be opened");
    },
  );
  return reply.type(contentType).header("cache-control", "private, max-age=31536000, immutable").send(bytes);
}

export function registerArtworkRoutes(app: App, context: ServerContext): void {
  app.get(
    "/api/items/:id/artwork/:artworkId",
    { config: { access: "signed" }, schema: artworkRouteSchema },
    async ({ login, params, query }, reply) => {
      const [row] = await getArtworkStatement(context.database).execute({
        ...bindViewer(login.account),
        itemId: parseId(params.id),
        artworkId: params.artworkId,
      });
      if (!row) throw createNotFoundError("artwork");

      return sendRendition(context, reply, row, query.width);
    },
  );
}
