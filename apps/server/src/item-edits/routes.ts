import { itemEditRequestSchema, managedItemSchema, type ManagedItem } from "@mantel/contract/management";
import type { Login } from "../accounts/logins";
import { storeArtwork } from "../artwork/stored-artwork";
import { getAbsolutePath, listPresentFiles } from "../catalog/media-files";
import { updateMetadataLayer } from "../catalog/metadata-layers";
import type { EditableMetadata } from "../catalog/schema";
import { getVisibleItemRow } from "../catalog/viewer-policy";
import type { ServerContext } from "../context";
import { getOnlyRow } from "../database/queries";
import { UnreadableFileError } from "../formats/limits";
import { idParamsSchema as params, type App } from "../http/app";
import { HttpError } from "../http/errors";
import { loadItems } from "../progress/item-selection";

const MAXIMUM_ARTWORK_BYTES = 32 * 1024 * 1024;

export function registerItemEditRoutes(app: App, context: ServerContext): void {
  const { database } = context;
  const config = { access: "admin" } as const;
  const schema = { params, response: { 200: managedItemSchema } };

  async function getManagedItem(login: Login, itemId: string): Promise<ManagedItem> {
    const { id, edits } = await getVisibleItemRow(database, login.account, itemId);
    const files = await listPresentFiles(database, id);
    return {
      ...getOnlyRow(await loadItems(database, login, [id])),
      isEdited: edits !== null,
      filePaths: files.map(getAbsolutePath),
    };
  }

  async function editItem(
    login: Login,
    itemId: string,
    change: EditableMetadata | null,
  ): Promise<ManagedItem> {
    await updateMetadataLayer(database, itemId, "edits", change);
    return getManagedItem(login, itemId);
  }

  app.get("/api/admin/items/:id", { config, schema }, (request) =>
    getManagedItem(request.login, request.params.id),
  );

  app.patch(
    "/api/admin/items/:id",
    { config, schema: { ...schema, body: itemEditRequestSchema } },
    (request) => editItem(request.login, request.params.id, request.body),
  );

  app.delete("/api/admin/items/:id/edits", { config, schema }, (request) =>
    editItem(request.login, request.params.id, null),
  );

  // The scope keeps the binary body parser, and its larger limit, away from other routes.
  void app.register((scope: App, _options, done) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser("*", { parseAs: "buffer" }, (_request, body, finish) => finish(null, body));
    scope.put(
      "/api/admin/items/:id/artwork",
      { config, schema, bodyLimit: MAXIMUM_ARTWORK_BYTES },
      async ({ login, params: { id }, body }) => {
        await getVisibleItemRow(database, login.account, id);
        if (!Buffer.isBuffer(body) || body.length === 0)
          throw new HttpError(400, "invalid_image", "The request body must be an image");
        const artworkId = await storeArtwork(context, body).catch((error: unknown) => {
          throw error instanceof UnreadableFileError
            ? new HttpError(400, "invalid_image", error.message)
            : error;
        });
        return editItem(login, id, { artworkId });
      },
    );
    done();
  });
}
