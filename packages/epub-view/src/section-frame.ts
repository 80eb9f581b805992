import type { BookSection } from "./book";
import { FONT_FACE_RULES } from "./fonts";
import type { Appearance } from "./messages";
import { formatLayoutRules, formatTypographyRules, type Viewport } from "./styles";
import { createCollapsedRange, getContentRoot, isText, walkContent } from "./text-offsets";

const XHTML_NAMESPACE = "http://www.w3.org/1999/xhtml";
const PICTURE_ELEMENT_PATTERN = /^(img|svg|video)$/;

/** The direction in which a section's pages follow each other. */
export type Flow = "right" | "left" | "down";

function readFixedSize(document: Document): Viewport | undefined {
  const meta = document.querySelector('meta[name="viewport"]')?.getAttribute("content") ?? "";
  const viewBox = document.querySelector("svg")?.viewBox.baseVal;
  const image = document.querySelector("img");
  const candidates = [
    {
      width: Number(/width\s*=\s*(\d+)/.exec(meta)?.[1]),
      height: Number(/height\s*=\s*(\d+)/.exec(meta)?.[1]),
    },
    { width: viewBox?.width ?? 0, height: viewBox?.height ?? 0 },
    { width: image?.naturalWidth ?? 0, height: image?.naturalHeight ?? 0 },
  ];
  return candidates.find(({ width, height }) => width > 0 && height > 0);
}

function createCharacterRange(node: Text, index: number): Range {
  const range = createCollapsedRange(node, Math.min(index, node.length));
  range.setEnd(node, Math.min(index + 1, node.length));
  return range;
}

/** One spine document in an iframe that is as large as all of its pages. Distances are pixels along `flow`. */
export class SectionFrame {
  flow: Flow = "right";
  pageLength = 1;
  length = 1;
  private readonly style: Element;
  private readonly isVertical: boolean = false;
  private readonly isRightToLeft: boolean = false;

  private constructor(
    readonly section: BookSection,
    readonly element: HTMLElement,
    readonly iframe: HTMLIFrameElement,
    readonly document: Document,
  ) {
    this.style = document.createElementNS(XHTML_NAMESPACE, "style");
    if (section.isFixedLayout) return;
    const { writingMode, direction } = getComputedStyle(getContentRoot(document));
    this.isVertical = writingMode.startsWith("vertical");
    this.isRightToLeft = direction === "rtl";
    Object.assign(document.documentElement.style, { writingMode, direction });
    const fontStyle = document.createElementNS(XHTML_NAMESPACE, "style");
    fontStyle.textContent = FONT_FACE_RULES;
    (document.querySelector("head") ?? document.documentElement).append(fontStyle, this.style);
  }

  /** The frame is hidden and out of the flow until `show`. `insert` attaches it, since moving an iframe reloads it. */
  static async load(section: BookSection, insert: (element: HTMLElement) => void): Promise<SectionFrame> {
    const url = await section.source.load();
    if (!url) throw new Error(`The spine document "${section.source.id}" is empty`);
    const element = document.createElement("div");
    const iframe = element.appendChild(document.createElement("iframe"));
    element.style.cssText = "position: absolute; visibility: hidden; overflow: hidden";
    iframe.style.cssText = "position: absolute; border: 0; transform-origin: 0 0";
    iframe.title = "Book text";
    // WebKit delivers no events from a frame without allow-scripts. The content security policy blocks scripts.
    iframe.sandbox.add("allow-same-origin", "allow-scripts");
    iframe.setAttribute("scrolling", "no");
    iframe.src = url;
    await new Promise((resolve) => {
      iframe.addEventListener("load", resolve, { once: true });
      insert(element);
    });
    if (!iframe.contentDocument) throw new Error(`The spine document "${section.source.id}" didn't load`);
    return new SectionFrame(section, element, iframe, iframe.contentDocument);
  }

  get pageCount(): number {
    return Math.round(this.length / this.pageLength);
  }

  show(): void {
    Object.assign(this.element.style, { position: "relative", visibility: "visible" });
  }

  dispose(): void {
    this.element.remove();
    this.section.source.unload();
  }

  async applyLayout(appearance: Appearance, viewport: Viewport): Promise<void> {
    const isPaged = appearance.mode === "paged";
    this.flow = !isPaged || this.isVertical ? "down" : this.isRightToLeft ? "left" : "right";
    this.pageLength = this.flow === "down" ? viewport.height : viewport.width;
    if (this.section.isFixedLayout) return this.fitFixedPage(viewport, isPaged);

    this.style.textContent =
      formatTypographyRules(appearance) + formatLayoutRules(appearance, viewport, this.isVertical);
    this.resize(viewport, viewport);
    // Measuring forces a layout, which starts to load the fonts that the text uses.
    this.measureLength(isPaged);
    await this.document.fonts.ready;
    this.length = this.measureLength(isPaged);
    const size = { ...viewport, [this.flow === "down" ? "height" : "width"]: this.length };
    this.resize(size, size);
  }

