import { atom } from "jotai";
import { AppState } from "react-native";
import { z } from "zod";
import { postLogout } from "../api/accounts";
import { listAddresses } from "../api/addresses";
import { createApiClient } from "../api/client";
import { hasStatus } from "../api/errors";
import { knownAddressesSchema, platformAtom, savedServersAtom } from "./saved-servers";
import { readJson, writeJson, type Store } from "./storage";

const STORAGE_KEY = "revocations";
const RETRY_INTERVAL_MS = 10_000;

/** It has its own copy of the addresses, as the server may be forgotten first. The token is in secure storage. */
const revocationSchema = z.object({ id: z.string(), serverId: z.string(), addresses: knownAddressesSchema });
type Revocation = z.infer<typeof revocationSchema>;

const getTokenKey = ({ id }: Revocation): string => `revocation.${id}`;

const updatedRevocationsAtom = atom<Revocation[] | null>(null);

const revocationsAtom = atom(
  (get) =>
    get(updatedRevocationsAtom) ??
    readJson(get(platformAtom).durableStorage, STORAGE_KEY, revocationSchema.array()) ??
    [],
  (get, set, revocations: Revocation[]) => {
    writeJson(get(platformAtom).durableStorage, STORAGE_KEY, revocations);
    set(updatedRevocationsAtom, revocations);
  },
);

/** Resolves with whether the login has ended. */
const sendRevocationAtom = atom(null, async (get, set, revocation: Revocation) => {
  const { secureStorage, createRandomId } = get(platformAtom);
  const { id, serverId, addresses } = revocation;
  const token = secureStorage.getItem(getTokenKey(revocation));
  const client = createApiClient({
    serverId,
    addresses: listAddresses(get(savedServersAtom).find((server) => server.id === serverId) ?? addresses),
    login: { getToken: () => token, createNonce: createRandomId },
  });
  const hasEnded = await client.send(postLogout()).then(
    () => true,
    (error) => hasStatus(error, 401) || client.addressSelector.state.isLoginUnknown,
  );
  if (!hasEnded) return false;
  await secureStorage.removeItem(getTokenKey(revocation));
  set(
    revocationsAtom,
    get(revocationsAtom).filter((other) => other.id !== id),
  );
  return true;
});

/** Ends the login of `token` now, or else when the server is next reached. Resolves with whether it was now. */
export const revokeTokenAtom = atom(null, async (get, set, serverId: string, token: string | null) => {
  const { secureStorage, createRandomId } = get(platformAtom);
  const server = get(savedServersAtom).find(({ id }) => id === serverId);
  if (!server || token === null) return true;
  const revocation = { id: createRandomId(), serverId, addresses: knownAddressesSchema.parse(server) };
  set(revocationsAtom, [...get(revocationsAtom), revocation]);
  secureStorage.setItem(getTokenKey(revocation), token);
  return set(sendRevocationAtom, revocation);
});

/** Retries the stored revocations, also while nobody is signed in. Returns the function that stops it. */
export function startRevocationRetries(store: Store): () => void {
  function sendRevocations(): void {
    if (AppState.currentState === "background") return;
    for (const revocation of store.get(revocationsAtom)) void store.set(sendRevocationAtom, revocation);
  }
  const retryTimer = setInterval(sendRevocations, RETRY_INTERVAL_MS);
  const unsubscribeFromNetwork = store.get(platformAtom).network.subscribe(sendRevocations);
  sendRevocations();
  return () => {
    clearInterval(retryTimer);
    unsubscribeFromNetwork();
  };
}
