import { userInfo } from "node:os";
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import pg from "pg";
import type { Logger } from "pino";
import { StartupError } from "../startup-error";

const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_TIMEOUT_MS = 10 * 60_000;
const SESSION_SETTINGS = [
  // Compiling a plan or starting parallel workers takes longer than these queries run, and indexes are cached.
  "set jit = off",
  "set max_parallel_workers_per_gather = 0",
  "set random_page_cost = 1.1",
  // In other zones, an old date's offset has seconds, which `Date` can't parse.
  "set time zone 'UTC'",
].join("; ");
const MAXIMUM_CONNECTION_COUNT = 16;

/** The connection pool or a transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;
export type ConnectedDatabase = NodePgDatabase & { $client: pg.Pool };

/** Turns a failure to connect into the one line that the operator sees. */
export function createConnectionError(databaseUrl: string, error: NodeJS.ErrnoException): StartupError {
  const { host, port, database } = new pg.Client(databaseUrl);
  // A refused dual-stack connection is an AggregateError, which has a code and an empty message.
  const cause = error.message || error.code;
  const isRefusedByServer = error instanceof pg.DatabaseError;
  const remedy = isRefusedByServer ? "Create the role and the database" : "Start it";
  return new StartupError(
    `Can't connect to PostgreSQL at ${host}:${port}/${database} (${cause}). ${remedy}, or correct DATABASE_URL.`,
  );
}

/** drizzle never releases a connection whose `begin` fails, so each PostgreSQL restart could shrink the pool. */
function createDatabase(pool: pg.Pool): ConnectedDatabase {
  const casing = "snake_case";
  const databasesByClient = new WeakMap<pg.PoolClient, NodePgDatabase>();
  const database = drizzle({ client: pool, casing });
  database.transaction = async (run, config) => {
    const client = await pool.connect();
    try {
      const clientDatabase = databasesByClient.get(client) ?? drizzle({ client, casing });
      databasesByClient.set(client, clientDatabase);
      return await clientDatabase.transaction(run, config);
    } finally {
      client.release();
    }
  };
  return database;
}

export async function connectDatabase(databaseUrl: string, logger: Logger): Promise<ConnectedDatabase> {
  // psql falls back to the operating system's user, whereas pg only reads $USER, which services lack.
  pg.defaults.user ??= userInfo().username;
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAXIMUM_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // A new connection must plan every prepared statement again.
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- the pool awaits it, which its types omit
    onConnect: (client) => client.query(SESSION_SETTINGS),
  });
  // Without both listeners, a PostgreSQL restart would be an uncaught exception. The pool reconnects by itself.
  const logConnectionError = (error: Error): void =>
    logger.warn(`Database connection lost: ${error.message}`);
  pool.on("error", logConnectionError);
  pool.on("connect", (client) => client.on("error", logConnectionError));

  try {
    await pool.query("select 1");
  } catch (error) {
    await pool.end();
    throw createConnectionError(databaseUrl, error as NodeJS.ErrnoException);
  }
  return createDatabase(pool);
}
