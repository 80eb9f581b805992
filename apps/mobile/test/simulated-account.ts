import { createAccountStores } from "../src/data/account-stores";
import { createSessionStore } from "../src/data/saved-servers";
import { createFakePlatform } from "./fake-platform";
import { createProgress } from "./fixtures";
import { createConnectionOptions, createReply } from "./server-replies";

/**
 * An account's real stores. Its server answers a GET from `responseBodies`, by path, and accepts every write.
 * `restartApp` replaces the stores and keeps only what they put on disk.
 */
export function createSimulatedAccount(responseBodies = {}) {
  const account = { platform: createFakePlatform(), responseBodies, isOnline: true, writes: [], restartApp };
  let writeCount = 0;

  function answerWrite(path, body) {
    account.writes.push({ path, ...body });
    const updatedAt = new Date(Date.UTC(2027, 0, 1, 0, 0, ++writeCount)).toISOString();
    return body?.percent === undefined
      ? {}
      : createProgress({ itemId: path.split("/")[3], ...body, updatedAt });
  }

  async function fetch(path, { method, body }) {
    if (!account.isOnline) throw new TypeError("Network request failed");
    const data =
      method === "GET" ? await account.responseBodies[path] : answerWrite(path, body && JSON.parse(body));
    return createReply(data ? 200 : 404, data ?? {});
  }

  function restartApp() {
    const options = createConnectionOptions(account.platform, fetch);
    return Object.assign(
      account,
      createAccountStores({ ...options, store: createSessionStore(account.platform) }),
    );
  }

  return restartApp();
}
