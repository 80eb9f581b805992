import { boolean, index, pgTable, text, uuid, type AnyPgColumn } from "drizzle-orm/pg-core";
import { timestampColumn } from "../database/columns";

export const accounts = pgTable("accounts", {
  id: uuid().primaryKey().defaultRandom(),
  username: text().notNull(),
  usernameKey: text().notNull().unique("accounts_username_key"),
  passwordHash: text().notNull(),
  isAdmin: boolean().notNull(),
  /** The libraries that the account may see as a member; null means all of them. */
  libraryIds: uuid().array(),
  /** A trigger replaces it after every statement that changes a completed progress record of the account. */
  completionRevision: uuid().notNull().defaultRandom(),
  createdAt: timestampColumn().notNull().defaultNow(),
});

export const logins = pgTable(
  "logins",
  {
    id: uuid().primaryKey().defaultRandom(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: "cascade" }),
    tokenHash: text().notNull().unique("logins_token_hash"),
    /** HMAC key of this login's signed URLs, which therefore end with the login. */
    signingKey: text().notNull(),
    deviceName: text(),
    /** For a management session: the app's login that opened it, with which it ends. */
    parentLoginId: uuid().references((): AnyPgColumn => logins.id, { onDelete: "cascade" }),
    /** Only a management session has one. Any login expires after 180 days without use. */
    expiresAt: timestampColumn(),
    createdAt: timestampColumn().notNull().defaultNow(),
    lastUsedAt: timestampColumn().notNull().defaultNow(),
  },
  (table) => [index().on(table.accountId)],
);

/** A trigger adds each app login that is deleted. Its hash still keys the server's proof, so the app believes the 401. */
export const endedLogins = pgTable("ended_logins", {
  tokenHash: text().primaryKey(),
  endedAt: timestampColumn().notNull().defaultNow(),
});
