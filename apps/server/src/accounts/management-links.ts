import {
  managementLinkRequestSchema,
  managementLinkSchema,
  type ManagementLinkRequest,
} from "@mantel/contract/management";
import { z } from "zod";
import type { ServerContext } from "../context";
import type { App } from "../http/app";
import { findLoginById } from "./logins";
import { startManagementSession } from "./management-sessions";
import { createSecret } from "./secrets";

const LINK_LIFETIME_MS = 60_000;
/** Relative to the link, so that it works below a proxy's path prefix. */
const PAGES_URL = "../../../admin/";

/** The app's WebView can't send a token, so the app exchanges its token for a link that sets the cookie once. */
export function registerManagementLinkRoutes(app: App, { database }: ServerContext): void {
  const linksByCode = new Map<string, ManagementLinkRequest & { loginId: string }>();

  app.post(
    "/api/admin/management-links",
    {
      config: { access: "admin" },
      schema: { body: managementLinkRequestSchema, response: { 201: managementLinkSchema } },
    },
    ({ login, body }, reply) => {
      const code = createSecret();
      linksByCode.set(code, { ...body, loginId: login.id });
      setTimeout(() => linksByCode.delete(code), LINK_LIFETIME_MS).unref();
      void reply.code(201);
      return { url: `/api/auth/management-links/${code}` };
    },
  );

  app.get(
    "/api/auth/management-links/:code",
    {
      config: { access: "public" },
      exposeHeadRoute: false,
      schema: { params: z.object({ code: z.string() }) },
    },
    async ({ params }, reply) => {
      const link = linksByCode.get(params.code);
      linksByCode.delete(params.code);
      const login = link && (await findLoginById(database, link.loginId));
      // Without the cookie, the pages ask for a password.
      if (!link || !login?.account.isAdmin) return reply.redirect(PAGES_URL);

      await startManagementSession(database, reply, {
        accountId: login.account.id,
        baseUrl: link.baseUrl,
        parentLoginId: login.id,
      });
      return reply.redirect(`${PAGES_URL}#/${link.page}`);
    },
  );
}
