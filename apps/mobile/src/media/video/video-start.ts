import type { ItemDetail, MediaVersion } from "@mantel/contract/items";
import { calculateTimelineDurationMs, moveToTime, type Position } from "@mantel/contract/progress";
import { isFinished } from "../../data/progress/completion";
import { createTimePosition, isSameCutLength } from "../../data/progress/positions";
import type { JumpReason } from "../../data/progress/progress-session";

/** The words of a label that describe an encoding, and not an edition. */
const ENCODING_PATTERN =
  /\b(\d{3,4}[pi]|[48]k|u?hd|sd|hdr\w*|sdr|dv|hevc|avc|av1|[hx]\.?26[45]|remux|blu-?ray|web\S*|dvd)\b|[\s\-_.,[\]()]/gi;

export interface VideoStart {
  versionId: string | undefined;
  fromStart: boolean;
}

type Versioned = Pick<ItemDetail, "versions">;

/** An unknown length counts as the same. */
function isSameLength(firstMs: number | null | undefined, secondMs: number | null | undefined): boolean {
  return !firstMs || !secondMs || isSameCutLength(firstMs, secondMs);
}

/** Two encodings of one edition, between which the server may choose for each device. */
export function isSameEdition(first: MediaVersion, second: MediaVersion): boolean {
  const getName = ({ label }: MediaVersion): string =>
    (label ?? "").replace(ENCODING_PATTERN, "").toLowerCase();
  return isSameLength(first.durationMs, second.durationMs) && getName(first) === getName(second);
}

/** The version with `versionId`, or else the default one. */
export function findVersion(
  { versions }: Versioned,
  versionId: string | undefined,
): MediaVersion | undefined {
  return versions.find(({ id }) => id === versionId) ?? versions[0];
}

/** The version that `position` names. If it names none that is present, one of the length that it was reported on. */
export function findPositionVersion(
  { versions }: Versioned,
  position: Position | null,
): MediaVersion | undefined {
  const timelineMs = position && calculateTimelineDurationMs(position);
  return (
    versions.find(({ id }) => id === position?.versionId) ??
    versions.find(({ durationMs }) => timelineMs && durationMs && isSameLength(durationMs, timelineMs))
  );
}

/** Whether `position` is a time in another cut than `version`, in which it means nothing. */
export function isOfAnotherCut(
  item: Versioned,
  position: Position,
  version: MediaVersion | undefined,
): boolean {
  return !isSameLength(findPositionVersion(item, position)?.durationMs, version?.durationMs);
}

/** Where `version` starts to play, unless that is `position`. */
export function findStartJump(
  item: ItemDetail,
  position: Position,
  version: MediaVersion | undefined,
  fromStart: boolean,
): { position: Position; reason: JumpReason } | null {
  const durationMs = version?.durationMs ?? item.durationMs ?? 0;
  const versionId = version?.id ?? null;
  if (fromStart || isFinished(item, position) || isOfAnotherCut(item, position, version))
    return { position: { ...createTimePosition(0, durationMs), versionId }, reason: "restart" };
  const isCutGone =
    position.versionId !== null &&
    position.percent > 0 &&
    version?.durationMs &&
    !findPositionVersion(item, position);
  if (!isCutGone) return null;
  const estimate = moveToTime({ ...position, versionId }, (position.percent / 100) * durationMs, durationMs);
  return { position: estimate, reason: "jump" };
}
