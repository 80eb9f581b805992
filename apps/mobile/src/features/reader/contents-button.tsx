import type { ItemDetail } from "@mantel/contract/items";
import { router } from "expo-router";
import List from "lucide-react-native/icons/list";
import type { ReactNode } from "react";
import { IconButton } from "../../ui/button";

/** Draws nothing for an item without chapters. */
export function ContentsButton({ item }: { item: ItemDetail }): ReactNode {
  if (item.chapters.length === 0) return null;
  return (
    <IconButton
      label="Contents"
      icon={List}
      variant="plain"
      onPress={() => router.push("/reader-contents")}
    />
  );
}
