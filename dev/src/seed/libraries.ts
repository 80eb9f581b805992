import type { Library } from "@mantel/contract/libraries";
import path from "node:path";
import waitUntil from "p-wait-for";
import { DEMO_LIBRARIES } from "../demo-library/build-library";
import { DEMO_LIBRARY_DIRECTORY } from "../paths";
import type { SeedClient } from "./api-client";

async function isScanCompleted(administrator: SeedClient, library: Library): Promise<boolean> {
  const { scan } = await administrator.sendRequest<{ scan: { status: string } }>(
    "GET",
    `/api/admin/libraries/${library.id}`,
  );
  if (scan.status === "failed")
    throw new Error(`The scan of ${library.name} failed: ${JSON.stringify(scan)}`);
  return scan.status === "completed";
}

/** Creates each demo library, or rescans it if it exists, and waits for every scan. */
export async function seedLibraries(administrator: SeedClient): Promise<void> {
  const existingLibraries = await administrator.sendRequest<Library[]>("GET", "/api/libraries");
  const libraries: Library[] = [];
  for (const { name, kind } of DEMO_LIBRARIES) {
    const existingLibrary = existingLibraries.find((library) => library.name === name);
    if (existingLibrary)
      await administrator.sendRequest("POST", `/api/admin/libraries/${existingLibrary.id}/scan`);
    const paths = [path.join(DEMO_LIBRARY_DIRECTORY, name)];
    libraries.push(
      existingLibrary ??
        (await administrator.sendRequest<Library>("POST", "/api/admin/libraries", { name, kind, paths })),
    );
  }
  for (const library of libraries) {
    await waitUntil(() => isScanCompleted(administrator, library), {
      interval: 100,
    });
  }
}
