import type { RateLimitOptions } from "@fastify/rate-limit";
import {
  createUserRequestSchema,
  loginRequestSchema,
  loginResponseSchema,
  userSchema,
  type LoginRequest,
} from "@mantel/contract/accounts";
import { createNameKey } from "@mantel/contract/text";
import type { ServerContext } from "../context";
import type { App } from "../http/app";
import { HttpError } from "../http/errors";
import { createAccount, findAccountByCredentials } from "./accounts";
import { createLogin, deleteLogin } from "./logins";

const MAXIMUM_FAILED_LOGIN_COUNT = 10;
const FAILED_LOGIN_WINDOW_MS = 5 * 60_000;

export function registerAccountRoutes(app: App, { database }: ServerContext): void {
  // `request.ip` is the socket's address, which no header changes. The username in the key keeps one
  // member's failures from locking out a household that shares a proxy's address.
  const limitOptions: RateLimitOptions = {
    max: MAXIMUM_FAILED_LOGIN_COUNT,
    timeWindow: FAILED_LOGIN_WINDOW_MS,
    // More keys than argon2 lets anyone try in one window, so that a counter can't be evicted.
    cache: 100_000,
    keyGenerator: (request) => `${request.ip} ${createNameKey((request.body as LoginRequest).username)}`,
  };
  const countLoginAttempt = app.createRateLimit(limitOptions);

  app.post(
    "/api/auth/login",
    {
      config: { access: "public" },
      schema: { body: loginRequestSchema, response: { 200: loginResponseSchema } },
    },
    async (request, reply) => {
      const limit = await countLoginAttempt(request);
      if (!limit.isAllowed && limit.isExceeded) {
        void reply.header("retry-after", limit.ttlInSeconds);
        throw new HttpError(429, "too_many_attempts", "Too many attempts. Try again in a few minutes.");
      }
      const { username, password, deviceName } = request.body;
      const account = await findAccountByCredentials(database, username, password);
      if (!account) throw new HttpError(401, "wrong_credentials", "Wrong username or password");

      await countLoginAttempt(request, { refund: true });
      return { token: await createLogin(database, account.id, deviceName), user: account };
    },
  );

  app.post("/api/auth/logout", { config: { access: "member" } }, async (request, reply) => {
    await deleteLogin(database, request.login.id);
    return reply.code(204).send();
  });

  app.get(
    "/api/account",
    { config: { access: "member" }, schema: { response: { 200: userSchema } } },
    (request) => request.login.account,
  );

  app.post(
    "/api/admin/users",
    { config: { access: "admin" }, schema: { body: createUserRequestSchema, response: { 201: userSchema } } },
    async (request, reply) => reply.code(201).send(await createAccount(database, request.body)),
  );
}
