import { and, eq, isNotNull, or, sql } from "drizzle-orm";
import type { Database } from "../database/connection";
import { prepareOnce } from "../database/queries";
import { editionLinks, type EditionLinkRow } from "./edition-link-schema";

export const IS_ACTIVE_LINK = isNotNull(editionLinks.linkMode);

const getLinkStatement = prepareOnce((database) => {
  const itemId = sql.placeholder("itemId");
  return database
    .select()
    .from(editionLinks)
    .where(and(IS_ACTIVE_LINK, or(eq(editionLinks.ebookId, itemId), eq(editionLinks.audiobookId, itemId))))
    .prepare("edition_link_of_item");
});

export async function findLink(database: Database, itemId: string): Promise<EditionLinkRow | undefined> {
  const [link] = await getLinkStatement(database).execute({ itemId });
  return link;
}
