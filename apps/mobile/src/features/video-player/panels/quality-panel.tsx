import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { formatSpeed } from "../../../items/playback/audio-text";
import { SegmentedControl } from "../../../ui/segmented-control";
import { spacing } from "../../../ui/tokens";
import { usePanelSection, type ActivePlayer } from "./active-player";
import { Option, OptionList, SectionLabel } from "./option-list";
import { listQualityOptions } from "./quality-options";
import { SidePanel } from "./side-panel";

const SPEED_OPTIONS = [0.5, 0.75, 1, 1.25, 1.5, 2].map((value) => ({ value, label: formatSpeed(value) }));

function QualityAndSpeed({ item, playback, stream }: ActivePlayer): ReactNode {
  const { session, choices, quality: selectedQuality = "original" } = stream;
  // Under a limit, the server may have chosen a smaller version than the one that "Original" would play.
  const versionId = selectedQuality === "original" ? session?.versionId : choices.versionId;
  const version = item.versions.find(({ id }) => id === versionId) ?? item.versions[0];
  const options = session ? listQualityOptions(version, selectedQuality, session) : [];
  const section = usePanelSection();
  if (section === "speed") {
    return (
      <OptionList label="Speed">
        {SPEED_OPTIONS.map(({ value, label }) => (
          <Option
            key={value}
            title={label}
            isSelected={value === playback.speed}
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
            onSelect={() => stream.selectQuality(quality)}
          />
        ))}
      </OptionList>
      {!section && (
        <View style={styles.speed}>
          <SectionLabel>Speed</SectionLabel>
          <SegmentedControl
            label="Speed"
            options={SPEED_OPTIONS}
            value={playback.speed}
            onChange={playback.setSpeed}
          />
        </View>
      )}
    </>
  );
}

export function QualityPanel(): ReactNode {
  return (
    <SidePanel title="Quality and speed">{(activePlayer) => <QualityAndSpeed {...activePlayer} />}</SidePanel>
  );
}

const styles = StyleSheet.create({ speed: { paddingBottom: spacing.md } });
