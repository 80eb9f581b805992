import {
  mediaRequestListSchema,
  mediaRequestSchema,
  newRequestSchema,
  requestUpdateSchema,
} from "@mantel/contract/requests";
import type { ServerContext } from "../context";
import { idParamsSchema, type App } from "../http/app";
import { createRequest, deleteRequest, getRequest, listRequests, updateRequest } from "./requests";

export function registerRequestRoutes(app: App, { database }: ServerContext): void {
  const config = { access: "member" } as const;

  app.get("/api/requests", { config, schema: { response: { 200: mediaRequestListSchema } } }, ({ login }) =>
    listRequests(database, login),
  );

  app.post(
    "/api/requests",
    { config, schema: { body: newRequestSchema, response: { 201: mediaRequestSchema } } },
    async ({ login, body }, reply) => reply.code(201).send(await createRequest(database, login, body)),
  );

  app.get(
    "/api/requests/:id",
    { config, schema: { params: idParamsSchema, response: { 200: mediaRequestSchema } } },
    ({ login, params }) => getRequest(database, login, params.id),
  );

  app.patch(
    "/api/requests/:id",
    {
      config: { access: "admin" },
      schema: { params: idParamsSchema, body: requestUpdateSchema, response: { 200: mediaRequestSchema } },
    },
    ({ login, params, body }) => updateRequest(database, login, params.id, body),
  );

  app.delete("/api/requests/:id", { config, schema: { params: idParamsSchema } }, async (request, reply) => {
    await deleteRequest(database, request.login.account, request.params.id);
    return reply.code(204).send();
  });
}
