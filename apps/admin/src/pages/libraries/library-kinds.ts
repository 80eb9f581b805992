import type { LibraryKind } from "@mantel/contract/libraries";
import { BookImage, BookOpen, Film, Headphones, Image, Music, Tv, type LucideIcon } from "lucide-react";

export const LIBRARY_KIND_DETAILS: Record<LibraryKind, { label: string; icon: LucideIcon }> = {
  movies: { label: "Movies", icon: Film },
  series: { label: "Series", icon: Tv },
  music: { label: "Music", icon: Music },
  audiobooks: { label: "Audiobooks", icon: Headphones },
  books: { label: "Books", icon: BookOpen },
  comics: { label: "Comics", icon: BookImage },
  images: { label: "Images", icon: Image },
};
