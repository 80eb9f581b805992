import type { OpenFile } from "../../storage/open-file";
import { getElapsedSeconds, type PacketParser, type TimedPacket } from "./mpeg-timestamps";

/** A smaller step is a dropout, which plays as it was received. */
export const MINIMUM_JUMP_SECONDS = 3;
const SAMPLE_COUNT = 48;
/** A sample reads more only if it finds no reference packet. */
const SAMPLE_READ_BYTES = [32 * 1024, 256 * 1024, 2048 * 1024];
/** An interval of at most this size is read whole. */
const FULL_READ_BYTES = 128 * 1024;
/** How far the packets of other streams may be muxed from the video's. */
const INTERLEAVE_BYTES = 2048 * 1024;
/** The share of a sampling interval's expected length by which a variable bitrate may plausibly change it. */
const BITRATE_TOLERANCE = 0.25;
/** Bounds the work for a file whose timestamps are noise. */
const MAXIMUM_READ_COUNT = 5000;

/** The timestamps before the jump end at `endOffset`, and those after it have all begun at `resumeOffset`. */
export interface TimestampJump {
  endOffset: number;
  resumeOffset: number;
}

type Interval = [first: TimedPacket, last: TimedPacket];

function listIntervals(packets: TimedPacket[]): Interval[] {
  return packets.slice(1).map((packet, index) => [packets[index] ?? packet, packet]);
}

function isJump([first, last]: Interval): boolean {
  return Math.abs(getElapsedSeconds(first, last)) > MINIMUM_JUMP_SECONDS;
}

function calculateMedianSecondsPerByte(intervals: Interval[]): number {
  const rates = intervals
    .map(([first, last]) => getElapsedSeconds(first, last) / (last.offset - first.offset))
    .filter((rate) => rate > 0)
    .sort((left, right) => left - right);
  // Of two middle rates the lower, since a forward jump inflates one.
  return rates[Math.floor((rates.length - 1) / 2)] ?? 0;
}

/** `packets` surround the jump. Around it, packets from before and after the jump may alternate. */
function locateJump([before, after]: Interval, packets: TimedPacket[]): TimestampJump {
  const getDistance = (from: TimedPacket, to: TimedPacket): number => Math.abs(getElapsedSeconds(from, to));
  const isDistant = (packet: TimedPacket, anchor: TimedPacket): boolean =>
    packet.isReference && getDistance(anchor, packet) > MINIMUM_JUMP_SECONDS / 3;
  const nearPackets = packets.slice(
    packets.findLastIndex((packet) => packet.offset < before.offset && isDistant(packet, before)) + 1,
    packets.findIndex((packet) => packet.offset > after.offset && isDistant(packet, after)) + 1 || undefined,
  );
  const belongsTo = (packet: TimedPacket, anchor: TimedPacket, other: TimedPacket): boolean =>
    packet.offset === anchor.offset ||
    (!packet.isReference &&
      getDistance(anchor, packet) < Math.min(MINIMUM_JUMP_SECONDS, getDistance(other, packet)));
  const lastEarlier = nearPackets.findLast((packet) => belongsTo(packet, before, after)) ?? before;
  const firstLater = nearPackets.find((packet) => belongsTo(packet, after, before)) ?? after;
  const resumption = packets.find(({ offset }) => offset > lastEarlier.offset) ?? after;
  return { endOffset: firstLater.offset, resumeOffset: Math.max(firstLater.offset, resumption.offset) };
}

/**
 * Samples the timestamps at even distances, and bisects each interval whose length its bytes don't explain. A jump
 * keeps its size in the half that has it, whereas the effect of a variable bitrate shrinks.
 */
export async function findTimestampJumps(
  file: OpenFile,
  sizeBytes: number,
  parsePackets: PacketParser,
): Promise<TimestampJump[]> {
  let readCount = 0;
  async function readPackets(start: number, end: number): Promise<TimedPacket[]> {
    readCount += 1;
    const offset = Math.max(0, Math.floor(start));
    return parsePackets(await file.readBytes(offset, Math.ceil(end) - offset), offset);
  }

  /** The reference packets of a short range that starts at `offset`, or with `direction` -1 ends there. */
  async function readSample(offset: number, direction = 1): Promise<TimedPacket[]> {
    for (const byteCount of SAMPLE_READ_BYTES) {
      const limit = offset + direction * byteCount;
      const packets = await readPackets(Math.min(offset, limit), Math.max(offset, limit));
      const references = packets.filter(({ isReference }) => isReference);
      if (references.length > 0) return references;
    }
    return [];
  }

  const samples = (await readSample(0)).slice(0, 1);
  if (samples.length === 0) return [];
  const sampleCount = Math.min(SAMPLE_COUNT, Math.ceil(sizeBytes / FULL_READ_BYTES));
  for (let index = 1; index <= sampleCount; index += 1) {
    const sample =
      index < sampleCount
        ? (await readSample((sizeBytes * index) / sampleCount))[0]
        : (await readSample(sizeBytes, -1)).at(-1);
    if (sample && sample.offset > (samples.at(-1)?.offset ?? 0)) samples.push(sample);
  }
  const secondsPerByte = calculateMedianSecondsPerByte(listIntervals(samples));
  const toleranceSeconds = (BITRATE_TOLERANCE * secondsPerByte * sizeBytes) / sampleCount;

  async function searchInterval([first, last]: Interval): Promise<Interval[]> {
    const byteCount = last.offset - first.offset;
    const elapsedSeconds = getElapsedSeconds(first, last);
    const deviationSeconds = Math.abs(elapsedSeconds - byteCount * secondsPerByte);
    const isPlausible =
      elapsedSeconds >= 0 && deviationSeconds <= Math.max(MINIMUM_JUMP_SECONDS / 2, toleranceSeconds);
    const isShort = sizeBytes <= 2 * FULL_READ_BYTES;
    if ((isPlausible && !isShort) || readCount > MAXIMUM_READ_COUNT) return [];

    const [middle] = byteCount > FULL_READ_BYTES ? await readSample(first.offset + byteCount / 2) : [];
    if (middle && middle.offset < last.offset)
      return [...(await searchInterval([first, middle])), ...(await searchInterval([middle, last]))];
    const packets = await readPackets(
      first.offset,
      Math.min(last.offset, first.offset + 2 * INTERLEAVE_BYTES),
    );
    return listIntervals([...packets.filter(({ isReference }) => isReference), last]).filter(isJump);
  }

  const jumps: TimestampJump[] = [];
  for (const interval of listIntervals(samples)) {
    for (const jump of await searchInterval(interval)) {
      if (readCount > MAXIMUM_READ_COUNT) return jumps;
      const [before, after] = jump;
      const start = Math.max(before.offset, after.offset - INTERLEAVE_BYTES) - INTERLEAVE_BYTES;
      jumps.push(locateJump(jump, await readPackets(start, after.offset + INTERLEAVE_BYTES)));
    }
  }
  return jumps;
}
