import type { Item } from "@mantel/contract/items";
import { router, type Href } from "expo-router";
import { useMemo } from "react";
import { usePlatform } from "../platform/context";

export function getItemHref({ id, kind, parentId, seriesId }: Item): Href {
  switch (kind) {
    case "album":
      return `/album/${id}`;
    case "track":
      return `/album/${parentId}`;
    case "artist":
      return `/artist/${id}`;
    case "gallery":
      return `/gallery/${id}`;
    case "image":
      return `/photos/${parentId}?imageId=${id}`;
    case "season":
      return `/item/${seriesId}?seasonId=${id}`;
    default:
      return `/item/${id}`;
  }
}

interface ItemNavigation {
  openItem: (item: Item) => void;
  openItemActions: (item: Item, origin?: "detail") => void;
  openAddToCollection: (item: Item) => void;
}

export function useItemNavigation(): ItemNavigation {
  const { haptics } = usePlatform();
  return useMemo(
    () => ({
      openItem: (item) => router.push(getItemHref(item)),
      openAddToCollection: (item) => router.push(`/add-to-collection/${item.id}`),
      openItemActions(item, origin) {
        haptics.signalImpact();
        router.push({ pathname: "/item-actions/[id]", params: { id: item.id, origin } });
      },
    }),
    [haptics],
  );
}
