import { writeFile } from "node:fs/promises";
import path from "node:path";
import { encodeAudioLoop } from "./audio-loop";
import { writeBookSidecars } from "./books";
import { BOOKS, type Book } from "./catalog/books";
import { createTagArguments, padNumber, runFfmpeg } from "./files";
import { readChapters } from "./prose";
import type { DemoTitle } from "./types";

interface Audiobook {
  title: string;
  tags: Record<string, string | number>;
  chapters: { title: string; durationSeconds: number }[];
  /** The ffmpeg arguments that read the endless soundtrack. */
  audioInput: string[];
}

async function writeM4b(audiobook: Audiobook, directory: string, temporaryDirectory: string): Promise<void> {
  let endSeconds = 0;
  const sections = audiobook.chapters.map(({ title, durationSeconds }) => {
    const startSeconds = endSeconds;
    endSeconds += durationSeconds;
    return `[CHAPTER]\nTIMEBASE=1/1\nSTART=${startSeconds}\nEND=${endSeconds}\ntitle=${title}\n`;
  });
  const chaptersPath = path.join(temporaryDirectory, `${audiobook.title}.ffmetadata`);
  await writeFile(chaptersPath, `;FFMETADATA1\n${sections.join("")}`);
  await runFfmpeg(
    audiobook.audioInput,
    ["-i", chaptersPath, "-map", 0, "-map_chapters", 1, "-c", "copy", "-t", endSeconds],
    createTagArguments({ ...audiobook.tags, title: audiobook.title }),
    ["-movflags", "+faststart", path.join(directory, `${audiobook.title}.m4b`)],
  );
}

async function writeMp3Files(
  audiobook: Audiobook,
  directory: string,
  temporaryDirectory: string,
): Promise<void> {
  const loopPath = path.join(temporaryDirectory, `${audiobook.title}.mp3`);
  await runFfmpeg(audiobook.audioInput, ["-t", 32, "-ar", 16_000, "-b:a", "16k", "-reservoir", 0, loopPath]);
  for (const [index, { title, durationSeconds }] of audiobook.chapters.entries()) {
    await runFfmpeg(
      ["-stream_loop", -1, "-i", loopPath, "-c", "copy", "-t", durationSeconds],
      createTagArguments({ ...audiobook.tags, title, track: `${index + 1}/${audiobook.chapters.length}` }),
      [path.join(directory, `${padNumber(index + 1)} - ${title}.mp3`)],
    );
  }
}

function createAudiobookTitle(book: Book, narration: NonNullable<Book["narration"]>): DemoTitle {
  const { title, author, year, genre, overview } = book;
  const { narrator, layout, chapterMinutes } = narration;
  return {
    directoryName: path.join(author, title),
    async write(directory, temporaryDirectory) {
      const proseChapters = await readChapters(book);
      const audiobook: Audiobook = {
        title,
        tags: {
          album: title,
          artist: author,
          album_artist: author,
          composer: narrator,
          date: year,
          genre,
          comment: overview,
        },
        chapters: proseChapters.map((chapter, index) => ({
          title: chapter.title,
          durationSeconds: (chapterMinutes[index] ?? 0) * 60,
        })),
        audioInput: await encodeAudioLoop(temporaryDirectory, title),
      };
      await (layout === "m4b" ? writeM4b : writeMp3Files)(audiobook, directory, temporaryDirectory);
      await writeBookSidecars(directory, book, narrator);
    },
  };
}

export const audiobookTitles: DemoTitle[] = BOOKS.flatMap((book) =>
  book.narration ? [createAudiobookTitle(book, book.narration)] : [],
);
