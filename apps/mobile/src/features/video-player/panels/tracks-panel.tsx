import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useVideo } from "../../../media/video/use-video";
import { spacing } from "../../../ui/tokens";
import {
  formatAudioDetails,
  formatSubtitleDetails,
  formatSubtitleName,
  formatTrackName,
} from "../stream-text";
import { OptionList } from "./option-list";
import { usePanelSection } from "./panel-navigation";
import { SidePanel } from "./side-panel";

function AudioList(): ReactNode {
  const { controller, source, choices } = useVideo();
  const options = (source?.audioTracks ?? []).map((track, listIndex) => ({
    title: formatTrackName(track, listIndex),
    details: formatAudioDetails(track),
    isSelected: track.index === (choices.audioTrack ?? source?.audioTrack),
    onSelect: () => controller.selectAudio(track.index),
  }));
  const note = options.length === 0 && "This video has no sound.";
  return <OptionList isColumn label="Audio" options={options} note={note} />;
}

function SubtitleList(): ReactNode {
  const { controller, source, subtitle } = useVideo();
  const tracks = source?.subtitleTracks ?? [];
  const options = [undefined, ...tracks].map((track) => ({
    title: track ? formatSubtitleName(track, tracks.indexOf(track)) : "Off",
    details: track && formatSubtitleDetails(track),
    isSelected: track === subtitle,
    onSelect: () => controller.selectSubtitle(track),
  }));
  const note = tracks.length === 0 && "This video has no subtitles.";
  return <OptionList isColumn label="Subtitles" options={options} note={note} />;
}

export function TracksPanel(): ReactNode {
  const section = usePanelSection();
  return (
    <SidePanel title="Audio and subtitles">
      <View style={styles.columns}>
        {section !== "subtitles" && <AudioList />}
        {section !== "audio" && <SubtitleList />}
      </View>
    </SidePanel>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: "row", gap: spacing.md },
});
