import { listAddresses } from "../api/addresses";
import { createApiClient, type ApiClient } from "../api/client";
import type { SavedServer } from "./saved-servers";

/** Signs in at any address that answers with the server's ID, so also away from home. */
export function createSignInClient(server: SavedServer): ApiClient {
  return createApiClient({ serverId: server.id, addresses: listAddresses(server) });
}
