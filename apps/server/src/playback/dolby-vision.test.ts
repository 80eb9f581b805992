import { expect, test } from "vitest";
import { selectDeliverableVersions } from "./ffmpeg-support";

const context = { missingFfmpegComponents: [] };
const createVersion = (hdrFormat, encoding) => ({ plan: { video: { source: { hdrFormat }, encoding } } });
const convertedDolbyVision = createVersion("dolby-vision", { width: 1920, height: 1080 });

test("Dolby Vision without a base layer isn't converted", async () => {
  await expect(selectDeliverableVersions(context, [convertedDolbyVision])).rejects.toMatchObject({
    code: "dolby_vision_unsupported",
  });
});

test.each([
  ["another version", createVersion("hdr10", { width: 1280, height: 720 })],
  ["a copy of it", createVersion("dolby-vision", null)],
])("%s plays instead of converted Dolby Vision", async (_name, version) => {
  expect(await selectDeliverableVersions(context, [convertedDolbyVision, version])).toEqual([version]);
});
