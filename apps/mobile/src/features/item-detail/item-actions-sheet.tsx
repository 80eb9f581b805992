import type { Item } from "@mantel/contract/items";
import { router } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import EyeOff from "lucide-react-native/icons/eye-off";
import History from "lucide-react-native/icons/history";
import Info from "lucide-react-native/icons/info";
import Plus from "lucide-react-native/icons/plus";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Shuffle from "lucide-react-native/icons/shuffle";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useItem } from "../../api/items";
import { ListRow } from "../../ui/list";
import { goBack } from "../../ui/navigation";
import { Sheet } from "../../ui/sheet";
import { useQueueActions } from "../audio/queue-actions";
import { useItemNavigation, usePressedItem } from "../cards/item-navigation";
import { ItemThumbnail } from "../cards/item-row";
import {
  formatByline,
  formatRemaining,
  getKindLabel,
  getProgressFraction,
  joinFacts,
} from "../cards/item-text";
import { KIND_APPEARANCES } from "../cards/kinds";
import { getStartButton, useStartItem } from "../cards/start-item";
import { useItemWithCurrentProgress } from "../progress/use-current-progress";
import { useProgressActions } from "../progress/use-progress-actions";
import { PendingSheet } from "../shell/pending-sheet";
import { useDoneAction } from "./done-action";

interface ItemAction {
  label: string;
  icon: LucideIcon;
  /** Runs after the sheet has been told to close. */
  onPress: () => void;
}

function useItemActions(item: Item, isOverDetail: boolean): ItemAction[] {
  const startItem = useStartItem();
  const { openItem, openAddToCollection } = useItemNavigation();
  const { removeFromContinue } = useProgressActions();
  const getQueueActions = useQueueActions();
  const getDoneAction = useDoneAction();
  const { libraryKind } = KIND_APPEARANCES[item.kind];
  const keepsProgress = libraryKind !== "music" && libraryKind !== "images";
  const isStarted = keepsProgress && getProgressFraction(item) !== null;
  const hasTracks = item.kind === "album" || item.kind === "artist";
  const hasDetail = libraryKind !== "images" && item.kind !== "track";

  const actions: (ItemAction | false)[] = [
    !(item.kind === "image" && isOverDetail) && { ...getStartButton(item), onPress: () => startItem(item) },
    isStarted && {
      label: "Start over",
      icon: RotateCcw,
      onPress: () => startItem(item, { fromStart: true }),
    },
    hasTracks && { label: "Shuffle", icon: Shuffle, onPress: () => startItem(item, { shuffle: true }) },
    ...(libraryKind === "music" ? getQueueActions(item) : []),
    hasDetail && !isOverDetail && { label: "Details", icon: Info, onPress: () => openItem(item) },
    { label: "Add to collection", icon: Plus, onPress: () => openAddToCollection(item) },
    keepsProgress && getDoneAction(item),
    isStarted && { label: "Remove from Continue", icon: EyeOff, onPress: () => removeFromContinue(item) },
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
  const pressedItem = usePressedItem(itemId);
  // A gallery's photos aren't cards, so their items are fetched.
  const query = useItem(pressedItem ? null : itemId);
  const item = pressedItem ?? query.data;
  if (item) return <LoadedSheet item={item} isOverDetail={isOverDetail} />;
  return <PendingSheet title="Actions" query={query} />;
}

function LoadedSheet({ item: listedItem, isOverDetail }: { item: Item; isOverDetail: boolean }): ReactNode {
  const item = useItemWithCurrentProgress(listedItem);
  const actions = useItemActions(item, isOverDetail);
  return (
    <Sheet
      title={item.title}
      subtitle={joinFacts(getKindLabel(item.kind), formatByline(item), formatRemaining(item))}
      leading={<ItemThumbnail item={item} />}
    >
      <View>
        {actions.map(({ label, icon, onPress }) => (
          <ListRow
            key={label}
            isFlush
            title={label}
            icon={icon}
            trailing={null}
            onPress={() => {
              goBack();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
