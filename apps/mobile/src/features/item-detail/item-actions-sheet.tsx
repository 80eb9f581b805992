import type { Item } from "@mantel/contract/items";
import { router } from "expo-router";
import EyeOff from "lucide-react-native/icons/eye-off";
import History from "lucide-react-native/icons/history";
import Info from "lucide-react-native/icons/info";
import Plus from "lucide-react-native/icons/plus";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Shuffle from "lucide-react-native/icons/shuffle";
import type { ReactNode } from "react";
import { useItem, useStoredItem } from "../../data/use-items";
import { useDoneAction } from "../../items/actions/done-action";
import { useQueueActions } from "../../items/actions/queue-actions";
import { getStartButton, useItemWithCredits, useStartItem } from "../../items/actions/start-item";
import { useProgressActions } from "../../items/actions/use-progress-actions";
import { ItemThumbnail } from "../../items/cards/item-row";
import { useDownloadMenuAction } from "../../items/downloads/download-button";
import { openAddToCollection, openItem } from "../../items/item-navigation";
import {
  formatByline,
  formatRemaining,
  getKindLabel,
  getResumeFraction,
  joinMetadataFields,
} from "../../items/item-text";
import { KINDS } from "../../items/kinds";
import { PendingSheet } from "../../items/states/pending-sheet";
import { ActionMenu, type MenuAction } from "../../ui/menu";
import { Sheet } from "../../ui/sheet";

function useItemActions(item: Item, isOverDetail: boolean): MenuAction[] {
  const startItem = useStartItem();
  const { removeFromContinue } = useProgressActions();
  const getQueueActions = useQueueActions();
  const getDoneAction = useDoneAction();
  const downloadAction = useDownloadMenuAction(item);
  const { activity, keepsProgress, childKind, isShownInParent } = KINDS[item.kind];
  const isStarted = keepsProgress && getResumeFraction(item) !== null;
  const hasTracks = activity === "music" && childKind !== undefined;
  const hasDetail = activity !== "view" && !isShownInParent;
  const isOnScreen = activity === "view" && isShownInParent && isOverDetail;

  const actions: (MenuAction | false)[] = [
    !isOnScreen && { ...getStartButton(item), onPress: () => startItem(item) },
    isStarted && {
      label: "Start over",
      icon: RotateCcw,
      onPress: () => startItem(item, { fromStart: true }),
    },
    hasTracks && { label: "Shuffle", icon: Shuffle, onPress: () => startItem(item, { shuffle: true }) },
    ...(activity === "music" ? getQueueActions(item) : []),
    hasDetail && !isOverDetail && { label: "Details", icon: Info, onPress: () => openItem(item) },
    { label: "Add to collection", icon: Plus, onPress: () => openAddToCollection(item) },
    downloadAction,
    keepsProgress && getDoneAction(item),
    isStarted &&
      !item.progress?.completed && {
        label: "Remove from Continue",
        icon: EyeOff,
        onPress: () => removeFromContinue(item),
      },
    keepsProgress &&
      item.progress !== null && {
        label: "Earlier positions",
        icon: History,
        onPress: () => router.push(`/history/${item.id}`),
      },
  ];
  return actions.filter((action) => action !== false);
}

interface ItemActionsSheetProps {
  itemId: string;
  /** The sheet was opened from the item's own screen. */
  isOverDetail: boolean;
}

/** What a long press on a card, or "…" on a detail screen, offers. */
export function ItemActionsSheet({ itemId, isOverDetail }: ItemActionsSheetProps): ReactNode {
  const item = useStoredItem(itemId);
  // A gallery's photos aren't cards, so their items are fetched.
  const query = useItem(item ? null : itemId);
  if (item) return <LoadedSheet item={item} isOverDetail={isOverDetail} />;
  return <PendingSheet title="Actions" query={query} />;
}

function LoadedSheet({ item, isOverDetail }: { item: Item; isOverDetail: boolean }): ReactNode {
  const actions = useItemActions(useItemWithCredits(item), isOverDetail);
  return (
    <Sheet
      title={item.title}
      subtitle={joinMetadataFields(getKindLabel(item.kind), formatByline(item), formatRemaining(item))}
      leading={<ItemThumbnail item={item} />}
    >
      <ActionMenu actions={actions} />
    </Sheet>
  );
}
