import { execFile, type ExecFileException } from "node:child_process";
import { promisify } from "node:util";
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

/** Returns the program's standard output. */
export async function runMediaTool(
  program: "ffmpeg" | "ffprobe",
  programArguments: string[],
  abortSignal?: AbortSignal,
): Promise<Buffer> {
  try {
    const { stdout } = await promisify(execFile)(program, ["-v", "error", ...programArguments], {
      encoding: "buffer",
      maxBuffer: MAXIMUM_OUTPUT_BYTES,
      timeout: LIMITS.decodeTimeoutMs,
      killSignal: "SIGKILL",
      signal: abortSignal,
    });
    return stdout;
  } catch (error) {
    abortSignal?.throwIfAborted();
    const { code, signal, killed, stderr } = error as ExecFileException;
    if (signal && !killed) throw new MediaToolCrashError(`${program} crashed (${signal})`);
    if (typeof code !== "number") {
      throw new Error(`${program} didn't finish (${signal ?? String(code)})`, { cause: error });
    }
    const firstLine = String(stderr).split("\n")[0] ?? "";
    const cause = firstLine.replace(/^\[.*?\] |^file:.*: /, "");
    throw new UnreadableFileError(`The file is damaged or isn't a supported media file: ${cause}`);
  }
}
