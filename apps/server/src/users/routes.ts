import { createUserRequestSchema, userSchema } from "@mantel/contract/accounts";
import { managedUserSchema, updateUserRequestSchema } from "@mantel/contract/management";
import { z } from "zod";
import { deleteLogin } from "../accounts/logins";
import type { ServerContext } from "../context";
import { parseId } from "../database/queries";
import { idParamsSchema as params, type App } from "../http/app";
import { createUser, deleteUser, listUsers, updateUser } from "./users";

export function registerUserRoutes(app: App, { database }: ServerContext): void {
  const config = { access: "admin" } as const;

  app.get(
    "/api/admin/users",
    { config, schema: { response: { 200: z.array(managedUserSchema) } } },
    ({ login }) => listUsers(database, login),
  );

  app.post(
    "/api/admin/users",
    { config, schema: { body: createUserRequestSchema, response: { 201: userSchema } } },
    async ({ body }, reply) => reply.code(201).send(await createUser(database, body)),
  );

  app.patch(
    "/api/admin/users/:id",
    { config, schema: { params, body: updateUserRequestSchema, response: { 200: managedUserSchema } } },
    (request) => updateUser(database, request.login, request.params.id, request.body),
  );

  app.delete("/api/admin/users/:id", { config, schema: { params } }, async (request, reply) => {
    await deleteUser(database, request.login, request.params.id);
    return reply.code(204).send();
  });

  app.delete("/api/admin/devices/:id", { config, schema: { params } }, async (request, reply) => {
    await deleteLogin(database, parseId(request.params.id));
    return reply.code(204).send();
  });
}
