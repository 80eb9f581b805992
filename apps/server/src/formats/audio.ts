import { getCover, parseFromTokenizer, type IAudioMetadata, type IFormat } from "music-metadata";
import { describeExcerpt } from "./audio-excerpt";
import { withAudioTokenizer } from "./audio-parser";
import { LIMITS, UnreadableFileError } from "./limits";
import {
  parseDecimal,
  parseInteger,
  parseYear,
  splitGenres,
  type ChapterEntry,
  type Metadata,
} from "./metadata";
import { hasStaleLengthHeader, measureMp3DurationMs } from "./mp3-duration";
import { convertToMilliseconds, probeMedia, roundBitrate, type MediaProperties } from "./probe";
import { getTag, isLosslessCodec } from "./probe-streams";

export interface AudioTags extends Metadata {
  albumArtist?: string;
  isCompilation?: boolean;
  /** MusicBrainz's ID of the album. */
  releaseId?: string;
}

export interface AudioDescription {
  properties: MediaProperties;
  tags: AudioTags;
  chapters: ChapterEntry[];
  /** Undefined unless `checksCover` was set. */
  hasCover?: boolean;
}

const DURATION_TOLERANCE_MS = 500;
/** A shorter MP3 is a copy that broke off after its tags. Its chapters need the length that its header states. */
const MINIMUM_CUT_DURATION_MS = 1000;

/** From music-metadata's names to file extensions and ffprobe's codec names. */
const CONTAINERS: [RegExp, string][] = [
  [/^MPEG$/, "mp3"],
  [/^FLAC$/, "flac"],
  [/^Ogg$/, "ogg"],
  [/^WAVE$/, "wav"],
  [/^AIFF$/, "aiff"],
  [/^ASF/, "wma"],
  [/M4[ABV]|isom|mp4[12]|iso\d|dash/, "m4a"],
];
const CODECS: [RegExp, string][] = [
  [/Layer 3$/, "mp3"],
  [/^FLAC$/, "flac"],
  [/^(MPEG-4\/)?AAC$/, "aac"],
  [/^ALAC$/, "alac"],
  [/^Opus$/, "opus"],
  [/^Vorbis/, "vorbis"],
];

function getCodec({ codec = "", container, bitsPerSample }: IFormat): string | undefined {
  if (codec === "PCM" && (bitsPerSample === 16 || bitsPerSample === 24)) {
    return `pcm_s${bitsPerSample}${container === "AIFF" ? "be" : "le"}`;
  }
  return CODECS.find(([pattern]) => pattern.test(codec))?.[1];
}

/** Undefined when only ffprobe can describe the file. */
function getProperties(format: IFormat): MediaProperties | undefined {
  const container = CONTAINERS.find(([pattern]) => pattern.test(format.container ?? ""))?.[1];
  const codec = getCodec(format);
  const durationMs = convertToMilliseconds(format.duration);
  if (!container || !codec || durationMs === null) return undefined;
  const lossless = isLosslessCodec(codec);
  const bitrate = roundBitrate(format.bitrate);
  const audio = {
    index: 0,
    codec,
    profile: null,
    channelCount: format.numberOfChannels ?? 2,
    sampleRate: format.sampleRate ?? null,
    bitDepth: lossless ? (format.bitsPerSample ?? null) : null,
    bitrate,
    lossless,
    language: null,
    title: null,
    isDefault: true,
  };
  return {
    container,
    durationMs,
    bitrate,
    streams: { startTimeMs: 0, video: null, audio: [audio], subtitles: [] },
  };
}

function getCustomTag({ native }: IAudioMetadata, pattern: RegExp): string | undefined {
  const value = Object.values(native)
    .flat()
    .find(({ id }) => pattern.test(id))?.value;
  return typeof value === "string" ? value : undefined;
}

function getMusicTags({ common }: IAudioMetadata): AudioTags {
  return {
    title: common.title,
    artist: common.getArtist(),
    albumTitle: common.album,
    albumArtist: common.albumArtist ?? common.albumArtists?.[0],
    isCompilation: common.compilation,
    releaseId: common.mbReleaseId?.trim().toLowerCase() || undefined,
    year: parseYear(common.year),
    genres: splitGenres(common.genres ?? []),
    discNumber: parseInteger(common.discNumber) || undefined,
    trackNumber: parseInteger(common.trackNumber) || undefined,
  };
}

