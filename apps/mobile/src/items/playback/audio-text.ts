import type { MediaSource } from "../../media/resolve-media-source";
import { joinMetadataFields } from "../item-text";
import { formatCodec } from "../version-text";

/** "1.0×", "1.2×" or "1.25×". */
export function formatSpeed(speed: number): string {
  return `${speed.toFixed(2).replace(/0$/, "")}×`;
}

/** "Lossless · FLAC", "Direct · MP3" or "Converted · AAC". */
export function formatAudioStream({ mode, audio }: MediaSource): string {
  const codec = formatCodec(audio?.codec ?? null);
  if (audio?.reencoded) return joinMetadataFields("Converted", audio.lossless && "Lossless", codec);
  if (audio?.lossless) return joinMetadataFields("Lossless", codec);
  return joinMetadataFields(mode === "direct" ? "Direct" : "Remux", codec);
}
