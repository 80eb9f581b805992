import { resolveMetadata } from "../../catalog/precedence";
import { parseAudiobookshelfSidecar } from "../../formats/audiobookshelf";
import { CUE_FRAMES_PER_SECOND } from "../../formats/cue-sheet";
import { LIMITS } from "../../formats/limits";
import type { ChapterEntry, Metadata } from "../../formats/metadata";
import { parseOpf } from "../../formats/opf";
import { convertToParagraphs } from "../../formats/xml";
import { groupBy, type NonEmptyArray } from "../../utilities/group-by";
import { comparePaths } from "../../utilities/natural-order";
import { hasPartNumber, isGenericPartName, isNamedByFile, parseAudiobookName } from "../naming/audiobooks";
import { getExtension, getStem, splitDiscNumber } from "../naming/names";
import { createNaturalKey, foldTitle } from "../natural-keys";
import { ARTWORK_EXTENSIONS, findCoverImage, findImage, findSidecar, listFiles } from "../sidecars";
import type { UnitReader } from "../unit-reader";
import type { FileDraft, KindScanner, ScanUnit, Work } from "../works";
import {
  AUDIO_EXTENSIONS,
  findEmbeddedCover,
  isDiscDirectory,
  readAudioFiles,
  type AudioFile,
} from "./audio-files";
import { createBookOrderKey } from "./book-order";
import {
  findCueSidecar,
  listCueSidecars,
  listSkippedBesideSheets,
  readCues,
  type FileCues,
} from "./cue-sheets";

/** By disc and track tags when they give every part a position of its own, and otherwise by file name. */
function sortParts(parts: AudioFile[]): AudioFile[] {
  const getPosition = ({ tags, name }: AudioFile): number =>
    (name.discNumber ?? tags.discNumber ?? 1) * 1e7 + (tags.trackNumber ?? NaN);
  const positions = new Set(parts.map(getPosition));
  if (positions.size === parts.length && !positions.has(NaN)) {
    return parts.toSorted((first, second) => getPosition(first) - getPosition(second));
  }
  return parts.toSorted((first, second) => comparePaths(first.fileName, second.fileName));
}

/** A sheet replaces the part's own marks, unless it only names the whole part and they divide it. */
function addCueChapters(part: AudioFile, cues: FileCues | undefined): AudioFile {
  if (!cues) return part;
  const chapters = cues.tracks
    .map(({ title = "", startFrame }, index) => ({
      title,
      startMs: index === 0 ? 0 : Math.round((1000 * startFrame) / CUE_FRAMES_PER_SECOND),
    }))
    .filter(({ startMs }) => startMs < (part.properties.durationMs ?? 0));
  return chapters.length > 1 || part.chapters.length === 0 ? { ...part, chapters } : part;
}

/** Lays the parts end to end. A part without chapter marks is one chapter. */
function createTimeline(parts: AudioFile[]): {
  files: FileDraft[];
  chapters: ChapterEntry[];
  durationMs: number;
} {
  const hasDistinctTitles = new Set(parts.map(({ tags }) => tags.title)).size === parts.length;
  const files: FileDraft[] = [];
  const chapters: ChapterEntry[] = [];
  let startMs = 0;
  for (const { entry, properties, tags, name, chapters: marks } of parts) {
    files.push({ entry, ...properties, startMs });
    const title = (hasDistinctTitles && tags.title) || (/\p{L}/u.test(name.title) ? name.title : "");
    const partChapters = marks.length > 0 || parts.length === 1 ? marks : [{ title, startMs: 0 }];
    chapters.push(
      ...partChapters.map((chapter) => ({ ...chapter, startMs: startMs + (chapter.startMs ?? 0) })),
    );
    startMs += properties.durationMs ?? 0;
  }
  return { files, chapters: chapters.slice(0, LIMITS.chapterCount), durationMs: startMs };
}

/** Markup past an XML limit costs the book only its overview. */
function convertOverviewTag(markup: string | undefined): string | undefined {
  try {
    return convertToParagraphs(markup);
  } catch {
    return undefined;
  }
}

function getEmbeddedMetadata({ tags }: AudioFile, partCount: number): Metadata {
  const { title, albumTitle, artist, albumArtist, narrator, seriesTitle, volumeNumber, year, genres } = tags;
  // The title tag of a part names a chapter.
  const isChapterTitle = partCount > 1 || !title || (isGenericPartName(title) && /\d/.test(title));
  const bookTitle = isChapterTitle ? splitDiscNumber(albumTitle ?? "").title : title;
  return {
    title: bookTitle.replace(/\s*\((un)?abridged\)$/i, ""),
    author: albumArtist ?? artist,
    overview: convertOverviewTag(tags.overview),
    genres: genres?.filter((genre) => !/^(audio ?books?|speech)$/i.test(genre)),
    ...{ artist, albumTitle, narrator, seriesTitle, volumeNumber, year },
  };
}