function getAudiobookTags(parsed: IAudioMetadata): AudioTags {
  const { common } = parsed;
  return {
    overview: common.longDescription ?? common.description?.[0] ?? getCustomTag(parsed, /:description$/i),
    narrator: getCustomTag(parsed, /(^|:)(narrator|narratedby)$|^©nrt$/i) ?? common.composers?.join(", "),
    seriesTitle: getCustomTag(parsed, /(^|:)series$/i) ?? common.movement,
    volumeNumber: parseDecimal(getCustomTag(parsed, /(^|:)series[-_]?part$/i) ?? common.movementNumber),
  };
}

function getChapters({ chapters = [] }: IFormat): ChapterEntry[] {
  return chapters
    .map(({ title, start, timeScale = 1 }) => ({
      title,
      startMs: convertToMilliseconds(start / timeScale) ?? 0,
    }))
    .sort((first, second) => first.startMs - second.startMs);
}

async function probeAudio(path: string): Promise<AudioDescription> {
  const { properties, tags, chapters } = await probeMedia(path);
  if (properties.streams.audio.length === 0 || properties.durationMs === null) {
    throw new UnreadableFileError("The file holds no audio");
  }
  return {
    properties: { ...properties, streams: { ...properties.streams, video: null } },
    chapters,
    tags: {
      title: getTag(tags, "title"),
      artist: getTag(tags, "artist"),
      albumTitle: getTag(tags, "album"),
      albumArtist: getTag(tags, "album_artist"),
      year: parseYear(getTag(tags, "date")),
      genres: splitGenres([getTag(tags, "genre") ?? ""]),
      discNumber: parseInteger(getTag(tags, "disc")),
      trackNumber: parseInteger(getTag(tags, "track")),
    },
  };
}

/** A player trusts a stale header too, so such a file is served as an excerpt, which gets a new one. */
async function correctMp3Duration(
  path: string,
  sizeBytes: number,
  properties: MediaProperties,
): Promise<MediaProperties> {
  const sampleRate = properties.streams.audio[0]?.sampleRate;
  if (!sampleRate) return properties;
  // A file that can't be counted in time still plays by its header.
  const durationMs = await measureMp3DurationMs(path, sampleRate).catch(() => 0);
  if (
    durationMs < MINIMUM_CUT_DURATION_MS ||
    Math.abs(durationMs - (properties.durationMs ?? 0)) <= DURATION_TOLERANCE_MS
  )
    return properties;
  const bitrate = roundBitrate((8000 * sizeBytes) / durationMs);
  const audio = properties.streams.audio.map((stream) => ({ ...stream, bitrate }));
  const streams = { ...properties.streams, audio };
  return describeExcerpt({ ...properties, durationMs, bitrate, streams }, { startSeconds: 0 });
}

/** Reads tags in process, and starts ffprobe only for a file that the tag reader can't describe. */
export async function readAudio(
  path: string,
  sizeBytes: number,
  purpose: "music" | "audiobook",
  { checksCover = false } = {},
): Promise<AudioDescription> {
  const isAudiobook = purpose === "audiobook";
  const options = {
    duration: true,
    // An error in the length of a part would shift every later one, so a variable bitrate is counted, not sampled.
    ...(isAudiobook ? { estimateCbrDuration: true } : { estimateDuration: true }),
    skipCovers: !checksCover,
    skipPostHeaders: true,
    id3v23Separator: "",
    includeChapters: isAudiobook,
    maxChapterCount: LIMITS.chapterCount,
  };
  const result = await withAudioTokenizer(path, sizeBytes, async (tokenizer) => ({
    hasStaleHeader: /\.mp3$/i.test(path) && (await hasStaleLengthHeader(tokenizer, sizeBytes)),
    parsed: await parseFromTokenizer(tokenizer, options),
  })).catch(() => undefined);
  if (!result) return probeAudio(path);

  const { hasStaleHeader, parsed } = result;
  const tags = { ...getMusicTags(parsed), ...(isAudiobook && getAudiobookTags(parsed)) };
  const hasCover = checksCover ? Boolean(getCover(parsed)?.data.length) : undefined;
  const description = { tags, chapters: getChapters(parsed.format), hasCover };
  const properties = getProperties(parsed.format);
  if (properties?.container === "mp3" && hasStaleHeader)
    return { ...description, properties: await correctMp3Duration(path, sizeBytes, properties) };
  if (properties) return { ...description, properties };
  const probed = await probeAudio(path);
  const chapters = description.chapters.length > 0 ? description.chapters : probed.chapters;
  return { ...description, properties: probed.properties, chapters };
}
