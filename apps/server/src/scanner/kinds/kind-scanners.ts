import type { LibraryKind } from "@mantel/contract/libraries";
import type { KindScanner } from "../works";
import { audiobookScanner } from "./audiobooks";
import { imageScanner } from "./images";
import { movieScanner } from "./movies";
import { musicScanner } from "./music";
import { bookScanner, comicScanner } from "./publications";
import { seriesScanner } from "./series";

export const KIND_SCANNERS: Record<LibraryKind, KindScanner> = {
  movies: movieScanner,
  series: seriesScanner,
  music: musicScanner,
  audiobooks: audiobookScanner,
  books: bookScanner,
  comics: comicScanner,
  images: imageScanner,
};
