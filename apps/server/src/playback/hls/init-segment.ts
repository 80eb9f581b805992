import type { PlaybackPlan } from "../plan";
import { createBox, getDescendant, getPayload, listChildren, type Box } from "./mp4-boxes";

/**
 * Decode times can't be negative, yet with B-frames the first ones precede position 0. Every timestamp
 * is therefore raised by this much.
 */
export const TIMESTAMP_OFFSET_SECONDS = 10;

const NORMAL_RATE = 0x0001_0000;

/** Ticks per second of a `trak` box. */
export function readTimescale(track: Box): number {
  const mediaHeader = getPayload(getDescendant(track, "mdia", "mdhd"));
  return mediaHeader.readUInt32BE(mediaHeader[0] === 1 ? 20 : 12);
}

function createEditBox(mediaTime: number): Box {
  // Version and flags, entry count, duration (0: the whole track), media time, rate.
  const fields = [0, 1, 0, mediaTime, NORMAL_RATE];
  const payload = Buffer.alloc(fields.length * 4);
  fields.forEach((value, index) => payload.writeUInt32BE(value, index * 4));
  return createBox("edts", [createBox("elst", [payload]).bytes]);
}

function addEditList(track: Box, offsetSeconds: number): Box {
  const editBox = createEditBox(offsetSeconds * readTimescale(track));
  const children = listChildren(track).flatMap((child) =>
    child.type === "tkhd" ? [child, editBox] : [child],
  );
  return createBox(
    "trak",
    children.map(({ bytes }) => bytes),
  );
}

/**
 * Adds an edit list that subtracts TIMESTAMP_OFFSET_SECONDS; ffmpeg's own would depend on where a run started.
 * With `alignsHlsTimestamps` it subtracts 0, so that players which apply it and players which ignore it see
 * the same timestamps. The box remains, because without one AVPlayer shifts AAC by its default priming.
 */
export function createInitSegment(fileType: Box, movie: Box, { alignsHlsTimestamps }: PlaybackPlan): Buffer {
  const offsetSeconds = alignsHlsTimestamps ? 0 : TIMESTAMP_OFFSET_SECONDS;
  const children = listChildren(movie).map(
    (child) => (child.type === "trak" ? addEditList(child, offsetSeconds) : child).bytes,
  );
  return Buffer.concat([fileType.bytes, createBox("moov", children).bytes]);
}
