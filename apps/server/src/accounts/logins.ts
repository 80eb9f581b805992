import { and, eq, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { Database } from "../database/connection";
import { parseId, prepareOnce } from "../database/queries";
import { ACCOUNT_COLUMNS, type Account } from "./accounts";
import { accounts, logins } from "./schema";
import { createSecret, hashSecret } from "./secrets";

const LAST_USED_RESOLUTION_MS = 10 * 60_000;

export const IS_UNEXPIRED = sql`(coalesce(${logins.expiresAt} > now(), true) and ${logins.lastUsedAt} > now() - interval '180 days')`;

/** One sign-in of an account on one device. */
export interface Login {
  id: string;
  signingKey: string;
  deviceName: string | null;
  account: Account;
}

type LoginDetails = Pick<typeof logins.$inferInsert, "deviceName" | "parentLoginId" | "expiresAt">;

/** Returns the token, which is stored only as a hash. */
export async function createLogin(
  database: Database,
  accountId: string,
  details: LoginDetails,
): Promise<string> {
  const token = createSecret();
  await database
    .insert(logins)
    .values({ ...details, accountId, tokenHash: hashSecret(token), signingKey: createSecret() });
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
        deviceName: logins.deviceName,
        lastUsedAt: logins.lastUsedAt,
        account: ACCOUNT_COLUMNS,
      })
      .from(logins)
      .innerJoin(accounts, eq(accounts.id, logins.accountId))
      .where(and(eq(column, sql.placeholder("value")), IS_UNEXPIRED))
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
