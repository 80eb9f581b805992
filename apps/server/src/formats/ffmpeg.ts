import { MediaProcessError, startMediaProcess } from "./ffmpeg-process";
import { LIMITS, UnreadableFileError } from "./limits";

const MAXIMUM_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Demuxers that read only their own file, unlike hls, concat, dash and image2. */
const SELF_CONTAINED_FORMATS =
  "mov,matroska,avi,mpegts,mpeg,mpegvideo,asf,flv,ogg,rm,mp3,flac,wav,w64,aiff,aac,ac3,eac3,dts,ape,wv,tta,mpc,mpc8,dsf,iff,caf";

/** ffmpeg's or ffprobe's arguments for a media file. Neither its name nor its content can open anything else. */
export function createInputArguments(path: string): string[] {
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
