import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { formatSpeed } from "../../../items/playback/audio-text";
import { useVideo } from "../../../media/video/use-video";
import { SegmentedControl } from "../../../ui/segmented-control";
import { spacing } from "../../../ui/tokens";
import { Option, OptionList, SectionLabel } from "./option-list";
import { usePanelSection } from "./panel-navigation";
import { listQualityOptions } from "./quality-options";
import { SidePanel } from "./side-panel";

const SPEED_OPTIONS = [0.5, 0.75, 1, 1.25, 1.5, 2].map((value) => ({ value, label: formatSpeed(value) }));

function QualityAndSpeed(): ReactNode {
  const {
    controller,
    playback,
    item,
    source,
    choices,
    speed,
    quality: selectedQuality = "original",
  } = useVideo();
  // Under a limit, the server may have chosen a smaller version than the one that "Original" would play.
  const versionId = selectedQuality === "original" ? source?.versionId : choices.versionId;
  const version = item.versions.find(({ id }) => id === versionId) ?? item.versions[0];
  const options = source ? listQualityOptions(version, selectedQuality, source) : [];
  const section = usePanelSection();
  if (section === "speed") {
    return (
      <OptionList label="Speed">
        {SPEED_OPTIONS.map(({ value, label }) => (
          <Option
            key={value}
            title={label}
            isSelected={value === speed}
            onSelect={() => playback.setSpeed(value)}
          />
        ))}
      </OptionList>
    );
  }
  return (
    <>
      <OptionList label="Quality">
        {options.map(({ quality, title, details }) => (
          <Option
            key={quality}
            title={title}
            details={details}
            isSelected={quality === selectedQuality}
            onSelect={() => controller.selectQuality(quality)}
          />
        ))}
      </OptionList>
      {!section && (
        <View style={styles.speed}>
          <SectionLabel>Speed</SectionLabel>
          <SegmentedControl
            label="Speed"
            options={SPEED_OPTIONS}
            value={speed}
            onChange={(value) => playback.setSpeed(value)}
          />
        </View>
      )}
    </>
  );
}

export function QualityPanel(): ReactNode {
  return (
    <SidePanel title="Quality and speed">
      <QualityAndSpeed />
    </SidePanel>
  );
}

const styles = StyleSheet.create({ speed: { paddingBottom: spacing.md } });
