import { not } from "drizzle-orm";
import type { FastifyReply } from "fastify";
import type { Database } from "../database/connection";
import { MANAGEMENT_COOKIE_NAME } from "./access";
import { createLogin, IS_UNEXPIRED } from "./logins";
import { logins } from "./schema";

const SESSION_DURATION_MS = 12 * 60 * 60_000;

export interface ManagementSession {
  accountId: string;
  /** The server's address as the browser sees it. */
  baseUrl: string;
  parentLoginId?: string;
}

/** Creates a login that expires, and puts its token in a cookie that no script can read. */
export async function startManagementSession(
  database: Database,
  reply: FastifyReply,
  session: ManagementSession,
): Promise<void> {
  const { accountId, baseUrl, parentLoginId } = session;
  const expiresAt = new Date(Date.now() + SESSION_DURATION_MS);
  await database.delete(logins).where(not(IS_UNEXPIRED));
  const token = await createLogin(database, accountId, {
    deviceName: "Management pages",
    parentLoginId,
    expiresAt,
  });

  const { protocol, pathname } = new URL(baseUrl);
  void reply.setCookie(MANAGEMENT_COOKIE_NAME, token, {
    httpOnly: true,
    sameSite: "strict",
    secure: protocol === "https:",
    path: `${pathname.replace(/\/$/, "")}/api`,
    maxAge: SESSION_DURATION_MS / 1000,
  });
}
