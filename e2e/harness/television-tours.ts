import { expect, type Page } from "@playwright/test";
import { openRoute } from "./app-page";
import { waitForAudio } from "./audio";
import { failRequests, refuseRequests } from "./network-faults";
import { getFaultRoute, PLAYER_FAULTS } from "./player-faults";
import { expectFocus, saveAccounts, selectControl } from "./television";
import type { TestServer } from "./test-server";
import { seekToEnd, waitForPlayback } from "./video";

interface Tour {
  page: Page;
  server: TestServer;
  /** Called on each screen once `text` is visible on it. */
  visitScreen: (name: string, text: string | RegExp) => Promise<void>;
}

/** Opens the route or the sheet of a button, visits it, and goes back. */
async function visitAndReturn(
  { page, visitScreen }: Tour,
  button: string | RegExp,
  name: string,
  text: string | RegExp,
) {
  const previousUrl = page.url();
  await selectControl(page, button);
  await expect(page).not.toHaveURL(previousUrl);
  await visitScreen(name, text);
  await page.keyboard.press("Escape");
  await expect(page).toHaveURL(previousUrl);
}

async function openItem({ page, server }: Tour, route: string, kind: string, title: string) {
  await openRoute(page, `/${route}/${(await server.findItem(kind, title)).id}`);
}

