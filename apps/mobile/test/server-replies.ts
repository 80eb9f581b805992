import { SERVER_ID_HEADER } from "@mantel/contract/addresses";
import { atom, createStore } from "jotai";
import { createHash, createHmac } from "node:crypto";
import { SERVER_INFO } from "./fixtures";

const ENCRYPTED_URL = "https://mantel.test";

/** A `fetch` response of the server. With a null `serverId`, it is a proxy's or another device's. */
export function createReply(status, body = undefined, serverId = SERVER_INFO.id) {
  const text = typeof body === "string" ? body : (JSON.stringify(body) ?? "");
  const headers = new Headers(serverId ? { [SERVER_ID_HEADER]: serverId } : {});
  return { status, headers, text: async () => text };
}

/** The body with which the server at `host` answers a proof request. Null when it is for none of `tokens`. */
export function answerProof({ nonce, proof }, host, tokens) {
  const sign = (token, message) =>
    createHmac("sha256", createHash("sha256").update(token).digest()).update(message).digest("hex");
  const token = tokens.find((candidate) => sign(candidate, `client\n${nonce}`) === proof);
  return token ? { proof: sign(token, `server\n${nonce}\n${host}`) } : null;
}

/** For a connection over HTTPS, which needs no proof. `fetch` receives each request's path in place of its URL. */
export function createConnectionOptions(platform, fetch, accountId = "account") {
  return {
    serverId: SERVER_INFO.id,
    accountId,
    store: createStore(),
    platform,
    knownAddressesAtom: atom({ baseUrl: ENCRYPTED_URL }),
    onUnauthorized: () => {},
    fetch: (url, init) => fetch(url.slice(ENCRYPTED_URL.length), init),
  };
}
