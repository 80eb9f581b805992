import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { sumFileBytes } from "../../data/downloads/download-run";
import { useDownloadEntries, useRecentDownloads } from "../../data/downloads/use-downloads";
import { useIsCompactLayout } from "../../ui/layout";
import { ListGroup, ListRow } from "../../ui/list";
import { spacing } from "../../ui/tokens";
import { ItemThumbnail } from "../cards/item-row";
import { joinMetadataFields } from "../item-text";
import { DownloadIndicator } from "./download-indicator";
import { openDownloads } from "./download-navigation";
import { useDownloadStatus } from "./download-status";
import { formatSize } from "./download-text";

/** The way to Downloads from More, with what runs and the latest covers. */
export function DownloadsCard(): ReactNode {
  const entries = useDownloadEntries();
  const thumbnailCount = useIsCompactLayout() ? 4 : 5;
  const status = useDownloadStatus(null);
  const items = [...useRecentDownloads({ isMusic: false }), ...useRecentDownloads({ isMusic: true })];
  const completeEntries = entries.filter(({ state }) => state === "complete");
  const unfinishedCount = entries.length - completeEntries.length;
  const subtitle = joinMetadataFields(
    unfinishedCount > 0 && `${unfinishedCount.toLocaleString("en")} in progress`,
    completeEntries.length > 0 && `${formatSize(sumFileBytes(completeEntries))} on this device`,
  );
  const leading = <DownloadIndicator status={unfinishedCount > 0 ? status : { type: "none" }} />;
  return (
    <ListGroup>
      <View>
        <ListRow title="Downloads" subtitle={subtitle} leading={leading} onPress={openDownloads} />
        {completeEntries.length > 0 && (
          <View aria-hidden style={styles.thumbnails}>
            {items.slice(0, thumbnailCount).map((item) => (
              <ItemThumbnail key={item.id} item={item} />
            ))}
          </View>
        )}
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  thumbnails: {
    flexDirection: "row",
    alignItems: "flex-end",
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
