import { readFile } from "node:fs/promises";
import sharp from "sharp";
import { expect, test } from "vitest";
import { createHeic, createIccProperty, createNclxProperty } from "../../test/heic-fixture";
import { encodeFile } from "../../test/playback/videos";
import { scanFiles } from "../../test/scanned-library";
import { startSuiteServer } from "../../test/suite-server";

const server = await startSuiteServer();
const SIZE = 64;
const GREEN = [30, 180, 60];
/** The samples of GREEN in Display P3, and in BT.2020 with PQ and HLG where white is 203 cd/m². */
const P3_GREEN = "0x54b14e";
const PQ_GREEN = "0x647c52";
const HLG_GREEN = "0x609940";

const pixel = { create: { width: 1, height: 1, channels: 3, background: "red" } };
const { icc: p3Profile } = await sharp(await sharp(pixel).withIccProfile("p3").jpeg().toBuffer()).metadata();
const BT601_MATRIX = 6;
const PQ_PROPERTY = createNclxProperty(9, 16, BT601_MATRIX);
let photoCount = 0;

async function readRenditionColor(samples, pixelFormat, ...properties) {
  const framePath = await encodeFile(server, `${++photoCount}.mp4`, [
    ...["-f", "lavfi", "-i", `color=${samples}:size=${SIZE}x${SIZE},format=rgb24`, "-frames:v", "1"],
    ...[
      "-vf",
      `scale=out_range=pc:out_color_matrix=bt601:flags=accurate_rnd,format=${pixelFormat}`,
      "-color_range",
      "pc",
    ],
    ...["-c:v", "libx265", "-x265-params", "log-level=none:info=0:qp=4", "-tag:v", "hvc1"],
  ]);
  const library = await scanFiles(server, "images", {
    "photo.heic": createHeic(await readFile(framePath), SIZE, ...properties),
  });
  const response = await fetch(server.baseUrl + (await library.getItemOfFile("photo.heic")).artworkUrl);
  const pixels = await sharp(await response.arrayBuffer(), { ignoreIcc: true })
    .raw()
    .toBuffer();
  return [...pixels.subarray(0, 3)];
}

function calculateDistance(color, expectedColor) {
  return Math.max(...color.map((value, channel) => Math.abs(value - expectedColor[channel])));
}

test.each([
  ["an ICC profile", P3_GREEN, "yuv420p", createIccProperty(p3Profile)],
  ["Display P3 primaries", P3_GREEN, "yuv420p", createNclxProperty(12, 13, BT601_MATRIX)],
  ["PQ", PQ_GREEN, "yuv420p10le", PQ_PROPERTY],
  ["HLG", HLG_GREEN, "yuv420p10le", createNclxProperty(9, 18, BT601_MATRIX)],
])("a HEIC with %s is converted to sRGB", async (_name, samples, pixelFormat, property) => {
  expect(calculateDistance(await readRenditionColor(samples, pixelFormat, property), GREEN)).toBeLessThan(16);
});

test("the reference white of a PQ HEIC is a neutral near-white", async () => {
  const color = await readRenditionColor("0x949494", "yuv420p10le", PQ_PROPERTY);

  expect(calculateDistance(color, [232, 232, 232])).toBeLessThan(5);
});

test("the colour property of another image in the file is ignored", async () => {
  const color = await readRenditionColor(
    "0x1eb43c",
    "yuv420p",
    createNclxProperty(1, 13, BT601_MATRIX),
    PQ_PROPERTY,
  );

  expect(calculateDistance(color, GREEN)).toBeLessThan(4);
});
