import { APPLE_DEVICE_PROFILE } from "../platform/device-profiles";
import { chooseRecovery } from "./recovery";
import { addUndecodableFormat, restrictProfile } from "./undecodable-formats";

const ERROR = { failure: "error", positionMs: 60_000, timeMs: 100_000 };

test.each([
  ["a first error", ERROR, undefined, false, "reload"],
  ["a second error at the same position", ERROR, ERROR, false, "transcode"],
  ["a second error further on", { ...ERROR, positionMs: 70_000 }, ERROR, false, "reload"],
  ["a second error after a long pause", { ...ERROR, timeMs: 900_000 }, ERROR, false, "reload"],
  ["a stall after an error", { ...ERROR, failure: "stalled" }, ERROR, false, "reload"],
  ["an unsupported track", { ...ERROR, failure: "unsupported" }, undefined, false, "transcode"],
  ["a second error of a forced transcode", ERROR, ERROR, true, "fail"],
])("the recovery from %s", (_name, current, previous, isTranscodeForced, expectedRecovery) => {
  expect(chooseRecovery(current, previous, !isTranscodeForced)).toBe(expectedRecovery);
});

const HEVC_4K = { codec: "hevc", width: 3840, height: 2160, hdr: false };
const HEVC_1080P = { ...HEVC_4K, width: 1920, height: 1080 };
const H264_4K = { ...HEVC_4K, codec: "h264" };
const UNRESTRICTED = { videoCodecs: ["h264", "hevc"], maxWidth: 4096 };
const RESTRICTED = { videoCodecs: ["h264"], maxWidth: 1920 };

const FLAC = { codec: "flac", lossless: true };

function getProfile(video, failedSessions, elapsedDays = 0) {
  const formats = failedSessions.reduce(
    (list, session, index) => addUndecodableFormat(list, { versionId: `file-${index}`, ...session }, 0),
    [],
  );
  const versions = [{ ...video, videoCodec: video.codec }];
  return restrictProfile(APPLE_DEVICE_PROFILE, versions, formats, elapsedDays * 86_400_000);
}

test.each([
  ["4K HEVC after 1080p HEVC failed", HEVC_4K, HEVC_1080P, 0, RESTRICTED],
  ["1080p HEVC after 4K HEVC failed", HEVC_1080P, HEVC_4K, 0, UNRESTRICTED],
  ["SDR HEVC after HDR HEVC failed", HEVC_4K, { ...HEVC_4K, hdr: true }, 0, UNRESTRICTED],
  ["4K H.264 after it failed", H264_4K, H264_4K, 0, { ...UNRESTRICTED, maxWidth: 1920 }],
  ["4K H.264 after 1080p H.264 failed", H264_4K, { ...HEVC_1080P, codec: "h264" }, 0, UNRESTRICTED],
  ["HEVC 31 days after it failed", HEVC_4K, HEVC_4K, 31, UNRESTRICTED],
])("the profile for %s in two files", (_name, video, failedVideo, elapsedDays, expectedProfile) => {
  const session = { video: failedVideo };

  expect(getProfile(video, [session, session], elapsedDays)).toMatchObject(expectedProfile);
});

test.each([
  ["one file", [{ video: HEVC_1080P }]],
  ["the same file twice", Array(2).fill({ versionId: "same", video: HEVC_1080P })],
  ["one file of 1080p and one of 4K", [{ video: HEVC_1080P }, { video: HEVC_4K }]],
  ["two files with lossless audio", Array(2).fill({ video: HEVC_1080P, audio: FLAC })],
])("1080p HEVC stays direct after %s failed", (_name, failedSessions) => {
  expect(getProfile(HEVC_1080P, failedSessions)).toMatchObject(UNRESTRICTED);
});
