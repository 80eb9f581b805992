import { mkdir } from "node:fs/promises";
import type { ManagedLibrary } from "@mantel/contract/library-management";
import { standInDownloadsPlugin } from "../stand-in-downloads";
import type { SeedClient } from "./api-client";

/** Turns the stand-in on. It isn't a step of `seedDemo`, because each copy of the demo needs its own directory. */
export async function enableDownloads(administrator: SeedClient, directory: string): Promise<void> {
  await mkdir(directory, { recursive: true });
  const libraries = await administrator.sendRequest<ManagedLibrary[]>("GET", "/api/admin/libraries");
  const movieLibrary = libraries.find(({ kind }) => kind === "movies");
  if (movieLibrary) {
    const paths = [...movieLibrary.paths, directory];
    await administrator.sendRequest("PATCH", `/api/admin/libraries/${movieLibrary.id}`, { paths });
  }
  await administrator.sendRequest("PUT", `/api/admin/plugins/${standInDownloadsPlugin.id}`, {
    settings: { directory },
  });
}
