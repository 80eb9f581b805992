import type { LibraryKind } from "@mantel/contract/libraries";
import { BookImage, BookOpen, Film, Headphones, Image, Music, Tv, type LucideIcon } from "lucide-react";

export const LIBRARY_KIND_DETAILS: Record<LibraryKind, { label: string; icon: LucideIcon; hint: string }> = {
  movies: { label: "Movies", icon: Film, hint: "Videos named like “Title (Year)”." },
  series: { label: "Series", icon: Tv, hint: "One folder for each series." },
  music: { label: "Music", icon: Music, hint: "Tracks, grouped into albums by their tags." },
  audiobooks: { label: "Audiobooks", icon: Headphones, hint: "One folder or M4B file for each book." },
  books: { label: "Books", icon: BookOpen, hint: "EPUB and PDF files." },
  comics: { label: "Comics", icon: BookImage, hint: "CBZ, CBR and PDF files." },
  images: { label: "Images", icon: Image, hint: "Each folder of photos becomes a gallery." },
};
