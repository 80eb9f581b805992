import { execFile } from "node:child_process";
import { existsSync } from "node:fs";
import { mkdir, mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { afterAll, expect, test } from "vitest";
import { extractRarEntries, withArchive } from "../../src/formats/archive";
import { LIMITS } from "../../src/formats/limits";
import { MAXIMUM_SUBTITLE_BYTES } from "../../src/playback/subtitles/conversion";
import { createJpeg, createZip, writeFiles } from "../media-fixtures";
import { createRar } from "../rar-fixture";
import { SRT } from "./household";

const HEAP_LIMIT_MEGABYTES = 256;
const MEMORY_LIMIT_MEGABYTES = 512;
/** CPU time, which other load doesn't stretch. Quadratic work on these inputs takes minutes. */
const CPU_LIMIT_SECONDS = 5;

const directory = await mkdtemp(path.join(tmpdir(), "mantel-limits-"));
afterAll(() => rm(directory, { recursive: true }));

/** A ZIP whose directory declares `sizeBytes` for each entry. */
async function createZipDeclaring(sizeBytes, files) {
  const zip = await createZip(files);
  for (let offset = zip.indexOf("PK\x01\x02"); offset >= 0; offset = zip.indexOf("PK\x01\x02", offset + 1))
    zip.writeUInt32LE(sizeBytes, offset + 24);
  return zip;
}

async function createJpegDeclaring(sidePixels) {
  const jpeg = await createJpeg();
  const frameOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(sidePixels, frameOffset + 5);
  jpeg.writeUInt16BE(sidePixels, frameOffset + 7);
  return jpeg;
}

const manyEntries = await createZip({ "1.jpg": "x" });
manyEntries.writeUInt16LE(LIMITS.archiveEntryCount + 1, manyEntries.length - 12);
const createOpf = (content) => `<package><metadata>${content}</metadata></package>`;

const CASES = [
  ["too many entries.cbz", manyEntries, /entry count .* above the limit/],
  [
    "a large expanded size.cbz",
    await createZipDeclaring(4e9, { "1.jpg": "x", b: "x", c: "x" }),
    /expanded size .* above the limit/,
  ],
  [
    "an entry larger than declared.cbz",
    await createZipDeclaring(100, { "1.jpg": Buffer.alloc(2e7) }),
    /too many bytes/,
  ],
  ["too many pixels.jpg", await createJpegDeclaring(60_000), /pixel count .* above the limit/],
  ["deep nesting.opf", "<a>".repeat(1e6), /XML depth .* above the limit/],
  ["too many elements.opf", "<a/>".repeat(1e6), /element count .* above the limit/],
  ["a large size.srt", Buffer.alloc(MAXIMUM_SUBTITLE_BYTES + 1), /size .* above the limit/],
  [
    "many creators and refinements.opf",
    createOpf('<creator id="a"/><meta refines="#a" property="role"/>'.repeat(50_000)),
    /^read$/,
  ],
  ["a long run of spaces.srt", `${SRT}${" ".repeat(1e6)}x`, /^read$/],
  ["a long run of carriage returns.srt", `${SRT}${"\r".repeat(1e6)}x`, /^read$/],
];
await writeFiles(directory, Object.fromEntries(CASES));
const { stdout } = await promisify(execFile)(
  process.execPath,
  [
    ...[
      `--max-old-space-size=${HEAP_LIMIT_MEGABYTES}`,
      "--import",
      "tsx",
      path.join(import.meta.dirname, "read-input.ts"),
    ],
    ...CASES.map(([fileName]) => path.join(directory, fileName)),
  ],
  { timeout: 120_000 },
);
const outcomes = stdout
  .trim()
  .split("\n")
  .map((line) => JSON.parse(line));

test.each(CASES.map(([fileName, , expectedMessage], index) => [fileName, expectedMessage, outcomes[index]]))(
  "a file with %s is handled within the memory and time limits",
  (_fileName, expectedMessage, { message, cpuSeconds, peakMegabytes }) => {
    expect(message).toMatch(expectedMessage);
    expect(cpuSeconds).toBeLessThan(CPU_LIMIT_SECONDS);
    expect(peakMegabytes).toBeLessThan(MEMORY_LIMIT_MEGABYTES);
  },
);

test("an archive's entry names can't leave the output directory", async () => {
  const outsidePath = path.join(directory, "outside.jpg");
  const outputDirectory = path.join(directory, "output");
  const archivePath = path.join(directory, "names.cbr");
  const page = Buffer.from("page");
  await writeFiles(directory, { "names.cbr": createRar({ "../outside.jpg": page, [outsidePath]: page }) });
  await mkdir(outputDirectory);

  const entryNames = await withArchive(archivePath, ({ entries }) => entries.map(({ name }) => name));
  await extractRarEntries(archivePath, entryNames, outputDirectory);

  expect(await readdir(outputDirectory)).toEqual(["0", "1"]);
  expect(existsSync(outsidePath)).toBe(false);
});
