import type { AccountStores } from "../data/account-stores";
import { chooseRecovery, type FailureRecord, type PlayerFailure } from "./recovery";
import { isSourceOutdated, type MediaSource } from "./resolve-media-source";

/** Between two networks a device briefly has none, which is no reason to show an error. */
const ADDRESS_TIMEOUT_MS = 5_000;

/** `signal` aborts when the loader releases the source, or its request. */
export interface SourceConsumer {
  /** May resolve with null once `signal` has aborted. */
  resolveSource: (signal: AbortSignal) => Promise<MediaSource | null>;
  loadPlayer: (source: MediaSource, signal: AbortSignal) => void;
  unloadPlayer: () => void;
  /** While it returns true, an outdated source is only released. */
  isIdle?: () => boolean;
  /** `error` is the request's, or undefined when the player failed and no recovery is left. */
  handleFailure: (error: unknown) => void;
}

/** The lifecycle and the recovery of one item's sources, for audio and video. One source is open at a time. */
export class SourceLoader {
  /** Null unless one is open. */
  source: MediaSource | null = null;
  /** Set once the recovery has given up on the stream that the device's profile gives. */
  forceTranscode: true | undefined;
  private request: { abortController: AbortController; result: Promise<MediaSource | null> } | null = null;
  private previousRelease: Promise<unknown> = Promise.resolve();
  private previousFailure: FailureRecord | undefined;

  constructor(
    private readonly stores: AccountStores,
    private readonly consumer: SourceConsumer,
  ) {}

  /** Whether a source is open or being resolved. */
  get isActive(): boolean {
    return this.request !== null;
  }

  /** Releases the current source first, so that its conversion doesn't count against the server's limit. */
  load({ waitsForAddress = false } = {}): void {
    this.release();
    const abortController = new AbortController();
    const { signal } = abortController;
    const result = Promise.all([this.previousRelease, waitsForAddress && this.waitForTrustedAddress()]).then(
      () => (signal.aborted ? null : this.consumer.resolveSource(signal)),
    );
    this.request = { abortController, result };
    result
      .then((source) => {
        if (!source || signal.aborted) return;
        if (isSourceOutdated(this.stores, source)) return this.load();
        this.source = source;
        const { store, addressAtom } = this.stores;
        signal.addEventListener(
          "abort",
          store.sub(addressAtom, () => this.replaceOutdatedSource()),
        );
        this.consumer.loadPlayer(source, signal);
      })
      .catch((error: unknown) => !signal.aborted && this.fail(error));
  }

  release(): void {
    if (!this.request) return;
    this.request.abortController.abort();
    this.consumer.unloadPlayer();
    this.previousRelease = this.request.result.then((source) => source?.release()).catch(() => {});
    this.request = null;
    this.source = null;
  }

  /** Continues from the address in use, with new signed URLs. */
  replaceOutdatedSource(): void {
    if (!this.source || !isSourceOutdated(this.stores, this.source)) return;
    this.previousFailure = undefined;
    if (this.consumer.isIdle?.()) this.release();
    else this.load({ waitsForAddress: true });
  }

  recoverFromFailure(failure: PlayerFailure, positionMs: number): void {
    const record = { failure, positionMs, timeMs: Date.now() };
    // Re-encoded video qualifies too: it may be above 1080p, or its audio may be what failed.
    const canTranscode = Boolean(this.source?.video) && !this.forceTranscode;
    const recovery = chooseRecovery(record, this.previousFailure, canTranscode);
    this.previousFailure = recovery === "reload" ? record : undefined;
    if (recovery === "transcode") this.forceTranscode = true;
    if (recovery === "fail") this.fail(undefined);
    else this.load();
  }

  /** Also resolves after `ADDRESS_TIMEOUT_MS`. */
  private waitForTrustedAddress(): Promise<void> {
    const { store, addressAtom } = this.stores;
    return new Promise((resolve) => {
      const endWaitIfTrusted = (): void => void (store.get(addressAtom).trust === "trusted" && endWait());
      const unsubscribe = store.sub(addressAtom, endWaitIfTrusted);
      const timer = setTimeout(endWait, ADDRESS_TIMEOUT_MS);
      function endWait(): void {
        unsubscribe();
        clearTimeout(timer);
        resolve();
      }
      endWaitIfTrusted();
    });
  }

  private fail(error: unknown): void {
    this.previousFailure = undefined;
    this.release();
    this.consumer.handleFailure(error);
  }
}
