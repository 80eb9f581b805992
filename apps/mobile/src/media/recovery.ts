/** A failure this close to the previous one, in position and in time, is the stream's and not the network's. */
const SAME_POSITION_RANGE_MS = 5_000;
const REPEAT_INTERVAL_MS = 30_000;

/** `unsupported`: the player has no decoder for the video track. `error` has no reliable cause. */
export type PlayerFailure = "error" | "unsupported" | "stalled";

export interface FailureRecord {
  failure: PlayerFailure;
  positionMs: number;
  timeMs: number;
}

/**
 * Players report a lost connection and an undecodable stream alike. The same stream is therefore tried once
 * more, and only a second failure at the same position counts against it.
 */
export function chooseRecovery(
  current: FailureRecord,
  previous: FailureRecord | undefined,
  canTranscode: boolean,
): "reload" | "transcode" | "fail" {
  const isRepeated =
    current.failure === "error" &&
    previous?.failure === "error" &&
    Math.abs(current.positionMs - previous.positionMs) < SAME_POSITION_RANGE_MS &&
    current.timeMs - previous.timeMs < REPEAT_INTERVAL_MS;
  if (!isRepeated && current.failure !== "unsupported") return "reload";
  return canTranscode ? "transcode" : "fail";
}
