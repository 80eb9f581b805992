import { EventEmitter, once } from "node:events";
import type { StreamSource } from "./ffmpeg-arguments";
import { generateSegments, INIT_SEGMENT_INDEX, type Segment } from "./segmenter";
import type { VideoEncoder } from "./video-encoders";

/** How far past the last requested segment a run works before it waits for the viewer. */
const LOOKAHEAD_SECONDS = 30;
/** Waiting for this many segments is quicker than starting ffmpeg again. */
const MAXIMUM_AWAITED_SEGMENT_COUNT = 2;

/** One ffmpeg process, which stores consecutive segments and stays a bounded time ahead of the viewer. */
export class FfmpegRun {
  /** Resolves when the process has ended and nothing more will be stored. */
  readonly completion: Promise<void>;
  isRunning = true;
  error: unknown;
  private hasInitSegment = false;
  private nextIndex: number;
  private requestedIndex: number;
  private readonly abortController = new AbortController();
  private readonly events = new EventEmitter<{ progress: []; request: [] }>();

  constructor(
    private readonly source: StreamSource,
    firstIndex: number,
    encoder: VideoEncoder,
    storeSegment: (segment: Segment) => Promise<void>,
  ) {
    this.nextIndex = firstIndex;
    this.requestedIndex = firstIndex;
    this.completion = this.storeSegments(
      generateSegments(source, firstIndex, encoder, this.abortController.signal),
      storeSegment,
    )
      .catch((error: unknown) => {
        if (this.isRunning) this.error = error;
      })
      .finally(() => this.stop());
  }

  willStoreSoon(index: number): boolean {
    if (!this.isRunning) return false;
    if (index === INIT_SEGMENT_INDEX) return !this.hasInitSegment;
    return index >= this.nextIndex && index <= this.nextIndex + MAXIMUM_AWAITED_SEGMENT_COUNT;
  }

  noteRequest(index: number): void {
    // A request far ahead, answered from the cache, mustn't make this run encode the whole gap.
    if (index === INIT_SEGMENT_INDEX || index > this.nextIndex + MAXIMUM_AWAITED_SEGMENT_COUNT) return;
    this.requestedIndex = index;
    this.events.emit("request");
  }

  /** Resolves once the run has stored the segment, skipped it or ended. */
  async waitForSegment(index: number, abortSignal: AbortSignal): Promise<void> {
    this.noteRequest(index);
    while (this.willStoreSoon(index)) {
      await once(this.events, "progress", { signal: abortSignal });
      // A concurrent request for an earlier segment may have throttled the run before it reached `index`.
      this.noteRequest(index);
    }
  }

  stop(): void {
    this.isRunning = false;
    this.abortController.abort();
    this.events.emit("progress");
  }

  private isFarAhead(): boolean {
    const { boundaries } = this.source;
    const hasWaitingRequest = this.events.listenerCount("progress") > 0;
    const leadSeconds = (boundaries[this.nextIndex] ?? 0) - (boundaries[this.requestedIndex + 1] ?? 0);
    return !hasWaitingRequest && leadSeconds >= LOOKAHEAD_SECONDS;
  }

  private async storeSegments(
    segments: AsyncIterable<Segment>,
    storeSegment: (segment: Segment) => Promise<void>,
  ): Promise<void> {
    const { signal } = this.abortController;
    for await (const segment of segments) {
      signal.throwIfAborted();
      await storeSegment(segment);
      if (segment.index === INIT_SEGMENT_INDEX) this.hasInitSegment = true;
      else this.nextIndex = segment.index + 1;
      this.events.emit("progress");
      while (this.isFarAhead()) await once(this.events, "request", { signal });
    }
  }
}
