import type { Logger } from "pino";
import { createFileUnavailableError, HttpError, isDiskFull } from "../../http/errors";
import { assertFileReadable } from "../../storage/external-reads";
import type { StreamSource } from "./ffmpeg-arguments";
import { FfmpegRun } from "./ffmpeg-run";
import type { SegmentCache } from "./segment-cache";
import { INIT_SEGMENT_INDEX, type Segment } from "./segmenter";
import { SOFTWARE_ENCODER, type VideoEncoder } from "./video-encoders";

export interface HlsStreamOptions {
  id: string;
  loginId: string;
  fileId: string;
  source: StreamSource;
  /** The segment that the player is expected to request first. */
  startIndex: number;
  encoder: VideoEncoder;
  cache: SegmentCache;
  logger: Logger;
  /** Throws when the server's limit allows no further ffmpeg process. */
  claimProcessSlot: () => void;
}

/** One file of a playback session. It has at most one ffmpeg run, which restarts wherever the viewer seeks. */
export class HlsStream {
  lastRequestTime = Date.now();
  waitingRequestCount = 0;
  private run: FfmpegRun | undefined;
  private encoder: VideoEncoder;
  private hasOutput = false;
  private isClosed = false;
  private requestQueue: Promise<unknown> = Promise.resolve();

  constructor(readonly options: HlsStreamOptions) {
    this.encoder = options.encoder;
  }

  get isRunning(): boolean {
    return this.run?.isRunning ?? false;
  }

  /** The path of the segment's file. Requests that need ffmpeg take turns, so they can't restart it under each other. */
  async getSegment(index: number, abortSignal: AbortSignal): Promise<string> {
    this.lastRequestTime = Date.now();
    this.run?.noteRequest(index);
    const cachedPath = this.findSegment(index);
    if (cachedPath) return cachedPath;

    const result = this.requestQueue.then(() => this.produceSegment(index, abortSignal));
    this.requestQueue = result.catch(() => undefined);
    this.waitingRequestCount += 1;
    return result.finally(() => {
      this.waitingRequestCount -= 1;
      this.lastRequestTime = Date.now();
    });
  }

  stopProcess(): void {
    this.run?.stop();
  }

  async close(): Promise<void> {
    this.isClosed = true;
    this.stopProcess();
    await this.run?.completion;
    await this.options.cache.removeStream(this.options.id);
  }

  private findSegment(index: number): string | undefined {
    return this.options.cache.findSegment(this.options.id, index);
  }

  private async storeSegment({ index, chunks }: Segment): Promise<void> {
    this.hasOutput = true;
    // Another run's copy is equivalent, and a response may be reading it.
    if (!this.findSegment(index)) await this.options.cache.addSegment(this.options.id, index, chunks);
  }

  private async assertSourceReadable(): Promise<void> {
    await assertFileReadable(this.options.source.filePath).catch((error: unknown) => {
      throw createFileUnavailableError(error);
    });
  }

  private startRun(index: number): FfmpegRun {
    if (this.isClosed)
      throw new HttpError(410, "playback_ended", "The playback session ended during this request");
    this.stopProcess();
    this.options.claimProcessSlot();
    const firstIndex = index === INIT_SEGMENT_INDEX ? this.options.startIndex : index;
    this.run = new FfmpegRun(this.options.source, firstIndex, this.encoder, (segment) =>
      this.storeSegment(segment),
    );
    return this.run;
  }

  private async produceSegment(index: number, abortSignal: AbortSignal): Promise<string> {
    abortSignal.throwIfAborted();
    if (!this.findSegment(index)) await this.run?.waitForSegment(index, abortSignal);
    const awaitedPath = this.findSegment(index);
    if (awaitedPath) return awaitedPath;

    // Before a process slot is claimed, which a hung mount would keep from the streams of other disks.
    await this.assertSourceReadable();
    abortSignal.throwIfAborted();
    const run = this.startRun(index);
    await run.waitForSegment(index, abortSignal);
    const producedPath = this.findSegment(index);
    if (producedPath) return producedPath;
    if (run.error instanceof HttpError || isDiskFull(run.error)) throw run.error;
    await this.assertSourceReadable();

    this.options.logger.warn(
      { err: run.error, index, encoder: this.encoder.name },
      "ffmpeg produced no segment",
    );
    // A GPU refuses some sizes, and sessions past its own limit. Encoders can't be mixed within a stream.
    if (this.encoder !== SOFTWARE_ENCODER && !this.hasOutput) {
      this.encoder = SOFTWARE_ENCODER;
      return this.produceSegment(index, abortSignal);
    }
    throw new HttpError(502, "conversion_failed", "The server couldn't convert this part of the file");
  }
}
