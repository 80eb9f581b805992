import { bookAtom, positionMsAtom } from "../../../apps/mobile/src/media/audio/audio-state";
import { EpubController } from "../../../apps/mobile/src/media/reading/epub-controller";
import { PageController } from "../../../apps/mobile/src/media/reading/page-controller";
import { VideoController } from "../../../apps/mobile/src/media/video/video-controller";
import {
  BOOK_DURATION_MS,
  CHAPTER_COUNT,
  CHAPTER_PAGE_COUNT,
  PAGE_COUNT,
  PAGE_DURATION_MS,
} from "./model-catalog";

// Each class drives one controller as its screen does. `getPoint` is what the user hears or sees there, read from
// the native player or the page, in the units of `convertToPoint`. It is null while nothing is loaded.

/** Far more than any duration, so that the two cuts never overlap. */
const CUT_OFFSET_MS = 1e9;

/** One number for a position: its time, with pages as their narration and the second cut after the first. */
export function convertToPoint({ cuts }, position) {
  const offsetMs = position?.versionId === cuts[1].id ? CUT_OFFSET_MS : 0;
  return offsetMs + (position?.positionMs ?? Number(position?.locator ?? 0) * PAGE_DURATION_MS);
}

export function isNearStart(point, toleranceMs) {
  return point % CUT_OFFSET_MS <= toleranceMs;
}

export class VideoSurface {
  constructor(
    readonly device,
    item,
    start,
  ) {
    this.controller = new VideoController(device.stores, item, start);
    this.playback = this.controller.playback;
    this.player = this.playback.player;
    this.progress = this.playback.progress;
  }

  get cut() {
    return this.device.catalog.cuts.find(({ id }) => this.player.source?.uri.endsWith(id));
  }

  get isPlaying() {
    return this.player.playing;
  }

  getPoint() {
    const isLoaded = this.cut && this.player.status === "readyToPlay";
    const position = { versionId: this.cut?.id, positionMs: this.player.currentTime * 1000 };
    return isLoaded ? convertToPoint(this.device.catalog, position) : null;
  }

  advance(durationMs) {
    if (!this.isPlaying) return;
    const endSeconds = this.cut.durationMs / 1000;
    this.player.advanceTo(Math.min(endSeconds, this.player.currentTime + durationMs / 1000));
    if (this.player.currentTime === endSeconds) this.player.playToEnd();
  }

  togglePlayback = () => this.playback.togglePlayback();
  step = (direction) => this.playback.seekBy(direction * 10_000);
  scrub = (fraction) => this.playback.seekTo(fraction * this.playback.status.durationMs);
  chooseChapter = (index) => this.scrub(index / CHAPTER_COUNT);
  goBack = () => goBackInPlayer(this);
  close = () => this.controller.close();
}

function goBackInPlayer({ device, progress }) {
  const origin = progress && device.stores.store.get(progress.jumpOriginAtom);
  if (origin) progress.jumpTo(origin, "restore");
}

/** The mini player and the player. It exists for the whole run of an app. */
export class AudioSurface {
  constructor(readonly device) {
    this.engine = device.engine;
    this.player = device.platform.audio.player;
  }

  get progress() {
    return this.device.stores.store.get(bookAtom)?.progress;
  }

  get part() {
    return this.device.catalog.parts.find(({ id }) => this.player.uri?.endsWith(id));
  }

  get isPlaying() {
    return this.player.playing;
  }

  getPoint() {
    if (this.isPlaying) return this.part.startMs + this.player.currentTime * 1000;
    return this.progress ? this.device.stores.store.get(positionMsAtom) : null;
  }

  advance(durationMs) {
    if (!this.isPlaying) return;
    const seconds = this.player.currentTime + durationMs / 1000;
    void (seconds < this.part.durationMs / 1000 ? this.player.emitTick(seconds) : this.player.emitFinish());
  }

  togglePlayback = () => this.engine.togglePlayback();
  step = (direction) => this.engine.seekBy(direction > 0 ? 30_000 : -15_000);
  chooseChapter = (index) => (index % 2 ? this.engine.skipToNext() : this.engine.skipToPrevious());
  goBack = () => goBackInPlayer(this);
  close = () => this.engine.closeAudiobook();

