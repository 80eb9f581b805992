import { decidePlayback } from "@mantel/server/playback/decision/decide-playback";
import { describe, expect, test } from "vitest";
import { DEVICE_PROFILES } from "./device-profiles";

const VIDEO = {
  index: 0,
  codec: "h264",
  codecTag: null,
  pixelFormat: "yuv420p",
  bitDepth: 8,
  hdrFormat: null,
  width: 1920,
  height: 1080,
  rotationDegrees: 0,
  interlaced: false,
};
const AUDIO = {
  codec: "aac",
  channelCount: 2,
  sampleRate: 48_000,
  bitDepth: null,
  bitrate: 192_000,
  lossless: false,
  language: "eng",
};
const SUBTITLE = { codec: "subrip", language: "eng", sidecarPath: null };
const HEVC_HDR = {
  codec: "hevc",
  codecTag: "hvc1",
  pixelFormat: "yuv420p10le",
  bitDepth: 10,
  hdrFormat: "hdr10",
  width: 3840,
  height: 2160,
};
const STEREO_FLAC = { codec: "flac", lossless: true, bitDepth: 24, bitrate: null };
const createLosslessAudio = (codec) => [
  { codec, lossless: true, channelCount: 6, bitDepth: 24, bitrate: null },
];

/** `file` holds what differs from an H.264 and AAC MP4. Audio tracks count from 1, subtitles from 10. */
function decideForFile(
  profile,
  { container = "mp4", video = {}, audio = [{}], subtitles = [], hasKeyframeIndex = true, startTimeMs = 0 },
  request = {},
) {
  const streams = {
    startTimeMs,
    video: { ...VIDEO, ...video },
    audio: audio.map((track, position) => ({ ...AUDIO, index: 1 + position, ...track })),
    subtitles: subtitles.map((track, position) => ({ ...SUBTITLE, index: 10 + position, ...track })),
  };
  return decidePlayback(
    { container, bitrate: 6_000_000, streams, hasKeyframeIndex },
    { profile, ...request },
  );
}

/** The mode, or for a transcode what is re-encoded: "video", the new audio codec, or both. */
function summarizePlan({ mode, video, audio }) {
  return mode === "transcode"
    ? [video.encoding && "video", audio?.encoding?.codec].filter(Boolean).join("+")
    : mode;
}

