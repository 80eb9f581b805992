import type { FastifyReply, FastifyRequest } from "fastify";
import { z } from "zod";
import type { ServerContext } from "../../context";
import type { App } from "../../http/app";
import { createNotFoundError } from "../../http/errors";
import { sendFile } from "../../http/send-file";
import { createSignedQuery, SIGNATURE_LIFETIME_MS } from "../../accounts/signed-urls";
import { getSessionPart, type HlsPart } from "../sessions";
import type { HlsStream } from "./hls-stream";
import { createMasterPlaylist, createMediaPlaylist } from "./playlists";
import { INIT_SEGMENT_INDEX } from "./segmenter";
import { openSessionStream } from "./session-stream";
import type { StreamRegistry } from "./stream-registry";

const indexSchema = z.coerce.number().int().min(0).max(1_000_000);
const partParamsSchema = z.object({ id: z.string(), partIndex: indexSchema });
type PartRequest = FastifyRequest<{ Params: z.infer<typeof partParamsSchema> }>;

function sendPlaylist(reply: FastifyReply, playlist: string): FastifyReply {
  return reply
    .type("application/vnd.apple.mpegurl")
    .header("cache-control", "private, no-cache")
    .send(playlist);
}

/**
 * A player loads a playlist once, so its URLs outlast `streamUrl` by the file's duration. The expiry counts from
 * the session's creation, because counting from the request would let a signed URL renew itself.
 */
function createPlaylistQuery({ login, url }: PartRequest, { file, sessionCreatedAt }: HlsPart): string {
  const expiresAtMs = sessionCreatedAt.getTime() + SIGNATURE_LIFETIME_MS + (file.durationMs ?? 0);
  return createSignedQuery(login, url, expiresAtMs);
}

export function registerHlsRoutes(app: App, context: ServerContext, registry: StreamRegistry): void {
  const prefix = "/api/playback-sessions/:id/hls/:partIndex";
  const options = { config: { access: "signed" }, schema: { params: partParamsSchema } } as const;

  function getPart({ login, params }: PartRequest): Promise<HlsPart> {
    return getSessionPart(context.database, login, params.id, params.partIndex);
  }

  function openStream({ login, params }: PartRequest): Promise<HlsStream> {
    return openSessionStream(context, registry, { login, sessionId: params.id, partIndex: params.partIndex });
  }

  async function sendSegment(
    request: PartRequest,
    reply: FastifyReply,
    index: number,
  ): Promise<FastifyReply> {
    const disconnection = new AbortController();
    reply.raw.once("close", () => disconnection.abort());
    const stream = await openStream(request);
    const { plan, boundaries } = stream.options.source;
    if (index > boundaries.length - 2) throw createNotFoundError("segment");
    try {
      const filePath = await stream.getSegment(index, disconnection.signal);
      return await sendFile(reply, filePath, { contentType: plan.video ? "video/mp4" : "audio/mp4" });
    } catch (error) {
      // Players cancel a request whenever the viewer seeks.
      if (disconnection.signal.aborted) return reply.hijack();
      throw error;
    }
  }

  app.get(`${prefix}/master.m3u8`, options, async (request, reply) => {
    const part = await getPart(request);
    const signedQuery = createPlaylistQuery(request, part);
    return sendPlaylist(reply, createMasterPlaylist(part.plan, part.file.bitrate ?? 0, signedQuery));
  });

  app.get(`${prefix}/media.m3u8`, options, async (request, reply) => {
    const [stream, part] = await Promise.all([openStream(request), getPart(request)]);
    const signedQuery = createPlaylistQuery(request, part);
    return sendPlaylist(reply, createMediaPlaylist(stream.options.source.boundaries, signedQuery));
  });

  app.get(`${prefix}/init.mp4`, options, (request, reply) => sendSegment(request, reply, INIT_SEGMENT_INDEX));

  app.get(
    `${prefix}/:segmentIndex.m4s`,
    { ...options, schema: { params: partParamsSchema.extend({ segmentIndex: indexSchema }) } },
    (request, reply) => sendSegment(request, reply, request.params.segmentIndex),
  );
}
