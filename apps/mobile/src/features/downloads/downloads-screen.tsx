import { FlashList } from "@shopify/flash-list";
import { useKeepAwake } from "expo-keep-awake";
import { router } from "expo-router";
import Download from "lucide-react-native/icons/download";
import Headphones from "lucide-react-native/icons/headphones";
import Settings from "lucide-react-native/icons/settings";
import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { DownloadEntry } from "../../data/downloads/download-index";
import { sumFileBytes } from "../../data/downloads/download-run";
import { useDownloadEntries, useDownloadStore } from "../../data/downloads/use-downloads";
import { formatSize } from "../../items/downloads/download-text";
import { Button, IconButton } from "../../ui/button";
import { useBottomInset, useIsCompactLayout, useLayout } from "../../ui/layout";
import { BackButton, Screen, ScreenHeader, ScreenScrollView } from "../../ui/screen";
import { EmptyState } from "../../ui/state-view";
import { Caption, Footnote, Text } from "../../ui/text";
import { MINIMUM_TARGET_SIZE, spacing } from "../../ui/tokens";
import { TopBar, TopBarTitle, useScrollThreshold } from "../../ui/top-bar";
import { DownloadItemRow } from "./download-row";
import { listDownloadRows, type DownloadRow } from "./download-rows";
import { describeBackground } from "./download-settings-sheet";
import { StorageSummary } from "./storage-summary";

function Heading({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={[styles.heading, { paddingHorizontal: useLayout().gutter }]}>
      <Text role="heading" variant="section" style={styles.fill}>
        {title}
      </Text>
      {children}
    </View>
  );
}

/** Android stops a transfer soon after the display goes off. */
function KeepAwake(): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function ProgressHeading({ entries }: { entries: DownloadEntry[] }): ReactNode {
  const downloads = useDownloadStore();
  const { gutter } = useLayout();
  const itemIds = entries.map(({ itemId }) => itemId);
  const isRunning = entries.some(({ state }) => state === "queued");
  return (
    <>
      <Heading title="In progress">
        <Button
          variant="text"
          label={isRunning ? "Pause all" : "Resume all"}
          onPress={() => (isRunning ? downloads.pause(itemIds) : downloads.resume(itemIds))}
          style={styles.textAction}
        />
      </Heading>
      {isRunning && (
        <Caption style={[styles.note, { paddingHorizontal: gutter }]}>
          {describeBackground(downloads).summary}
        </Caption>
      )}
    </>
  );
}

export function DownloadsScreen(): ReactNode {
  const { formFactor, gutter } = useLayout();
  const isCompactLayout = useIsCompactLayout();
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomInset() + spacing.lg;
  const { continuesInBackground } = useDownloadStore().directory.files;
  const entries = useDownloadEntries();
  const rows = useMemo(() => listDownloadRows(entries), [entries]);
  const [isEditing, setIsEditing] = useState(false);
  const [isScrolled, handleScroll] = useScrollThreshold(spacing.lg);
  const hasBarTitle = isScrolled && entries.length > 0;
  if (isEditing && entries.length === 0) setIsEditing(false);

  function renderRow({ item: row }: { item: DownloadRow }): ReactElement {
    if (row.type === "progressHeading") return <ProgressHeading entries={row.entries} />;
    if (row.type === "heading") {
      return (
        <Heading title={row.key}>
          <Footnote tabular>{formatSize(sumFileBytes(row.entries))}</Footnote>
        </Heading>
      );
    }
    return (
      <DownloadItemRow
        itemId={row.itemId}
        entries={row.entries}
        isComplete={row.type === "complete"}
        isEditing={isEditing}
      />
    );
  }

  const actions = (
    <>
      {entries.length > 0 && (
        <Button
          label={isEditing ? "Done" : "Edit"}
          variant="secondary"
          size="medium"
          onPress={() => setIsEditing(!isEditing)}
        />
      )}
      <IconButton
        label="Download settings"
        icon={Settings}
        onPress={() => router.push("/download-settings")}
      />
    </>
  );
  const isPhone = formFactor === "phone";
  // A tablet has no back button, so its title shares the bar's row.
  const title = (
    <View style={{ paddingTop: top + (isPhone ? MINIMUM_TARGET_SIZE : 0) }}>
      <ScreenHeader title="Downloads" />
    </View>
  );
  return (
    <Screen isFullBleed>
      {!continuesInBackground && entries.some(({ state }) => state === "queued") && <KeepAwake />}
      <TopBar isOpaque={hasBarTitle} isOverArtwork={false} paddingHorizontal={14}>
        <View style={styles.barSide}>{isPhone && <BackButton />}</View>
        {hasBarTitle && !isCompactLayout && <TopBarTitle title="Downloads" />}
        <View style={[styles.barSide, styles.actions]}>{actions}</View>
      </TopBar>
      {entries.length === 0 && title}
      {entries.length === 0 ? (
        <ScreenScrollView>
          <EmptyState
            icon={Download}
            secondaryIcon={Headphones}
            title="Take something with you"
            message="Tap Download on anything, and it opens without a connection."
            action={{ label: "Browse the library", onPress: () => router.navigate("/library") }}
          />
        </ScreenScrollView>
      ) : (
        <FlashList
          data={rows}
          onScroll={handleScroll}
          extraData={isEditing}
          keyExtractor={({ key }) => key}
          getItemType={({ type }) => type}
          renderItem={renderRow}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom }}
          ListHeaderComponent={
            <>
              {title}
              <View style={[styles.summary, { paddingHorizontal: gutter }]}>
                <StorageSummary entries={entries} />
              </View>
            </>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  /** Both sides are as wide as the actions, which centres the title. */
  barSide: { flexDirection: "row", minWidth: 120 },
  actions: { alignItems: "center", justifyContent: "flex-end", gap: 10 },
  summary: { paddingTop: spacing.sm },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: MINIMUM_TARGET_SIZE,
    marginTop: spacing.sm,
  },
  textAction: { marginRight: -spacing.sm },
  note: { marginTop: -spacing.xs, paddingBottom: spacing.xs },
});
