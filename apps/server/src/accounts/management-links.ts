import { loginResponseSchema } from "@mantel/contract/accounts";
import { managementLinkRequestSchema, managementLinkSchema } from "@mantel/contract/management";
import { z } from "zod";
import type { ServerContext } from "../context";
import type { App } from "../http/app";
import { HttpError } from "../http/errors";
import { findLoginById } from "./logins";
import { startManagementSession } from "./management-sessions";
import { createSecret } from "./secrets";

const LINK_LIFETIME_MS = 60_000;

/** The app's WebView doesn't get the app's token, but a link whose code the pages exchange for a session once. */
export function registerManagementLinkRoutes(app: App, { database }: ServerContext): void {
  const loginIdsByCode = new Map<string, string>();

  app.post(
    "/api/admin/management-links",
    {
      config: { access: "admin" },
      schema: { body: managementLinkRequestSchema, response: { 201: managementLinkSchema } },
    },
    ({ login, body }, reply) => {
      const code = createSecret();
      loginIdsByCode.set(code, login.id);
      setTimeout(() => loginIdsByCode.delete(code), LINK_LIFETIME_MS).unref();
      void reply.code(201);
      return { url: `/admin/#link=${code}&page=${body.page}` };
    },
  );

  app.post(
    "/api/auth/management-link",
    {
      config: { access: "public" },
      schema: { body: z.object({ code: z.string().max(100) }), response: { 200: loginResponseSchema } },
    },
    async ({ body }) => {
      const loginId = loginIdsByCode.get(body.code);
      loginIdsByCode.delete(body.code);
      const login = loginId === undefined ? undefined : await findLoginById(database, loginId);
      if (!login?.account.isAdmin)
        throw new HttpError(401, "unknown_link", "The link was used or has expired");
      return startManagementSession(database, login.account, login.id);
    },
  );
}
