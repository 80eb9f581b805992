import { expect, type Page } from "@playwright/test";
import { waitForAudio } from "./audio";
import { expectFocus, saveAccounts, selectControl } from "./television";
import type { TestServer } from "./test-server";
import { waitForPlayback } from "./video";

interface Tour {
  page: Page;
  server: TestServer;
  /** Called on each screen once `text` is visible on it. */
  visit: (name: string, text: string | RegExp) => Promise<void>;
}

/** Opens the route or the sheet of a button, visits it, and goes back. */
async function visitAndReturn(
  { page, visit }: Tour,
  button: string | RegExp,
  name: string,
  text: string | RegExp,
) {
  const previousUrl = page.url();
  await selectControl(page, button);
  await expect(page).not.toHaveURL(previousUrl);
  await visit(name, text);
  await page.keyboard.press("Escape");
  await expect(page).toHaveURL(previousUrl);
}

async function openItem({ page, server }: Tour, route: string, kind: string, title: string) {
  await page.goto(`${process.env.PREVIEW_URL}/${route}/${(await server.findItem(kind, title)).id}`);
}

/** Together these show every screen of the television. Each starts on Home, signed in as the administrator. */
export const TELEVISION_TOURS: Record<string, (tour: Tour) => Promise<void>> = {
  async browsing(tour) {
    const { page, visit } = tour;
    await visit("home", "Continue");
    await selectControl(page, "Movies", "tab");
    await visit("movies", "Wickwood");
    await visitAndReturn(tour, /^Sort/, "filters", "Genre");
    await selectControl(page, "Books", "tab");
    await visit("books", "An Atlas of Ferns");
    await selectControl(page, "Search", "tab");
    await page.getByRole("searchbox").fill("tide");
    await visit("search", "Slow Tide");
  },

  async details(tour) {
    const { visit } = tour;
    await openItem(tour, "item", "movie", "Far Tethys");
    await visit("movie", "1080p");
    await visitAndReturn(tour, "More actions", "item-actions", "Add to collection");
    await visitAndReturn(tour, "Add to collection", "add-to-collection", "Out there");
    await openItem(tour, "item", "series", "Polar Station");
    await visit("series", /^1\. /);
    await openItem(tour, "item", "audiobook", "A Year of Tides");
    await visit("audiobook", "Chapters");
    await openItem(tour, "artist", "artist", (await tour.server.findItem("album", "Long Wave")).artist);
    await visit("artist", "Long Wave");
  },

  async household(tour) {
    const { page, visit } = tour;
    await selectControl(page, "Collections", "tab");
    await visit("collections", "Out there");
    await visitAndReturn(tour, "New collection", "new-collection", "Name");
    await visitAndReturn(tour, /^Out there/, "collection", "Long Wave");
    await selectControl(page, "Requests", "tab");
    await visit("requests", "The Glass Estuary");
    await visitAndReturn(tour, "New request", "new-request", "Title");
    await visitAndReturn(tour, /^The Glass Estuary/, "request", "Release date");
    await selectControl(page, "Settings", "tab");
    await visit("settings", "Playback");
    await visitAndReturn(tour, "PIN, Off", "pin", "0");
    await visitAndReturn(tour, "Change password", "password", "Current password");
    await visitAndReturn(tour, "Sign out", "sign-out", "Cancel");
    await selectControl(page, "Account, maya");
    await visit("more", "Administrator");
    await visitAndReturn(tour, /^Open it in a browser/, "management", /go to http/);
  },

  async video(tour) {
    const { page, visit } = tour;
    await openItem(tour, "watch", "movie", "The Last Lampkeeper");
    await waitForPlayback(page);
    await page.keyboard.press("Space");
    await visit("video-paused", "Direct");
    await visitAndReturn(tour, "Subtitles", "video-subtitles", "Spanish");
    await visitAndReturn(tour, "Quality", "video-quality", "Original");
    await visitAndReturn(tour, "Speed", "video-speed", "1.5×");
  },

  async audio(tour) {
    const { page, visit } = tour;
    await openItem(tour, "album", "album", "After the Last Set");
    await selectControl(page, "Play");
    await waitForAudio(page);
    await page.keyboard.press("Space");
    await visit("album", "Lossless");
    await selectControl(page, /^Open player/);
    await visit("audio-player", "Playing from");
    await visitAndReturn(tour, "Queue", "queue", "Up next");
    await visitAndReturn(tour, /^Speed/, "audio-speed", "Speed");
    await visitAndReturn(tour, "Sleep timer", "sleep-timer", "Sleep timer");
    await openItem(tour, "read", "ebook", "A Year of Tides");
    await visit("epub", "Listen to it here");
    await openItem(tour, "item", "audiobook", "A Year of Tides");
    await selectControl(page, /^(Listen|Resume listening)$/);
    await waitForAudio(page);
    await page.keyboard.press("Space");
    await visit("audiobook-player", /left in book/);
    await visitAndReturn(tour, "Chapters", "chapters", "Chapters");
  },

  async pictures(tour) {
    const { page, visit } = tour;
    await openItem(tour, "gallery", "gallery", "Summer in the North");
    await visit("gallery", /photos/);
    await openItem(tour, "photos", "gallery", "Summer in the North");
    await selectControl(page, "Show controls");
    await visit("photo", /^1 of \d+$/);
    await openItem(tour, "read", "ebook", "An Atlas of Ferns");
    await selectControl(page, "Show controls");
    await visit("pdf", /pages left/);
    await visitAndReturn(tour, "Reading settings", "page-settings", "Direction");
    await visitAndReturn(tour, "Contents", "contents", "Contents");
  },

  async accounts(tour) {
    const { page, server, visit } = tour;
    await saveAccounts(page, [await server.signIn("jonah"), await server.signIn("ada")]);
    await visit("profiles", "Who’s here?");
    await selectControl(page, /^Change server/);
    await visit("connect", /kept at home/);
    await page.keyboard.press("Escape");
    await selectControl(page, "Add account");
    await page.getByLabel(/^Code \d/).waitFor();
    await expectFocus(page, "Use a password");
    await visit("sign-in-code", "Sign in with your phone");
    await selectControl(page, "Use a password");
    await visit("sign-in-password", "Username");
  },
};

export async function waitForScreen(page: Page, text: string | RegExp) {
  const isUncovered = page.locator(":not([aria-hidden=true] *)");
  await page.getByText(text).and(isUncovered).filter({ visible: true }).first().waitFor();
}
