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
import { useItem, useStoredItem } from "../../data/use-items";
import { useDoneAction } from "../../items/actions/done-action";
import { useQueueActions } from "../../items/actions/queue-actions";
import { getStartButton, useStartItem } from "../../items/actions/start-item";
import { useProgressActions } from "../../items/actions/use-progress-actions";
import { ItemThumbnail } from "../../items/cards/item-row";
import { useItemNavigation } from "../../items/item-navigation";
import {
  formatByline,
  formatRemaining,
  getKindLabel,
  getProgressFraction,
  joinMetadataFields,
} from "../../items/item-text";
import { KIND_APPEARANCES } from "../../items/kinds";
import { PendingSheet } from "../../items/states/pending-sheet";
import { ListRow } from "../../ui/list";
import { goBack } from "../../ui/navigation";
import { Sheet } from "../../ui/sheet";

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
  const item = useStoredItem(itemId);
  // A gallery's photos aren't cards, so their items are fetched.
  const query = useItem(item ? null : itemId);
  if (item) return <LoadedSheet item={item} isOverDetail={isOverDetail} />;
  return <PendingSheet title="Actions" query={query} />;
}

function LoadedSheet({ item, isOverDetail }: { item: Item; isOverDetail: boolean }): ReactNode {
  const actions = useItemActions(item, isOverDetail);
  return (
    <Sheet
      title={item.title}
      subtitle={joinMetadataFields(getKindLabel(item.kind), formatByline(item), formatRemaining(item))}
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
