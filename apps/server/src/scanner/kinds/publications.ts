import type { ArtworkLocation } from "../../catalog/artwork-source";
import { resolveMetadata } from "../../catalog/precedence";
import { readComic } from "../../formats/comic";
import { parseComicInfo } from "../../formats/comic-info";
import { readEpub } from "../../formats/epub";
import type { ChapterEntry, Metadata } from "../../formats/metadata";
import { parseOpf } from "../../formats/opf";
import { readPdf } from "../../formats/pdf";
import type { FileEntry } from "../directory-contents";
import { parseBookName, parseComicName, parseRunYear } from "../naming/books";
import { cleanName, getExtension, getStem, parseBracketedYear } from "../naming/names";
import { createNaturalKey, foldTitle } from "../natural-keys";
import { ARTWORK_EXTENSIONS, findImage, findSidecar, foldName, listFiles } from "../sidecars";
import type { UnitReader } from "../unit-reader";
import type { KindScanner, ScanUnit, Work } from "../works";
import { createBookOrderKey } from "./book-order";

type PublicationKind = "ebook" | "comic";
type PublicationFormat = "epub" | "pdf" | "cbz" | "cbr";

const FORMATS: Record<string, PublicationFormat> = {
  epub: "epub",
  pdf: "pdf",
  cbz: "cbz",
  cbr: "cbr",
  zip: "cbz",
  rar: "cbr",
};

/** A new `rendererVersion` gives every PDF cover a new artwork ID, so that no cache serves the earlier image. */
const PDF_COVER: ArtworkLocation = { type: "pdf-page", rendererVersion: 2 };

interface Publication {
  format: PublicationFormat;
  metadata?: Metadata;
  chapters?: ChapterEntry[];
  pageCount?: number;
  cover?: ArtworkLocation;
}

async function readPublication(
  path: string,
  format: PublicationFormat,
  reader: UnitReader,
): Promise<Publication> {
  if (format === "pdf") return { format, ...(await readPdf(path)), cover: PDF_COVER };
  const { coverEntryName, ...details } = await (format === "epub" ? readEpub : readComic)(
    path,
    reader.addWarning,
  );
  return {
    format,
    ...details,
    cover: coverEntryName ? { type: "archive-entry", entryName: coverEntryName } : undefined,
  };
}

function createNumberedTitle({ seriesTitle, volumeNumber, issueNumber }: Metadata): string {
  const volume = volumeNumber === undefined ? "" : `Vol. ${volumeNumber}`;
  return [seriesTitle, volume, issueNumber === undefined ? "" : `#${issueNumber}`].filter(Boolean).join(" ");
}

/** Each run of a comic is a series of its own, such as "Batman (2011)" and "Batman (2016)". */
function createRunTitle(metadata: Metadata, { path }: FileEntry, { segments }: ScanUnit): string | undefined {
  const { seriesTitle } = metadata;
  if (seriesTitle === undefined || parseBracketedYear(seriesTitle).year !== undefined) return seriesTitle;
  const runYear = metadata.runYear ?? parseRunYear(metadata, path, segments);
  return runYear === undefined ? seriesTitle : `${seriesTitle} (${runYear})`;
}

/** An unreadable file still has an item, so that the reader can say why it doesn't open. */
async function describePublication(
  kind: PublicationKind,
  unit: ScanUnit,
  reader: UnitReader,
  entry: FileEntry,
): Promise<Work> {
  const namedFormat = FORMATS[getExtension(entry.path)] ?? "cbz";
  const publication = await reader.readMedia(entry, (path) => readPublication(path, namedFormat, reader));
  const format = publication?.format ?? namedFormat;
  const metadata = resolveMetadata({
    sidecar:
      (await reader.readSidecar(unit.sidecars.opf, parseOpf)) ??
      (await reader.readSidecar(unit.sidecars.comicInfo, parseComicInfo)),
    embedded: publication?.metadata,
    path: (kind === "comic" ? parseComicName : parseBookName)(entry.path, unit.segments),
  });
  if (kind === "comic") metadata.seriesTitle = createRunTitle(metadata, entry, unit);
  metadata.title ??= createNumberedTitle(metadata) || cleanName(getStem(entry.path));

  const { title, author = "", seriesTitle = "", volumeNumber, issueNumber } = metadata;
  const isNumbered = seriesTitle !== "" && (volumeNumber ?? issueNumber) !== undefined;
  // A position in an EPUB means nothing in a PDF, whereas a CBZ can replace a CBR.
  const identity =
    kind === "comic" && isNumbered ? [foldTitle(seriesTitle)] : [foldTitle(title), foldTitle(author)];
  return {
    item: {
      kind,
      format,
      naturalKey: createNaturalKey(kind, [
        format === "epub" ? "text" : "pages",
        ...identity,
        volumeNumber,
        issueNumber,
      ]),
      metadata,
      orderKey: createBookOrderKey(metadata),
      pageCount: publication?.pageCount,
      artwork:
        reader.createArtwork(unit.sidecars.cover) ??
        (publication?.cover && reader.createArtwork(entry, publication.cover)),
    },
    ancestors: [],
    files: [{ entry, container: format }],
    chapters: publication?.chapters ?? [],
  };
}

function createPublicationScanner(kind: PublicationKind, extensions: string[]): KindScanner {
  return {
    extensions: new Set([...extensions, ...ARTWORK_EXTENSIONS, "opf", "xml"]),
    batchSize: 40,

    *planUnits(listing) {
      const files = listFiles(listing, extensions);
      // calibre keeps the formats of one book beside one cover.jpg and one metadata.opf.
      const ownDirectory =
        new Set(files.map(([name]) => foldName(getStem(name)))).size === 1 ? listing : undefined;
      for (const [name, file] of files) {
        const stem = getStem(name);
        const sidecars = {
          opf: findSidecar(listing, [`${stem}.opf`]) ?? findSidecar(ownDirectory, ["metadata.opf"]),
          comicInfo: findSidecar(listing, [`${stem}.xml`]) ?? findSidecar(ownDirectory, ["ComicInfo.xml"]),
          cover: findImage(listing, [stem]) ?? findImage(ownDirectory, ["cover", "folder"]),
        };
        yield { files: [file], sidecars };
      }
    },

    describeUnit: (unit, reader) =>
      Promise.all(unit.files.map((entry) => describePublication(kind, unit, reader, entry))),
  };
}

export const bookScanner = createPublicationScanner("ebook", ["epub", "pdf", "cbz", "cbr"]);
export const comicScanner = createPublicationScanner("comic", Object.keys(FORMATS));