// prettier-ignore
const CASES = [
  // name, file, request, and the expected plan on iOS, on Android and in the preview
  ["H.264 and AAC in MP4", {}, {}, "direct", "direct", "direct"],
  ["a video without sound", { audio: [] }, {}, "direct", "direct", "direct"],
  ["Matroska", { container: "mkv" }, {}, "remux", "direct", "direct"],
  ["MPEG-TS", { container: "ts" }, {}, "remux", "remux", "remux"],
  ["MPEG-TS without keyframe index", { container: "ts", hasKeyframeIndex: false }, {}, "video+aac", "video+aac", "video+aac"],
  ["Matroska whose timestamps start at 7 s", { container: "mkv", startTimeMs: 7000 }, {}, "remux", "remux", "remux"],
  ["AAC without a standard layout", { audio: [{ channelCount: 6, hasCustomLayout: true }] }, {}, "direct", "aac", "direct"],
  ["MPEG-4 and MP3 in AVI", { container: "avi", video: { codec: "mpeg4" }, audio: [{ codec: "mp3" }] }, {}, "video+aac", "video", "video+aac"],
  ["VP9 and Opus in WebM", { container: "webm", video: { codec: "vp9" }, audio: [{ codec: "opus" }] }, {}, "video+aac", "direct", "direct"],
  ["AV1", { video: { codec: "av1" } }, {}, "video", "direct", "direct"],
  ["10-bit H.264", { video: { bitDepth: 10, pixelFormat: "yuv420p10le" } }, {}, "video", "video", "video"],
  ["4:2:2 H.264", { video: { pixelFormat: "yuv422p" } }, {}, "video", "video", "video"],
  ["interlaced H.264", { video: { interlaced: true } }, {}, "video", "video", "video"],
  ["4K HDR10 HEVC", { video: HEVC_HDR }, {}, "direct", "direct", "video"],
  ["HEVC tagged hev1", { video: { ...HEVC_HDR, codecTag: "hev1" } }, {}, "remux", "direct", "video"],
  ["Dolby Vision without a base layer", { video: { ...HEVC_HDR, hdrFormat: "dolby-vision" } }, {}, "direct", "video", "video"],
  ["8K", { video: { width: 7680, height: 4320 } }, {}, "video", "video", "video"],
  ["portrait 4K", { video: { width: 2160, height: 3840, rotationDegrees: 90 } }, {}, "direct", "direct", "direct"],
  ["E-AC-3", { audio: [{ codec: "eac3", channelCount: 6 }] }, {}, "direct", "aac", "aac"],
  ["lossy DTS", { container: "mkv", audio: [{ codec: "dts" }] }, {}, "aac", "aac", "aac"],
  ["surround FLAC in Matroska", { container: "mkv", audio: createLosslessAudio("flac") }, {}, "remux", "flac", "direct"],
  ["stereo FLAC in Matroska", { container: "mkv", audio: [STEREO_FLAC] }, {}, "remux", "direct", "direct"],
  ["surround FLAC in MP4", { audio: createLosslessAudio("flac") }, {}, "direct", "direct", "direct"],
  ["surround FLAC beside encoded video", { video: { codec: "mpeg4" }, audio: createLosslessAudio("flac") }, {}, "video", "video+flac", "video+aac"],
  ["ALAC", { audio: createLosslessAudio("alac") }, {}, "direct", "flac", "aac"],
  ["TrueHD", { container: "mkv", audio: createLosslessAudio("truehd") }, {}, "flac", "flac", "aac"],
  ["DTS-HD MA", { container: "mkv", audio: createLosslessAudio("dts") }, {}, "flac", "flac", "aac"],
  ["several audio tracks in MP4", { audio: [{ isDefault: true }, { language: "ger" }] }, {}, "remux", "remux", "direct"],
  ["Matroska with one default audio track", { container: "mkv", audio: [{ isDefault: true }, {}] }, {}, "remux", "direct", "direct"],
  ["Matroska with two default audio tracks", { container: "mkv", audio: [{ isDefault: true }, { isDefault: true }] }, {}, "remux", "remux", "direct"],
  ["a rotated recording with two audio tracks", { video: { rotationDegrees: 90 }, audio: [{}, {}] }, {}, "direct", "direct", "direct"],
  ["the second audio track", { audio: [{}, {}] }, { audioTrack: 2 }, "remux", "remux", "remux"],
  ["a preferred audio language", { audio: [{}, { language: "ger", codec: "ac3" }] }, { audioLanguage: "de" }, "remux", "aac", "aac"],
  ["a text subtitle", { subtitles: [{}] }, { subtitleTrack: 10 }, "direct", "direct", "direct"],
  ["a PGS subtitle", { subtitles: [{ codec: "hdmv_pgs_subtitle" }] }, { subtitleTrack: 10 }, "video", "video", "video"],
  ["an unselected PGS subtitle", { subtitles: [{ codec: "hdmv_pgs_subtitle" }] }, {}, "direct", "direct", "direct"],
  ["limits that the source meets", {}, { maxHeight: 1080, maxBitrate: 8_000_000 }, "direct", "direct", "direct"],
  ["a lower height", {}, { maxHeight: 720 }, "video", "video", "video"],
  ["a lower bitrate", {}, { maxBitrate: 4_000_000 }, "video", "video", "video"],
  ["lossless audio under a bitrate limit", { audio: createLosslessAudio("flac") }, { maxBitrate: 4_000_000 }, "video+aac", "video+aac", "video+aac"],
  ["a forced transcode", {}, { forceTranscode: true }, "video+aac", "video+aac", "video+aac"],
  ["a forced transcode of TrueHD", { container: "mkv", audio: createLosslessAudio("truehd") }, { forceTranscode: true }, "video+aac", "video+aac", "video+aac"],
];