/** A directory is one book, unless the album tags of files that lie directly in it name several. */
function groupBooks(files: AudioFile[]): NonEmptyArray<AudioFile>[] {
  const getBookKey = ({ tags }: AudioFile): string =>
    foldTitle(splitDiscNumber(tags.albumTitle ?? "").title.replace(/\b(part|pt|teil)\W*\d+.*/is, ""));
  const books = groupBy(files, getBookKey);
  const hasDistinctNames = new Set(files.map(({ name }) => name.trackNumber)).size === files.length;
  const isOneBook = books.has("") || hasDistinctNames || files.some(({ fileName }) => fileName.includes("/"));
  return [...(isOneBook ? groupBy(files, () => "") : books).values()];
}

async function describeBook(
  unit: ScanUnit,
  reader: UnitReader,
  files: NonEmptyArray<AudioFile>,
  isOnlyBook: boolean,
): Promise<Work> {
  const parts = sortParts(files);
  const [firstPart = files[0]] = parts;
  const sidecars = isOnlyBook ? unit.sidecars : {};
  const sharesDirectory = !isOnlyBook || unit.siblingCount === 2;
  const usesFileName =
    sharesDirectory || (unit.files.length === 1 && isNamedByFile(firstPart.fileName, unit.segments));
  const audiobookshelf = await reader.readSidecar(sidecars.json, parseAudiobookshelfSidecar);
  const opf = await reader.readSidecar(sidecars.opf, parseOpf);
  const overview = await reader.readSidecar(sidecars.description, convertToParagraphs);
  const narrator = await reader.readSidecar(sidecars.narrator, convertToParagraphs);
  const metadata = resolveMetadata({
    sidecar: resolveMetadata({
      sidecar: audiobookshelf?.metadata,
      embedded: opf,
      path: { overview, narrator },
    }),
    embedded: getEmbeddedMetadata(firstPart, parts.length),
    path: parseAudiobookName(usesFileName ? [...unit.segments, getStem(firstPart.fileName)] : unit.segments),
  });
  const timeline = createTimeline(parts);
  const sidecarChapters = (audiobookshelf?.chapters ?? []).filter(
    ({ startMs = 0 }) => startMs < timeline.durationMs,
  );
  return {
    item: {
      kind: "audiobook",
      format: "audio",
      naturalKey: createNaturalKey("audiobook", [
        foldTitle(metadata.title ?? ""),
        foldTitle(metadata.author ?? ""),
      ]),
      metadata,
      orderKey: createBookOrderKey(metadata),
      durationMs: timeline.durationMs,
      artwork: reader.createArtwork(sidecars.cover) ?? (await findEmbeddedCover(parts, reader)),
    },
    ancestors: [],
    files: timeline.files,
    chapters: sidecarChapters.length > 0 ? sidecarChapters : timeline.chapters,
  };
}

export const audiobookScanner: KindScanner = {
  extensions: new Set([...AUDIO_EXTENSIONS, ...ARTWORK_EXTENSIONS, "json", "opf", "txt", "cue"]),
  batchSize: 200,
  classifyDirectory: (name, depth) =>
    isDiscDirectory(name, depth) || (depth > 1 && /^part\s*\d+$/i.test(name)) ? "merge" : undefined,

  *planUnits(listing) {
    // Each file in the root is a book, and so is an M4B whose name has no part number.
    const isWholeBook = (name: string): boolean =>
      listing.segments.length === 0 ||
      (getExtension(name) === "m4b" && !name.includes("/") && !hasPartNumber(name));
    const books = groupBy(listFiles(listing, AUDIO_EXTENSIONS), ([name]) => (isWholeBook(name) ? name : ""));
    const ownDirectory = books.size === 1 && listing.segments.length > 0 ? listing : undefined;
    for (const [name, files] of books) {
      const stems = name === "" ? [] : [getStem(name)];
      yield {
        files: files.map(([, file]) => file),
        siblingCount: name === "" ? 1 : Math.min(books.size, 2),
        sidecars: {
          cover: findImage(listing, stems) ?? (ownDirectory && findCoverImage(ownDirectory)),
          json:
            findSidecar(
              listing,
              stems.map((stem) => `${stem}.metadata.json`),
            ) ?? findSidecar(ownDirectory, ["metadata.json"]),
          opf:
            findSidecar(
              listing,
              stems.map((stem) => `${stem}.opf`),
            ) ??
            (ownDirectory && listFiles(ownDirectory, ["opf"])[0]?.[1]),
          description: findSidecar(ownDirectory, ["desc.txt"]),
          narrator: findSidecar(ownDirectory, ["reader.txt"]),
          ...(name === "" || ownDirectory ? listCueSidecars(listing) : findCueSidecar(listing, name)),
        },
        skippedPaths: listSkippedBesideSheets(listing),
      };
    }
  },

  async describeUnit(unit, reader) {
    const cuesByPath = await readCues(unit, ({ sheet, error }) => reader.addWarning(error, sheet.path));
    const parts = await readAudioFiles(unit, reader, "audiobook");
    const books = groupBooks(parts.map((part) => addCueChapters(part, cuesByPath.get(part.entry.path))));
    const works: Work[] = [];
    for (const files of books) works.push(await describeBook(unit, reader, files, books.length === 1));
    return works;
  },
};
