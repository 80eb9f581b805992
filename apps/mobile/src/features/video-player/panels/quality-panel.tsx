import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { formatSpeed } from "../../../items/playback/audio-text";
import { useVideo } from "../../../media/video/use-video";
import { SegmentedControl } from "../../../ui/segmented-control";
import { spacing } from "../../../ui/tokens";
import { OptionList, SectionLabel } from "./option-list";
import { usePanelSection } from "./panel-navigation";
import { listQualityOptions } from "./quality-options";
import { SidePanel } from "./side-panel";

const SPEED_OPTIONS = [0.5, 0.75, 1, 1.25, 1.5, 2].map((value) => ({ value, label: formatSpeed(value) }));

function QualityList(): ReactNode {
  const { controller, item, source, choices, quality: selectedQuality = "original" } = useVideo();
  // Under a limit, the server may have chosen a smaller version than the one that "Original" would play.
  const versionId = selectedQuality === "original" ? source?.versionId : choices.versionId;
  const version = item.versions.find(({ id }) => id === versionId) ?? item.versions[0];
  const options = (source ? listQualityOptions(version, selectedQuality, source) : []).map((option) => ({
    ...option,
    isSelected: option.quality === selectedQuality,
    onSelect: () => controller.selectQuality(option.quality),
  }));
  return <OptionList label="Quality" options={options} />;
}

/** A list as a menu of its own, and one row under the qualities. */
function SpeedOptions(): ReactNode {
  const { playback, speed } = useVideo();
  const setSpeed = (value: number): void => playback.setSpeed(value);
  const options = SPEED_OPTIONS.map(({ value, label }) => ({
    title: label,
    isSelected: value === speed,
    onSelect: () => setSpeed(value),
  }));
  if (usePanelSection()) return <OptionList label="Speed" options={options} />;
  return (
    <View style={styles.speed}>
      <SectionLabel>Speed</SectionLabel>
      <SegmentedControl label="Speed" options={SPEED_OPTIONS} value={speed} onChange={setSpeed} />
    </View>
  );
}

export function QualityPanel(): ReactNode {
  const section = usePanelSection();
  return (
    <SidePanel title="Quality and speed">
      {section !== "speed" && <QualityList />}
      {section !== "quality" && <SpeedOptions />}
    </SidePanel>
  );
}

const styles = StyleSheet.create({ speed: { paddingBottom: spacing.md } });
