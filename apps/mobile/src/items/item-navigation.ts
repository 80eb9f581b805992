import type { Item } from "@mantel/contract/items";
import { router, type Href } from "expo-router";
import { usePlatform } from "../platform/context";
import { KINDS } from "./kinds";

export function getItemHref(item: Item): Href {
  return KINDS[item.kind].getHref?.(item) ?? `/item/${item.id}`;
}

export function openItem(item: Item): void {
  router.push(getItemHref(item));
}

export function openAddToCollection(item: Item): void {
  router.push(`/add-to-collection/${item.id}`);
}

export function useItemNavigation(): { openItemActions: (item: Item, origin?: "detail") => void } {
  const { haptics } = usePlatform();
  return {
    openItemActions(item, origin) {
      haptics.signalImpact();
      router.push({ pathname: "/item-actions/[id]", params: { id: item.id, origin } });
    },
  };
}
