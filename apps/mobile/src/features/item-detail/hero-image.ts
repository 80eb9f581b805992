import type { Item } from "@mantel/contract/items";
import type { ReactNode } from "react";
import { getLandscapeImage } from "../../items/cards/continue-card";
import type { HeroImage } from "../../items/heroes/side-backdrop";
import { hasPortrait } from "../../items/kinds";

export interface DetailHeroProps {
  item: Item;
  /** The height of a phone's backdrop hero below the safe area. */
  height?: number;
  /** The series or the artist. */
  parentLink?: { label: string; onPress: () => void };
  /** Set when an artist's artwork is the cover of one of its albums, not a portrait. */
  hasAlbumCover?: boolean;
  badges?: string[];
  /** The main actions. */
  children: ReactNode;
}

/** The image behind a detail's title. An artist without a backdrop gets its portrait or an album's cover. */
export function getHeroImage(item: Item, hasAlbumCover = false): HeroImage {
  const landscapeImage = getLandscapeImage(item);
  if (landscapeImage || !hasPortrait(item) || !item.artworkUrl) return landscapeImage;
  return hasAlbumCover ? "cover" : "artwork";
}
