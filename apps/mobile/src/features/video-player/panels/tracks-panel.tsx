import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useVideo } from "../../../media/video/use-video";
import { Text } from "../../../ui/text";
import { spacing } from "../../../ui/tokens";
import {
  formatAudioDetails,
  formatSubtitleDetails,
  formatSubtitleName,
  formatTrackName,
} from "../stream-text";
import { Option, OptionList } from "./option-list";
import { usePanelSection } from "./panel-navigation";
import { SidePanel } from "./side-panel";

function TrackLists(): ReactNode {
  const { controller, source, choices, subtitle } = useVideo();
  const { audioTracks = [], subtitleTracks = [], audioTrack } = source ?? {};
  const section = usePanelSection();
  return (
    <View style={styles.columns}>
      {section !== "subtitles" && (
        <View style={styles.column}>
          <OptionList label="Audio">
            {audioTracks.map((track, listIndex) => (
              <Option
                key={track.index}
                title={formatTrackName(track, listIndex)}
                details={formatAudioDetails(track)}
                isSelected={track.index === (choices.audioTrack ?? audioTrack)}
                onSelect={() => controller.selectAudio(track.index)}
              />
            ))}
            {audioTracks.length === 0 && <EmptyNote>This video has no sound.</EmptyNote>}
          </OptionList>
        </View>
      )}
      {section !== "audio" && (
        <View style={styles.column}>
          <OptionList label="Subtitles">
            <Option
              title="Off"
              isSelected={!subtitle}
              onSelect={() => controller.selectSubtitle(undefined)}
            />
            {subtitleTracks.map((track, listIndex) => (
              <Option
                key={track.index}
                title={formatSubtitleName(track, listIndex)}
                details={formatSubtitleDetails(track)}
                isSelected={track === subtitle}
                onSelect={() => controller.selectSubtitle(track)}
              />
            ))}
            {subtitleTracks.length === 0 && <EmptyNote>This video has no subtitles.</EmptyNote>}
          </OptionList>
        </View>
      )}
    </View>
  );
}

function EmptyNote({ children }: { children: string }): ReactNode {
  return (
    <Text variant="footnote" color="textTertiary" style={styles.note}>
      {children}
    </Text>
  );
}

export function TracksPanel(): ReactNode {
  return (
    <SidePanel title="Audio and subtitles">
      <TrackLists />
    </SidePanel>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: "row", gap: spacing.md },
  column: { flex: 1 },
  note: { padding: spacing.md },
});
