import path from "node:path";
import { loadArtworkAsJpeg, padNumber } from "./files";
import type { DemoTitle } from "./types";

interface Gallery {
  directoryName: string;
  /** The EXIF year and month; the photos are taken on consecutive days. */
  month: string;
  photoNumbers: number[];
}

/** Most recently added first. */
const GALLERIES: Gallery[] = [
  {
    directoryName: "Summer in the North",
    month: "2025:07",
    photoNumbers: [1, 2, 10, 11, 6, 5, 14, 16, 8, 9],
  },
  { directoryName: "Summer in the North/Lighthouse Walk", month: "2025:08", photoNumbers: [15, 7] },
  { directoryName: "Coast and Dunes", month: "2024:10", photoNumbers: [3, 12, 13, 4] },
];

async function writeGallery({ month, photoNumbers }: Gallery, directory: string): Promise<void> {
  for (const [index, photoNumber] of photoNumbers.entries()) {
    await loadArtworkAsJpeg(`photo/photo-${photoNumber}`)
      .withExif({
        IFD2: { DateTimeOriginal: `${month}:${padNumber(index + 3)} 18:${padNumber(photoNumber * 3)}:00` },
      })
      .toFile(path.join(directory, `IMG_${4100 + photoNumber}.jpg`));
  }
}

export const photoTitles: DemoTitle[] = GALLERIES.map((gallery) => ({
  directoryName: gallery.directoryName,
  write: (directory) => writeGallery(gallery, directory),
}));
