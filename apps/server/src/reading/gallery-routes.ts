import { photoListSchema } from "@mantel/contract/reading";
import { and, eq, sql, type SQL } from "drizzle-orm";
import type { Account } from "../accounts/accounts";
import { createSignedUrl } from "../accounts/signed-urls";
import { artworkRouteSchema, sendRendition } from "../artwork/routes";
import { artwork } from "../catalog/artwork-schema";
import { items } from "../catalog/schema";
import { getVisibleItemRow, isItemVisible } from "../catalog/viewer-policy";
import type { ServerContext } from "../context";
import { parseId } from "../database/queries";
import { idParamsSchema, type App } from "../http/app";
import { createNotFoundError } from "../http/errors";

function isPhotoOfGallery(account: Account, galleryId: string): SQL | undefined {
  return and(eq(items.parentId, parseId(galleryId)), eq(items.kind, "image"), isItemVisible(account));
}

/** One signature covers all of a gallery's photos, which keeps the list small. */
export function registerGalleryRoutes(app: App, context: ServerContext): void {
  const { database } = context;

  app.get(
    "/api/items/:id/photos",
    { config: { access: "member" }, schema: { params: idParamsSchema, response: { 200: photoListSchema } } },
    async ({ login, params }) => {
      const gallery = await getVisibleItemRow(database, login.account, params.id);
      const photos = await database
        .select({
          id: items.id,
          title: items.title,
          artworkId: sql<string>`${items.artworkId}`,
          aspectRatio: sql<number>`coalesce(round(${items.width}::numeric / nullif(${items.height}, 0), 3), 1)::float`,
          thumbhash: items.thumbhash,
        })
        .from(items)
        .where(and(isPhotoOfGallery(login.account, gallery.id), sql`${items.artworkId} is not null`))
        .orderBy(items.orderKey, items.sortTitle, items.id);
      return { urlTemplate: createSignedUrl(login, `/api/items/${gallery.id}/photos/{artworkId}`), photos };
    },
  );

  app.get(
    "/api/items/:id/photos/:artworkId",
    { config: { access: "signed" }, schema: artworkRouteSchema },
    async ({ login, params, query }, reply) => {
      const [row] = await database
        .select({ id: artwork.id, source: artwork.source })
        .from(items)
        .innerJoin(artwork, eq(artwork.id, params.artworkId))
        // The expression is that of the `items_by_artwork` index.
        .where(
          and(
            sql`coalesce(${items.artworkId}, ${items.backdropId}) = ${params.artworkId}`,
            isPhotoOfGallery(login.account, params.id),
          ),
        )
        .limit(1);
      if (!row) throw createNotFoundError("photo");
      return sendRendition(context, reply, row, query.width);
    },
  );
}
