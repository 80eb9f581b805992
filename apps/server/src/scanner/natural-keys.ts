import { hash } from "node:crypto";
import type { ItemKind } from "@mantel/contract/items";
import { createNameKey, normalizeSearchText } from "@mantel/contract/text";

/** 132 bits of a SHA-256, as 22 URL-safe characters. */
export function createDigest(data: string | Uint8Array): string {
  return hash("sha256", data, "base64url").slice(0, 22);
}

/** Ignores case, accents and punctuation, except in a name of punctuation alone, such as "!!!". */
export function foldTitle(title: string): string {
  return normalizeSearchText(title) || createNameKey(title);
}

export function createNaturalKey(kind: ItemKind, parts: (string | number | undefined)[]): string {
  return createDigest(JSON.stringify([kind, ...parts]));
}
