import { createPosition } from "@mantel/contract/progress";
import {
  pageEventSchema,
  type Appearance,
  type Command,
  type MoveCause,
  type PageEvent,
  type Target,
} from "@mantel/epub-view/messages";
import pageAssetId from "@mantel/epub-view/page.html";
import { atom } from "jotai";
import { createRef } from "react";
import { parseJson } from "../../api/parse-response";
import { completePosition } from "../../data/progress/positions";
import { platformAtom } from "../../data/saved-servers";
import type { WebViewHandle } from "../../platform/types";
import { ReaderController, type ReaderLocation } from "./reader-controller";
import type { ReadingSource } from "./resolve-reading-source";

/** A multiple of 4, so that each chunk is valid base64. */
const CHUNK_LENGTH = 512 * 1024;

/** The page's latest event of each type, and what the WebView shows. */
export type EpubState = { [Event in PageEvent as Event["type"]]?: Event } & {
  /** Each load needs a new WebView. */
  loadCount: number;
  page?: { html: string };
  hasLoadFailed?: boolean;
};

/** Drives the page of `packages/epub-view` in a WebView. */
export class EpubController extends ReaderController {
  readonly type = "epub";
  readonly webViewRef = createRef<WebViewHandle>();
  readonly stateAtom = atom<EpubState>({ loadCount: 0 });
  readonly locationAtom = atom((get): ReaderLocation => {
    const { located, opened } = get(this.stateAtom);
    const position = located?.position ?? null;
    return {
      position,
      chapterIndex: position?.chapterIndex ?? -1,
      chapterStarts: opened?.chapterPercents ?? [],
    };
  });
  private bookBase64 = "";
  private isOpenSent = false;

  /** Also restarts at the stored position, after a failure or when the system has ended the WebView's process. */
  async loadBook(): Promise<void> {
    if (this.source?.type !== "epub") return;
    const loadCount = this.state.loadCount + 1;
    this.isOpenSent = false;
    this.stores.store.set(this.stateAtom, { loadCount });
    const result = await Promise.all([
      this.stores.store.get(platformAtom).readAssetText(pageAssetId),
      this.source.loadBase64(),
    ]).catch(() => null);
    if (loadCount !== this.state.loadCount) return;
    this.bookBase64 = result?.[1] ?? "";
    this.updateState(result ? { page: { html: result[0] } } : { hasLoadFailed: true });
  }

  handleWebViewError(): void {
    if (this.state.opened) void this.loadBook();
    else this.updateState({ hasLoadFailed: true });
  }

  /** Returns the event, if `message` is a valid one. The book opens with `appearance`. */
  handleMessage(message: string, appearance: Appearance): PageEvent | undefined {
    const event = pageEventSchema.safeParse(parseJson(message)).data;
    if (event) this.updateState({ [event.type]: event });
    if (event?.type === "ready") void this.openBook(appearance);
    if (event?.type === "located") {
      if (event.cause) this.position.reportMove(event.position, event.cause);
      else if (!this.state.opened && event.position.percent === 100 && this.position.shown.percent === 0)
        this.position.reportOnlyPage(event.position);
    }
    return event;
  }

  sendCommand(command: Command): void {
    this.webViewRef.current?.postMessage(JSON.stringify(command));
  }

  goTo(target: Target, cause: MoveCause, { shouldHighlight = false } = {}): void {
    this.sendCommand({ type: "goTo", target, shouldHighlight, cause });
  }

  /** The percentage that is stored and shown for `textPercent` of the text. In a shared pair it follows the narration. */
  calculatePercentAt(textPercent: number): number {
    const starts = this.state.opened?.chapterPercents ?? [];
    const start = Math.max(0, ...starts.filter((percent) => percent <= textPercent));
    const end = Math.min(100, ...starts.filter((percent) => percent > textPercent));
    const chapterIndex = starts.includes(start) ? starts.lastIndexOf(start) : null;
    const chapterFraction = end > start ? (textPercent - start) / (end - start) : 0;
    return completePosition(
      this.item,
      createPosition({ percent: textPercent, chapterIndex, chapterFraction }),
    ).percent;
  }

  goToChapter(chapterIndex: number, cause: MoveCause): void {
    this.goTo({ chapterIndex, percent: 0 }, cause);
  }

  stayHere(): void {
    this.position.stayHere(true);
  }

  protected showSource(_source: ReadingSource, isNewRevision: boolean): void {
    if (isNewRevision) void this.loadBook();
  }

  protected override showPosition(): void {
    if (this.isOpenSent) this.sendCommand({ type: "goTo", ...this.createNavigation() });
  }

  private get state(): EpubState {
    return this.stores.store.get(this.stateAtom);
  }

  private updateState(changes: Partial<EpubState>): void {
    this.stores.store.set(this.stateAtom, { ...this.state, ...changes });
  }

  /** A position without a locator comes from the audiobook, so the paragraph is pointed out. */
  private createNavigation(): { target: Target; shouldHighlight: boolean; cause: null } {
    const target = this.position.shown;
    return { target, shouldHighlight: !target.locator && target.chapterIndex !== null, cause: null };
  }

  private async openBook(appearance: Appearance): Promise<void> {
    const chapterIndex = await this.applyStart();
    if (this.isOpenSent || !this.state.ready) return;
    this.isOpenSent = true;
    for (let start = 0; start < this.bookBase64.length; start += CHUNK_LENGTH) {
      this.sendCommand({ type: "appendChunk", base64: this.bookBase64.slice(start, start + CHUNK_LENGTH) });
    }
    this.bookBase64 = "";
    this.sendCommand({
      type: "open",
      appearance,
      chapterLocators: this.item.chapters.map(({ textLocator }) => textLocator ?? ""),
      ...(chapterIndex === undefined
        ? this.createNavigation()
        : { target: { chapterIndex, percent: 0 }, shouldHighlight: false, cause: "seek" }),
    });
  }
}
