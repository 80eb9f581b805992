import type { Item } from "@mantel/contract/items";
import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import Undo2 from "lucide-react-native/icons/undo-2";
import { isCompleted } from "../item-text";
import { useProgressActions } from "./use-progress-actions";

/** Returns the props of the control that marks an item done, or not done once it is. */
export function useDoneAction(): (item: Item) => { label: string; icon: LucideIcon; onPress: () => void } {
  const { markDone, markNotDone } = useProgressActions();
  return (item) => {
    const verb = item.kind === "season" ? "Mark season" : "Mark";
    return isCompleted(item)
      ? { label: `${verb} not done`, icon: Undo2, onPress: () => void markNotDone(item) }
      : { label: `${verb} done`, icon: Check, onPress: () => void markDone(item) };
  };
}
