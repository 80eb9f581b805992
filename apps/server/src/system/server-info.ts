import type { ServerInfo } from "@mantel/contract/accounts";
import type { ServerSettings } from "@mantel/contract/management";
import type { Database } from "../database/connection";
import { getOnlyRow } from "../database/queries";
import { SERVER_VERSION } from "../server-version";
import { serverIdentity } from "./schema";

export async function ensureServerIdentity(database: Database): Promise<void> {
  await database.insert(serverIdentity).values({}).onConflictDoNothing();
}

export async function getServerInfo(database: Database): Promise<ServerInfo> {
  const { id, name } = getOnlyRow(await database.select().from(serverIdentity));
  return { product: "mantel", id, name, version: SERVER_VERSION };
}

export async function getPublicUrl(database: Database): Promise<string | null> {
  return getOnlyRow(await database.select().from(serverIdentity)).publicUrl;
}

/** An absent field stays as it is. */
export async function updateServerSettings(
  database: Database,
  settings: Partial<ServerSettings>,
): Promise<void> {
  if (Object.keys(settings).length > 0) await database.update(serverIdentity).set(settings);
}
