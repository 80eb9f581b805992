import type { ItemKind } from "@mantel/contract/items";
import { createNameKey, normalizeSearchText } from "@mantel/contract/text";
import { createDigest } from "../utilities/digest";

/** Ignores case, accents and punctuation, except in a name of punctuation alone, such as "!!!". */
export function foldTitle(title: string): string {
  return normalizeSearchText(title) || createNameKey(title);
}

export function createNaturalKey(kind: ItemKind, parts: (string | number | undefined)[]): string {
  return createDigest(JSON.stringify([kind, ...parts]));
}
