import { and, inArray, not } from "drizzle-orm";
import { lockCatalog } from "../catalog/catalog-lock";
import { editionLinks, type EditionPair } from "../catalog/edition-link-schema";
import { findLink } from "../catalog/edition-links";
import { isLibraryActive } from "../catalog/libraries";
import type { LibraryRow } from "../catalog/library-schema";
import { items } from "../catalog/schema";
import type { ServerContext } from "../context";
import type { Database } from "../database/connection";
import { isLinkOf, saveLink } from "./links";
import { findUniqueMatches } from "./matching";
import { listOutdatedLinks } from "./source-digest";

async function linkIfUndecided(transaction: Database, pair: EditionPair): Promise<void> {
  const isDecided =
    (await transaction.$count(editionLinks, isLinkOf(pair))) > 0 ||
    (await findLink(transaction, pair.ebookId)) ||
    (await findLink(transaction, pair.audiobookId));
  if (!isDecided)
    await saveLink(transaction, { ...pair, linkMode: "shared", isAutomatic: true, manualPairs: null });
}

async function realignLink(transaction: Database, { ebookId }: EditionPair): Promise<void> {
  const link = await findLink(transaction, ebookId);
  if (link?.linkMode) await saveLink(transaction, { ...link, linkMode: link.linkMode });
}

/** A step of every scan that changed books: links new unique matches, and realigns pairs whose files changed. */
export async function updateEditionLinks(
  { database, logger }: ServerContext,
  library: LibraryRow,
): Promise<void> {
  if (library.kind !== "books" && library.kind !== "audiobooks") return;
  const books = await database
    .select({
      id: items.id,
      kind: items.kind,
      title: items.title,
      author: items.author,
      linkedEditionId: items.linkedEditionId,
    })
    .from(items)
    .where(
      and(inArray(items.kind, ["ebook", "audiobook"]), not(items.missing), isLibraryActive(items.libraryId)),
    );
  const presentIds = new Set(books.map(({ id }) => id));
  const linkedIds = new Set(books.map(({ linkedEditionId }) => linkedEditionId));
  const outdatedLinks = await listOutdatedLinks(database);

  async function updatePairs(pairs: EditionPair[], updatePair: typeof realignLink): Promise<void> {
    for (const pair of pairs) {
      await database
        .transaction(async (transaction) => {
          await lockCatalog(transaction);
          await updatePair(transaction, pair);
        })
        // One book on an absent mount mustn't fail the scan of another library.
        .catch((error: unknown) => logger.warn({ err: error, ...pair }, "The editions were not aligned"));
    }
  }

  await updatePairs(
    findUniqueMatches(books).filter((pair) => !linkedIds.has(pair.ebookId)),
    linkIfUndecided,
  );
  // The alignment of a pair with a missing edition is kept for its return.
  await updatePairs(
    outdatedLinks.filter((pair) => presentIds.has(pair.ebookId) && presentIds.has(pair.audiobookId)),
    realignLink,
  );
}
