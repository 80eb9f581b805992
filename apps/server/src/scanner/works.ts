import type { ItemFormat, ItemKind } from "@mantel/contract/items";
import type { ArtworkSource } from "../catalog/artwork-source";
import type { ChapterEntry, Metadata } from "../formats/metadata";
import type { MediaProperties } from "../formats/probe";
import type { ProviderIds } from "../formats/provider-ids";
import type { FileEntry } from "./directory-contents";
import type { Sidecars } from "./sidecars";
import type { UnitReader } from "./unit-reader";
import type { DirectoryListing, WalkRules } from "./walk";

/** Files that are described together, and again when any of them or of their sidecars changes. */
export interface ScanUnit {
  rootPath: string;
  segments: string[];
  files: FileEntry[];
  sidecars: Sidecars;
  subtitles?: FileEntry[];
  /** The number of media files in the directory, up to 2, where it affects the meaning of a name. */
  siblingCount?: number;
  /** From the function of this name. Set only where it changes the meaning of the unit's names. */
  hasAbsoluteNumbers?: true;
  /** What tells the unit from another of its directory with the same episode number, or the same title and year. */
  distinction?: string;
  /** Beside a cue sheet, the paths of the media that the library doesn't read. */
  skippedPaths?: string[];
  /** The only entry of `files` is a directory that can't be listed. */
  isDirectory?: boolean;
  /** `files` are only some of those that the kind planned as one unit; see `partial-units.ts`. */
  isPartial?: boolean;
}

export interface ItemDraft {
  kind: ItemKind;
  /** Equal for two copies of one work. */
  naturalKey: string;
  metadata: Metadata;
  orderKey?: string;
  format?: ItemFormat;
  artwork?: ArtworkSource;
  backdrop?: ArtworkSource;
  durationMs?: number | null;
  pageCount?: number;
  width?: number;
  height?: number;
  capturedAt?: Date;
}

export interface FileDraft extends Partial<MediaProperties> {
  entry: FileEntry;
  versionLabel?: string;
  partGroup?: string;
  hasMissingPart?: boolean;
  startMs?: number;
  /** Equal for the files of a directory that must be described together, such as the tracks of an album. */
  groupKey?: string;
}

/** One movie, episode, track, book or image, with its files. */
export interface Work {
  item: ItemDraft;
  /** From the parent outwards. */
  ancestors: ItemDraft[];
  files: FileDraft[];
  chapters: ChapterEntry[];
  /** Of the movie or the series. They keep apart works that have one natural key; see `identity/namesakes.ts`. */
  providerIds?: ProviderIds;
}

/** The conventions of one library kind. */
export interface KindScanner extends WalkRules {
  /** Files per job: about a second of work. */
  batchSize: number;
  /** True if `describeUnit` sets each file's `groupKey`, so that a large unit can be read in parts. */
  hasDivisibleUnits?: boolean;
  /** Decides from names alone. */
  planUnits: (listing: DirectoryListing) => Iterable<Omit<ScanUnit, "rootPath" | "segments">>;
  /** Runs in every scan, on each planned unit. It may replace a file with the tracks that it holds. */
  expandUnit?: (unit: ScanUnit) => Promise<ScanUnit>;
  /** Opens the unit's files. */
  describeUnit: (unit: ScanUnit, reader: UnitReader) => Promise<Work[]>;
}

/** The path of `file` relative to the unit's directory. */
export function getFileName({ segments }: ScanUnit, file: FileEntry): string {
  return file.path.split("/").slice(segments.length).join("/");
}

export function countFiles(units: ScanUnit[]): number {
  return units.reduce((fileCount, { files }) => fileCount + files.length, 0);
}
