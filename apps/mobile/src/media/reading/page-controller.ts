import {
  formatPageLocator,
  parsePageLocator,
  WHOLE_PAGE,
  type PageLocation,
  type PageSpan,
} from "@mantel/contract/pages";
import type { MoveCause } from "@mantel/epub-view/messages";
import { atom } from "jotai";
import { ReaderController, type ReaderLocation } from "./reader-controller";
import type { PageSource, ReadingSource } from "./resolve-reading-source";

/** A page that fails again within this time after a renewal didn't fail for its signature. */
const RENEWAL_INTERVAL_MS = 60_000;

/** The page of a stored position. Without a page `locator`, as after listening, `percent` decides. */
export function getPageIndex(
  { locator, percent }: { locator: string | null; percent: number },
  pageCount: number,
): number {
  const pageIndex = parsePageLocator(locator)?.pageIndex ?? Math.floor((percent / 100) * pageCount);
  return Math.min(pageCount - 1, pageIndex);
}

/** A comic or a PDF. A page counts as read only once its image has loaded. */
export class PageController extends ReaderController {
  readonly type = "pages";
  /** Null until the position to open at is known. */
  readonly pagesAtom = atom<PageSource | null>(null);
  readonly pageIndexAtom = atom((get) =>
    getPageIndex(get(this.position.shownAtom), get(this.pagesAtom)?.count ?? 1),
  );
  /** The fraction of a strip that lies above the screen. */
  readonly pageOffsetAtom = atom(
    (get) => parsePageLocator(get(this.position.shownAtom).locator)?.offset ?? 0,
  );
  readonly locationAtom = atom((get): ReaderLocation => {
    const pageIndex = get(this.pageIndexAtom);
    const chapterStarts = get(this.itemAtom).chapters.map(({ textLocator }) => Number(textLocator));
    const chapterIndex = chapterStarts.findLastIndex((startIndex) => startIndex <= pageIndex);
    return { position: { locator: String(pageIndex), percent: 0 }, chapterIndex, chapterStarts };
  });

  /** By page index. A strip has one span for each slice that has loaded. */
  private readonly loadedSpans = new Map<number, PageSpan[]>();
  /** The top of each page of the last move. */
  private visibleLocations: PageLocation[] = [];
  private renewal: { startedAtMs: number; result: Promise<void> } | null = null;

  /** Replaces the pages' signed URLs, which may have expired. Pages that fail together share one request. */
  renewPages(): Promise<void> {
    if (!this.renewal || Date.now() - this.renewal.startedAtMs > RENEWAL_INTERVAL_MS) {
      const result = this.replacePages().catch(() => void (this.renewal = null));
      this.renewal = { startedAtMs: Date.now(), result };
    }
    return this.renewal.result;
  }

  /** `lastVisibleIndex` is that of the second page of a spread, which also counts as read. */
  goToPage(
    pageIndex: number,
    lastVisibleIndex = pageIndex,
    cause: MoveCause = "turn",
    span = WHOLE_PAGE,
  ): void {
    if (this.source?.type !== "pages") return;
    const percent = (100 * (lastVisibleIndex + span.bottom)) / this.source.count;
    const locator = formatPageLocator({ pageIndex, offset: span.top });
    this.visibleLocations = [pageIndex, lastVisibleIndex].map((index) => ({
      pageIndex: index,
      offset: span.top,
    }));
    this.position.reportMove({ locator, percent }, cause, this.areVisiblePagesLoaded);
  }

  goToChapter(chapterIndex: number, cause: MoveCause): void {
    const pageIndex = Number(this.item.chapters[chapterIndex]?.textLocator ?? 0);
    this.goToPage(pageIndex, pageIndex, cause);
  }

  stayHere(): void {
    this.position.stayHere(this.areVisiblePagesLoaded);
  }

  /** A strip is read by scrolling, so loading it doesn't finish a book of one page. */
  reportPageLoad(pageIndex: number, isStrip = false, span = WHOLE_PAGE): void {
    const otherSpans = this.loadedSpans.get(pageIndex)?.filter(({ top }) => top !== span.top) ?? [];
    this.loadedSpans.set(pageIndex, [...otherSpans, span]);
    if (this.areVisiblePagesLoaded) this.position.reportLoad();
    if (this.stores.store.get(this.pagesAtom)?.count === 1 && !isStrip)
      this.position.reportOnlyPage({ locator: "0", percent: 100 });
  }

  private get areVisiblePagesLoaded(): boolean {
    return this.visibleLocations.every(({ pageIndex, offset }) =>
      this.loadedSpans.get(pageIndex)?.some(({ top, bottom }) => top <= offset && offset <= bottom),
    );
  }

  private async replacePages(): Promise<void> {
    const { store } = this.stores;
    const pages = store.get(this.pagesAtom);
    const renewedPages = await pages?.resolveRenewal();
    if (renewedPages && pages === store.get(this.pagesAtom)) store.set(this.pagesAtom, renewedPages);
  }

  protected showSource(source: ReadingSource): void {
    void this.applyStart().then((chapterIndex) => {
      if (chapterIndex !== undefined) this.goToChapter(chapterIndex, "seek");
      if (source.type === "pages") this.stores.store.set(this.pagesAtom, source);
    });
  }
}
