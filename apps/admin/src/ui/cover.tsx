import type { Item, ItemKind } from "@mantel/contract/items";
import { ImageOff } from "lucide-react";
import { useState, type ReactNode } from "react";
import { BASE_URL } from "../api/client";

/** Every other kind has a 2:3 poster or cover. */
const SHAPES: Partial<Record<ItemKind, "square" | "wide">> = {
  album: "square",
  artist: "square",
  audiobook: "square",
  track: "square",
  gallery: "square",
  image: "square",
  episode: "wide",
};

export function Cover({ item, isLarge }: { item: Item; isLarge?: boolean }): ReactNode {
  const url = item.artworkUrl ?? item.backdropUrl;
  const [failedUrl, setFailedUrl] = useState<string>();
  return (
    <span className={isLarge ? "cover large" : "cover"} data-shape={SHAPES[item.kind]}>
      {url && url !== failedUrl ? (
        <img
          alt=""
          loading="lazy"
          src={`${BASE_URL}${url}&width=${isLarge ? 400 : 120}`}
          onError={() => setFailedUrl(url)}
        />
      ) : (
        <ImageOff />
      )}
    </span>
  );
}
