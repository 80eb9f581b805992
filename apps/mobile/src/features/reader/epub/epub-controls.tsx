import { LinearGradient } from "expo-linear-gradient";
import { useAtomValue } from "jotai";
import ALargeSmall from "lucide-react-native/icons/a-large-small";
import Search from "lucide-react-native/icons/search";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { formatPercent } from "../../../items/format-position";
import { formatCount, joinMetadataFields } from "../../../items/item-text";
import {
  CAPTION_PROPS,
  HEADER_HEIGHT,
  PositionSlider,
  ReaderFooter,
  ReaderHeader,
} from "../../../items/viewer/reader-chrome";
import type { EpubController, EpubState } from "../../../media/reading/epub-controller";
import { Pressable } from "../../../ui/pressable";
import { Text } from "../../../ui/text";
import { useTheme } from "../../../ui/theme";
import { applyAlpha } from "../../../ui/tint";
import { spacing } from "../../../ui/tokens";
import { ListenFromHere } from "../listen-from-here";
import { ContentsButton, SheetButton } from "../reader-controls";
import type { ReaderProps } from "../reader-sheet-frame";
import { SLIDER_HEIGHT } from "../return-buttons";

type EpubProps = ReaderProps<EpubController>;

function formatRemainingPages(located: EpubState["located"]): string {
  if (!located) return "";
  if (located.position.percent === 100) return "The end";
  if (located.position.chapterIndex === null) return "";
  const pageCount = located.remainingPageCount;
  return pageCount === 0
    ? "Last page in chapter"
    : `${formatCount(pageCount, ["page", "pages"])} left in chapter`;
}

export function EpubControls({ reader, item }: EpubProps): ReactNode {
  const { opened, located } = useAtomValue(reader.stateAtom);
  const shownPercent = useAtomValue(reader.position.shownAtom).percent;
  const { colors } = useTheme();

  function describePercent(percent: number, isPreview: boolean): [string, string] {
    const chapterIndex = isPreview
      ? opened?.chapterPercents.findLastIndex((chapterPercent) => chapterPercent <= percent)
      : located?.position.chapterIndex;
    const chapterTitle = item.chapters[chapterIndex ?? -1]?.title;
    return [
      joinMetadataFields(
        formatPercent(isPreview ? reader.calculatePercentAt(percent) : shownPercent),
        chapterTitle,
      ),
      isPreview ? "" : formatRemainingPages(located),
    ];
  }

  return (
    <>
      <ReaderHeader title={item.title} actionCount={3}>
        {opened && (
          <>
            <SheetButton label="Search in book" icon={Search} iconSize={19} href="/reader-search" />
            <ContentsButton item={item} />
            <SheetButton
              label="Reading settings"
              icon={ALargeSmall}
              iconSize={24}
              href="/reader-text-settings"
            />
          </>
        )}
      </ReaderHeader>
      {opened && located && (
        <ReaderFooter>
          {item.alignment && (
            <LinearGradient
              colors={[applyAlpha(colors.background, 0), colors.background]}
              locations={[0, 0.6]}
              style={styles.fade}
            />
          )}
          <PositionSlider
            label="Position in book"
            value={located.position.percent}
            maximum={100}
            isRightToLeft={opened.isRightToLeft}
            describeValue={describePercent}
            onCommit={(percent) => reader.goTo({ percent }, "seek")}
          >
            <ListenFromHere reader={reader} item={item} />
          </PositionSlider>
        </ReaderFooter>
      )}
    </>
  );
}

/** What stays on the page while the controls are hidden. A screen reader turns pages through its actions. */
export function RunningHeads({ reader, item, onPress }: EpubProps & { onPress: () => void }): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const { located } = useAtomValue(reader.stateAtom);
  const position = located?.position;
  const shownPercent = useAtomValue(reader.position.shownAtom).percent;
  return (
    <>
      <Pressable
        role="button"
        label="Show controls"
        onPress={onPress}
        accessibilityActions={[
          { name: "nextPage", label: "Next page" },
          { name: "previousPage", label: "Previous page" },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          reader.sendCommand({ type: "turnPage", step: nativeEvent.actionName === "nextPage" ? 1 : -1 })
        }
        style={[styles.line, { top, height: HEADER_HEIGHT }]}
      >
        <Text {...CAPTION_PROPS} color="textTertiary">
          {item.chapters[position?.chapterIndex ?? -1]?.title ?? item.title}
        </Text>
      </Pressable>
      <View style={[styles.line, { bottom, height: SLIDER_HEIGHT }]}>
        <Text {...CAPTION_PROPS} color="textTertiary">
          {position && joinMetadataFields(formatPercent(shownPercent), formatRemainingPages(located))}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  /** An action makes the footer cover the page's last lines, which would otherwise be cut through. */
  fade: { position: "absolute", left: 0, right: 0, top: -41, height: 40, pointerEvents: "none" },
  line: {
    position: "absolute",
    left: 0,
    right: 0,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.huge,
  },
});