  /** Every other one is on the lock screen, which seeks the native player directly. */
  scrub(fraction, isAlternative) {
    if (isAlternative && this.isPlaying) void this.player.seekTo((fraction * this.part.durationMs) / 1000, 0);
    else this.engine.seekTo(fraction * BOOK_DURATION_MS);
  }
}

class ReaderSurface {
  isPlaying = false;

  constructor(
    readonly device,
    readonly reader,
  ) {
    this.progress = reader.progress;
    void reader.loadSource();
  }

  /** Whether the reader may show another page than the stored position's. */
  get isLookingUp() {
    return this.device.stores.store.get(this.reader.position.canGoBackAtom);
  }

  advance() {}
  chooseChapter = (index) => this.getPoint() !== null && this.reader.goToChapter(index, "lookup");
  goBack = () => this.isLookingUp && this.reader.goBack();
  togglePlayback = () => this.isLookingUp && this.reader.stayHere();
  close = () => this.reader.close();
}

/** Its pages load only online. */
export class PdfSurface extends ReaderSurface {
  loadedIndexes = new Set();

  constructor(device, item, start) {
    super(device, new PageController(device.stores, item, start));
  }

  get pageIndex() {
    const { store } = this.device.stores;
    return store.get(this.reader.pagesAtom) && store.get(this.reader.pageIndexAtom);
  }

  render() {
    if (this.pageIndex === null || !this.device.isOnline || this.loadedIndexes.has(this.pageIndex)) return;
    this.loadedIndexes.add(this.pageIndex);
    this.reader.reportPageLoad(this.pageIndex);
  }

  getPoint = () => (this.loadedIndexes.has(this.pageIndex) ? this.pageIndex * PAGE_DURATION_MS : null);
  step = (direction) => this.goToPage(this.pageIndex + direction, "turn");
  scrub = (fraction) => this.goToPage(Math.round(fraction * (PAGE_COUNT - 1)), "seek");

  goToPage(pageIndex, cause) {
    const isValid = this.pageIndex !== null && pageIndex >= 0 && pageIndex < PAGE_COUNT;
    if (isValid) this.reader.goToPage(pageIndex, pageIndex, cause);
  }
}

/** Stands in for the WebView's page, too. */
export class EpubSurface extends ReaderSurface {
  pageIndex = null;
  isReady = false;
  commands = [];

  constructor(device, item, start) {
    super(device, new EpubController(device.stores, item, start));
    this.reader.webViewRef.current = { postMessage: (message) => this.commands.push(JSON.parse(message)) };
  }

  render() {
    if (!this.isReady && this.device.stores.store.get(this.reader.stateAtom).page) {
      this.isReady = true;
      this.postEvent({ type: "ready" });
    }
    for (const { type, target, cause } of this.commands.splice(0)) {
      if (target) this.showPage(resolveTarget(target), cause);
      if (type === "open") this.postEvent({ type: "opened", chapterPercents: [], isRightToLeft: false });
    }
  }

  getPoint = () => this.pageIndex && this.pageIndex * PAGE_DURATION_MS;
  step = (direction) => this.pageIndex !== null && this.showPage(this.pageIndex + direction, "turn");
  scrub = (fraction) => this.pageIndex !== null && this.reader.goTo({ percent: fraction * 100 }, "seek");

  showPage(requestedIndex, cause) {
    const pageIndex = Math.max(0, Math.min(PAGE_COUNT - 1, requestedIndex));
    const position = {
      locator: `epubcfi(/${pageIndex})`,
      percent: pageIndex === PAGE_COUNT - 1 ? 100 : (100 * pageIndex) / PAGE_COUNT,
      chapterIndex: Math.floor(pageIndex / CHAPTER_PAGE_COUNT),
      chapterFraction: (pageIndex % CHAPTER_PAGE_COUNT) / CHAPTER_PAGE_COUNT,
    };
    this.pageIndex = pageIndex;
    this.postEvent({ type: "located", position, remainingPageCount: 0, cause });
  }

  postEvent(event) {
    this.reader.handleMessage(JSON.stringify(event), {});
  }
}

function resolveTarget({ locator, chapterIndex = null, chapterFraction, percent }) {
  if (locator) return Number(/\d+/.exec(locator)[0]);
  if (chapterIndex === null) return Math.floor((percent / 100) * PAGE_COUNT);
  return Math.floor((chapterIndex + (chapterFraction ?? 0)) * CHAPTER_PAGE_COUNT);
}
