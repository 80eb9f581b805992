import type { MediaVersion } from "@mantel/contract/items";
import type { AudioTrack, PlaybackMode, SubtitleTrack } from "@mantel/contract/playback";
import { joinMetadataFields } from "../../items/item-text";
import { formatAudio, formatResolution } from "../../items/version-text";
import type { MediaSource } from "../../media/resolve-media-source";

export const MODE_NAMES: Record<PlaybackMode, string> = {
  direct: "Direct",
  remux: "Remux",
  transcode: "Transcode",
};

/** What the device receives, and the source's resolution when that is higher. */
export function describeResolution({ video }: MediaSource, version: MediaVersion | undefined): string {
  if (!video) return "Unknown";
  const resolution = formatResolution(video);
  const sourceResolution = version && formatResolution(version);
  return sourceResolution && sourceResolution !== resolution
    ? joinMetadataFields(resolution, `from ${sourceResolution}`)
    : joinMetadataFields(video.hdr ? `${resolution} HDR` : resolution, `${video.width} × ${video.height}`);
}

export function describeAudio({ audioTracks, audioTrack, audio }: MediaSource): string {
  const track = audioTracks.find(({ index }) => index === audioTrack);
  return audio
    ? joinMetadataFields(track?.languageName, formatAudio(audio.codec, audio.channelCount))
    : "None";
}

export function formatTrackName(track: AudioTrack | SubtitleTrack, listIndex: number): string {
  return track.languageName ?? track.title ?? `Track ${listIndex + 1}`;
}

/** The track's own title, unless the name already shows it. */
function getExtraTitle({ title, languageName }: AudioTrack | SubtitleTrack): string | null {
  return languageName && title !== languageName ? title : null;
}

export function formatAudioDetails(track: AudioTrack): string {
  return joinMetadataFields(
    getExtraTitle(track),
    formatAudio(track.codec, track.channelCount),
    track.lossless && "Lossless",
  );
}

export function formatSubtitleName(track: SubtitleTrack, listIndex: number): string {
  const name = formatTrackName(track, listIndex);
  if (track.isForced) return `${name} (Forced)`;
  return track.isHearingImpaired ? `${name} (SDH)` : name;
}

export function formatSubtitleDetails(track: SubtitleTrack): string {
  return joinMetadataFields(getExtraTitle(track), !track.url && "Needs a transcode");
}
