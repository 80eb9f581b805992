import type { Position } from "@mantel/contract/progress";
import { isLargeMove } from "./positions";

/** Seeks with shorter intervals are one run. */
const RUN_INTERVAL_MS = 20_000;

/** Consecutive seeks, of which the history keeps only the origin. */
export interface JumpRun {
  origin: Position;
  lastSeekTimeMs: number;
  /** Whether the run has led far enough for `origin` to be kept. */
  isLarge: boolean;
  /** Whether one of its seeks was large by itself. */
  hasLargeSeek: boolean;
}

/** The run after a seek from `position` to `target`. It has another `origin` object if the seek began a new one. */
export function extendRun(
  run: JumpRun | null,
  position: Position,
  target: Position,
  timeMs: number,
): JumpRun {
  const isLargeSeek = isLargeMove(position, target);
  const isQuick = run !== null && Math.abs(timeMs - run.lastSeekTimeMs) < RUN_INTERVAL_MS;
  // After skipping far ahead in small steps, the user has a new position that a stray tap would lose.
  const isContinued = isQuick && !(isLargeSeek && run.isLarge && !run.hasLargeSeek);
  if (!isContinued)
    return { origin: position, lastSeekTimeMs: timeMs, isLarge: isLargeSeek, hasLargeSeek: isLargeSeek };
  return {
    origin: run.origin,
    lastSeekTimeMs: timeMs,
    isLarge: run.isLarge || isLargeSeek || isLargeMove(run.origin, target),
    hasLargeSeek: run.hasLargeSeek || isLargeSeek,
  };
}
