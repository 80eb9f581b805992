import type { ItemRow, MediaFileRow } from "../catalog/schema";
import { estimateAudioBitrate } from "../playback/decision/audio";
import type { PlannedFile } from "../playback/plan";

const PHOTO_BYTES = 700_000;
const PDF_PAGE_BYTES = 350_000;
/** Of an encoding's `maxBitrate`. It is the average that a hardware encoder is given. */
const AVERAGE_BITRATE_SHARE = 0.75;

export function estimatePhotoBytes({ childCount }: ItemRow): number {
  return childCount * PHOTO_BYTES;
}

export function estimatePublicationBytes({ pageCount }: ItemRow, file: MediaFileRow): number {
  return file.container === "pdf" ? (pageCount ?? 0) * PDF_PAGE_BYTES : file.sizeBytes;
}

/** Exact for a whole file that is sent as it is. */
export function estimatePartBytes({ file, plan }: Pick<PlannedFile, "file" | "plan">): number {
  const { mode, video, audio } = plan;
  if (mode === "direct" && !file.streams?.excerpt) return file.sizeBytes;
  const fileBitrate = file.bitrate ?? 0;
  const sourceAudioBitrate = (file.streams?.audio ?? []).reduce(
    (total, stream) => total + estimateAudioBitrate(stream),
    0,
  );
  const copiedVideoBitrate = video ? Math.max(fileBitrate / 2, fileBitrate - sourceAudioBitrate) : 0;
  const videoBitrate = video?.encoding
    ? video.encoding.maxBitrate * AVERAGE_BITRATE_SHARE
    : copiedVideoBitrate;
  const audioBitrate =
    audio?.encoding?.bitrate ?? Math.min(fileBitrate, audio ? estimateAudioBitrate(audio.source) : 0);
  return Math.round(((videoBitrate + audioBitrate) * (file.durationMs ?? 0)) / 8000);
}
