import { pgTable, text } from "drizzle-orm/pg-core";
import { timestampColumn } from "../database/columns";

export const workerHeartbeats = pgTable("worker_heartbeats", {
  poolId: text().primaryKey(),
  seenAt: timestampColumn().notNull(),
});
