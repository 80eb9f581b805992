import type { Item } from "@mantel/contract/items";
import { router, type Href } from "expo-router";
import { atom, useAtomValue } from "jotai";
import { useMemo } from "react";
import { activeConnectionAtom } from "../../api/session";
import { usePlatform } from "../../platform/context";

/** The items whose cards were pressed. It starts empty for each account. */
const pressedItemsAtom = atom((get) => {
  get(activeConnectionAtom);
  return new Map<string, Item>();
});

/** The card's copy of an item, so that its screen can draw before the detail arrives. */
export function usePressedItem(itemId: string): Item | undefined {
  return useAtomValue(pressedItemsAtom).get(itemId);
}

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
  const pressedItems = useAtomValue(pressedItemsAtom);
  const { haptics } = usePlatform();
  return useMemo(
    () => ({
      openItem(item) {
        pressedItems.set(item.id, item);
        router.push(getItemHref(item));
      },
      openAddToCollection(item) {
        pressedItems.set(item.id, item);
        router.push(`/add-to-collection/${item.id}`);
      },
      openItemActions(item, origin) {
        pressedItems.set(item.id, item);
        haptics.signalImpact();
        router.push({ pathname: "/item-actions/[id]", params: { id: item.id, origin } });
      },
    }),
    [pressedItems, haptics],
  );
}
