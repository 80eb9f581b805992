import type { EditionLink } from "@mantel/contract/editions";
import type { SeedClient } from "./api-client";

const SEPARATE_PAIR_TITLE = "The Night Orchard";

/** The scan has linked every pair in shared mode. */
export async function seedEditionLinks(administrator: SeedClient): Promise<void> {
  const links = await administrator.sendRequest<EditionLink[]>("GET", "/api/admin/edition-links");
  const separateLinks = links.filter(({ ebookTitle }) => ebookTitle === SEPARATE_PAIR_TITLE);
  for (const { ebookId, audiobookId } of separateLinks) {
    await administrator.sendRequest("PUT", "/api/admin/edition-links", {
      ebookId,
      audiobookId,
      linkMode: "separate",
    });
  }
}
