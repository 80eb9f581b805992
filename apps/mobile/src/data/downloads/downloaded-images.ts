import type { DownloadEntry } from "./download-index";
import type { DownloadStore } from "./download-store";

export interface ImageOwner {
  id: string;
  /** For a photo, its gallery. */
  parentId?: string | null;
}

/** A download that has the images of `owner`: its own, its gallery's, or that of one of its descendants. */
function findEntry({ index }: DownloadStore, { id, parentId }: ImageOwner): DownloadEntry | undefined {
  const ownEntry = index.getEntry(id) ?? index.getCompleteGroups().get(id)?.[0];
  if (ownEntry) return ownEntry;
  const descendantEntry = [...index.getCompleteGroups().values()].find(
    ([entry]) => entry?.rootId === id,
  )?.[0];
  return descendantEntry ?? index.getEntry(parentId ?? "");
}

/** The path of the downloaded copy of an image, if there is one. A photo's `artwork` is the photo. */
export function findDownloadedImage(
  downloads: DownloadStore,
  owner: ImageOwner,
  image: "artwork" | "backdrop",
): string | undefined {
  const entry = findEntry(downloads, owner);
  if (entry?.state !== "complete") return undefined;
  const isPhoto = entry.kind === "gallery" && image === "artwork";
  const file = downloads.index
    .getManifest(entry.itemId)
    ?.files.find(
      ({ itemId, role }) => itemId === owner.id && (role === image || (isPhoto && role === "media")),
    );
  return file && downloads.directory.getPath(entry.groupId, file);
}
