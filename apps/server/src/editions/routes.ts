import { editionLinkRequestSchema, editionLinkSchema } from "@mantel/contract/editions";
import { z } from "zod";
import { getVisibleItemRow } from "../catalog/viewer-policy";
import type { ServerContext } from "../context";
import { idParamsSchema, type App } from "../http/app";
import { deactivateLinks } from "./links";
import { linkEditions, listLinks } from "./managed-links";

export function registerEditionRoutes(app: App, { database }: ServerContext): void {
  const config = { access: "admin" } as const;

  app.get(
    "/api/admin/edition-links",
    { config, schema: { response: { 200: z.array(editionLinkSchema) } } },
    () => listLinks(database),
  );

  app.put(
    "/api/admin/edition-links",
    { config, schema: { body: editionLinkRequestSchema, response: { 200: editionLinkSchema } } },
    ({ login, body }) => linkEditions(database, login.account, body),
  );

  app.delete(
    "/api/admin/edition-links/:id",
    {
      config,
      schema: { params: idParamsSchema, description: "Unlinks the ebook or audiobook with this ID" },
    },
    async ({ login, params }, reply) => {
      const item = await getVisibleItemRow(database, login.account, params.id);
      await database.transaction((transaction) => deactivateLinks(transaction, [item.id]));
      return reply.code(204).send();
    },
  );
}
