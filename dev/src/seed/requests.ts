import type { MediaRequest, NewRequest, RequestUpdate } from "@mantel/contract/requests";
import { DEMO_PASSWORD } from "./accounts";
import { runSignedIn, type SeedClient } from "./api-client";

const RELEASE_DELAY_MS = 61 * 24 * 60 * 60 * 1000;
const releaseDate = new Date(Date.now() + RELEASE_DELAY_MS).toISOString().slice(0, 10);

/** Oldest first. The library has the last title, so its approval makes it available. */
const REQUESTS: [username: string, request: NewRequest, update: RequestUpdate][] = [
  ["ada", { title: "Live at the Boathouse", kind: "album" }, { status: "declined" }],
  ["jonah", { title: "Ring Patrol #13", kind: "comic" }, {}],
  ["ada", { title: "The Glass Estuary", kind: "audiobook", note: "The unabridged one" }, {}],
  ["jonah", { title: "Polar Station, season 4", kind: "series" }, { status: "approved", releaseDate }],
  ["maya", { title: "Four Dark Minutes", kind: "movie" }, { status: "approved" }],
];

/** Files the household's requests, unless the server already has one. */
export async function seedRequests(administrator: SeedClient, baseUrl: string): Promise<void> {
  if ((await administrator.sendRequest<MediaRequest[]>("GET", "/api/requests")).length > 0) return;
  for (const [username, request, update] of REQUESTS) {
    await runSignedIn(baseUrl, { username, password: DEMO_PASSWORD }, async (member) => {
      const { id } = await member.sendRequest<MediaRequest>("POST", "/api/requests", request);
      await administrator.sendRequest("PATCH", `/api/requests/${id}`, update);
    });
  }
}
