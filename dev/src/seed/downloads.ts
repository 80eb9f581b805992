import { mkdir } from "node:fs/promises";
import type { ManagedLibrary } from "@mantel/contract/library-management";
import { standInDownloadsPlugin } from "../stand-in-downloads";
import type { SeedClient } from "./api-client";

/** Turns the stand-in on. It isn't a step of `seedDemo`, because each copy of the demo needs its own directory. */
export async function enableDownloads(administrator: SeedClient, directory: string): Promise<void> {
  await mkdir(directory, { recursive: true });
  const libraries = await administrator.send<ManagedLibrary[]>("GET", "/api/admin/libraries");
  for (const { id, paths } of libraries.filter(({ kind }) => kind === "movies").slice(0, 1)) {
    await administrator.send("PATCH", `/api/admin/libraries/${id}`, { paths: [...paths, directory] });
  }
  await administrator.send("PUT", `/api/admin/plugins/${standInDownloadsPlugin.id}`, {
    settings: { directory },
  });
}
