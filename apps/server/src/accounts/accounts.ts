import type { CreateUserRequest, User } from "@mantel/contract/accounts";
import { createNameKey } from "@mantel/contract/text";
import { and, eq, ne } from "drizzle-orm";
import type { Database } from "../database/connection";
import { HttpError } from "../http/errors";
import { hashPassword, verifyPassword } from "./passwords";
import { accounts, logins } from "./schema";
import { createSecret } from "./secrets";

export interface Account extends User {
  /** The libraries that the account may see as a member; null means all of them. */
  libraryIds: string[] | null;
}

export const ACCOUNT_COLUMNS = {
  id: accounts.id,
  username: accounts.username,
  isAdmin: accounts.isAdmin,
  libraryIds: accounts.libraryIds,
};

export async function createAccount(database: Database, request: CreateUserRequest): Promise<Account> {
  const { username, password, isAdmin, libraryIds } = request;
  const [account] = await database
    .insert(accounts)
    .values({
      username,
      usernameKey: createNameKey(username),
      passwordHash: await hashPassword(password),
      isAdmin,
      libraryIds,
    })
    .onConflictDoNothing({ target: accounts.usernameKey })
    .returning(ACCOUNT_COLUMNS);
  if (!account) throw new HttpError(409, "username_taken", "Username already used");
  return account;
}

export async function hasAnyAccount(database: Database): Promise<boolean> {
  return (await database.$count(accounts)) > 0;
}

export async function findAccountByCredentials(
  database: Database,
  username: string,
  password: string,
): Promise<Account | undefined> {
  const [row] = await database
    .select({ account: ACCOUNT_COLUMNS, passwordHash: accounts.passwordHash })
    .from(accounts)
    .where(eq(accounts.usernameKey, createNameKey(username)));
  if (!row) {
    // Takes as long as a verification, so that the response time doesn't reveal which usernames exist.
    await hashPassword(password);
    return undefined;
  }
  return (await verifyPassword(row.passwordHash, password)) ? row.account : undefined;
}

/** Ends every login of the account but `keptLoginId`, whose signed URLs end all the same. */
export async function setPassword(
  database: Database,
  accountId: string,
  password: string,
  keptLoginId?: string,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await database.transaction(async (transaction) => {
    const isOwnLogin = eq(logins.accountId, accountId);
    await transaction.update(accounts).set({ passwordHash }).where(eq(accounts.id, accountId));
    await transaction
      .delete(logins)
      .where(and(isOwnLogin, keptLoginId ? ne(logins.id, keptLoginId) : undefined));
    await transaction.update(logins).set({ signingKey: createSecret() }).where(isOwnLogin);
  });
}
