import { hash } from "node:crypto";
import { and, eq, inArray } from "drizzle-orm";
import { editionLinks, type EditionPair } from "../catalog/edition-link-schema";
import { IS_ACTIVE_LINK } from "../catalog/edition-links";
import { chapters, mediaFiles } from "../catalog/schema";
import type { Database } from "../database/connection";

/** Changes when a file or a chapter of either edition does. Links store it, so another format realigns them all. */
export async function calculateSourceDigest(
  database: Database,
  { ebookId, audiobookId }: EditionPair,
): Promise<string> {
  const fileRows = await database
    .select({ sizeBytes: mediaFiles.sizeBytes, modifiedAtMs: mediaFiles.modifiedAtMs })
    .from(mediaFiles)
    .where(and(inArray(mediaFiles.itemId, [ebookId, audiobookId]), eq(mediaFiles.status, "indexed")))
    .orderBy(mediaFiles.id);
  const chapterRows = await database
    .select({ title: chapters.title, startMs: chapters.startMs })
    .from(chapters)
    .where(inArray(chapters.itemId, [ebookId, audiobookId]))
    .orderBy(chapters.itemId, chapters.index);
  const fileTexts = fileRows.map(({ sizeBytes, modifiedAtMs }) => `${sizeBytes} ${modifiedAtMs}`);
  const chapterTexts = chapterRows.map(({ title, startMs }) =>
    startMs === null ? title : `${title} ${startMs}`,
  );
  return hash("md5", fileTexts.join(" ") + chapterTexts.join(" "));
}

/** The active links whose files or chapters have changed since they were aligned. */
export async function listOutdatedLinks(database: Database): Promise<EditionPair[]> {
  const { ebookId, audiobookId, sourceDigest } = editionLinks;
  const links = await database
    .select({ ebookId, audiobookId, sourceDigest })
    .from(editionLinks)
    .where(IS_ACTIVE_LINK);
  const outdatedLinks: EditionPair[] = [];
  for (const link of links) {
    if (link.sourceDigest !== (await calculateSourceDigest(database, link))) outdatedLinks.push(link);
  }
  return outdatedLinks;
}
