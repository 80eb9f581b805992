import Download from "lucide-react-native/icons/download";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Signal from "lucide-react-native/icons/signal";
import Trash from "lucide-react-native/icons/trash";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useDownloadEntries, useDownloadStore } from "../../data/downloads/use-downloads";
import { useStoredItem } from "../../data/use-items";
import { ItemThumbnail } from "../../items/cards/item-row";
import { openDownloadSheet } from "../../items/downloads/download-navigation";
import { selectEntries, useDownloadStatus } from "../../items/downloads/download-status";
import { describeStatus } from "../../items/downloads/download-text";
import { formatKindCount } from "../../items/item-text";
import { ActionMenu, type MenuAction } from "../../ui/menu";
import { Sheet } from "../../ui/sheet";

/** What the status of an item's downloads allows. */
export function DownloadActionsSheet({ itemId }: { itemId: string }): ReactNode {
  const downloads = useDownloadStore();
  const item = useStoredItem(itemId);
  const status = useDownloadStatus(itemId);
  const entries = selectEntries(useDownloadEntries(), itemId);
  const itemIds = entries.map((entry) => entry.itemId);
  const unfinishedIds = entries.filter(({ state }) => state !== "complete").map((entry) => entry.itemId);
  const [firstEntry] = entries;
  const isParent = firstEntry?.itemId !== itemId;
  // A series and an artist count their seasons and albums, not what is downloaded.
  const hasEveryChild = firstEntry?.groupId === itemId && entries.length >= (item?.childCount ?? 0);

  const actions: (MenuAction | false)[] = [
    status.type === "waitingForWifi" && {
      label: "Use mobile data",
      icon: Signal,
      onPress: () => downloads.resume(unfinishedIds, { allowsCellular: true }),
    },
    status.type === "failed" && {
      label: "Retry",
      icon: RotateCw,
      onPress: () => downloads.resume(unfinishedIds),
    },
    status.type === "paused" && {
      label: "Resume",
      icon: Play,
      onPress: () => downloads.resume(unfinishedIds),
    },
    entries.some(({ state }) => state === "queued") && {
      label: "Pause",
      icon: Pause,
      onPress: () => downloads.pause(unfinishedIds),
    },
    isParent &&
      !hasEveryChild && {
        label: "Download more",
        icon: Download,
        onPress: () => openDownloadSheet({ type: "item", id: itemId }),
      },
    unfinishedIds.length > 0 && {
      label: "Cancel download",
      icon: X,
      tone: "danger",
      onPress: () => void downloads.discard(unfinishedIds),
    },
    firstEntry !== undefined &&
      unfinishedIds.length < itemIds.length && {
        label: isParent ? `Remove ${formatKindCount(itemIds.length, firstEntry.kind)}` : "Remove download",
        icon: Trash,
        tone: "danger",
        onPress: () => void downloads.discard(itemIds),
      },
  ];
  return (
    <Sheet
      title={item?.title ?? "Download"}
      subtitle={describeStatus(status)}
      leading={item && <ItemThumbnail item={item} />}
    >
      <ActionMenu actions={actions.filter((action) => action !== false)} />
    </Sheet>
  );
}
