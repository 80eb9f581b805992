import { groupBy } from "../../utilities/group-by";
import { splitDiscNumber } from "../naming/names";
import { foldTitle } from "../natural-keys";
import type { DirectoryListing } from "../walk";
import type { ScanUnit } from "../works";
import type { AudioFile } from "./audio-files";

const discSetsByParent = new WeakMap<DirectoryListing, Set<string>>();

/** Equal for "Album", "Album (Disc 2)" and "Album CD3 [FLAC]". */
function createDiscSetKey(directoryName: string): string {
  return foldTitle(parseDiscName(directoryName).title);
}

function parseDiscName(directoryName: string): ReturnType<typeof splitDiscNumber> {
  const name = splitDiscNumber(directoryName);
  return name.discNumber === undefined ? splitDiscNumber(directoryName.replace(/\s*\[[^\]]*\]$/, "")) : name;
}

function listDiscSets(parent: DirectoryListing): Set<string> {
  const names = parent.subdirectoryNames ?? [];
  const hasDiscNumber = (name: string): boolean => parseDiscName(name).discNumber !== undefined;
  const groups = names.some(hasDiscNumber) ? [...groupBy(names, createDiscSetKey)] : [];
  return new Set(
    groups.filter(([, group]) => group.length > 1 && group.some(hasDiscNumber)).map(([key]) => key),
  );
}

/** True if the directory is one of several discs that lie side by side, without a directory of their album. */
export function isInDiscSet({ parent, segments }: DirectoryListing): boolean {
  if (!parent) return false;
  const discSets = discSetsByParent.get(parent) ?? listDiscSets(parent);
  discSetsByParent.set(parent, discSets);
  return discSets.size > 0 && discSets.has(createDiscSetKey(segments.at(-1) ?? ""));
}

/**
 * The parts of an album's natural key that tell it from another of its artist and title: its MusicBrainz ID, or else
 * its `year`. Where a unit may be only a part of its album, tags differ between the parts, and the directory decides.
 */
export function listReleaseKeyParts(
  unit: ScanUnit,
  tracks: AudioFile[],
  year: number | undefined,
): (string | number)[] {
  if (unit.siblingCount) return [...unit.segments.slice(0, -1), createDiscSetKey(unit.segments.at(-1) ?? "")];
  if (unit.isPartial) return [unit.segments.join("/")];
  const release = tracks.map(({ tags }) => tags.releaseId).find(Boolean) ?? year;
  return release === undefined ? [] : [release];
}
