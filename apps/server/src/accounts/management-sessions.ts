import type { LoginResponse } from "@mantel/contract/accounts";
import { and, eq, isNotNull, not } from "drizzle-orm";
import type { Database } from "../database/connection";
import type { Account } from "./accounts";
import { createLogin, IS_UNEXPIRED } from "./logins";
import { logins } from "./schema";

const SESSION_DURATION_MS = 12 * 60 * 60_000;
const DEVICE_NAME = "Management pages";

/**
 * Creates a login that expires, and that ends with `parentLoginId`. Its token is never put in a cookie, because
 * a browser sends a cookie to every port of the host.
 */
export async function startManagementSession(
  database: Database,
  account: Account,
  parentLoginId?: string,
): Promise<LoginResponse> {
  const expiresAt = new Date(Date.now() + SESSION_DURATION_MS);
  await database.delete(logins).where(not(IS_UNEXPIRED));
  const token = await createLogin(database, account.id, {
    deviceName: DEVICE_NAME,
    parentLoginId,
    expiresAt,
  });
  return { token, user: account };
}

export async function endManagementSessions(database: Database, accountId: string): Promise<void> {
  await database
    .delete(logins)
    .where(
      and(eq(logins.accountId, accountId), eq(logins.deviceName, DEVICE_NAME), isNotNull(logins.expiresAt)),
    );
}
