import type { Item } from "@mantel/contract/items";
import type { ReactNode } from "react";
import { getLandscapeImage } from "../cards/continue-card";

export interface DetailHeroProps {
  item: Item;
  /** The height of a phone's backdrop hero below the safe area. */
  height?: number;
  /** The series or the artist. */
  parentLink?: { label: string; onPress: () => void };
  badges?: string[];
  /** The main actions. */
  children: ReactNode;
}

/** The image behind a detail's title. An artist without a backdrop gets its portrait or an album's cover. */
export function getHeroImage(item: Item): "artwork" | "backdrop" | null {
  return getLandscapeImage(item) ?? (item.kind === "artist" && item.artworkUrl ? "artwork" : null);
}
