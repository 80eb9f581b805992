import type { ITokenizer } from "strtok3";
import { runExternalRead } from "../storage/external-reads";
import { createInputArguments, runMediaTool } from "./ffmpeg";

const ID3_HEADER_BYTES = 10;
/** Covers the first frame's header, also after some padding. */
const SEARCH_BYTES = 4096;
/** Tags without a picture can follow the audio. This is about a second of speech. */
const SIZE_TOLERANCE_BYTES = 8192;
const XING_FRAME_COUNT_FLAG = 1;
const XING_BYTE_COUNT_FLAG = 2;
/** MPEG-2 and 2.5, which are below this rate, have frames of half the length. */
const MINIMUM_MPEG1_SAMPLE_RATE = 32_000;
const MPEG1_FRAME_SAMPLE_COUNT = 1152;

async function peekBytes(tokenizer: ITokenizer, position: number, byteCount: number): Promise<Buffer> {
  const bytes = Buffer.allocUnsafe(byteCount);
  return bytes.subarray(0, await tokenizer.peekBuffer(bytes, { position, mayBeLess: true }));
}

/** Its size field has 7 bits in each byte. */
function getId3Length(start: Buffer): number {
  if (start.toString("latin1", 0, 3) !== "ID3") return 0;
  return ID3_HEADER_BYTES + start.subarray(6, ID3_HEADER_BYTES).reduce((size, byte) => size * 128 + byte, 0);
}

/** The byte count in a Xing, Info or VBRI header. Undefined without one. */
function parseDeclaredByteCount(audioStart: Buffer): number | undefined {
  const match = /(Xing|Info)\0\0\0.{9}|VBRI\0.{9}/s.exec(audioStart.toString("latin1"));
  if (!match) return undefined;
  if (!match[1]) return audioStart.readUInt32BE(match.index + 10);
  const flags = audioStart.readUInt32BE(match.index + 4);
  if (!(flags & XING_BYTE_COUNT_FLAG)) return undefined;
  return audioStart.readUInt32BE(match.index + (flags & XING_FRAME_COUNT_FLAG ? 12 : 8));
}

/** True if the MP3 has a header that states its length for another size, as after it was cut or joined. */
export async function hasStaleLengthHeader(tokenizer: ITokenizer, sizeBytes: number): Promise<boolean> {
  const audioOffset = getId3Length(await peekBytes(tokenizer, 0, ID3_HEADER_BYTES));
  const byteCount = parseDeclaredByteCount(await peekBytes(tokenizer, audioOffset, SEARCH_BYTES));
  if (byteCount === undefined) return false;
  // Some encoders count the ID3v2 tag too.
  return [sizeBytes - audioOffset, sizeBytes].every(
    (size) => Math.abs(size - byteCount) > SIZE_TOLERANCE_BYTES,
  );
}

/** Counts the frames, and so reads the whole file. 0 if it has none. */
export async function measureMp3DurationMs(path: string, sampleRate: number): Promise<number> {
  const probeArguments = [
    ...[
      "-select_streams",
      "a:0",
      "-count_packets",
      "-show_entries",
      "stream=nb_read_packets",
      "-of",
      "csv=p=0",
    ],
    ...createInputArguments(path),
  ];
  const output = await runExternalRead(path, (timeoutSignal) =>
    runMediaTool("ffprobe", probeArguments, timeoutSignal),
  );
  const frameSampleCount = MPEG1_FRAME_SAMPLE_COUNT / (sampleRate < MINIMUM_MPEG1_SAMPLE_RATE ? 2 : 1);
  return Math.round((1000 * (Number.parseInt(output.toString()) || 0) * frameSampleCount) / sampleRate);
}
