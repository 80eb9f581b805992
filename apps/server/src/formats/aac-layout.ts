import { withMediaFile, type OpenFile } from "../storage/open-file";
import { probePackets } from "./probe-packets";
import type { ProbeStream } from "./probe-streams";

// AAC with channel configuration 0 names no standard layout, and lists its channels in a program config element.

/** An AudioSpecificConfig is shorter unless it has a program config element or padding. */
const MINIMUM_PROGRAM_CONFIG_BYTES = 8;
const ESCAPED_OBJECT_TYPE = 31;
const EXPLICIT_SAMPLE_RATE_INDEX = 15;
const MAXIMUM_TOP_LEVEL_BOX_COUNT = 8;
/** The first track's sample description precedes its sample tables. */
const MOVIE_HEADER_BYTES = 4096;
/** After `esds`: a decoder configuration for AAC, and its decoder-specific information. Each length has 1 to 4 bytes. */
const AUDIO_CONFIG_PATTERN = /^(?:..){5,12}?04(?:80){0,3}..40(?:..){12}05(?:80){0,3}..(.*)/;

function parseBits(hexDigits = ""): string {
  return [...hexDigits].map((digit) => parseInt(digit, 16).toString(2).padStart(4, "0")).join("");
}

/** The digits of the first line of ffprobe's hex dump. */
function parseHexDump(hexDump = ""): string | undefined {
  return /^0{8}: ([\da-f ]{1,39})/m.exec(hexDump)?.[1]?.replaceAll(" ", "");
}

/** `hexDigits` start an AudioSpecificConfig (ISO/IEC 14496-3, 1.6.2.1). */
function isCustomConfig(hexDigits: string | undefined): boolean {
  const bits = parseBits(hexDigits);
  const readField = (start: number, length: number): number => parseInt(bits.slice(start, start + length), 2);
  const rateStart = readField(0, 5) === ESCAPED_OBJECT_TYPE ? 11 : 5;
  return readField(rateStart + (readField(rateStart, 4) === EXPLICIT_SAMPLE_RATE_INDEX ? 28 : 4), 4) === 0;
}

function isCustomAdtsHeader(hexDigits: string | undefined): boolean {
  return /^1{12}.{11}000/.test(parseBits(hexDigits));
}

/** Only a stream that may have a custom layout costs a probe. */
export async function hasCustomAacLayout(path: string, stream: ProbeStream): Promise<boolean> {
  const { index, codec_name: codec, extradata_size: configBytes, channels } = stream;
  const isCandidate = configBytes
    ? configBytes >= MINIMUM_PROGRAM_CONFIG_BYTES
    : channels !== 1 && channels !== 2;
  if (codec !== "aac" || !isCandidate) return false;
  const { streams, packets } = await probePackets(path, [
    ...["-select_streams", String(index), "-read_intervals", "%+#1"],
    ...["-show_data", "-show_entries", "stream=extradata:packet=data"],
  ]);
  return configBytes
    ? isCustomConfig(parseHexDump(streams?.[0]?.extradata))
    : isCustomAdtsHeader(parseHexDump(packets?.[0]?.data));
}

/** The start of the `moov` box. Most files have it, or the header of the media data before it, in their first block. */
async function readMovieHeader(file: OpenFile): Promise<Buffer | undefined> {
  let bytes: Buffer = Buffer.alloc(0);
  for (let offset = 0, boxCount = 0; boxCount < MAXIMUM_TOP_LEVEL_BOX_COUNT; boxCount += 1) {
    if (bytes.length < MOVIE_HEADER_BYTES) bytes = await file.readBytes(offset, 2 * MOVIE_HEADER_BYTES);
    if (bytes.length < 16) break;
    if (bytes.toString("latin1", 4, 8) === "moov") return bytes;
    const size = bytes.readUInt32BE(0) === 1 ? bytes.readUIntBE(10, 6) : bytes.readUInt32BE(0);
    offset += size;
    bytes = bytes.subarray(size);
  }
  return undefined;
}

/** For an audio file that no ffprobe describes. Its sample entry often states 2 channels, whatever it has. */
export async function hasCustomAacLayoutInMp4(path: string): Promise<boolean> {
  const header = await withMediaFile(path, readMovieHeader);
  const offset = header?.indexOf("esds") ?? -1;
  if (!header || offset < 0) return false;
  return isCustomConfig(AUDIO_CONFIG_PATTERN.exec(header.toString("hex", offset + 4, offset + 64))?.[1]);
}
