import { getFileRevision } from "../catalog/file-revision";
import type { MediaFileRow } from "../catalog/schema";
import { listInstalledCjkLanguages } from "../formats/cjk-fonts";

export const FONT_SUFFIX_MARKER = "_fonts.";

/** Devices cache pages by revision whatever the headers say, so a PDF's revision also names the installed fonts. */
export async function getReadingRevision(file: MediaFileRow): Promise<string> {
  if (file.container !== "pdf") return getFileRevision(file);
  return getFileRevision(file) + FONT_SUFFIX_MARKER + (await listInstalledCjkLanguages()).join(".");
}
