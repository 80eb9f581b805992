import type { ServerContext } from "../../context";
import { HttpError } from "../../http/errors";
import { findActiveFile } from "../background-reads";
import type { PlaybackPlan } from "../plan";
import type { StreamSource } from "./ffmpeg-arguments";
import { HlsStream } from "./hls-stream";
import { SegmentCache } from "./segment-cache";
import { detectVideoEncoder, SOFTWARE_ENCODER, type VideoEncoder } from "./video-encoders";

/** A stream without requests loses its process, and later its segments. The next request creates them again. */
const PROCESS_IDLE_TIMEOUT_MS = 30_000;
const STREAM_IDLE_TIMEOUT_MS = 10 * 60_000;
const IDLE_CHECK_INTERVAL_MS = 5_000;
/** Remuxes and audio conversions are cheap, so their limit is separate from MAX_TRANSCODES. */
const MAXIMUM_OTHER_PROCESS_COUNT = 32;

function encodesVideo(plan: PlaybackPlan): boolean {
  return Boolean(plan.video?.encoding);
}

/** The server's open HLS streams, and the limits that they share. */
export class StreamRegistry {
  readonly cache: SegmentCache;
  private readonly streams = new Map<string, HlsStream>();
  private readonly idleTimer = setInterval(() => this.releaseIdleStreams(), IDLE_CHECK_INTERVAL_MS).unref();
  private detectedEncoder: Promise<VideoEncoder> | undefined;
  private isClosed = false;

  constructor(private readonly context: ServerContext) {
    const { cache, settings } = context;
    this.cache = new SegmentCache(cache.getPath("streams"), settings.streamCacheBytes, (sizeBytes) =>
      cache.recordWrite(sizeBytes),
    );
  }

  findStream(id: string): HlsStream | undefined {
    return this.streams.get(id);
  }

  async openStream(
    id: string,
    { loginId, fileId }: { loginId: string; fileId: string },
    source: StreamSource,
    startIndex: number,
  ): Promise<HlsStream> {
    const encoder = encodesVideo(source.plan)
      ? await (this.detectedEncoder ??= detectVideoEncoder())
      : SOFTWARE_ENCODER;
    if (this.isClosed) throw new HttpError(503, "shutting_down", "The server is shutting down");
    const stream =
      this.streams.get(id) ??
      new HlsStream({
        id,
        loginId,
        fileId,
        source,
        startIndex,
        encoder,
        cache: this.cache,
        logger: this.context.logger,
        claimProcessSlot: () => this.findDisplacedStream(source.plan, loginId)?.stopProcess(),
      });
    this.streams.set(id, stream);
    return stream;
  }

  /**
   * At the process limit, a new stream displaces a stream of `loginId` that has no waiting
   * request. Throws when there is none, and returns undefined below the limit.
   */
  findDisplacedStream(plan: PlaybackPlan, loginId: string): HlsStream | undefined {
    const limit = encodesVideo(plan)
      ? this.context.settings.maximumTranscodeCount
      : MAXIMUM_OTHER_PROCESS_COUNT;
    const runningStreams = [...this.streams.values()].filter(
      (stream) => stream.isRunning && encodesVideo(stream.options.source.plan) === encodesVideo(plan),
    );
    if (runningStreams.length < limit) return undefined;
    const ownStream = runningStreams.find(
      (stream) => stream.options.loginId === loginId && stream.waitingRequestCount === 0,
    );
    if (ownStream) return ownStream;
    throw new HttpError(
      503,
      "transcode_limit_reached",
      `The server is at its limit of ${limit} for simultaneous conversions. Try again when one ends.`,
    );
  }

  /** A stream's ID starts with the ID of its playback session. */
  closeSession(sessionId: string): Promise<void> {
    return this.closeStreams((id) => id.startsWith(sessionId));
  }

  private async closeStreams(isSelected: (id: string) => boolean): Promise<void> {
    const closedStreams = [...this.streams].filter(([id]) => isSelected(id));
    for (const [id] of closedStreams) this.streams.delete(id);
    await Promise.all(closedStreams.map(([, stream]) => stream.close()));
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearInterval(this.idleTimer);
    await this.closeStreams(() => true);
  }

  private releaseIdleStreams(): void {
    const now = Date.now();
    for (const stream of this.streams.values()) {
      const idleMs = stream.waitingRequestCount > 0 ? 0 : now - stream.lastRequestTime;
      if (idleMs > PROCESS_IDLE_TIMEOUT_MS) stream.stopProcess();
      if (idleMs < IDLE_CHECK_INTERVAL_MS) continue;
      this.closeIfUnused(stream, idleMs).catch((error: unknown) =>
        this.context.logger.warn({ err: error }, "Segments were not deleted"),
      );
    }
  }

  private async closeIfUnused({ options }: HlsStream, idleMs: number): Promise<void> {
    if (idleMs > STREAM_IDLE_TIMEOUT_MS || !(await findActiveFile(this.context.database, options.fileId)))
      await this.closeStreams((id) => id === options.id);
  }
}
