import {
  pageEventSchema,
  type Appearance,
  type BookPosition,
  type Command,
  type PageEvent,
  type Target,
} from "@mantel/epub-view/messages";
import pageAssetId from "@mantel/epub-view/page.html";
import { atom } from "jotai";
import { createRef } from "react";
import { parseJson } from "../../api/parse-response";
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
  /** Where a link within the book was followed, until the user reads on. */
  linkOrigin?: BookPosition;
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
      this.stores.store.get(platformAtom).files.readAssetText(pageAssetId),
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
    if (event?.type === "linkFollowed")
      this.updateState({ linkOrigin: this.state.linkOrigin ?? event.origin });
    if (event?.type === "located" && event.isUserAction) {
      this.updateState({ linkOrigin: undefined });
      this.reportPosition(event.position);
    }
    return event;
  }

  sendCommand(command: Command): void {
    this.webViewRef.current?.postMessage(JSON.stringify(command));
  }

  goTo(target: Target, { shouldHighlight = false } = {}): void {
    this.sendCommand({ type: "goTo", target, shouldHighlight, isUserAction: true });
  }

  goToChapter(chapterIndex: number): void {
    this.goTo({ chapterIndex, percent: 0 });
  }

  protected showSource(_source: ReadingSource, isNewRevision: boolean): void {
    if (isNewRevision) void this.loadBook();
  }

  protected override showStoredPosition(): void {
    if (this.isOpenSent) this.sendCommand({ type: "goTo", ...this.createStoredNavigation() });
  }

  private get state(): EpubState {
    return this.stores.store.get(this.stateAtom);
  }

  private updateState(changes: Partial<EpubState>): void {
    this.stores.store.set(this.stateAtom, { ...this.state, ...changes });
  }

  /** A position without a locator comes from the audiobook, so the paragraph is pointed out. */
  private createStoredNavigation(): { target: Target; shouldHighlight: boolean; isUserAction: boolean } {
    const target = this.progress.position;
    return { target, shouldHighlight: !target.locator && target.chapterIndex !== null, isUserAction: false };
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
        ? this.createStoredNavigation()
        : { target: { chapterIndex, percent: 0 }, shouldHighlight: false, isUserAction: true }),
    });
  }
}
