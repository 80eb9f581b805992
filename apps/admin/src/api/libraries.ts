import type { ManagedLibrary, Scan } from "@mantel/contract/library-management";
import type { LibrarySummary } from "@mantel/contract/management";
import { useQuery, type Query } from "./queries";

const SCANNING_REFRESH_MS = 700;
const IDLE_REFRESH_MS = 5000;

export function isScanActive(scan: Scan | null): boolean {
  return scan?.status === "queued" || scan?.status === "running";
}

function getRefreshInterval(libraries: ManagedLibrary[] | undefined): number {
  return libraries?.some(({ scan }) => isScanActive(scan)) ? SCANNING_REFRESH_MS : IDLE_REFRESH_MS;
}

export function useLibraries(): Query<ManagedLibrary[]> {
  const libraries = useQuery<ManagedLibrary[]>("/api/admin/libraries");
  // SWR reads an interval only when it schedules the next request, so it comes from the current data.
  return useQuery("/api/admin/libraries", {
    refreshInterval: getRefreshInterval(libraries.data),
    dedupingInterval: 500,
  });
}

/** A library's resource, fetched again whenever its scan changes state. */
export function useLibraryQuery<Data>({ id, scan }: ManagedLibrary, resource: string): Query<Data> {
  const separator = resource.includes("?") ? "&" : "?";
  return useQuery(`/api/admin/libraries/${id}/${resource}${separator}scan=${scan?.id}-${scan?.status}`, {
    keepPreviousData: true,
  });
}

export function useLibrarySummary(library: ManagedLibrary): Query<LibrarySummary> {
  return useLibraryQuery(library, "summary");
}
