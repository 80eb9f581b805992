import { MINUTE_MS } from "./model-catalog";
import { isNearStart } from "./surfaces";

/** A minute needs no history entry. A rewind adds 20 s, a kill loses 10 s, and a tick is 5 s. */
const TOLERANCE_MS = 95_000;
/** A longer move is a jump, and not playback, page turns or skips. */
const MAXIMUM_STEP_MS = MINUTE_MS;

const isNear = (first, second) => Math.abs(first - second) <= TOLERANCE_MS;

/** Follows what the users of all devices see, without any of the app's rules. */
export class HoldTracker {
  /** Each point that was held for a minute, with the time at which its surface reached it. */
  holds = new Map();
  /** Playback, page turns and skips. */
  steps = [];
  /** By surface. */
  observations = new Map();

  /**
   * `isSeeking` is true just after the user's seek, which ends a hold however short it is. A point that a surface
   * only mirrors, from another surface or device, isn't held there.
   */
  observe(surface, timeMs, isSeeking = false) {
    const exactPoint = surface.getPoint();
    const previous = this.observations.get(surface);
    if (exactPoint === null) return void this.observations.delete(surface);
    const point = Math.round(exactPoint);
    const hasMoved = previous !== undefined && point !== previous.point;
    const isSteady = previous !== undefined && Math.abs(point - previous.point) <= MAXIMUM_STEP_MS;
    const isOwn = hasMoved ? isSeeking || (isSteady && surface.isPlaying) : Boolean(previous?.isOwn);
    const steadySinceMs = isSteady && !isSeeking ? previous.steadySinceMs : timeMs;
    const reachedAtMs = isSteady && !hasMoved ? previous.reachedAtMs : timeMs;
    this.observations.set(surface, { point, isOwn, steadySinceMs, reachedAtMs });
    if (hasMoved && isSteady) this.steps.push({ from: previous.point, to: point, timeMs });
    if (isOwn && timeMs - steadySinceMs >= MINUTE_MS && !isNearStart(point, TOLERANCE_MS))
      this.holds.set(point, reachedAtMs);
  }

  listLostPoints(storedPoints) {
    const isPlayedOnFrom = (point, reachedAtMs) =>
      this.steps.some(
        ({ from, to, timeMs }) => timeMs >= reachedAtMs && isNear(point, from) && !isNear(point, to),
      );
    return [...this.holds]
      .filter(([point, reachedAtMs]) => !isPlayedOnFrom(point, reachedAtMs))
      .map(([point]) => point)
      .filter((point) => !storedPoints.some((storedPoint) => isNear(point, storedPoint)));
  }
}
