import { mkdir, mkdtemp, rename, rm } from "node:fs/promises";
import path from "node:path";
import type { ItemDetail } from "@mantel/contract/items";
import type { LibraryKind } from "@mantel/contract/libraries";
import { createScannedLibrary, listLibraryFiles, rescanLibrary } from "./libraries";
import { writeFiles, type FileContents } from "./media-fixtures";
import type { TestServer } from "./test-server";

/** Writes `files` into a new root, and scans it as a library. Every path is relative to that root. */
export async function scanFiles(server: TestServer, kind: LibraryKind, files: FileContents) {
  const { admin } = server;
  const rootPath = await mkdtemp(path.join(server.temporaryDirectory, "root-"));
  await writeFiles(rootPath, files);
  const { id, scan } = await createScannedLibrary(admin, kind, rootPath);
  const getItem = async (itemId?: string | null): Promise<ItemDetail> =>
    (await admin.get(`/api/items/${itemId}`)).body;
  const getFile = async (filePath: string) =>
    (await listLibraryFiles(admin, id)).find((file) => file.path === filePath);

  async function move(from: string, to: string) {
    await mkdir(path.dirname(path.join(rootPath, to)), { recursive: true });
    await rename(path.join(rootPath, from), path.join(rootPath, to));
  }

  return {
    id,
    scan,
    rootPath,
    getItem,
    getFile,
    getItemOfFile: async (filePath: string) => getItem((await getFile(filePath))?.itemId),
    listItems: async (query = `libraryId=${id}`): Promise<ItemDetail[]> =>
      (await admin.get(`/api/items?${query}`)).body.items,
    rescan: async () => (await rescanLibrary(admin, id)).scan,
    write: (newFiles: FileContents) => writeFiles(rootPath, newFiles),
    remove: (filePath: string) => rm(path.join(rootPath, filePath), { recursive: true }),
    move,
    async swap(first: string, second: string) {
      await move(first, ".swapped");
      await move(second, first);
      await move(".swapped", second);
    },
  };
}
