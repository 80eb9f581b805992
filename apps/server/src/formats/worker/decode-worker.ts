import { decodeHeic } from "./heic";
import { readPdf, readPdfPageText, renderPdfPage } from "./pdf";
import { extractRarEntries, listRarEntries } from "./rar";

const tasks = { decodeHeic, readPdf, readPdfPageText, renderPdfPage, listRarEntries, extractRarEntries };
export type DecodeTasks = typeof tasks;

export default function runTask({
  name,
  input,
}: {
  name: keyof DecodeTasks;
  input: never;
}): Promise<unknown> {
  return tasks[name](input);
}