/** Together these show every screen of the television. Each starts on Home, signed in as the administrator. */
export const TELEVISION_TOURS: Record<string, (tour: Tour) => Promise<void>> = {
  async browsing(tour) {
    const { page, visitScreen } = tour;
    await visitScreen("home", "Continue");
    await selectControl(page, "Movies", "tab");
    await visitScreen("movies", "Wickwood");
    await visitAndReturn(tour, /^Sort/, "filters", "Genre");
    await selectControl(page, "Books", "tab");
    await visitScreen("books", "An Atlas of Ferns");
    await selectControl(page, "Search", "tab");
    await page.getByRole("searchbox").fill("tide");
    await visitScreen("search", "Slow Tide");
  },

  async details(tour) {
    const { visitScreen } = tour;
    await openItem(tour, "item", "movie", "Far Tethys");
    await visitScreen("movie", "1080p");
    await visitAndReturn(tour, "More actions", "item-actions", "Add to collection");
    await visitAndReturn(tour, "Add to collection", "add-to-collection", "Out there");
    await openItem(tour, "item", "series", "Polar Station");
    await visitScreen("series", /^1\. /);
    await openItem(tour, "item", "episode", "Midwinter");
    await visitScreen("episode", "Next episode");
    await openItem(tour, "item", "audiobook", "A Year of Tides");
    await visitScreen("audiobook", "Chapters");
    await openItem(tour, "history", "movie", "Salt Meridian");
    await visitScreen("position-history", "Where you are now");
    await openItem(tour, "artist", "artist", (await tour.server.findItem("album", "Long Wave")).artist);
    await visitScreen("artist", "Long Wave");
  },

  async household(tour) {
    const { page, visitScreen } = tour;
    await selectControl(page, "Collections", "tab");
    await visitScreen("collections", "Out there");
    await visitAndReturn(tour, "New collection", "new-collection", "Name");
    await visitAndReturn(tour, /^Out there/, "collection", "Long Wave");
    await selectControl(page, "Requests", "tab");
    await visitScreen("requests", "The Glass Estuary");
    await visitAndReturn(tour, "New request", "new-request", "Title");
    await visitAndReturn(tour, /^The Glass Estuary/, "request", "Release date");
    await selectControl(page, "Settings", "tab");
    await visitScreen("settings", "Playback");
    await visitAndReturn(tour, "PIN, Off", "pin", "0");
    await visitAndReturn(tour, "Change password", "password", "Current password");
    await visitAndReturn(tour, "Sign out", "sign-out", "Cancel");
    await selectControl(page, "Account, maya");
    await visitScreen("more", "Administrator");
    await visitAndReturn(tour, /^Open it in a browser/, "management", /go to http/);
  },

  async video(tour) {
    const { page, visitScreen } = tour;
    await openItem(tour, "watch", "movie", "The Last Lampkeeper");
    await waitForPlayback(page);
    await page.keyboard.press("Space");
    await visitScreen("video-paused", "Direct");
    await visitAndReturn(tour, "Subtitles", "video-subtitles", "Spanish");
    await visitAndReturn(tour, "Quality", "video-quality", "Original");
    await visitAndReturn(tour, "Speed", "video-speed", "1.5×");
    await openItem(tour, "watch", "episode", "Midwinter");
    await waitForPlayback(page);
    await seekToEnd(page);
    await visitScreen("video-up-next", "Watch again");
  },

  async failures(tour) {
    const { page, server, visitScreen } = tour;
    for (const fault of PLAYER_FAULTS) {
      const endFault = await fault.startFault(page);
      await openRoute(page, await getFaultRoute(server, fault));
      if (fault.hasHiddenControls) await selectControl(page, "Show controls");
      await visitScreen(fault.name, fault.expectedText);
      await endFault();
    }
    await openRoute(page, "/queue");
    await visitScreen("queue-empty", "Your queue is empty");
    await openRoute(page, "/no-such-page");
    await visitScreen("not-found", "This isn’t here any more");
    await failRequests(page, /\/api\/items$/);
    await openRoute(page, "/library?kind=series");
    await visitScreen("series-error", "Server error, try again");
    await refuseRequests(page, /\/api\/(?!.*(artwork|backdrop))/);
    await openRoute(page, "/settings");
    await visitScreen("settings-offline", /^Offline$/);
  },

  async audio(tour) {
    const { page, visitScreen } = tour;
    await openItem(tour, "album", "album", "After the Last Set");
    await selectControl(page, "Play");
    await waitForAudio(page);
    await page.keyboard.press("Space");
    await visitScreen("album", "Lossless");
    await selectControl(page, /^Open player/);
    await visitScreen("audio-player", "Playing from");
    await visitAndReturn(tour, "Queue", "queue", "Up next");
    await visitAndReturn(tour, /^Speed/, "audio-speed", "Speed");
    await visitAndReturn(tour, "Sleep timer", "sleep-timer", "Sleep timer");
    await openItem(tour, "read", "ebook", "A Year of Tides");
    await visitScreen("epub", "Listen to it here");
    await openItem(tour, "item", "audiobook", "A Year of Tides");
    await selectControl(page, /^(Listen|Resume listening)$/);
    await waitForAudio(page);
    await page.keyboard.press("Space");
    await visitScreen("audiobook-player", /left in book/);
    await visitAndReturn(tour, "Chapters", "chapters", "Chapters");
  },

  async pictures(tour) {
    const { page, visitScreen } = tour;
    await openItem(tour, "gallery", "gallery", "Summer in the North");
    await visitScreen("gallery", /photos/);
    await openItem(tour, "photos", "gallery", "Summer in the North");
    await selectControl(page, "Show controls");
    await visitScreen("photo", /^1 of \d+$/);
    await openItem(tour, "read", "ebook", "An Atlas of Ferns");
    await selectControl(page, "Show controls");
    await visitScreen("pdf", /pages left/);
    await visitAndReturn(tour, "Reading settings", "page-settings", "Direction");
    await visitAndReturn(tour, "Contents", "contents", "Contents");
  },

  async accounts(tour) {
    const { page, server, visitScreen } = tour;
    await saveAccounts(page, [await server.signIn("jonah"), await server.signIn("ada")]);
    await visitScreen("profiles", "Who’s here?");
    await selectControl(page, /^Change server/);
    await visitScreen("connect", /kept at home/);
    await page.keyboard.press("Escape");
    await selectControl(page, "Add account");
    await page.getByLabel(/^Code \d/).waitFor();
    await expectFocus(page, "Use a password");
    await visitScreen("sign-in-code", "Sign in with your phone");
    await refuseRequests(page);
    await visitScreen("sign-in-code-offline", "Server not reachable");
    await selectControl(page, "Use a password");
    await visitScreen("sign-in-password", "Username");
  },
};

export async function waitForScreen(page: Page, text: string | RegExp) {
  const isUncovered = page.locator(":not([aria-hidden=true] *)");
  await page.getByText(text).and(isUncovered).filter({ visible: true }).first().waitFor();
}
