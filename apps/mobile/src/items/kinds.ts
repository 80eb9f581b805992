import type { ItemKind } from "@mantel/contract/items";
import type { LibraryKind } from "@mantel/contract/libraries";
import type { LucideIcon } from "lucide-react-native";
import BookImage from "lucide-react-native/icons/book-image";
import BookOpen from "lucide-react-native/icons/book-open";
import Film from "lucide-react-native/icons/film";
import Headphones from "lucide-react-native/icons/headphones";
import Image from "lucide-react-native/icons/image";
import MicVocal from "lucide-react-native/icons/mic-vocal";
import Music from "lucide-react-native/icons/music";
import Tv from "lucide-react-native/icons/tv";
import type { CardShape } from "../ui/layout";

interface KindAppearance {
  icon: LucideIcon;
  shape: CardShape;
  libraryKind: LibraryKind;
}

export const KIND_APPEARANCES: Record<ItemKind, KindAppearance> = {
  movie: { icon: Film, shape: "poster", libraryKind: "movies" },
  series: { icon: Tv, shape: "poster", libraryKind: "series" },
  season: { icon: Tv, shape: "poster", libraryKind: "series" },
  episode: { icon: Tv, shape: "wide", libraryKind: "series" },
  album: { icon: Music, shape: "square", libraryKind: "music" },
  track: { icon: Music, shape: "square", libraryKind: "music" },
  artist: { icon: MicVocal, shape: "square", libraryKind: "music" },
  audiobook: { icon: Headphones, shape: "square", libraryKind: "audiobooks" },
  ebook: { icon: BookOpen, shape: "book", libraryKind: "books" },
  comic: { icon: BookImage, shape: "poster", libraryKind: "comics" },
  image: { icon: Image, shape: "collection", libraryKind: "images" },
  gallery: { icon: Image, shape: "collection", libraryKind: "images" },
};

/** Width divided by height. */
export const ASPECT_RATIOS: Record<CardShape, number> = {
  poster: 2 / 3,
  book: 2 / 3,
  square: 1,
  wide: 16 / 9,
  episode: 16 / 9,
  collection: 5 / 4,
};

export const LIBRARY_KIND_LABELS: Record<LibraryKind, string> = {
  movies: "Movies",
  series: "Series",
  music: "Music",
  audiobooks: "Audiobooks",
  books: "Books",
  comics: "Comics",
  images: "Images",
};
