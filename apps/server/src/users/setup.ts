import { randomInt } from "node:crypto";
import type { AddressInfo } from "node:net";
import { loginResponseSchema } from "@mantel/contract/accounts";
import { setupRequestSchema, setupStatusSchema, type SetupRequest } from "@mantel/contract/management";
import { sql } from "drizzle-orm";
import { createAccount, hasAnyAccount, type Account } from "../accounts/accounts";
import { createAttemptLimit } from "../accounts/attempt-limit";
import { startManagementSession } from "../accounts/management-sessions";
import { accounts } from "../accounts/schema";
import { hashSecret } from "../accounts/secrets";
import type { ServerContext } from "../context";
import type { Database } from "../database/connection";
import type { App } from "../http/app";
import { HttpError } from "../http/errors";
import { listBrowserAddresses } from "../system/addresses";
import { updateServerSettings } from "../system/server-info";

/** Without the letters and digits that look alike. */
const CODE_ALPHABET = "ABCDEFGHJKMNPQRSTUVWXYZ23456789";

function createSetupCode(): string {
  const createGroup = (): string =>
    Array.from({ length: 4 }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join("");
  return [createGroup(), createGroup(), createGroup()].join("-");
}

/** Comparing hashes reveals nothing of the code through timing. */
function hashCode(code: string): string {
  return hashSecret(code.toUpperCase().replace(/[\s-]/g, ""));
}

async function assertSetupIsRequired(database: Database): Promise<void> {
  if (await hasAnyAccount(database))
    throw new HttpError(409, "already_set_up", "This server is already set up");
}

function createFirstAccount(
  database: Database,
  { username, password, serverName }: SetupRequest,
): Promise<Account> {
  return database.transaction(async (transaction) => {
    await transaction.execute(sql`lock table ${accounts} in exclusive mode`);
    await assertSetupIsRequired(transaction);
    await updateServerSettings(transaction, { name: serverName });
    return createAccount(transaction, { username, password, isAdmin: true });
  });
}

/** Only someone who can read the server's log can create its first account. */
export function registerSetupRoutes(app: App, { database, logger }: ServerContext): void {
  const config = { access: "public" } as const;
  const setupCode = createSetupCode();
  const limitAttempts = createAttemptLimit(app, () => "setup");

  app.addHook("onListen", async () => {
    if (await hasAnyAccount(database)) return;
    const urls = listBrowserAddresses(app.server.address() as AddressInfo).map(
      (address) => `${address}/admin/`,
    );
    // Logged at every LOG_LEVEL, because the server is unusable without it.
    logger
      .child({}, { level: "warn" })
      .warn(`To set up this server, open ${urls.join(" or ")} and enter the code ${setupCode}`);
  });

  app.get("/api/setup", { config, schema: { response: { 200: setupStatusSchema } } }, async () => ({
    isRequired: !(await hasAnyAccount(database)),
  }));

  app.post(
    "/api/setup",
    {
      config,
      schema: { body: setupRequestSchema, response: { 201: loginResponseSchema } },
    },
    async ({ body }, reply) => {
      await assertSetupIsRequired(database);
      const account = await limitAttempts(reply, () => {
        if (hashCode(body.code) !== hashCode(setupCode)) {
          throw new HttpError(
            403,
            "wrong_setup_code",
            "That isn’t the code in the server’s log. Each start prints a new one.",
          );
        }
        return createFirstAccount(database, body);
      });
      return reply.code(201).send(await startManagementSession(database, account));
    },
  );
}
