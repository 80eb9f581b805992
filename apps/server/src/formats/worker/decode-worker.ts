import { convertSubtitles } from "../subtitles/convert-subtitles";
import { decodeHeic } from "./heic";
import { readPdf, readPdfPageAspectRatio, readPdfPageText, renderPdfPage } from "./pdf";
import { extractRarEntries, listRarEntries } from "./rar";

const tasks = {
  convertSubtitles,
  decodeHeic,
  readPdf,
  readPdfPageAspectRatio,
  readPdfPageText,
  renderPdfPage,
  listRarEntries,
  extractRarEntries,
};
export type DecodeTasks = typeof tasks;

export default async function runTask({
  name,
  input,
}: {
  name: keyof DecodeTasks;
  input: never;
}): Promise<unknown> {
  try {
    return await tasks[name](input);
  } catch (error) {
    // Of an error's properties, only `message` and `cause` reach the main thread.
    const { message, code, syscall } = error as NodeJS.ErrnoException;
    throw syscall ? new Error(message, { cause: { code, syscall } }) : error;
  }
}
