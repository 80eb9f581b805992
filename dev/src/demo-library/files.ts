import { XMLBuilder } from "fast-xml-parser";
import { execFile } from "node:child_process";
import { createWriteStream } from "node:fs";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import { promisify } from "node:util";
import sharp, { type Sharp } from "sharp";
import { ZipFile } from "yazl";
import { REPOSITORY_DIRECTORY } from "../paths";

const xmlBuilder = new XMLBuilder({ format: true, ignoreAttributes: false, attributeNamePrefix: "@" });

/** `name` is a path in dev/demo-artwork without its extension, such as `movie/wickwood`. */
export function getArtworkPath(name: string): string {
  return path.join(REPOSITORY_DIRECTORY, "dev/demo-artwork", `${name}.webp`);
}

export function loadArtworkAsJpeg(name: string): Sharp {
  return sharp(getArtworkPath(name)).jpeg({ quality: 88 });
}

/** Keys that start with `@` become attributes, and `#text` the element's text. */
export function formatXml(root: Record<string, unknown>): string {
  return `<?xml version="1.0" encoding="UTF-8"?>\n${xmlBuilder.build(root)}`;
}

export function padNumber(value: number, digitCount = 2): string {
  return String(value).padStart(digitCount, "0");
}

/** Entries are stored uncompressed and in order, as EPUB requires of its first entry. */
export async function writeZip(outputPath: string, entries: Record<string, string | Buffer>): Promise<void> {
  const zipFile = new ZipFile();
  for (const [name, content] of Object.entries(entries)) {
    zipFile.addBuffer(Buffer.from(content), name, { compress: false, forceDosTimestamp: true });
  }
  zipFile.end();
  await pipeline(zipFile.outputStream, createWriteStream(outputPath));
}

export async function runFfmpeg(...argumentGroups: (string | number)[][]): Promise<void> {
  await promisify(execFile)("ffmpeg", [
    "-v",
    "error",
    "-nostdin",
    "-y",
    ...argumentGroups.flat().map(String),
  ]);
}

export function createTagArguments(tags: Record<string, string | number>): string[] {
  return Object.entries(tags).flatMap(([name, value]) => ["-metadata", `${name}=${value}`]);
}
