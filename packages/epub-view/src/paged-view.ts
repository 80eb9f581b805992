import { findAdjacentSection, type BookSection } from "./book";
import type { Anchor } from "./positions";
import type { SectionFrame } from "./section-frame";
import { isMotionReduced, type View, type ViewHost } from "./view";

const TURN_TIMING = { duration: 240, easing: "cubic-bezier(0.2, 0.7, 0.3, 1)" };

/** Shows one page of one section. */
export class PagedView implements View {
  private readonly container = document.body.appendChild(document.createElement("div"));
  private frame: SectionFrame | undefined;
  private pageIndex = 0;

  constructor(private readonly host: ViewHost) {
    this.container.style.cssText = "position: relative; height: 100%; overflow: clip";
  }

  get frames(): SectionFrame[] {
    return this.frame ? [this.frame] : [];
  }

  getStart(): ReturnType<View["getStart"]> {
    return this.frame && { frame: this.frame, distance: this.pageIndex * this.frame.pageLength };
  }

  isAtEnd(): boolean {
    const { frame } = this;
    if (!frame || frame.section.source.linear === "no") return false;
    return this.pageIndex === frame.pageCount - 1 && !findAdjacentSection(this.host.book, frame.section, 1);
  }

  goTo({ section, createRange }: Anchor): Promise<void> {
    return this.showPage(section, (frame) =>
      Math.floor((frame.measureDistance(createRange(frame.document)) + 1) / frame.pageLength),
    );
  }

  async turnPage(step: 1 | -1): Promise<void> {
    const { frame, pageIndex } = this;
    if (!frame) return;
    const isInSection = pageIndex + step >= 0 && pageIndex + step < frame.pageCount;
    const adjacentSection = isInSection
      ? undefined
      : findAdjacentSection(this.host.book, frame.section, step);
    if (adjacentSection) {
      await this.showPage(adjacentSection, ({ pageCount }) => (step === 1 ? 0 : pageCount - 1));
      this.frame?.element.animate({ opacity: [0, 1] }, TURN_TIMING);
    } else {
      if (isInSection) this.pageIndex += step;
      this.positionFrame(0, true);
    }
    this.host.reportMove();
  }

  drag(offset: number): void {
    this.positionFrame(offset, offset === 0);
  }

  dispose(): void {
    this.frame?.dispose();
    this.container.remove();
  }

  private async showPage(section: BookSection, getPageIndex: (frame: SectionFrame) => number): Promise<void> {
    if (this.frame?.section !== section) {
      const loadedFrame = await this.host.loadFrame(section, (element) => this.container.append(element));
      this.frame?.dispose();
      this.frame = loadedFrame;
    }
    this.pageIndex = Math.max(0, Math.min(this.frame.pageCount - 1, getPageIndex(this.frame)));
    this.positionFrame(0, false);
    this.frame.show();
  }

  private positionFrame(dragOffset: number, isAnimated: boolean): void {
    if (!this.frame) return;
    const { element, flow, pageLength, length } = this.frame;
    const distance = this.pageIndex * pageLength;
    const x = { right: -distance, left: distance + pageLength - length, down: 0 }[flow] + dragOffset;
    const canSlide = isAnimated && flow !== "down" && !isMotionReduced();
    element.style.transition = canSlide
      ? `transform ${TURN_TIMING.duration}ms ${TURN_TIMING.easing}`
      : "none";
    element.style.transform = `translate(${x}px, ${flow === "down" ? -distance : 0}px)`;
  }
}
