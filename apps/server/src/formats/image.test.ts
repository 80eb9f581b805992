import { writeFileSync } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import sharp from "sharp";
import { expect, onTestFinished, test } from "vitest";
import { readImage } from "./image";

const NOISE = { type: "gaussian", mean: 128, sigma: 30 };
const createImage = () =>
  sharp({ create: { width: 900, height: 600, channels: 3, background: "red", noise: NOISE } });

async function writeImage(bytes) {
  const directory = await mkdtemp(path.join(tmpdir(), "mantel-image-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  writeFileSync(path.join(directory, "image"), bytes);
  return path.join(directory, "image");
}

test.each(["jpeg", "webp", "gif"])(
  "overwriting a %s while it is read doesn't kill the process",
  async (format) => {
    const bytes = await createImage().toFormat(format).toBuffer();
    const imagePath = await writeImage(bytes);
    const timer = setInterval(() => writeFileSync(imagePath, bytes), 1);

    for (let attempt = 0; attempt < 300; attempt++) await readImage(imagePath).catch(() => undefined);
    clearInterval(timer);

    expect(await readImage(imagePath)).toMatchObject({ format, width: 900 });
  },
);

test("a JPEG whose metadata is longer than the usual header is read", async () => {
  const jpeg = await createImage().jpeg().toBuffer();
  const comment = Buffer.concat([Buffer.from([0xff, 0xfe, 0xff, 0xff]), Buffer.alloc(0xfffd, "x")]);
  const imagePath = await writeImage(
    Buffer.concat([jpeg.subarray(0, 2), comment, comment, comment, jpeg.subarray(2)]),
  );

  expect(await readImage(imagePath)).toMatchObject({ width: 900, height: 600 });
});
