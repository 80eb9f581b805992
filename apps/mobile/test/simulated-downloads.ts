import { createAccountStores } from "../src/data/account-stores";
import { createSessionStore } from "../src/data/saved-servers";
import { createFakeDownloadFiles } from "./fake-download-files";
import { createFakePlatform } from "./fake-platform";
import { createConnectionOptions, createReply } from "./server-replies";

const CHUNK_BYTES = 16;

const createErrorReply = (status) => createReply(status, { error: { code: "refused", message: "Refused" } });

/**
 * An account's real stores, with their queue running. Its server has `details`, and for each item ID in
 * `server.files` the files of its download: `{ name, bytes }`, with any other field of a file.
 */
export function createSimulatedDownloads(details, files) {
  const server = {
    details,
    files,
    isOnline: true,
    /** Replaces fields of each download, such as `status`. */
    downloadFields: {},
    access: {},
    /** The bodies of other responses, by path. */
    responseBodies: {
      "/api/home": { continueItems: [], nextEpisodes: [], recentlyAdded: [], collections: [] },
      "/api/libraries": [],
      "/api/collections": [],
    },
    /** Each transfer takes the first of these: the count of bytes after which its connection ends. */
    cutOffsets: [],
    /** A transfer waits at this offset of its file until it is aborted. */
    holdOffset: Infinity,
    requests: [],
    sentByteCount: 0,
  };

  function describeDownload(itemId) {
    const describedFiles = server.files[itemId].map(({ bytes, ...file }) => ({
      role: "media",
      itemId,
      url: `/api/downloads/${itemId}/files/${file.name}`,
      sizeBytes: bytes.length,
      ...file,
    }));
    const download = {
      id: itemId,
      status: "ready",
      percent: 100,
      error: null,
      playback: null,
      reading: null,
    };
    return { ...download, files: describedFiles, ...server.downloadFields };
  }

  async function fetchJson(path, { method, body }) {
    if (!server.isOnline) throw new TypeError("Network request failed");
    server.requests.push(`${method} ${path}`);
    const [, , resource, id] = path.split("/");
    if (resource === "download-access")
      return createReply(
        200,
        JSON.parse(body).itemIds.map((itemId) => server.access[itemId] ?? "allowed"),
      );
    if (method === "DELETE") return createReply(204);
    if (resource === "downloads") {
      const itemId = id ?? JSON.parse(body).itemId;
      return server.files[itemId] ? createReply(200, describeDownload(itemId)) : createErrorReply(404);
    }
    if (server.responseBodies[path]) return createReply(200, server.responseBodies[path]);
    const detail = server.details.find((candidate) => path === `/api/items/${candidate.id}`);
    return detail ? createReply(200, detail) : createErrorReply(404);
  }

  async function* sendBytes(bytes, startOffset, signal) {
    const cutOffset = startOffset + (server.cutOffsets.shift() ?? Infinity);
    for (let offset = startOffset; offset < bytes.length;) {
      if (offset >= server.holdOffset && !signal.aborted)
        await new Promise((resolve) => signal.addEventListener("abort", resolve));
      if (signal.aborted || offset >= cutOffset) throw new TypeError("Network request failed");
      const chunk = bytes.subarray(offset, Math.min(offset + CHUNK_BYTES, cutOffset));
      server.sentByteCount += chunk.length;
      offset += chunk.length;
      yield chunk;
    }
  }

  async function fetchFile(url, { headers, signal }) {
    if (!server.isOnline) throw new TypeError("Network request failed");
    const [itemId, , name] = url.split("/").slice(-3);
    const file = server.files[itemId]?.find((candidate) => candidate.name === name);
    if (!file) return { ok: false, status: 410 };
    const offset = Number(headers.range?.match(/\d+/)[0] ?? 0);
    return { ok: true, status: offset ? 206 : 200, body: sendBytes(file.bytes, offset, signal) };
  }

  const platform = createFakePlatform({ downloadFiles: createFakeDownloadFiles(fetchFile) });
  const account = { server, platform, restartApp, stopQueue() {} };

  /** Replaces the stores, and keeps only what they put on disk. */
  function restartApp() {
    account.stopQueue();
    const options = createConnectionOptions(platform, fetchJson);
    const stores = createAccountStores({ ...options, store: createSessionStore(platform) });
    return Object.assign(account, stores, { stopQueue: stores.downloads.start() });
  }

  return restartApp();
}
