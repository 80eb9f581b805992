import {
  addCollectionItemQuerySchema,
  collectionListSchema,
  collectionSchema,
  createCollectionSchema,
  renameCollectionSchema,
} from "@mantel/contract/collections";
import { pageNumberSchema, textSchema } from "@mantel/contract/common";
import { itemPageSchema } from "@mantel/contract/items";
import { z } from "zod";
import type { ServerContext } from "../context";
import type { App } from "../http/app";
import { addCollectionItem, listCollectionItems, removeCollectionItem } from "./collection-items";
import {
  createCollection,
  deleteCollection,
  getCollection,
  listCollections,
  renameCollection,
} from "./collections";

const config = { access: "member" } as const;
const params = z.object({ id: textSchema });
const itemParams = params.extend({ itemId: z.string() });

function registerItemRoutes(app: App, { database }: ServerContext): void {
  const querystring = z.object({ page: pageNumberSchema });

  app.get(
    "/api/collections/:id/items",
    { config, schema: { params, querystring, response: { 200: itemPageSchema } } },
    (request) => listCollectionItems(database, request.login, request.params.id, request.query.page),
  );

  app.put(
    "/api/collections/:id/items/:itemId",
    { config, schema: { params: itemParams, querystring: addCollectionItemQuerySchema } },
    async ({ login, params: { id, itemId }, query }, reply) => {
      await addCollectionItem(database, login.account, { publicId: id, itemId, ...query });
      return reply.code(204).send();
    },
  );

  app.delete(
    "/api/collections/:id/items/:itemId",
    { config, schema: { params: itemParams } },
    async ({ login, params: { id, itemId } }, reply) => {
      await removeCollectionItem(database, login.account, { publicId: id, itemId });
      return reply.code(204).send();
    },
  );
}

export function registerCollectionRoutes(app: App, context: ServerContext): void {
  const { database } = context;
  registerItemRoutes(app, context);

  app.get("/api/collections", { config, schema: { response: { 200: collectionListSchema } } }, (request) =>
    listCollections(database, request.login),
  );

  app.post(
    "/api/collections",
    { config, schema: { body: createCollectionSchema, response: { 201: collectionSchema } } },
    async ({ login, body }, reply) => reply.code(201).send(await createCollection(database, login, body)),
  );

  app.get(
    "/api/collections/:id",
    { config, schema: { params, response: { 200: collectionSchema } } },
    (request) => getCollection(database, request.login, request.params.id),
  );

  app.patch(
    "/api/collections/:id",
    { config, schema: { params, body: renameCollectionSchema, response: { 200: collectionSchema } } },
    (request) => renameCollection(database, request.login, request.params.id, request.body.name),
  );

  app.delete("/api/collections/:id", { config, schema: { params } }, async (request, reply) => {
    await deleteCollection(database, request.login.account, request.params.id);
    return reply.code(204).send();
  });
}
