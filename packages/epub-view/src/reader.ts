import type { Book, BookSection } from "./book";
import { listenForGestures } from "./gestures";
import type { Appearance, MoveCause, PageEvent } from "./messages";
import { PagedView } from "./paged-view";
import type { Anchor, Positions } from "./positions";
import { ScrollView } from "./scroll-view";
import { SectionFrame } from "./section-frame";
import type { Viewport } from "./styles";
import { findTextOffset, getTextOffset, isText } from "./text-offsets";
import type { View, ViewHost } from "./view";

const TAP_ZONE_FRACTION = 0.28;
const HIGHLIGHT_DURATION_MS = 3000;
// A shadow, because the theme's rules make every background transparent.
const HIGHLIGHT_SHADOW = "inset 0 0 0 2000px rgba(244, 178, 102, 0.35)";

function getViewport(): Viewport {
  return { width: Math.floor(document.body.clientWidth), height: Math.floor(document.body.clientHeight) };
}

/** Keeps the reading position, which only navigation changes, and the view that shows it. */
export class Reader implements ViewHost {
  private view: View;
  private anchor: Anchor;

  constructor(
    readonly book: Book,
    readonly positions: Positions,
    private appearance: Appearance,
    readonly enqueueTask: ViewHost["enqueueTask"],
    private readonly postEvent: (event: PageEvent) => void,
  ) {
    this.anchor = positions.resolveTarget({ percent: 0 });
    this.view = this.createView();
    this.attachGestures(document);
  }

  get isRightToLeft(): boolean {
    return this.book.epub.dir === "rtl" || this.view.frames[0]?.flow === "left";
  }

  async loadFrame(section: BookSection, insert: (element: HTMLElement) => void): Promise<SectionFrame> {
    const frame = await SectionFrame.load(section, insert);
    frame.document.documentElement.lang ||= [this.book.epub.metadata.language].flat()[0] ?? "";
    this.attachGestures(frame.document, section);
    await frame.applyLayout(this.appearance, getViewport());
    return frame;
  }

  async goTo(anchor: Anchor, cause: MoveCause | null): Promise<void> {
    this.anchor = anchor;
    await this.view.goTo(anchor);
    this.reportLocation(cause);
  }

  turnPage(step: 1 | -1): Promise<void> {
    return this.view.turnPage(step);
  }

  /** Also applies a new viewport size. */
  async applyAppearance(appearance = this.appearance): Promise<void> {
    const isModeChanged = appearance.mode !== this.appearance.mode;
    this.appearance = appearance;
    if (isModeChanged) {
      this.view.dispose();
      this.view = this.createView();
    }
    for (const frame of this.view.frames) await frame.applyLayout(appearance, getViewport());
    await this.goTo(this.anchor, null);
  }

  reportMove(): void {
    const start = this.view.getStart();
    if (!start) return;
    const { section, document } = start.frame;
    this.anchor = this.positions.resolveTarget(
      this.positions.describeRange(section, document, start.frame.findRange(start.distance)),
    );
    this.reportLocation("turn");
    this.postEvent({ type: "pageTurned" });
  }

  highlightParagraph(): void {
    const document = this.findAnchorFrame()?.document;
    if (!document) return;
    const { startContainer } = findTextOffset(
      document,
      getTextOffset(document, this.anchor.createRange(document)),
    );
    const element = isText(startContainer) ? startContainer.parentElement : null;
    const paragraph = element?.closest("p, li, dd, td, h1, h2, h3, h4, h5, h6, div");
    paragraph?.animate({ boxShadow: [HIGHLIGHT_SHADOW, HIGHLIGHT_SHADOW, "none"] }, HIGHLIGHT_DURATION_MS);
  }

  private createView(): View {
    return this.appearance.mode === "paged" ? new PagedView(this) : new ScrollView(this);
  }

  private findAnchorFrame(): SectionFrame | undefined {
    return this.view.frames.find(({ section }) => section === this.anchor.section);
  }

  private reportLocation(cause: MoveCause | null): void {
    const frame = this.findAnchorFrame();
    if (!frame) return;
    const range = this.anchor.createRange(frame.document);
    const position = this.positions.describeRange(frame.section, frame.document, range);
    const remainingPageCount = this.countRemainingPages(frame, range, position.chapterIndex);
    if (this.view.isAtEnd()) position.percent = 100;
    this.postEvent({ type: "located", position, remainingPageCount, cause });
  }

  /** Exact within the frame's section. The chapter's text in later sections is estimated at this one's density. */
  private countRemainingPages(frame: SectionFrame, range: Range, chapterIndex: number | null): number {
    const { textStart, textLength } = frame.section;
    if (textLength === 0) return 0;
    const endOffset = this.positions.getChapterRange(chapterIndex).end - textStart;
    const getPageIndex = (distance: number): number => Math.floor((distance + 1) / frame.pageLength);
    const endDistance = frame.measureDistance(findTextOffset(frame.document, Math.max(0, endOffset - 1)));
    const charactersPerPage = Math.max(textLength / Math.max(1, frame.pageCount), 500);
    const laterPageCount = Math.ceil(Math.max(0, endOffset - textLength) / charactersPerPage);
    return (
      Math.max(0, getPageIndex(endDistance) - getPageIndex(frame.measureDistance(range))) + laterPageCount
    );
  }

  private async followLink(href: string, section: BookSection): Promise<void> {
    if (/^[a-z][\w+.-]*:/i.test(href.trim()))
      return this.postEvent({ type: "externalLinkTapped", url: href.trim() });
    const anchor = this.positions.resolveHref(section.source.resolveHref(href));
    if (!anchor) return;
    await this.goTo(anchor, "lookup");
    this.highlightParagraph();
  }

  private attachGestures(target: Document, section?: BookSection): void {
    const turnTowards = (side: "left" | "right"): void => {
      if (this.appearance.mode !== "paged") return;
      this.enqueueTask(() => this.turnPage((side === "right") === this.isRightToLeft ? -1 : 1));
    };
    listenForGestures(target, {
      onLink: (href) => section && this.enqueueTask(() => this.followLink(href, section)),
      onDrag: (offset) => this.view.drag?.(offset),
      onSwipe: turnTowards,
      onTap: (x) => {
        const fraction = x / getViewport().width;
        const isInTapZone = Math.min(fraction, 1 - fraction) < TAP_ZONE_FRACTION;
        if (isInTapZone && this.appearance.mode === "paged") turnTowards(fraction < 0.5 ? "left" : "right");
        else this.postEvent({ type: "centerTapped" });
      },
    });
  }
}
