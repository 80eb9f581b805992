import { basename } from "node:path";
import type { ArtworkLocation } from "../../catalog/artwork-source";
import { resolveMetadata } from "../../catalog/precedence";
import { readImage, type ImageDescription } from "../../formats/image";
import { createNaturalSortKey } from "../../utilities/natural-order";
import { getStem } from "../naming/names";
import { createNaturalKey } from "../natural-keys";
import { foldName } from "../sidecars";
import type { ItemDraft, KindScanner, ScanUnit } from "../works";

function createGallery(title: string, path: string): ItemDraft {
  return {
    kind: "gallery",
    naturalKey: createNaturalKey("gallery", [path.normalize()]),
    metadata: resolveMetadata({ path: { title } }),
    // The prefix puts nested galleries before images.
    orderKey: `0 ${createNaturalSortKey(title)}`,
  };
}

/** Images directly in a root form a gallery of that name, beside the root's other galleries. */
function listGalleries({ rootPath, segments }: ScanUnit): ItemDraft[] {
  if (segments.length === 0) return [createGallery(basename(rootPath), `/${basename(rootPath)}`)];
  return segments.map((name, index) => createGallery(name, segments.slice(0, index + 1).join("/"))).reverse();
}

function getArtworkLocation({ isHeic, format }: ImageDescription): ArtworkLocation {
  // A new `rendererVersion` gives a new artwork ID, so that no cache serves the earlier image.
  if (isHeic) return { type: "heic", rendererVersion: 2 };
  return { type: format === "gif" ? "animation" : "image" };
}

export const imageScanner: KindScanner = {
  extensions: new Set(["jpg", "jpeg", "jfif", "png", "webp", "avif", "gif", "heic", "heif", "tif", "tiff"]),
  batchSize: 500,

  *planUnits(listing) {
    for (const file of listing.files.values()) yield { files: [file], sidecars: {} };
  },

  async describeUnit(unit, reader) {
    const [entry] = unit.files;
    const image = entry && (await reader.readMedia(entry, readImage));
    if (!image) return [];
    const { width, height, capturedAt } = image;
    const title = getStem(entry.path);
    const ancestors = listGalleries(unit);
    return [
      {
        item: {
          kind: "image",
          format: "image",
          naturalKey: createNaturalKey("image", [ancestors[0]?.naturalKey, foldName(title)]),
          metadata: resolveMetadata({ embedded: { year: capturedAt?.getUTCFullYear() }, path: { title } }),
          // Scans and drawings have no capture time; they follow the photos, by name.
          orderKey: capturedAt
            ? `1 ${capturedAt.toISOString()} ${createNaturalSortKey(title)}`
            : `2 ${createNaturalSortKey(title)}`,
          artwork: reader.createArtwork(entry, getArtworkLocation(image)),
          ...{ width, height, capturedAt },
        },
        ancestors,
        files: [{ entry, container: image.isHeic ? "heic" : image.format }],
        chapters: [],
      },
    ];
  },
};
