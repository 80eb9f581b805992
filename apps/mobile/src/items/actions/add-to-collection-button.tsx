import type { Item } from "@mantel/contract/items";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { IconButton } from "../../ui/button";
import { openAddToCollection } from "../item-navigation";

interface AddToCollectionButtonProps {
  item: Item;
  label?: string;
  size?: number;
}

export function AddToCollectionButton({
  item,
  label = "Add to collection",
  size,
}: AddToCollectionButtonProps): ReactNode {
  return <IconButton label={label} icon={Plus} size={size} onPress={() => openAddToCollection(item)} />;
}