describe.each(Object.keys(DEVICE_PROFILES).map((name, column) => ({ name, column })))(
  "$name",
  ({ name, column }) => {
    test.each(CASES)("%s", (_name, file, request, ...expectedPlans) => {
      const plan = decideForFile(DEVICE_PROFILES[name], file, request);

      expect(summarizePlan(plan)).toBe(expectedPlans[column]);
      expect(plan.reason === null).toBe(plan.mode === "direct");
    });
  },
);

test("a profile without lossless support gets AAC", () => {
  const plan = decideForFile(
    { ...DEVICE_PROFILES.ios, lossless: false },
    { audio: createLosslessAudio("flac") },
  );

  expect(plan).toMatchObject({
    reason: "The device doesn't play lossless audio",
    audio: { encoding: { codec: "aac" } },
  });
});

test("a height limit also bounds a cropped film's width", () => {
  const plan = decideForFile(DEVICE_PROFILES.ios, { video: { height: 800 } }, { maxHeight: 720 });

  expect(plan.video.encoding).toMatchObject({ width: 1280, height: 532 });
});

test.each([
  ["4K", { width: 3840, height: 2160 }, { width: 1920, height: 1080 }],
  ["portrait 4K", { width: 2160, height: 3840 }, { width: 1080, height: 1920 }],
  ["720p", { width: 1280, height: 720 }, { width: 1280, height: 720 }],
])("a forced transcode of %s is at most 1080p", (_name, video, expectedSize) => {
  const plan = decideForFile(DEVICE_PROFILES.android, { video }, { forceTranscode: true });

  expect(plan.video.encoding).toMatchObject(expectedSize);
});

// prettier-ignore
test.each([
  ["remuxed HDR10 on iOS", "ios", { container: "mkv", video: HEVC_HDR }, 1080],
  ["remuxed HLG on iOS", "ios", { container: "mkv", video: { ...HEVC_HDR, hdrFormat: "hlg" } }, 1080],
  ["remuxed Dolby Vision on iOS", "ios", { container: "mkv", video: { ...HEVC_HDR, hdrFormat: "dolby-vision" } }, undefined],
  ["remuxed SDR on iOS", "ios", { container: "mkv" }, undefined],
  ["directly played HDR10 on iOS", "ios", { video: HEVC_HDR }, undefined],
  ["remuxed HDR10 on Android", "android", { container: "ts", video: HEVC_HDR }, undefined],
])("the height of the SDR variant: %s", (_name, profileName, file, expectedHeight) => {
  expect(decideForFile(DEVICE_PROFILES[profileName], file).sdrEncoding?.height).toBe(expectedHeight);
});

test.each([
  ["ios", true],
  ["android", true],
  ["preview", undefined],
])("alignsHlsTimestamps of a remux on %s is %s", (profileName, expected) => {
  expect(decideForFile(DEVICE_PROFILES[profileName], { container: "ts" }).alignsHlsTimestamps).toBe(expected);
});

test.each([
  ["a default flag alone selects nothing", [{ isDefault: true }], {}, undefined],
  ["a forced track in the audio's language is selected", [{}, { isForced: true }], {}, 11],
  ["the preferred language selects a full track", [{ isForced: true }, {}], { subtitleLanguage: "en" }, 11],
  ["text is preferred to a bitmap", [{ codec: "dvd_subtitle" }, {}], { subtitleLanguage: "en" }, 11],
  ["null turns a forced track off", [{ isForced: true }], { subtitleTrack: null }, undefined],
])("subtitles: %s", (_name, subtitles, request, expectedIndex) => {
  expect(decideForFile(DEVICE_PROFILES.ios, { subtitles }, request).subtitle?.index).toBe(expectedIndex);
});
