import { runDecodeTask } from "../../formats/decode-pool";
import { convertSubtitles, type SubtitleInput } from "../../formats/subtitles/convert-subtitles";
import { listLegacyEncodings } from "./encodings";

export const MAXIMUM_SUBTITLE_BYTES = 32 * 1024 * 1024;
/** A film's dialogue is smaller, and takes less time than a thread's start. Typeset ASS can take seconds. */
const MAXIMUM_MAIN_THREAD_BYTES = 256 * 1024;

export async function convertToWebVtt(
  source: Omit<SubtitleInput, "legacyEncodings">,
  language: string | null,
): Promise<ReturnType<typeof convertSubtitles>> {
  const input = { ...source, legacyEncodings: listLegacyEncodings(language) };
  return input.bytes.length <= MAXIMUM_MAIN_THREAD_BYTES
    ? convertSubtitles(input)
    : runDecodeTask("convertSubtitles", input);
}
