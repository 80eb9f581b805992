import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll, expect, test } from "vitest";
import { encodeFile } from "../../test/playback/videos";
import { probeMedia } from "./probe";
import { describeVideoStream } from "./probe-streams";

const temporaryDirectory = await mkdtemp(path.join(tmpdir(), "mantel-probe-"));
afterAll(() => rm(temporaryDirectory, { recursive: true }));

function encodeAac(layout, extension) {
  const source = [
    "-f",
    "lavfi",
    "-i",
    `anoisesrc=seed=1,aformat=channel_layouts=${layout}`,
    "-t",
    "0.5",
    "-c:a",
    "aac",
  ];
  return encodeFile({ temporaryDirectory }, `${layout}.${extension}`, [
    ...source,
    "-aac_pce",
    layout === "5.1" ? "0" : "1",
  ]);
}

test.each([
  ["5.1", "mka", undefined],
  ["5.1", "ts", undefined],
  ["6.0", "mka", true],
  ["6.0", "ts", true],
  ["stereo", "mp4", true],
])("hasCustomLayout of %s AAC in %s is %s", async (layout, extension, expected) => {
  const { properties } = await probeMedia(await encodeAac(layout, extension));

  expect(properties.streams.audio[0].hasCustomLayout).toBe(expected);
});

test.each([
  [5, 0, undefined, "dolby-vision"],
  [5, 0, "smpte2084", "dolby-vision"],
  [10, 0, undefined, "dolby-vision"],
  [7, 6, "smpte2084", "hdr10"],
  [8, 1, undefined, "hdr10"],
  [8, 2, "bt709", null],
  [8, 4, "bt2020-10", "hlg"],
  [9, 2, undefined, null],
])(
  "Dolby Vision %i.%i with the transfer %s plays as %s",
  (profile, compatibilityId, transfer, expectedFormat) => {
    const sideData = { dv_profile: profile, dv_bl_signal_compatibility_id: compatibilityId };

    const video = describeVideoStream({ index: 0, color_transfer: transfer, side_data_list: [sideData] });

    expect(video.hdrFormat).toBe(expectedFormat);
  },
);