  /** The distance to the first visible content at or after the start of `range`. */
  measureDistance(range: Range): number {
    if (this.section.isFixedLayout) return 0;
    for (const node of this.walkLeaves()) {
      const isStartNode = node === range.startContainer;
      if (!isStartNode && range.comparePoint(node, 0) < 0) continue;
      const searchStart = isStartNode ? range.startOffset : 0;
      const index = isText(node) ? searchStart + Math.max(0, node.data.slice(searchStart).search(/\S/)) : 0;
      const extent = this.measureExtent(isText(node) ? createCharacterRange(node, index) : node);
      // Text for screen readers alone is often positioned outside the page.
      if (extent && extent.end > 0) return extent.start;
    }
    return range.startContainer === getContentRoot(this.document) ? 0 : this.length - 1;
  }

  /** A range before the first character or picture that reaches past `distance`. */
  findRange(distance: number): Range {
    const isPast = (target: Range | Element): boolean =>
      (this.measureExtent(target)?.end ?? 0) > distance + 1;
    const isFirstPage = distance <= 0 || this.section.isFixedLayout;
    let lastRange = createCollapsedRange(getContentRoot(this.document));
    for (const node of isFirstPage ? [] : this.walkLeaves()) {
      lastRange = createCollapsedRange(node);
      const contents = new Range();
      contents.selectNodeContents(node);
      if (!isPast(isText(node) ? contents : node)) continue;
      if (!isText(node)) break;

      const indexes = Array.from(node.data.matchAll(/\S/g), ({ index }) => index);
      let [low, high] = [0, indexes.length - 1];
      while (low < high) {
        const middle = Math.floor((low + high) / 2);
        if (isPast(createCharacterRange(node, indexes[middle] ?? 0))) high = middle;
        else low = middle + 1;
      }
      return createCollapsedRange(node, indexes[low]);
    }
    return lastRange;
  }

  private *walkLeaves(): Generator<Element | Text> {
    for (const [node] of walkContent(this.document)) {
      if (isText(node) ? /\S/.test(node.data) : PICTURE_ELEMENT_PATTERN.test(node.localName)) yield node;
    }
  }

  /** Undefined for content that isn't rendered. */
  private measureExtent(target: Range | Element): { start: number; end: number } | undefined {
    const rectangles = [...target.getClientRects()].filter(({ width, height }) => width > 0 && height > 0);
    const root = this.document.documentElement.getBoundingClientRect();
    const extents = rectangles.map(({ left, right, top, bottom }) => {
      if (this.flow === "down") return { start: top - root.top, end: bottom - root.top };
      if (this.flow === "left") return { start: root.right - right, end: root.right - left };
      return { start: left - root.left, end: right - root.left };
    });
    // After a hyphen at a column's end, a character's first rectangle is the hyphen's.
    const lastExtent = extents.at(-1);
    return (
      lastExtent && {
        start: lastExtent.start,
        end: extents.reduce((maximum, { end }) => Math.max(maximum, end), 0),
      }
    );
  }

  private measureLength(isPaged: boolean): number {
    if (!isPaged && !this.isVertical)
      return Math.ceil(this.document.documentElement.getBoundingClientRect().height);
    const contents = new Range();
    contents.selectNodeContents(getContentRoot(this.document));
    const contentLength = this.measureExtent(contents)?.end ?? 0;
    return Math.max(1, Math.ceil((contentLength - 1) / this.pageLength)) * this.pageLength;
  }

  private fitFixedPage(viewport: Viewport, isPaged: boolean): void {
    const size = readFixedSize(this.document) ?? viewport;
    const scale = Math.min(viewport.width / size.width, viewport.height / size.height);
    const height = isPaged ? viewport.height : Math.ceil(size.height * scale);
    const [left, top] = [(viewport.width - size.width * scale) / 2, (height - size.height * scale) / 2];
    this.length = isPaged ? this.pageLength : height;
    this.resize({ ...viewport, height }, size);
    Object.assign(this.iframe.style, {
      background: "white",
      transform: `translate(${left}px, ${top}px) scale(${scale})`,
    });
  }

  private resize(elementSize: Viewport, iframeSize: Viewport): void {
    Object.assign(this.element.style, { width: `${elementSize.width}px`, height: `${elementSize.height}px` });
    Object.assign(this.iframe.style, { width: `${iframeSize.width}px`, height: `${iframeSize.height}px` });
  }
}
