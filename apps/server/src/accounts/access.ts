import type { FastifyRequest } from "fastify";
import type { Database } from "../database/connection";
import type { App } from "../http/app";
import { HttpError } from "../http/errors";
import { findLoginById, findLoginByToken, type Login } from "./logins";
import { isSignatureExpired, isSignatureValid, signedQuerySchema } from "./signed-urls";

/** `signed` routes take a signed URL as well as a member's token. */
export type AccessLevel = "public" | "signed" | "member" | "admin";

declare module "fastify" {
  interface FastifyContextConfig {
    access?: AccessLevel;
    /** Makes an `admin` route take an administrator's signed URL too. */
    acceptsSignature?: boolean;
  }
  interface FastifyRequest {
    /** Set on every route whose access level isn't `public`. */
    login: Login;
  }
}

async function findRequestLogin(database: Database, request: FastifyRequest): Promise<Login | undefined> {
  const { access, acceptsSignature } = request.routeOptions.config;
  if (access === "signed" || acceptsSignature) {
    const { data: query } = signedQuerySchema.safeParse(request.query);
    if (query) {
      const login = await findLoginById(database, query.login);
      if (!login || !isSignatureValid(login, request.url, query)) return undefined;
      // Not 401, which tells a client that its login has ended.
      if (isSignatureExpired(request.url, query)) {
        throw new HttpError(403, "signature_expired", "The signed URL has expired; request a new one");
      }
      return login;
    }
  }
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
  return token === undefined ? undefined : findLoginByToken(database, token);
}

export function enforceAccessLevels(app: App, database: Database): void {
  app.decorateRequest("login");

  app.addHook("onRoute", (route) => {
    if (route.config?.access === undefined) {
      throw new Error(`Route ${route.method.toString()} ${route.url} must declare config.access`);
    }
  });

  // onRequest runs before body parsing and validation, so 401 and 403 precede 400 and 404.
  app.addHook("onRequest", async (request) => {
    const { access } = request.routeOptions.config;
    if (access === "public" || request.is404) return;

    const login = await findRequestLogin(database, request);
    if (!login)
      throw new HttpError(401, "unauthenticated", "The token or signature is missing, invalid or revoked");
    if (access === "admin" && !login.account.isAdmin) throw createAdministratorRequiredError();
    request.login = login;
  });
}

export function createAdministratorRequiredError(): HttpError {
  return new HttpError(403, "administrator_required", "Only an administrator may do this");
}
