import type { ItemStore } from "../item-store";
import type { DownloadEntry } from "./download-index";
import type { DownloadStore } from "./download-store";

export interface ImageOwner {
  id: string;
  /** For a photo, its gallery. */
  parentId?: string | null;
}

/** A download that has the images of `owner`: its own, its gallery's, or that of one of its descendants. */
function findEntry(
  { index }: DownloadStore,
  items: ItemStore,
  { id, parentId }: ImageOwner,
): DownloadEntry | undefined {
  const ownEntry = index.getEntry(id) ?? index.getCompleteGroups().get(id)?.[0];
  if (ownEntry) return ownEntry;
  if (parentId) return index.getEntry(parentId);
  if (!items.get(id)?.childCount) return undefined;
  return [...index.getCompleteGroups()].find(([groupId]) => items.get(groupId)?.parentId === id)?.[1][0];
}

/** The path of the downloaded copy of an image, if there is one. A photo's `artwork` is the photo. */
export function findDownloadedImage(
  downloads: DownloadStore,
  items: ItemStore,
  owner: ImageOwner,
  image: "artwork" | "backdrop",
): string | undefined {
  const entry = findEntry(downloads, items, owner);
  if (entry?.state !== "complete") return undefined;
  const isPhoto = entry.kind === "gallery" && image === "artwork";
  const file = downloads.index
    .getManifest(entry.itemId)
    ?.files.find(
      ({ itemId, role }) => itemId === owner.id && (role === image || (isPhoto && role === "media")),
    );
  return file && downloads.directory.getPath(entry.groupId, file);
}
