import type { FastifyReply, FastifyRequest } from "fastify";
import { z } from "zod";
import { sumDurationsMs } from "../../catalog/media-files";
import type { ServerContext } from "../../context";
import type { App } from "../../http/app";
import { getDisconnectionSignal } from "../../http/disconnection";
import { createNotFoundError } from "../../http/errors";
import { sendFile } from "../../http/send-file";
import { createSignedQuery, SIGNATURE_LIFETIME_MS } from "../../accounts/signed-urls";
import type { NonEmptyArray } from "../../utilities/group-by";
import { shiftSegment } from "../parts/shift-segment";
import { retryAfterRename } from "../renamed-files";
import { getSessionPart, type HlsPart } from "../sessions";
import type { HlsStream } from "./hls-stream";
import { createMasterPlaylist, createMediaPlaylist, createSdrVariantQuery } from "./playlists";
import { INIT_SEGMENT_INDEX } from "./segmenter";
import { openSessionStream } from "./session-stream";
import type { StreamRegistry } from "./stream-registry";

const indexSchema = z.coerce.number().int().min(0).max(1_000_000);
const partParamsSchema = z.object({ id: z.string(), partIndex: indexSchema });
const variantQuerySchema = z.object({ variant: z.literal("sdr").optional() });
type PartRequest = FastifyRequest<{
  Params: z.infer<typeof partParamsSchema>;
  Querystring: z.infer<typeof variantQuerySchema>;
}>;

function sendPlaylist(reply: FastifyReply, playlist: string): FastifyReply {
  return reply
    .type("application/vnd.apple.mpegurl")
    .header("cache-control", "private, no-cache")
    .send(playlist);
}

/**
 * A player loads a playlist once, so its URLs outlast `streamUrl` by its duration. The expiry counts from
 * the session's creation, because counting from the request would let a signed URL renew itself.
 */
function createPlaylistQuery({ login, url }: PartRequest, parts: NonEmptyArray<HlsPart>): string {
  const durationMs = sumDurationsMs(parts.map(({ file }) => file));
  const expiresAtMs = parts[0].sessionCreatedAt.getTime() + SIGNATURE_LIFETIME_MS + durationMs;
  return createSignedQuery(login, url, expiresAtMs);
}

export function registerHlsRoutes(app: App, context: ServerContext, registry: StreamRegistry): void {
  const prefix = "/api/playback-sessions/:id/hls/:partIndex";
  const schema = { params: partParamsSchema, querystring: variantQuerySchema };
  const options = { config: { access: "signed" }, schema } as const;

  function getPart({ login, params }: PartRequest, partIndex = params.partIndex): Promise<HlsPart> {
    return getSessionPart(context.database, login, params.id, partIndex);
  }

  /** The playlist of a video's part goes on through the later parts. */
  async function listPlaylistParts(request: PartRequest): Promise<NonEmptyArray<HlsPart>> {
    const parts: NonEmptyArray<HlsPart> = [await getPart(request)];
    if (parts[0].timelineOffsetMs === undefined) return parts;
    for (let partIndex = request.params.partIndex + 1; partIndex < parts[0].partCount; partIndex++)
      parts.push(await getPart(request, partIndex));
    return parts;
  }

  function openStream(
    { login, params, query }: PartRequest,
    part: HlsPart,
    partIndex = params.partIndex,
  ): Promise<HlsStream> {
    const key = { login, sessionId: params.id, partIndex, variant: query.variant };
    return openSessionStream(context, registry, key, part);
  }

  async function sendSegment(
    request: PartRequest,
    reply: FastifyReply,
    index: number,
  ): Promise<FastifyReply> {
    const disconnectionSignal = getDisconnectionSignal(reply);
    async function sendFromPart(part: HlsPart): Promise<FastifyReply> {
      const stream = await openStream(request, part);
      if (index > stream.options.source.boundaries.length - 2) throw createNotFoundError("segment");
      const filePath = await stream.getSegment(index, disconnectionSignal);
      await context.cache.markUsed(filePath);
      if (part.timelineOffsetMs && index !== INIT_SEGMENT_INDEX) {
        const initPath = await stream.getSegment(INIT_SEGMENT_INDEX, disconnectionSignal);
        return reply
          .type("video/mp4")
          .header("cache-control", "private, no-cache")
          .send(await shiftSegment(filePath, initPath, part.timelineOffsetMs));
      }
      return sendFile(reply, filePath, { contentType: part.plan.video ? "video/mp4" : "audio/mp4" });
    }
    try {
      return await retryAfterRename(context.database, () => getPart(request), sendFromPart);
    } catch (error) {
      // Players cancel a request whenever the viewer seeks.
      if (disconnectionSignal.aborted) return reply.hijack();
      throw error;
    }
  }

  app.get(`${prefix}/master.m3u8`, options, async (request, reply) => {
    const parts = await listPlaylistParts(request);
    const signedQuery = createPlaylistQuery(request, parts);
    const fileBitrate = Math.max(...parts.map(({ file }) => file.bitrate ?? 0));
    return sendPlaylist(reply, createMasterPlaylist(parts[0].plan, fileBitrate, signedQuery));
  });

  app.get(`${prefix}/media.m3u8`, options, async (request, reply) => {
    const parts = await listPlaylistParts(request);
    const playlistParts = await Promise.all(
      parts.map(async (part, offset) => {
        const partIndex = request.params.partIndex + offset;
        const { boundaries } = (await openStream(request, part, partIndex)).options.source;
        return { boundaries, directory: offset === 0 ? "" : `../${partIndex}/` };
      }),
    );
    const signedQuery = createPlaylistQuery(request, parts);
    const query = request.query.variant ? createSdrVariantQuery(signedQuery) : signedQuery;
    return sendPlaylist(reply, createMediaPlaylist(playlistParts, query));
  });

  app.get(`${prefix}/init.mp4`, options, (request, reply) => sendSegment(request, reply, INIT_SEGMENT_INDEX));

  app.get(
    `${prefix}/:segmentIndex.m4s`,
    { ...options, schema: { ...schema, params: partParamsSchema.extend({ segmentIndex: indexSchema }) } },
    (request, reply) => sendSegment(request, reply, request.params.segmentIndex),
  );
}
