import { createHash, randomBytes } from "node:crypto";
import { eq, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { Database } from "../database/connection";
import { parseId, prepareOnce } from "../database/queries";
import { ACCOUNT_COLUMNS, type Account } from "./accounts";
import { accounts, logins } from "./schema";

const LAST_USED_RESOLUTION_MS = 10 * 60_000;

/** One sign-in of an account on one device. */
export interface Login {
  id: string;
  signingKey: string;
  account: Account;
}

export function createSecret(): string {
  return randomBytes(32).toString("base64url");
}

/** A secret has 256 random bits, so a fast hash without salt is enough. */
export function hashSecret(secret: string): string {
  return createHash("sha256").update(secret).digest("base64url");
}

/** Returns the token, which is stored only as a hash. */
export async function createLogin(
  database: Database,
  accountId: string,
  deviceName?: string,
): Promise<string> {
  const token = createSecret();
  await database
    .insert(logins)
    .values({ accountId, deviceName, tokenHash: hashSecret(token), signingKey: createSecret() });
  return token;
}

export async function deleteLogin(database: Database, loginId: string): Promise<void> {
  await database.delete(logins).where(eq(logins.id, loginId));
}

type FindLogin = (database: Database, value: string) => Promise<Login | undefined>;

function createLoginLookup(column: PgColumn): FindLogin {
  const getStatement = prepareOnce((database) =>
    database
      .select({
        id: logins.id,
        signingKey: logins.signingKey,
        lastUsedAt: logins.lastUsedAt,
        account: ACCOUNT_COLUMNS,
      })
      .from(logins)
      .innerJoin(accounts, eq(accounts.id, logins.accountId))
      .where(eq(column, sql.placeholder("value")))
      .prepare(`login_by_${column.name}`),
  );
  return async (database, value) => {
    const [login] = await getStatement(database).execute({ value });
    if (login && Date.now() - login.lastUsedAt.getTime() > LAST_USED_RESOLUTION_MS) {
      await database.update(logins).set({ lastUsedAt: new Date() }).where(eq(logins.id, login.id));
    }
    return login;
  };
}

const findByTokenHash = createLoginLookup(logins.tokenHash);
const findById = createLoginLookup(logins.id);

export const findLoginByToken: FindLogin = (database, token) => findByTokenHash(database, hashSecret(token));
export const findLoginById: FindLogin = (database, loginId) => findById(database, parseId(loginId));
