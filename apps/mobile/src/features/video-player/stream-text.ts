import type { MediaVersion } from "@mantel/contract/items";
import type { PlaybackSession } from "@mantel/contract/playback";
import { joinFacts } from "../cards/item-text";
import { formatAudio, formatResolution } from "../item-detail/version-text";

/** Hermes has no `Intl.DisplayNames`. The codes are ISO 639-1, 639-2/B and 639-2/T. */
const LANGUAGE_CODES: Record<string, string[]> = {
  Arabic: ["ar", "ara"],
  Chinese: ["zh", "chi", "zho"],
  Danish: ["da", "dan"],
  Dutch: ["nl", "dut", "nld"],
  English: ["en", "eng"],
  Finnish: ["fi", "fin"],
  French: ["fr", "fre", "fra"],
  German: ["de", "ger", "deu"],
  Hindi: ["hi", "hin"],
  Italian: ["it", "ita"],
  Japanese: ["ja", "jpn"],
  Korean: ["ko", "kor"],
  Norwegian: ["no", "nor", "nb", "nob"],
  Polish: ["pl", "pol"],
  Portuguese: ["pt", "por"],
  Russian: ["ru", "rus"],
  Spanish: ["es", "spa"],
  Swedish: ["sv", "swe"],
  Turkish: ["tr", "tur"],
};

function getLanguageName(code: string | null): string | null {
  if (!code || code === "und") return null;
  const entry = Object.entries(LANGUAGE_CODES).find(([, codes]) => codes.includes(code.toLowerCase()));
  return entry?.[0] ?? code.toUpperCase();
}

export function describeResolution(version: MediaVersion | undefined): string {
  if (!version?.width || !version.height) return "Unknown";
  return joinFacts(formatResolution(version), `${version.width} × ${version.height}`);
}

export function describeAudioTrack({ audioTracks, audioTrack }: PlaybackSession): string {
  const track = audioTracks.find(({ index }) => index === audioTrack);
  if (!track) return "None";
  return joinFacts(getLanguageName(track.language), formatAudio(track.codec, track.channelCount));
}

export function describeSubtitleTrack({ subtitleTracks, subtitleTrack }: PlaybackSession): string {
  const track = subtitleTracks.find(({ index }) => index === subtitleTrack);
  return track ? (getLanguageName(track.language) ?? "On") : "Off";
}

export function formatSpeed(speed: number): string {
  return `${Number.isInteger(speed) ? speed.toFixed(1) : speed}×`;
}
