import {
  pageEventSchema,
  type Appearance,
  type Command,
  type PageEvent,
  type Target,
} from "@mantel/epub-view/messages";
import { useCallback, useEffect, useRef, useState, type RefObject } from "react";
import { parseJson } from "../../../api/parse-response";
import type { ProgressHandle } from "../../../data/progress/progress-handle";
import type { WebViewHandle } from "../../../platform/types";
import { useReadingProgress, type ReaderProps } from "../use-reading-progress";
import type { EpubSource } from "./use-epub-source";

/** A multiple of 4, so that each chunk is valid base64. */
const CHUNK_LENGTH = 512 * 1024;

type EventsByType = { [Event in PageEvent as Event["type"]]?: Event };

export interface EpubPage {
  webViewRef: RefObject<WebViewHandle | null>;
  handleMessage: (message: string) => void;
  progressHandle: ProgressHandle | null;
  /** The latest event of each type. */
  events: EventsByType;
  goTo: (target: Target, options?: { shouldHighlight: boolean }) => void;
  turnPage: (step: 1 | -1) => void;
  search: (query: string) => void;
}

/** Drives the page in the WebView, and connects it to the item's progress. */
export function useEpubPage(
  props: ReaderProps,
  source: EpubSource | null,
  appearance: Appearance,
  onEvent: (event: PageEvent) => void,
): EpubPage {
  const { item, chapterIndex } = props;
  const webViewRef = useRef<WebViewHandle>(null);
  const isOpenSent = useRef(false);
  const [events, setEvents] = useState<EventsByType>({});
  const sendCommand = useCallback(
    (command: Command) => webViewRef.current?.postMessage(JSON.stringify(command)),
    [],
  );

  // A position without a locator comes from the audiobook, so the paragraph is pointed out.
  const createNavigation = (
    target: Target,
  ): { target: Target; shouldHighlight: boolean; isUserAction: boolean } => ({
    target,
    shouldHighlight: !target.locator && typeof target.chapterIndex === "number",
    isUserAction: false,
  });
  const { handle, isReady, reportPosition } = useReadingProgress(props, (position) => {
    if (isOpenSent.current) sendCommand({ type: "goTo", ...createNavigation(position) });
  });

  useEffect(() => {
    if (isOpenSent.current || !events.ready || !isReady || !handle || !source) return;
    isOpenSent.current = true;
    for (let start = 0; start < source.bookBase64.length; start += CHUNK_LENGTH) {
      sendCommand({ type: "appendChunk", base64: source.bookBase64.slice(start, start + CHUNK_LENGTH) });
    }
    sendCommand({
      type: "open",
      appearance,
      chapterLocators: item.chapters.map(({ textLocator }) => textLocator ?? ""),
      ...(chapterIndex === undefined
        ? createNavigation(handle.position)
        : { target: { chapterIndex, percent: 0 }, shouldHighlight: false, isUserAction: true }),
    });
  }, [events.ready, isReady, handle, source, appearance, item.chapters, chapterIndex, sendCommand]);

  useEffect(() => {
    if (events.opened) sendCommand({ type: "setAppearance", appearance });
  }, [appearance, events.opened, sendCommand]);

  return {
    webViewRef,
    events,
    progressHandle: handle,
    handleMessage(message) {
      const event = pageEventSchema.safeParse(parseJson(message)).data;
      if (!event) return;
      setEvents((previousEvents) => ({ ...previousEvents, [event.type]: event }));
      if (event.type === "located" && event.isUserAction) reportPosition(event.position);
      onEvent(event);
    },
    goTo: useCallback(
      (target, options) =>
        sendCommand({
          type: "goTo",
          target,
          shouldHighlight: options?.shouldHighlight ?? false,
          isUserAction: true,
        }),
      [sendCommand],
    ),
    turnPage: useCallback((step) => sendCommand({ type: "turnPage", step }), [sendCommand]),
    search: useCallback((query) => sendCommand({ type: "search", query }), [sendCommand]),
  };
}
