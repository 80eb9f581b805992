import { LinearGradient } from "expo-linear-gradient";
import { useIsFocused } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { formatByline, joinMetadataFields } from "../../items/item-text";
import { PositionNotice } from "../../items/playback/position-notice";
import { useVideo } from "../../media/video/use-video";
import { useBackAction } from "../../ui/back-action";
import { RemoteSurface } from "../../ui/focus/remote-surface";
import { useRemoteKeys } from "../../ui/focus/use-remote-keys";
import { Icon } from "../../ui/icon";
import { Pressable } from "../../ui/pressable";
import { Overline, Text } from "../../ui/text";
import { useTheme } from "../../ui/theme";
import { radii, spacing } from "../../ui/tokens";
import { NextEpisodeButton } from "./next-episode";
import { openPanel, PANEL_SECTIONS, type PanelSection } from "./panels/panel-navigation";
import { PausedFacts } from "./paused-facts";
import { PlayerFrame } from "./player-frame";
import { Scrubber } from "./scrubber";
import { SubtitleOverlay } from "./subtitle-overlay";
import { BufferingIndicator, SKIP_MS } from "./transport-controls";
import { useControlsVisibility } from "./use-controls-visibility";

const SCRIM_COLORS = ["#0C0B0D00", "#0C0B0DC2", "#0C0B0DEB"] as const;
const SCRIM_LOCATIONS = [0.3, 0.64, 1] as const;

interface ActionButtonProps {
  label: string;
  icon: LucideIcon;
  iconFilled?: boolean;
  onPress: () => void;
}

/** A disc that opens into a labelled pill while it has focus. */
function ActionButton({ label, icon, iconFilled, onPress }: ActionButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      label={label}
      focusEffect="scale"
      onPress={onPress}
      style={(isFocused) => [
        styles.action,
        isFocused
          ? [styles.focusedAction, { backgroundColor: colors.text }]
          : { backgroundColor: colors.fill },
      ]}
    >
      {(isFocused) => (
        <>
          <Icon icon={icon} size={18} filled={iconFilled} color={isFocused ? "textInverse" : "text"} />
          {isFocused && (
            <Text variant="bodyMedium" weight="semibold" color="textInverse">
              {label}
            </Text>
          )}
        </>
      )}
    </Pressable>
  );
}

function Actions({ onTogglePlayback }: { onTogglePlayback: () => void }): ReactNode {
  const video = useVideo();
  const isPaused = video.isPaused || video.state === "ended";
  return (
    <View style={styles.actions}>
      <ActionButton
        label={isPaused ? "Play" : "Pause"}
        icon={isPaused ? Play : Pause}
        iconFilled
        onPress={onTogglePlayback}
      />
      {(Object.keys(PANEL_SECTIONS) as PanelSection[]).map((section) => (
        <ActionButton key={section} {...PANEL_SECTIONS[section]} onPress={() => openPanel(section, true)} />
      ))}
    </View>
  );
}

/** The player's overlay for a remote. Select and play/pause toggle playback; left and right seek. */
export function TelevisionControls(): ReactNode {
  const { item, playback, state, isPaused, source } = useVideo();
  const [isScrubbing, setIsScrubbing] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  // Under a panel the controls stay mounted, so that focus returns to the button that opened it.
  const isCovered = !useIsFocused();
  const controls = useControlsVisibility(isScrubbing || isCovered);

  useRemoteKeys((key) => {
    if (key === "playPause") playback.togglePlayback();
    controls.show();
  });
  useBackAction(controls.isVisible && state === "playing" ? controls.toggle : null);

  function toggleAndShow(): void {
    playback.togglePlayback();
    controls.show();
  }

  return (
    <>
      {controls.isVisible && !isCovered && (
        <LinearGradient colors={SCRIM_COLORS} locations={SCRIM_LOCATIONS} style={styles.layer} />
      )}
      <SubtitleOverlay
        isHidden={isCovered || isScrubbing}
        footerHeight={controls.isVisible ? footerHeight : null}
      />
      <View style={[styles.layer, styles.center]}>
        {!isCovered && state === "loading" && <BufferingIndicator />}
      </View>
      <PlayerFrame>
        <PositionNotice item={item} handle={playback.progress} />
        {controls.isVisible && (
          <View
            style={[styles.footer, isCovered && styles.invisible]}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            <NextEpisodeButton />
            <View style={[styles.titleRow, isScrubbing && styles.dimmed]}>
              <View style={styles.titles}>
                <Overline numberOfLines={1}>
                  {joinMetadataFields(isPaused && "Paused", formatByline(item))}
                </Overline>
                <Text role="heading" variant="displayLarge" numberOfLines={1}>
                  {item.title}
                </Text>
              </View>
              {source && <Actions onTogglePlayback={toggleAndShow} />}
            </View>
            <Scrubber onScrubbingChange={setIsScrubbing} />
            <PausedFacts />
          </View>
        )}
      </PlayerFrame>
      {/* Last, because tvOS refuses focus to a covered view, whatever the `pointerEvents` of its cover. */}
      {!controls.isVisible && (
        <RemoteSurface
          label="Pause"
          onStep={(step) => playback.seekBy(step * SKIP_MS)}
          onShowControls={controls.show}
          onSelect={toggleAndShow}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
  center: { alignItems: "center", justifyContent: "center" },
  invisible: { opacity: 0 },
  dimmed: { opacity: 0.15 },
  footer: { marginTop: "auto", marginBottom: -spacing.sm },
  titleRow: { flexDirection: "row", alignItems: "flex-end", gap: spacing.xxl },
  titles: { flex: 1, gap: 2 },
  actions: { flexDirection: "row", gap: 10, marginBottom: spacing.xs },
  action: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    borderRadius: radii.round,
  },
  focusedAction: { marginHorizontal: spacing.xs, paddingHorizontal: spacing.lg },
});
