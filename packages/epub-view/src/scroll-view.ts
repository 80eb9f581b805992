import { findAdjacentSection } from "./book";
import type { Anchor } from "./positions";
import type { SectionFrame } from "./section-frame";
import { isMotionReduced, type View, type ViewHost } from "./view";

/** How many viewport heights stay loaded on each side. */
const BUFFER_SCREEN_COUNT = 3;
/** A section that is more viewport heights away than this is unloaded. */
const RETAINED_SCREEN_COUNT = 9;
const IDLE_DELAY_MS = 150;
const TURN_FRACTION = 0.9;

/** Stacks the sections around the viewport, so that scrolling runs on from one into the next. */
export class ScrollView implements View {
  frames: SectionFrame[] = [];
  private readonly container = document.body.appendChild(document.createElement("div"));
  private idleTimer: number | undefined;
  /** The last `scrollTop` that the host knows of; a different value is the user's doing. */
  private reportedScrollTop = 0;

  constructor(private readonly host: ViewHost) {
    this.container.style.cssText =
      "position: relative; height: 100%; overflow: hidden auto; overflow-anchor: none; scrollbar-width: none";
    this.container.addEventListener("scroll", () => {
      host.enqueueTask(() => this.fillAfter());
      clearTimeout(this.idleTimer);
      this.idleTimer = setTimeout(() => host.enqueueTask(() => this.handleIdle()), IDLE_DELAY_MS);
    });
  }

  getStart(): ReturnType<View["getStart"]> {
    const { scrollTop } = this.container;
    const frame = this.frames.findLast(({ element }) => element.offsetTop <= scrollTop + 1);
    return frame && { frame, distance: scrollTop - frame.element.offsetTop };
  }

  isAtEnd(): boolean {
    const lastFrame = this.frames.at(-1);
    if (!lastFrame || findAdjacentSection(this.host.book, lastFrame.section, 1)) return false;
    return lastFrame.section.source.linear !== "no" && this.getRemainingLength() <= 1;
  }

  async goTo({ section, createRange }: Anchor): Promise<void> {
    let frame = this.frames.find((candidate) => candidate.section === section);
    if (!frame) {
      frame = await this.host.loadFrame(section, (element) => this.container.append(element));
      for (const previousFrame of this.frames) previousFrame.dispose();
      this.frames = [frame];
      frame.show();
    }
    const range = createRange(frame.document);
    const distance = range.startContainer === frame.document.body ? 0 : frame.measureDistance(range);
    const scrollTop = frame.element.offsetTop + distance;
    await this.fillAfter(scrollTop);
    this.container.scrollTop = scrollTop;
    this.reportedScrollTop = this.container.scrollTop;
    await this.fillBefore();
  }

  turnPage(step: 1 | -1): Promise<void> {
    const top = step * TURN_FRACTION * this.container.clientHeight;
    this.container.scrollBy({ top, behavior: isMotionReduced() ? "instant" : "smooth" });
    return Promise.resolve();
  }

  dispose(): void {
    clearTimeout(this.idleTimer);
    for (const frame of this.frames.splice(0)) frame.dispose();
    this.container.remove();
  }

  private get bufferLength(): number {
    return BUFFER_SCREEN_COUNT * this.container.clientHeight;
  }

  private getRemainingLength(scrollTop = this.container.scrollTop): number {
    return this.container.scrollHeight - this.container.clientHeight - scrollTop;
  }

  /** Content above the viewport changes only here, because setting `scrollTop` stops momentum scrolling on iOS. */
  private async handleIdle(): Promise<void> {
    if (Math.abs(this.container.scrollTop - this.reportedScrollTop) >= 1) {
      this.reportedScrollTop = this.container.scrollTop;
      this.host.reportMove();
    }
    const retainedLength = RETAINED_SCREEN_COUNT * this.container.clientHeight;
    const top = this.container.scrollTop - retainedLength;
    const bottom = this.container.scrollTop + retainedLength;
    const distantFrames = this.frames.filter(
      ({ element, length }) => element.offsetTop + length < top || element.offsetTop > bottom,
    );
    for (const frame of distantFrames) {
      const shift = frame.element.offsetTop < this.container.scrollTop ? -frame.length : 0;
      this.frames = this.frames.filter((candidate) => candidate !== frame);
      this.shiftContent(shift, () => frame.dispose());
    }
    await this.fillBefore();
  }

  private shiftContent(shift: number, changeContent: () => void): void {
    const { scrollTop } = this.container;
    changeContent();
    this.container.scrollTop = scrollTop + shift;
    this.reportedScrollTop += this.container.scrollTop - scrollTop;
  }

  private async fillAfter(scrollTop?: number): Promise<void> {
    while (this.getRemainingLength(scrollTop) < this.bufferLength) {
      const lastFrame = this.frames.at(-1);
      const section = lastFrame && findAdjacentSection(this.host.book, lastFrame.section, 1);
      if (!section) return;
      const frame = await this.host.loadFrame(section, (element) => this.container.append(element));
      this.frames.push(frame);
      frame.show();
    }
  }

  private async fillBefore(): Promise<void> {
    while (this.container.scrollTop < this.bufferLength) {
      const section = this.frames[0] && findAdjacentSection(this.host.book, this.frames[0].section, -1);
      if (!section) return;
      const frame = await this.host.loadFrame(section, (element) => this.container.prepend(element));
      this.frames.unshift(frame);
      this.shiftContent(frame.length, () => frame.show());
    }
  }
}
