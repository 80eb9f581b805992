import type { CreateUserRequest, User } from "@mantel/contract/accounts";
import type { ManagedUser, UpdateUserRequest } from "@mantel/contract/management";
import { desc, eq, sql, type SQL } from "drizzle-orm";
import { ACCOUNT_COLUMNS, createAccount, setPassword } from "../accounts/accounts";
import { IS_UNEXPIRED, type Login } from "../accounts/logins";
import { endManagementSessions } from "../accounts/management-sessions";
import { accounts, logins } from "../accounts/schema";
import { listLibraryRows } from "../catalog/libraries";
import type { Database } from "../database/connection";
import { parseId } from "../database/queries";
import { createNotFoundError, HttpError } from "../http/errors";

async function listLibraryIds(database: Database): Promise<string[]> {
  return (await listLibraryRows(database)).map(({ id }) => id);
}

async function selectUsers(database: Database, currentLogin: Login, condition?: SQL): Promise<ManagedUser[]> {
  const users = await database
    .select(ACCOUNT_COLUMNS)
    .from(accounts)
    .where(condition)
    .orderBy(accounts.usernameKey);
  const allLogins = await database.select().from(logins).where(IS_UNEXPIRED).orderBy(desc(logins.lastUsedAt));
  const existingIds = await listLibraryIds(database);
  return users.map((user) => ({
    ...user,
    // No foreign key takes a removed library out of the array.
    libraryIds: user.libraryIds?.filter((id) => existingIds.includes(id)) ?? null,
    devices: allLogins
      .filter(({ accountId }) => accountId === user.id)
      .map(({ id, deviceName, createdAt, lastUsedAt }) => ({
        id,
        deviceName,
        createdAt: createdAt.toISOString(),
        lastUsedAt: lastUsedAt.toISOString(),
        isCurrent: id === currentLogin.id,
      })),
  }));
}

export function listUsers(database: Database, currentLogin: Login): Promise<ManagedUser[]> {
  return selectUsers(database, currentLogin);
}

async function getUser(database: Database, currentLogin: Login, userId: string): Promise<ManagedUser> {
  const [user] = await selectUsers(database, currentLogin, eq(accounts.id, parseId(userId)));
  if (!user) throw createNotFoundError("user");
  return user;
}

/** Rolls `change` back if it leaves no administrator. The lock serializes concurrent changes. */
function runWithAdministratorCheck(
  database: Database,
  change: (transaction: Database) => Promise<unknown>,
): Promise<void> {
  return database.transaction(async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('mantel administrators'))`);
    await change(transaction);
    if ((await transaction.$count(accounts, eq(accounts.isAdmin, true))) === 0) {
      throw new HttpError(
        409,
        "last_administrator",
        "The server needs an administrator. Make someone else one first.",
      );
    }
  });
}

async function assertLibrariesExist(database: Database, libraryIds: string[]): Promise<void> {
  const existingIds = await listLibraryIds(database);
  if (libraryIds.some((id) => !existingIds.includes(id))) throw createNotFoundError("library");
}

export async function createUser(database: Database, request: CreateUserRequest): Promise<User> {
  await assertLibrariesExist(database, request.libraryIds ?? []);
  return createAccount(database, request);
}

export async function updateUser(
  database: Database,
  currentLogin: Login,
  userId: string,
  request: UpdateUserRequest,
): Promise<ManagedUser> {
  await assertLibrariesExist(database, request.libraryIds ?? []);
  await runWithAdministratorCheck(database, async (transaction) => {
    const user = await getUser(transaction, currentLogin, userId);
    const { isAdmin = user.isAdmin, libraryIds = user.libraryIds, password } = request;
    await transaction.update(accounts).set({ isAdmin, libraryIds }).where(eq(accounts.id, user.id));
    if (!isAdmin) await endManagementSessions(transaction, user.id);
    if (password !== undefined) await setPassword(transaction, user.id, password, currentLogin.id);
  });
  return getUser(database, currentLogin, userId);
}

export async function deleteUser(database: Database, currentLogin: Login, userId: string): Promise<void> {
  const user = await getUser(database, currentLogin, userId);
  await runWithAdministratorCheck(database, (transaction) =>
    transaction.delete(accounts).where(eq(accounts.id, user.id)),
  );
}
