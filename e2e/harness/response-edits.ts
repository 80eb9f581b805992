import type { Page } from "@playwright/test";
import { interceptRequests } from "./network-faults";

// Each function edits the JSON responses that `page` gets, and returns the function that ends the edit.

const JSON_PATHS = /\/api\/(?!.*(artwork|backdrop))/;
const TITLE_FIELDS = ["title", "name", "author", "artist", "narrator", "seriesTitle", "albumTitle", "note"];
const ARTWORK_FIELDS = ["artworkUrl", "backdropUrl", "thumbhash", "tint"];
const LONG_TITLES = [
  "The Extraordinarily Long Account of a Lighthouse Keeper Who Never Saw the Sea",
  "劇場版 灯台守の長い夜と海を見たことのない少女の物語 特別編集版",
  "Необыкновенные приключения смотрителя маяка, который никогда не видел моря",
  "حكاية حارس المنارة الذي لم يرَ البحر قط في ليالي الشتاء الطويلة",
  "Donaudampfschifffahrtsgesellschaftskapitänswitwenrentenauszahlungstag",
];

function editResponses(page: Page, pathPattern: RegExp, editField: (key: string, value: unknown) => unknown) {
  return interceptRequests(page, pathPattern, async (route) => {
    if (route.request().resourceType() !== "fetch") return route.fallback();
    try {
      const response = await route.fetch();
      if (!response.headers()["content-type"]?.includes("json")) return await route.fulfill({ response });
      await route.fulfill({ response, json: JSON.parse(await response.text(), editField) });
    } catch {
      // The page has navigated or closed, or the server has stopped.
      await route.abort().catch(() => {});
    }
  });
}

/** Titles and names become very long, most in a script other than Latin. Equal texts stay equal. */
export function lengthenTitles(page: Page, pathPattern = JSON_PATHS) {
  return editResponses(page, pathPattern, (key, value) =>
    TITLE_FIELDS.includes(key) && typeof value === "string"
      ? LONG_TITLES[value.length % LONG_TITLES.length]
      : value,
  );
}

export function removeArtwork(page: Page, pathPattern = JSON_PATHS) {
  return editResponses(page, pathPattern, (key, value) => (ARTWORK_FIELDS.includes(key) ? null : value));
}

/** Every list becomes empty, except Home's list of libraries. */
export function emptyLists(page: Page, pathPattern: RegExp) {
  return editResponses(page, pathPattern, (key, value) => {
    if (key === "totalCount") return 0;
    return Array.isArray(value) && key !== "recentlyAdded" ? [] : value;
  });
}
