import { MediaProcessError, startMediaProcess } from "./ffmpeg-process";
import { LIMITS, UnreadableFileError } from "./limits";
import type { ByteRange, StretchList } from "./media-streams";

const MAXIMUM_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Demuxers that read only their own file, unlike hls, concat, dash and image2. */
const SELF_CONTAINED_FORMATS =
  "mov,matroska,avi,mpegts,mpeg,mpegvideo,asf,flv,ogg,rm,mp3,flac,wav,w64,aiff,aac,ac3,eac3,dts,ape,wv,tta,mpc,mpc8,dsf,iff,caf";

const RECORDING_FORMATS = "mpegts,mpeg";

function createByteRangeUrl(path: string, { startOffset, endOffset }: ByteRange): string {
  return `subfile,,start,${startOffset},end,${endOffset},,:file:${path}`;
}

/** Opens a part of a recording as a file of its own. */
export function createByteRangeInputArguments(path: string, range: ByteRange): string[] {
  return [
    ...["-protocol_whitelist", "subfile,file", "-format_whitelist", RECORDING_FORMATS],
    ...["-i", createByteRangeUrl(path, range)],
  ];
}

/** ffmpeg's concat demuxer moves each stretch's timestamps to the end of the previous one, also for a seek. */
function createStretchInputArguments(path: string, { stretches, streamIds }: StretchList): string[] {
  const scriptLines = [
    "ffconcat version 1.0",
    ...streamIds.flatMap((id) => ["stream", `exact_stream_id ${id}`]),
    ...stretches.flatMap((stretch) => [
      `file '${createByteRangeUrl(path, stretch).replaceAll("'", "'\\''")}'`,
      `duration ${stretch.durationSeconds}`,
    ]),
  ];
  return [
    ...["-protocol_whitelist", "data,subfile,file", "-format_whitelist", `concat,${RECORDING_FORMATS}`],
    ...["-f", "concat", "-safe", "0", "-i", `data:text/plain,${scriptLines.join("\n")}\n`],
  ];
}

/** A line of a concat script can't hold a line break. */
export function canJoinStretches(path: string): boolean {
  return !/[\r\n]/.test(path);
}

/** ffmpeg's or ffprobe's arguments for a media file. Neither its name nor its content can open anything else. */
export function createInputArguments(path: string, stretchList?: StretchList): string[] {
  if (stretchList && canJoinStretches(path)) return createStretchInputArguments(path, stretchList);
  return ["-protocol_whitelist", "file", "-format_whitelist", SELF_CONTAINED_FORMATS, "-i", `file:${path}`];
}

/** A signal that this process didn't send ended the program, as when the system ran out of memory. */
export class MediaToolCrashError extends Error {}

function explainFailure(program: string, error: unknown): unknown {
  if (!(error instanceof MediaProcessError) || error.exit.startError) return error;
  if (error.exit.signal) return new MediaToolCrashError(`${program} crashed (${error.exit.signal})`);
  const firstLine = error.errorText.split("\n")[0] ?? "";
  const cause = firstLine.replace(/^\[.*?\] |^file:.*: /, "");
  return new UnreadableFileError(`The file is damaged or isn't a supported media file: ${cause}`);
}

/** Returns the program's standard output. */
export async function runMediaTool(
  program: "ffmpeg" | "ffprobe",
  programArguments: string[],
  abortSignal?: AbortSignal,
): Promise<Buffer> {
  const limits = new AbortController();
  const exceedLimit = (limit: string): void =>
    limits.abort(new Error(`${program} didn't finish within ${limit}`));
  const { stdout, waitForExit } = startMediaProcess(program, programArguments, {
    abortSignal: abortSignal ? AbortSignal.any([abortSignal, limits.signal]) : limits.signal,
  });
  const timer = setTimeout(() => exceedLimit(`${LIMITS.decodeTimeoutMs} ms`), LIMITS.decodeTimeoutMs);
  try {
    const chunks: Buffer[] = [];
    let byteCount = 0;
    for await (const chunk of stdout as AsyncIterable<Buffer>) {
      chunks.push(chunk);
      byteCount += chunk.length;
      if (byteCount > MAXIMUM_OUTPUT_BYTES) exceedLimit(`${MAXIMUM_OUTPUT_BYTES} bytes of output`);
    }
    await waitForExit();
    return Buffer.concat(chunks);
  } catch (error) {
    throw explainFailure(program, error);
  } finally {
    clearTimeout(timer);
  }
}
