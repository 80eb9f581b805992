import type { Page } from "@playwright/test";
import { failRequests, holdRequests, refuseRequests } from "./network-faults";
import type { TestServer } from "./test-server";
import { refuseTranscodes } from "./video";

interface PlayerFault {
  name: string;
  /** The route's first segment, and the kind and the title of its item. */
  item: [segment: string, kind: string, title: string];
  /** Returns the function that ends the fault. */
  startFault: (page: Page) => Promise<() => Promise<unknown>>;
  expectedText: string;
  /** Set where a television hides the controls at first. */
  hasHiddenControls?: boolean;
}

const MOVIE: PlayerFault["item"] = ["watch", "movie", "Far Tethys"];
const PDF: PlayerFault["item"] = ["read", "ebook", "An Atlas of Ferns"];

/** The failures of players and readers that every device shows, beyond those of a screen's first request. */
export const PLAYER_FAULTS: PlayerFault[] = [
  { name: "video-busy", item: MOVIE, startFault: refuseTranscodes, expectedText: "The server is busy" },
  {
    name: "video-offline",
    item: MOVIE,
    startFault: (page) => refuseRequests(page),
    expectedText: "Playback needs the server",
  },
  {
    name: "video-refused",
    item: MOVIE,
    startFault: (page) => failRequests(page, /\/api\/playback\//, 422),
    expectedText: "This video can’t be played",
  },
  {
    name: "video-buffering",
    item: MOVIE,
    startFault: (page) => holdRequests(page, /\/original$/),
    expectedText: "Far Tethys",
  },
  {
    name: "reader-unreadable",
    item: PDF,
    startFault: (page) => failRequests(page, /\/reading$/, 422),
    expectedText: "This file can’t be opened",
  },
  {
    name: "page-failed",
    item: PDF,
    startFault: (page) => failRequests(page, /\/pages\//),
    expectedText: "This page didn’t load",
    hasHiddenControls: true,
  },
  {
    name: "photo-failed",
    item: ["photos", "gallery", "Summer in the North"],
    startFault: (page) => failRequests(page, /\/api\/.*\/photos\//),
    expectedText: "This photo didn’t load",
    hasHiddenControls: true,
  },
];

export async function getFaultRoute(server: TestServer, { item: [segment, kind, title] }: PlayerFault) {
  return `/${segment}/${(await server.findItem(kind, title)).id}`;
}
