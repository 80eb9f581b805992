import type { ServerInfo, User } from "@mantel/contract/accounts";
import { PAGE_SIZE } from "@mantel/contract/common";
import type { Home } from "@mantel/contract/home";
import { itemSchema, type Item, type ItemDetail } from "@mantel/contract/items";
import type { Library } from "@mantel/contract/libraries";
import type { Progress } from "@mantel/contract/progress";
import { randomUUID } from "node:crypto";

export const SERVER_URL = "http://mantel.test";
export const SERVER_INFO: ServerInfo = {
  product: "mantel",
  id: "server-1",
  name: "Hartley House",
  version: "1.0.0",
};
export const ADMINISTRATOR: User = { id: "user-maya", username: "maya", isAdmin: true };
export const MEMBER: User = { id: "user-jonah", username: "jonah", isAdmin: false };
export const PASSWORD = "correct-password";
export const TOKEN = "test-token";
export const MOVIE_LIBRARY: Library = { id: "library-movies", name: "Movies", kind: "movies" };

const TIMESTAMP = "2025-03-02T20:14:00.000Z";
const NULL_ITEM_FIELDS = Object.fromEntries(Object.keys(itemSchema.shape).map((field) => [field, null]));

/** A two-hour movie, unless `overrides` says otherwise. */
export function createItem(overrides: Partial<Item> = {}): Item {
  return itemSchema.parse({
    ...NULL_ITEM_FIELDS,
    id: randomUUID(),
    libraryId: MOVIE_LIBRARY.id,
    kind: "movie",
    format: "video",
    title: "Far Tethys",
    year: 2025,
    genres: [],
    addedAt: TIMESTAMP,
    durationMs: 7_200_000,
    childCount: 0,
    ...overrides,
  });
}

export function createItemDetail(overrides: Partial<ItemDetail> = {}): ItemDetail {
  return {
    ...createItem(overrides),
    versions: [],
    chapters: [],
    nextItem: null,
    unreadable: false,
    alignment: null,
    ...overrides,
  };
}

export function createProgress(overrides: Partial<Progress> & { itemId: string }): Progress {
  return {
    positionMs: 3_600_000,
    locator: null,
    chapterIndex: null,
    chapterFraction: null,
    versionId: null,
    partId: null,
    partOffsetMs: null,
    percent: 50,
    completed: false,
    markedDone: false,
    updatedAt: TIMESTAMP,
    clientSessionStartedAt: TIMESTAMP,
    sessionId: "other-session",
    ...overrides,
  };
}

export function createHome(overrides: Partial<Home> = {}): Home {
  return { continueItems: [], nextEpisodes: [], recentlyAdded: [], collections: [], ...overrides };
}

export function createPage(entries, page = 1) {
  const items = entries.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE);
  return { items, page, pageSize: PAGE_SIZE, totalCount: entries.length };
}
