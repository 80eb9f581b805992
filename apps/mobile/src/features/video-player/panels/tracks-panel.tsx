import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../../ui/text";
import { spacing } from "../../../ui/tokens";
import {
  formatAudioDetails,
  formatSubtitleDetails,
  formatSubtitleName,
  formatTrackName,
} from "../stream-text";
import type { VideoStream } from "../use-playback-session";
import { usePanelSection } from "./active-player";
import { Option, OptionList } from "./option-list";
import { SidePanel } from "./side-panel";

function TrackLists({ stream }: { stream: VideoStream }): ReactNode {
  const { audioTracks = [], subtitleTracks = [], audioTrack } = stream.session ?? {};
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
                isSelected={track.index === (stream.choices.audioTrack ?? audioTrack)}
                onSelect={() => stream.selectAudio(track.index)}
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
              isSelected={!stream.subtitle}
              onSelect={() => stream.selectSubtitle(undefined)}
            />
            {subtitleTracks.map((track, listIndex) => (
              <Option
                key={track.index}
                title={formatSubtitleName(track, listIndex)}
                details={formatSubtitleDetails(track)}
                isSelected={track === stream.subtitle}
                onSelect={() => stream.selectSubtitle(track)}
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
  return <SidePanel title="Audio and subtitles">{({ stream }) => <TrackLists stream={stream} />}</SidePanel>;
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: "row", gap: spacing.md },
  column: { flex: 1 },
  note: { padding: spacing.md },
});
