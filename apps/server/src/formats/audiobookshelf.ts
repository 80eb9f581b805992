import { z } from "zod";
import { LIMITS, UnreadableFileError } from "./limits";
import { parseDecimal, parseYear, splitGenres, type ChapterEntry, type Metadata } from "./metadata";
import { convertToParagraphs } from "./xml";

const MAXIMUM_START_SECONDS = 10_000_000;

const textSchema = z.string().trim().optional().catch(undefined);
const namesSchema = z.array(z.string().trim()).catch([]);
const sidecarSchema = z.object({
  title: textSchema,
  description: textSchema,
  publishedYear: z.coerce.string().optional(),
  authors: namesSchema,
  narrators: namesSchema,
  series: namesSchema,
  genres: namesSchema,
  chapters: z
    .array(z.object({ title: z.string().trim(), start: z.coerce.number().min(0).max(MAXIMUM_START_SECONDS) }))
    .max(LIMITS.chapterCount)
    .nullish(),
});

export interface AudiobookshelfSidecar {
  metadata: Metadata;
  chapters: ChapterEntry[];
}

/** Reads Audiobookshelf's metadata.json. Its older releases nest all but the chapters in `metadata`. */
export function parseAudiobookshelfSidecar(text: string): AudiobookshelfSidecar {
  const json = JSON.parse(text) as { metadata?: object } | null;
  const { data: sidecar, error } = sidecarSchema.safeParse({ ...json, ...json?.metadata });
  if (error) throw new UnreadableFileError(`${error.issues[0]?.path.join(".")} is invalid`);
  const [seriesTitle, volume] = sidecar.series[0]?.split(/ #(?=\S+$)/) ?? [];
  return {
    metadata: {
      title: sidecar.title,
      overview: convertToParagraphs(sidecar.description),
      year: parseYear(sidecar.publishedYear),
      author: sidecar.authors.join(", "),
      narrator: sidecar.narrators.join(", "),
      genres: splitGenres(sidecar.genres),
      seriesTitle,
      volumeNumber: parseDecimal(volume),
    },
    chapters: (sidecar.chapters ?? []).map(({ title, start }) => ({
      title,
      startMs: Math.round(start * 1000),
    })),
  };
}
