import type { Item } from "@mantel/contract/items";
import Download from "lucide-react-native/icons/download";
import type { ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { useAccount } from "../../data/account-provider";
import { AUDIO_DOWNLOAD_QUALITY, VIDEO_DOWNLOAD_QUALITY } from "../../data/downloads/download-preferences";
import type { MenuAction } from "../../ui/menu";
import { Pressable } from "../../ui/pressable";
import { useTheme } from "../../ui/theme";
import { MINIMUM_TARGET_SIZE, radii } from "../../ui/tokens";
import { KINDS } from "../kinds";
import { DownloadIndicator } from "./download-indicator";
import { openDownloadActions, openDownloadSheet } from "./download-navigation";
import { selectEntries, useDownloadStatus, type DownloadStatus } from "./download-status";
import { describeStatus } from "./download-text";

interface DownloadAction {
  status: DownloadStatus;
  onPress: () => void;
}

/** Null on a television, and for a photo, which its gallery's download has. */
export function useDownloadAction(item: Item, versionId?: string): DownloadAction | null {
  const { downloads, preferences, store } = useAccount();
  const status = useDownloadStatus(item.id);
  const { activity, childKind, isShownInParent } = KINDS[item.kind];
  if (!downloads || (activity === "view" && isShownInParent)) return null;
  const listItemIds = (): string[] =>
    selectEntries(store.get(downloads.index.chosenEntriesAtom), item.id).map(({ itemId }) => itemId);

  /** A single video or song starts at the last quality. Anything larger shows its size first. */
  function startDownload(): void {
    const isSingle = !childKind && (activity === "video" || activity === "music");
    const quality = preferences.get(activity === "video" ? VIDEO_DOWNLOAD_QUALITY : AUDIO_DOWNLOAD_QUALITY);
    if (isSingle && quality) downloads?.add([{ item, sizeBytes: 0 }], { quality, versionId });
    else openDownloadSheet({ type: "item", id: item.id }, versionId);
  }

  switch (status.type) {
    case "none":
      return { status, onPress: startDownload };
    case "failed":
      return { status, onPress: () => downloads.resume(listItemIds()) };
    default:
      if (status.type === "preparing" && !childKind)
        return { status, onPress: () => void downloads.discard([item.id]) };
      return { status, onPress: () => openDownloadActions(item.id) };
  }
}

/** The entry of an item's menu. */
export function useDownloadMenuAction(item: Item): MenuAction | false {
  const action = useDownloadAction(item);
  if (!action) return false;
  if (action.status.type === "none") return { label: "Download", icon: Download, onPress: action.onPress };
  return { label: "Manage download", icon: Download, onPress: () => openDownloadActions(item.id) };
}

function describeAction({ type }: DownloadStatus, subject: string): string {
  if (type === "none") return `Download ${subject}`;
  if (type === "failed") return `Retry the download of ${subject}`;
  return type === "preparing" ? `Cancel the download of ${subject}` : `Manage the download of ${subject}`;
}

/** Whether `item` is an album of which only some songs are downloaded. */
function lacksSongs({ kind, childCount }: Item, status: DownloadStatus): boolean {
  return KINDS[kind].childKind === "track" && status.type === "complete" && status.itemCount < childCount;
}

interface DownloadButtonProps {
  item: Item;
  versionId?: string;
  /** The diameter of its disc. Without one, it has no disc. */
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** Mirrors the status of the item's download, and offers what that status allows. */
export function DownloadButton({ item, versionId, size, style }: DownloadButtonProps): ReactNode {
  const { colors } = useTheme();
  const action = useDownloadAction(item, versionId);
  if (!action) return null;
  const { status, onPress }: DownloadAction = lacksSongs(item, action.status)
    ? { status: { type: "none" }, onPress: () => openDownloadSheet({ type: "item", id: item.id }) }
    : action;
  return (
    <Pressable
      role="button"
      label={[describeAction(status, item.title), describeStatus(status)].filter(Boolean).join(", ")}
      onPress={onPress}
      style={[
        styles.button,
        size !== undefined && { width: size, height: size, backgroundColor: colors.fill },
        style,
      ]}
    >
      <DownloadIndicator status={status} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MINIMUM_TARGET_SIZE,
    height: MINIMUM_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
  },
});
