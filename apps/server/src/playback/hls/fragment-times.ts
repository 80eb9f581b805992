import { TIMESTAMP_OFFSET_SECONDS } from "./init-segment";
import { getDescendant, getPayload, listChildren, type Box } from "./mp4-boxes";

/** Flags of the `tfhd` and `trun` boxes, from ISO/IEC 14496-12, 8.8.7 and 8.8.8. */
const TFHD = { baseDataOffset: 0x1, sampleDescriptionIndex: 0x2, defaultDuration: 0x8 };
const TRUN = {
  dataOffset: 0x1,
  firstSampleFlags: 0x4,
  duration: 0x100,
  size: 0x200,
  flags: 0x400,
  compositionOffset: 0x800,
};
const FIRST_TRACK_ID = 1;

/** Presentation times on the playlist's timeline. */
export interface FragmentTimes {
  startSeconds: number;
  lastSampleSeconds: number;
  shortestSampleSeconds: number;
}

interface Sample {
  duration: number;
  compositionOffset: number;
}

function readDefaultDuration(header: Buffer): number {
  const flags = header.readUInt32BE(0);
  const offset = 8 + (flags & TFHD.baseDataOffset ? 8 : 0) + (flags & TFHD.sampleDescriptionIndex ? 4 : 0);
  return flags & TFHD.defaultDuration ? header.readUInt32BE(offset) : 0;
}

function readSamples(run: Buffer, defaultDuration: number): Sample[] {
  const flags = run.readUInt32BE(0);
  let offset = 8;
  const readOptionalField = (flag: number): number | undefined => {
    if (!(flags & flag)) return undefined;
    offset += 4;
    return run.readInt32BE(offset - 4);
  };
  readOptionalField(TRUN.dataOffset);
  readOptionalField(TRUN.firstSampleFlags);
  return Array.from({ length: run.readUInt32BE(4) }, () => {
    const duration = readOptionalField(TRUN.duration) ?? defaultDuration;
    readOptionalField(TRUN.size);
    readOptionalField(TRUN.flags);
    return { duration, compositionOffset: readOptionalField(TRUN.compositionOffset) ?? 0 };
  });
}

/** The times of the first track, which is the video if there is one. Undefined when the `moof` has none of it. */
export function readFragmentTimes(fragment: Box, timescale: number): FragmentTimes | undefined {
  const track = getDescendant(fragment, "traf");
  const header = getPayload(getDescendant(track, "tfhd"));
  if (header.readUInt32BE(4) !== FIRST_TRACK_ID) return undefined;
  const samples = listChildren(track)
    .filter(({ type }) => type === "trun")
    .flatMap((run) => readSamples(getPayload(run), readDefaultDuration(header)));

  // ffmpeg always writes the 64-bit version of `tfdt`.
  let decodeTime = Number(getPayload(getDescendant(track, "tfdt")).readBigInt64BE(4));
  const startTime = decodeTime + (samples[0]?.compositionOffset ?? 0);
  let lastSampleTime = startTime;
  let shortestDuration = Infinity;
  for (const { duration, compositionOffset } of samples) {
    lastSampleTime = Math.max(lastSampleTime, decodeTime + compositionOffset);
    shortestDuration = Math.min(shortestDuration, duration);
    decodeTime += duration;
  }
  return {
    startSeconds: startTime / timescale - TIMESTAMP_OFFSET_SECONDS,
    lastSampleSeconds: lastSampleTime / timescale - TIMESTAMP_OFFSET_SECONDS,
    shortestSampleSeconds: shortestDuration / timescale,
  };
}
