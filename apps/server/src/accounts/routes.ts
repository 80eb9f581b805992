import {
  changePasswordRequestSchema,
  loginRequestSchema,
  loginResponseSchema,
  passwordCheckSchema,
  userSchema,
  type LoginRequest,
} from "@mantel/contract/accounts";
import { createNameKey } from "@mantel/contract/text";
import type { FastifyReply } from "fastify";
import type { ServerContext } from "../context";
import type { App } from "../http/app";
import { HttpError } from "../http/errors";
import { createAdministratorRequiredError } from "./access";
import { findAccountByCredentials, setPassword, type Account } from "./accounts";
import { createAttemptLimit } from "./attempt-limit";
import { registerDeviceCodeRoutes } from "./device-codes";
import { createLogin, deleteLogin } from "./logins";
import { registerManagementLinkRoutes } from "./management-links";
import { startManagementSession } from "./management-sessions";
import { registerServerProofRoute } from "./server-proof";

function registerLoginRoutes(app: App, { database }: ServerContext): void {
  const limitAttempts = createAttemptLimit(app, (request) =>
    createNameKey((request.body as LoginRequest).username),
  );

  function authenticateAccount(reply: FastifyReply, { username, password }: LoginRequest): Promise<Account> {
    return limitAttempts(reply, async () => {
      const account = await findAccountByCredentials(database, username, password);
      if (!account) throw new HttpError(401, "wrong_credentials", "Wrong username or password");
      return account;
    });
  }

  app.post(
    "/api/auth/login",
    {
      config: { access: "public" },
      schema: { body: loginRequestSchema, response: { 200: loginResponseSchema } },
    },
    async ({ body }, reply) => {
      const account = await authenticateAccount(reply, body);
      return {
        token: await createLogin(database, account.id, { deviceName: body.deviceName }),
        user: account,
      };
    },
  );

  app.post(
    "/api/auth/management-login",
    {
      config: { access: "public" },
      schema: { body: loginRequestSchema, response: { 200: loginResponseSchema } },
    },
    async ({ body }, reply) => {
      const account = await authenticateAccount(reply, body);
      if (!account.isAdmin) throw createAdministratorRequiredError();
      return startManagementSession(database, account);
    },
  );
}

export function registerAccountRoutes(app: App, context: ServerContext): void {
  const { database } = context;
  const config = { access: "member" } as const;
  const limitAttempts = createAttemptLimit(app, (request) => request.login.account.id);
  registerLoginRoutes(app, context);
  registerServerProofRoute(app, context);
  registerDeviceCodeRoutes(app, context);
  registerManagementLinkRoutes(app, context);

  function assertPassword(reply: FastifyReply, { username }: Account, password: string): Promise<void> {
    return limitAttempts(reply, async () => {
      // Not 401, which tells the app that its login has expired.
      if (!(await findAccountByCredentials(database, username, password))) {
        throw new HttpError(400, "wrong_password", "That isn’t your current password");
      }
    });
  }

  app.post("/api/auth/logout", { config }, async (request, reply) => {
    await deleteLogin(database, request.login.id);
    return reply.code(204).send();
  });

  app.get(
    "/api/account",
    { config, schema: { response: { 200: userSchema } } },
    (request) => request.login.account,
  );

  // The app accepts the password in place of a forgotten PIN.
  app.post(
    "/api/account/password-check",
    { config, schema: { body: passwordCheckSchema } },
    async ({ login, body }, reply) => {
      await assertPassword(reply, login.account, body.password);
      return reply.code(204).send();
    },
  );

  app.put(
    "/api/account/password",
    { config, schema: { body: changePasswordRequestSchema } },
    async ({ login, body }, reply) => {
      await assertPassword(reply, login.account, body.currentPassword);
      await setPassword(database, login.account.id, body.newPassword, login.id);
      return reply.code(204).send();
    },
  );
}
