import { randomBytes } from "node:crypto";
import { userInfo } from "node:os";
import pg from "pg";
import { createConnectionError } from "../src/database/connection";
import { StartupError } from "../src/startup-error";

const INSUFFICIENT_PRIVILEGE = "42501";
const SERVER_URL = process.env.DATABASE_URL || `postgres://${userInfo().username}@localhost:5432/postgres`;

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(SERVER_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Runs a statement in the maintenance database of the PostgreSQL server that DATABASE_URL names. */
export async function runMaintenanceStatement(statement: string): Promise<pg.QueryResult> {
  const maintenanceUrl = getDatabaseUrl("postgres");
  const client = new pg.Client(maintenanceUrl);
  await client.connect().catch((error) => {
    throw createConnectionError(maintenanceUrl, error);
  });
  try {
    return await client.query(statement);
  } catch (error) {
    if ((error as pg.DatabaseError).code !== INSUFFICIENT_PRIVILEGE) throw error;
    throw new StartupError(
      `PostgreSQL refused the role "${client.user}" (${(error as Error).message}). Give it CREATEDB, or name another role in DATABASE_URL.`,
    );
  } finally {
    await client.end();
  }
}

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop: () => Promise<void>;
}

export async function createTemporaryDatabase(templateName = "template0"): Promise<TemporaryDatabase> {
  const name = `mantel_test_${randomBytes(6).toString("hex")}`;
  await runMaintenanceStatement(
    `create database ${name} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
  );
  return {
    name,
    url: getDatabaseUrl(name),
    drop: async () => void (await runMaintenanceStatement(`drop database if exists ${name} with (force)`)),
  };
}
