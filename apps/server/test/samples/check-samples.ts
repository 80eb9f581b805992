import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import path from "node:path";
import type { DeviceProfile } from "@mantel/contract/playback";
import { eq } from "drizzle-orm";
import { getAbsolutePath } from "../../src/catalog/media-files";
import { mediaFiles } from "../../src/catalog/schema";
import { getExtension } from "../../src/scanner/naming/names";
import { groupBy } from "../../src/utilities/group-by";
import { createScannedLibrary, listLibraryFiles } from "../libraries";
import {
  createAudio,
  createEpub,
  createJpeg,
  createPdf,
  createVideo,
  createZip,
  writeFiles,
} from "../media-fixtures";
import { startTestServer, type TestServer } from "../test-server";
import { checkAlignments } from "./edition-checks";
import { checkPlayback } from "./playback-checks";
import { checkSample, type Sample } from "./sample-checks";

async function readSamples(filePath: string): Promise<Sample[]> {
  return JSON.parse(await readFile(filePath, "utf8"));
}

async function createUntaggedMedia(extension: string): Promise<Buffer> {
  if (["mkv", "mp4", "avi"].includes(extension)) return createVideo(extension);
  if (["mp3", "flac", "m4a", "m4b", "opus"].includes(extension)) return createAudio(extension);
  if (["cbz", "cbr"].includes(extension)) return createZip({ "1.jpg": await createJpeg() });
  if (extension === "epub") return createEpub();
  return extension === "pdf" ? createPdf() : createJpeg();
}

async function writeNamingCases(directory: string, cases: Sample[]): Promise<void> {
  for (const [extension, group] of groupBy(cases, (sample) => getExtension(sample.path))) {
    const content = await createUntaggedMedia(extension);
    await writeFiles(
      directory,
      Object.fromEntries(group.map((sample) => [`${sample.library}/${sample.path}`, content])),
    );
  }
}

/** An audiobook's part has no numbers of its own, so its expected disc and track must give its position. */
async function checkPartOrder(
  server: TestServer,
  itemId: string,
  sample: Sample,
  samples: Sample[],
): Promise<string[]> {
  const parts = await server.database
    .select()
    .from(mediaFiles)
    .where(eq(mediaFiles.itemId, itemId))
    .orderBy(mediaFiles.startMs);
  const getPosition = ({ expected }: Sample) =>
    Number(expected.discNumber ?? 1) * 1000 + Number(expected.trackNumber);
  const earlierParts = samples.filter(
    (other) => other.expected.title === sample.expected.title && getPosition(other) < getPosition(sample),
  );
  return parts[earlierParts.length]?.relativePath === sample.path
    ? []
    : [`expected part ${earlierParts.length + 1}`];
}

/** Scans each library below `directory`, and returns the problems of each sample. */
async function checkLibraries(
  server: TestServer,
  directory: string,
  allSamples: Sample[],
): Promise<string[][]> {
  const results = [];
  for (const [kind, samples] of groupBy(allSamples, ({ library }) => library)) {
    const library = await createScannedLibrary(server.admin, kind, path.join(directory, kind));
    if (library.scan?.error) throw new Error(`The scan of ${kind} failed: ${library.scan.error}`);
    const files = await listLibraryFiles(server.admin, library.id);
    for (const sample of samples) {
      const file = files.find((candidate) => candidate.path.normalize() === sample.path.normalize());
      const { discNumber, trackNumber, ...bookFields } = sample.expected;
      const isPart = kind === "audiobooks" && trackNumber !== undefined;
      const problems = await checkSample(
        server.admin,
        isPart ? { ...sample, expected: bookFields } : sample,
        file,
      );
      if (isPart && file?.itemId)
        problems.push(...(await checkPartOrder(server, file.itemId, sample, samples)));
      for (const problem of problems) console.log(`FAIL ${kind}/${sample.path}: ${problem}`);
      results.push(problems);
    }
  }
  return results;
}

/** Returns the problems of each check of the streams, subtitles and chapter alignments of scanned samples. */
async function checkContents(server: TestServer, samples: Sample[], profiles: Record<string, DeviceProfile>) {
  const results = [];
  for (const file of await server.database
    .select()
    .from(mediaFiles)
    .where(eq(mediaFiles.status, "indexed"))) {
    const fileResults = [
      ...(file.streams?.video ? await checkPlayback(server, file, samples, profiles) : []),
      ...(getExtension(file.relativePath) === "epub" ? await checkAlignments(getAbsolutePath(file)) : []),
    ];
    for (const problem of fileResults.flat()) console.log(`FAIL ${file.relativePath}: ${problem}`);
    results.push(...fileResults);
  }
  return results;
}

/** Prints each problem, and returns the problems of each check. */
export async function checkSamples(
  directory: string,
  profiles: Record<string, DeviceProfile>,
): Promise<string[][]> {
  const server = await startTestServer();
  try {
    const samples = await readSamples(path.join(directory, "expected.json"));
    const rootRelativeSamples = samples.map((sample) => ({
      ...sample,
      path: sample.path.slice(sample.library.length + 1),
    }));
    const results = await checkLibraries(server, directory, rootRelativeSamples);
    results.push(...(await checkContents(server, rootRelativeSamples, profiles)));

    const casesPath = path.join(directory, "naming-cases.json");
    const cases = existsSync(casesPath) ? await readSamples(casesPath) : [];
    await writeNamingCases(server.temporaryDirectory, cases);
    results.push(...(await checkLibraries(server, server.temporaryDirectory, cases)));

    return results;
  } finally {
    await server.stop();
  }
}
