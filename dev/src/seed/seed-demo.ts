import type { RunningServer } from "@mantel/server/start-server";
import { DEMO_ADMINISTRATOR, DEMO_PASSWORD, seedAccounts } from "./accounts";
import { runSignedIn, type SeedClient } from "./api-client";
import { seedCollections } from "./collections";
import { backdateItems } from "./dates-added";
import { seedEditionLinks } from "./edition-links";
import { seedLibraries } from "./libraries";
import { seedProgress } from "./progress";
import { seedRequests } from "./requests";

const SERVER_NAME = "Hartley House";

/** Run in order. Each must also succeed on a database that it has seeded before. */
const SEED_STEPS: ((administrator: SeedClient, baseUrl: string) => Promise<void>)[] = [
  seedAccounts,
  seedLibraries,
  seedEditionLinks,
  seedProgress,
  seedCollections,
  seedRequests,
];

export function runAsAdministrator(
  baseUrl: string,
  action: (client: SeedClient) => Promise<void>,
): Promise<void> {
  return runSignedIn(baseUrl, { username: DEMO_ADMINISTRATOR, password: DEMO_PASSWORD }, action);
}

export async function seedDemo(server: RunningServer, baseUrl: string): Promise<void> {
  await runAsAdministrator(baseUrl, async (client) => {
    await client.sendRequest("PATCH", "/api/admin/server", { name: SERVER_NAME });
    for (const runStep of SEED_STEPS) await runStep(client, baseUrl);
  });
  await backdateItems(server.context.database);
}
