import { setTimeout as sleep } from "node:timers/promises";
import type { LibraryKind } from "@mantel/contract/libraries";
import type { LibraryFile, ManagedLibrary } from "@mantel/contract/library-management";
import type { ApiClient } from "./api-client";

const POLL_INTERVAL_MS = 25;

/** Resolves with the library once no scan of it is queued or running. */
export async function waitForScan(
  admin: ApiClient,
  libraryId: string,
  pollIntervalMs = POLL_INTERVAL_MS,
): Promise<ManagedLibrary> {
  for (;;) {
    const { body } = await admin.get(`/api/admin/libraries/${libraryId}`);
    if (!["queued", "running"].includes(body.scan.status)) return body;
    await sleep(pollIntervalMs);
  }
}

export async function createScannedLibrary(admin: ApiClient, kind: LibraryKind, ...paths: string[]) {
  const { status, body } = await admin.post("/api/admin/libraries", { name: kind, kind, paths });
  if (status !== 201) throw new Error(`Creating the ${kind} library failed: ${body.error.message}`);
  return waitForScan(admin, body.id);
}

export async function rescanLibrary(admin: ApiClient, libraryId: string) {
  await admin.post(`/api/admin/libraries/${libraryId}/scan`);
  return waitForScan(admin, libraryId);
}

export async function listLibraryFiles(admin: ApiClient, libraryId: string): Promise<LibraryFile[]> {
  const files: LibraryFile[] = [];
  for (let page = 1; ; page++) {
    const { body } = await admin.get(`/api/admin/libraries/${libraryId}/files?page=${page}`);
    files.push(...body.items);
    if (files.length >= body.totalCount) return files;
  }
}
