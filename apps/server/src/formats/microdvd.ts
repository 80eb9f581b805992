import { UnreadableFileError } from "./limits";

/** The start frame, the end frame, which may be empty, and the text. */
export const MICRODVD_CUE_PATTERN = /^[ \t]*\{(\d+)\}\{(\d*)\}(.*)/m;

/** A `.sub` file may also be a VobSub that has lost its index, or SRT under another extension. */
export function assertTextSubtitle(text: string): true {
  if (MICRODVD_CUE_PATTERN.test(text) || /\d --> \d/.test(text)) return true;
  throw new UnreadableFileError("The file holds no MicroDVD cues. A VobSub needs its .idx file beside it.");
}
