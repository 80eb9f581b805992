import type { Item } from "@mantel/contract/items";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAccount } from "../../data/account-provider";
import { useDownloadEntries } from "../../data/downloads/use-downloads";
import { useDoneAction } from "../../items/actions/done-action";
import { openDownloadActions, openDownloadSheet } from "../../items/downloads/download-navigation";
import { selectEntries } from "../../items/downloads/download-status";
import { formatLength, isCompleted, joinMetadataFields } from "../../items/item-text";
import { Button, IconButton } from "../../ui/button";
import { useIsCompactLayout, useLayout } from "../../ui/layout";
import { Footnote } from "../../ui/text";
import { spacing } from "../../ui/tokens";

function SeasonDownloadButton({ season, entryCount }: { season: Item; entryCount: number }): ReactNode {
  const isCompactLayout = useIsCompactLayout();
  const isNarrow = !useLayout().hasLargeText && isCompactLayout;
  return entryCount < season.childCount ? (
    <Button
      variant="text"
      label={isNarrow ? "Download" : "Download season"}
      accessibilityLabel={`Download ${season.title}`}
      onPress={() => openDownloadSheet({ type: "item", id: season.id })}
      style={styles.textAction}
    />
  ) : (
    <Button
      variant="text"
      label="Manage"
      accessibilityLabel={`Manage the download of ${season.title}`}
      onPress={() => openDownloadActions(season.id)}
      style={styles.textAction}
    />
  );
}

/** With all of its `episodes` loaded, the count follows their progress on this device. */
export function SeasonSummary({
  season: storedSeason,
  episodes,
}: {
  season: Item;
  episodes: Item[];
}): ReactNode {
  const season =
    episodes.length === storedSeason.childCount
      ? { ...storedSeason, unwatchedCount: episodes.filter((episode) => !isCompleted(episode)).length }
      : storedSeason;
  const { gutter, hasLargeText } = useLayout();
  const doneAction = useDoneAction()(season);
  const { unwatchedCount, childCount } = season;
  const canDownload = useAccount().downloads !== null && childCount > 0;
  const entries = selectEntries(useDownloadEntries(), season.id);
  const downloadedCount = entries.filter(({ state }) => state === "complete").length;
  const isPartlyWatched = unwatchedCount !== null && unwatchedCount > 0 && unwatchedCount < childCount;
  return (
    <View style={[styles.summary, { paddingHorizontal: gutter }]}>
      <Footnote style={hasLargeText ? styles.ownLine : styles.fill}>
        {entries.length > 0
          ? `${downloadedCount} of ${childCount} downloaded`
          : joinMetadataFields(formatLength(season), isPartlyWatched && `${unwatchedCount} left`)}
      </Footnote>
      {canDownload ? (
        <>
          <SeasonDownloadButton season={season} entryCount={entries.length} />
          <IconButton {...doneAction} size={30} iconSize={15} />
        </>
      ) : (
        <Button
          variant="text"
          label={doneAction.label}
          onPress={doneAction.onPress}
          style={styles.textAction}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
    marginTop: -spacing.xs,
  },
  fill: { flex: 1 },
  ownLine: { width: "100%" },
  textAction: { flexShrink: 1, marginHorizontal: -spacing.sm },
});
