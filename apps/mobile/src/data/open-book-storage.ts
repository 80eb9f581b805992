import { z } from "zod";
import type { KeyValueStorage } from "../platform/types";
import { readJson, writeJson } from "./storage";

const OPEN_BOOK_KEY = "audio/open-book";

/** The audiobook that has the player. Null while the queue has it. */
export function readOpenBookId(storage: KeyValueStorage): string | null {
  return readJson(storage, OPEN_BOOK_KEY, z.string().nullable()) ?? null;
}

export function writeOpenBookId(storage: KeyValueStorage, itemId: string | null): void {
  writeJson(storage, OPEN_BOOK_KEY, itemId);
}
