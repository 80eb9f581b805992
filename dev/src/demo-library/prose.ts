import { readFile } from "node:fs/promises";
import path from "node:path";
import type { Book } from "./catalog/books";

export interface ProseChapter {
  title: string;
  paragraphs: string[];
}

/** Parses the book's Markdown file: each `# ` heading starts a chapter, and blank lines separate paragraphs. */
export async function readChapters(book: Book): Promise<ProseChapter[]> {
  const text = await readFile(path.join(import.meta.dirname, "prose", `${book.artworkId}.md`), "utf8");
  return text
    .split(/^# /m)
    .slice(1)
    .map((section) => {
      const [title = "", ...paragraphs] = section.trim().split("\n\n");
      return { title, paragraphs };
    });
}
