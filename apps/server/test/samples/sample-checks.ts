import { isDeepStrictEqual } from "node:util";
import type { ItemDetail } from "@mantel/contract/items";
import type { LibraryKind } from "@mantel/contract/libraries";
import type { LibraryFile } from "@mantel/contract/library-management";
import sharp from "sharp";
import type { ApiClient } from "../api-client";

const DURATION_TOLERANCE_MS = 200;

export interface Sample {
  library: LibraryKind;
  /** Relative to the library's root. */
  path: string;
  sidecar?: boolean;
  expected: Record<string, unknown>;
  details?: Record<string, unknown>;
}

function compareFields(expected: Record<string, unknown>, actual: Record<string, unknown>): string[] {
  return Object.entries(expected)
    .filter(([name, value]) =>
      name === "durationMs"
        ? !(Math.abs(Number(actual[name]) - Number(value)) <= DURATION_TOLERANCE_MS)
        : !isDeepStrictEqual(actual[name], value),
    )
    .map(
      ([name, value]) =>
        `${name}: expected ${JSON.stringify(value)}, received ${JSON.stringify(actual[name])}`,
    );
}

/** Of the facts in a sample's `details`, those that the catalog shows. */
function compareDetails(details: Record<string, unknown>, item: ItemDetail): string[] {
  const actual: Record<string, unknown> = {
    chapters: item.chapters.map(({ startMs, title }) => ({ startMs, title })),
    tocEntryCount: item.chapters.length,
    tocTopLevelCount: item.chapters.filter(({ depth }) => depth === 0).length,
    pageProgressionDirection: item.readingDirection,
  };
  const problems = compareFields(
    Object.fromEntries(Object.entries(details).filter(([name]) => name in actual)),
    actual,
  );
  const hasCover =
    details.embeddedArtwork ||
    details.coverPath ||
    details.firstPage ||
    ["pdf", "image"].includes(item.format ?? "");
  return hasCover && !item.artworkUrl ? [...problems, "artworkUrl: expected an image"] : problems;
}

async function checkArtwork(admin: ApiClient, item: ItemDetail): Promise<string[]> {
  const problems = [];
  for (const url of [item.artworkUrl, item.backdropUrl].filter(Boolean)) {
    const { status, body } = await admin.get(`${url}&width=320`);
    if (status !== 200) return [`artwork: status ${status}`];
    const { width, height } = await sharp(body).metadata();
    const ratioError = Math.abs(width / height - Number(item.width) / Number(item.height));
    if (item.kind === "image" && ratioError > 0.02)
      problems.push(`artwork: ${width}x${height} has another aspect ratio`);
  }
  return problems;
}

/** Returns what differs from the sample's expectations. */
export async function checkSample(
  admin: ApiClient,
  sample: Sample,
  file: LibraryFile | undefined,
): Promise<string[]> {
  const { opens = true, ignored, ...expected } = sample.expected;
  if (sample.sidecar || ignored) return file ? ["expected the file to be left out"] : [];
  if (!file) return ["the file isn't listed"];
  if (!opens)
    return file.status === "unreadable" && file.error && file.itemId
      ? []
      : ["expected a refusal with a cause"];
  if (file.status !== "indexed" || file.error) return [`${file.status}: ${file.error}`];

  const item: ItemDetail = (await admin.get(`/api/items/${file.itemId}`)).body;
  const { videoCodec, audioCodec } = item.versions[0] ?? {};
  const actual = {
    ...item,
    videoCodec,
    audioCodec,
    album: item.albumTitle,
    chapterCount: item.chapters.length,
  };
  return [
    ...compareFields(expected, actual),
    ...compareDetails(sample.details ?? {}, item),
    ...(await checkArtwork(admin, item)),
  ];
}
