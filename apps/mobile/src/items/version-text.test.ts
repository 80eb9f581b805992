import { formatVersionDetails, formatVersionTitle } from "./version-text";

const VERSION = {
  label: null,
  container: "mkv",
  videoCodec: "hevc",
  audioCodec: "truehd",
  audioChannelCount: 8,
  bitrate: 58_000_000,
  hdr: false,
};

test.each([
  [3840, 1600, "4K · HEVC"],
  [1920, 800, "1080p · HEVC"],
  [1440, 1080, "1080p · HEVC"],
  [1080, 1920, "1080p · HEVC"],
  [720, 576, "576p · HEVC"],
])("names a %d×%d video %s", (width, height, expected) => {
  expect(formatVersionTitle({ ...VERSION, width, height })).toBe(expected);
});

test("doesn't repeat a label that is the resolution", () => {
  expect(formatVersionTitle({ ...VERSION, label: "1080P", width: 1920, height: 1080 })).toBe("1080p · HEVC");
});

test("describes audio, bitrate and container", () => {
  expect(formatVersionDetails(VERSION)).toBe("TrueHD 7.1 · 58 Mbps · MKV");
});
