import type { ItemDetail } from "@mantel/contract/items";
import { deriveTextPosition } from "@mantel/contract/position-mapping";
import {
  COMPLETED_PERCENT,
  createPosition,
  type Position,
  type PositionInput,
} from "@mantel/contract/progress";
import { useCallback, useEffect, useEffectEvent, useRef, useState } from "react";
import { START_POSITION } from "../../data/progress/positions";
import type { ProgressHandle } from "../../data/progress/progress-handle";
import { useProgressHandle } from "../../media/use-progress-handle";

const WRITE_DELAY_MS = 5000;

export interface ReaderProps {
  item: ItemDetail;
  fromStart: boolean;
  /** Opens at this chapter instead of the stored position. */
  chapterIndex: number | undefined;
  /** Opens at the text that the linked audiobook narrates at this time. */
  audioPositionMs: number | undefined;
}

interface ReadingProgress {
  handle: ProgressHandle | null;
  /** True once the server has been checked. `handle.position` is then the position to open at. */
  isReady: boolean;
  reportPosition: (position: PositionInput) => void;
}

/** A book that was marked done, or read to its last page, opens at its start. */
function isFinished({ completed, percent }: Position): boolean {
  return completed && (percent < COMPLETED_PERCENT || percent >= 100);
}

export function useReadingProgress(
  { item, fromStart, chapterIndex, audioPositionMs }: ReaderProps,
  onSeek: (position: Position) => void,
): ReadingProgress {
  const handle = useProgressHandle(item, { onSeek, onPause: () => {} });
  const [isReady, setIsReady] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const chooseStartPosition = useEffectEvent((storedPosition: Position): Position | undefined => {
    if (audioPositionMs !== undefined && item.alignment) {
      return deriveTextPosition(item.alignment, createPosition({ positionMs: audioPositionMs, percent: 0 }));
    }
    return chapterIndex === undefined && (fromStart || isFinished(storedPosition))
      ? START_POSITION
      : undefined;
  });

  useEffect(() => {
    let isMounted = true;
    void handle?.ready.then((position) => {
      if (!isMounted) return;
      const startPosition = chooseStartPosition(position);
      if (startPosition) handle.jumpTo(startPosition);
      setIsReady(true);
    });
    // Closing the handle writes the position.
    return () => {
      isMounted = false;
      clearTimeout(timer.current);
    };
  }, [handle]);

  const reportPosition = useCallback(
    (position: PositionInput) => {
      handle?.reportSeek(position);
      clearTimeout(timer.current);
      timer.current = setTimeout(() => handle?.flush(), WRITE_DELAY_MS);
    },
    [handle],
  );

  return { handle, isReady, reportPosition };
}
