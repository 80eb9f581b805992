import type { Item, ItemKind } from "@mantel/contract/items";
import type { LibraryKind } from "@mantel/contract/libraries";
import type { Href } from "expo-router";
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
import { radii } from "../ui/tokens";

export type Noun = readonly [singular: string, plural: string];

/** What the item's main button does: `episodes` plays the next one, and `view` opens the item's screen. */
export type Activity = "video" | "episodes" | "music" | "audiobook" | "read" | "view";

interface Kind {
  noun: Noun;
  libraryKind: LibraryKind;
  activity: Activity;
  /** Whether it can be marked done, and has a position or episodes that have one. */
  keepsProgress: boolean;
  /** A book, in text, pictures or sound. It is "Finished", not "Watched". */
  isBook?: boolean;
  /** Its length is the count of these. */
  childKind?: ItemKind;
  /** Its card says how many children it has, instead of who made it or when. */
  hasLengthAsByline?: boolean;
  /** Its screen. Default: `/item/ID`. */
  getHref?: (item: Item) => Href;
  /** Its screen is its parent's, so it has no details to open. */
  isShownInParent?: boolean;
  icon: LucideIcon;
  shape: CardShape;
  /** Of the artwork's corners. */
  radius: number;
}

const VIDEO = { keepsProgress: true, shape: "poster", radius: radii.poster } as const;
const SERIES = { ...VIDEO, libraryKind: "series", activity: "episodes", icon: Tv } as const;
const SLEEVE = { shape: "square", radius: radii.album } as const;
const MUSIC = {
  ...SLEEVE,
  libraryKind: "music",
  activity: "music",
  keepsProgress: false,
  icon: Music,
} as const;
const BOOK = { ...VIDEO, activity: "read", isBook: true } as const;
const PHOTOS = {
  libraryKind: "images",
  activity: "view",
  keepsProgress: false,
  icon: Image,
  shape: "collection",
} as const;

/** What each kind of item can do, and how it looks. Code asks this table instead of comparing kinds. */
export const KINDS: Record<ItemKind, Kind> = {
  movie: { ...VIDEO, noun: ["movie", "movies"], libraryKind: "movies", activity: "video", icon: Film },
  series: { ...SERIES, noun: ["series", "series"], childKind: "season", hasLengthAsByline: true },
  season: {
    ...SERIES,
    noun: ["season", "seasons"],
    childKind: "episode",
    hasLengthAsByline: true,
    getHref: ({ id, seriesId }) => `/item/${seriesId}?seasonId=${id}`,
  },
  episode: { ...SERIES, noun: ["episode", "episodes"], activity: "video", shape: "wide" },
  artist: {
    ...MUSIC,
    noun: ["artist", "artists"],
    childKind: "album",
    hasLengthAsByline: true,
    getHref: ({ id }) => `/artist/${id}`,
    icon: MicVocal,
    radius: radii.round,
  },
  album: { ...MUSIC, noun: ["album", "albums"], childKind: "track", getHref: ({ id }) => `/album/${id}` },
  track: {
    ...MUSIC,
    noun: ["song", "songs"],
    getHref: ({ parentId }) => `/album/${parentId}`,
    isShownInParent: true,
  },
  audiobook: {
    ...BOOK,
    ...SLEEVE,
    noun: ["audiobook", "audiobooks"],
    libraryKind: "audiobooks",
    activity: "audiobook",
    icon: Headphones,
  },
  ebook: { ...BOOK, noun: ["book", "books"], libraryKind: "books", icon: BookOpen, shape: "book" },
  comic: { ...BOOK, noun: ["comic", "comics"], libraryKind: "comics", icon: BookImage, radius: 3 },
  gallery: {
    ...PHOTOS,
    noun: ["gallery", "galleries"],
    childKind: "image",
    hasLengthAsByline: true,
    getHref: ({ id }) => `/gallery/${id}`,
    radius: radii.input,
  },
  image: {
    ...PHOTOS,
    noun: ["photo", "photos"],
    getHref: ({ id, parentId }) => `/photos/${parentId}?imageId=${id}`,
    isShownInParent: true,
    radius: radii.poster,
  },
};

/** Whether the item's own artwork is a landscape still. */
export function hasWideArtwork({ kind }: Pick<Item, "kind">): boolean {
  return KINDS[kind].shape === "wide";
}

/** Whether the item's artwork shows a person, in a circle. */
export function hasPortrait({ kind }: Pick<Item, "kind">): boolean {
  return KINDS[kind].radius === radii.round;
}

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
