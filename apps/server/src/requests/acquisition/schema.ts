import type { Acquisition } from "@mantel/contract/plugins";
import { date, doublePrecision, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { timestampColumn } from "../../database/columns";
import { requests } from "../schema";

/** How a plugin is getting a request's title. It is worked on while the request is approved. */
export const acquisitions = pgTable("acquisitions", {
  requestId: uuid()
    .primaryKey()
    .references(() => requests.id, { onDelete: "cascade" }),
  pluginId: text().notNull(),
  /** Null until a request in free text has been matched with a title. */
  candidateId: text(),
  /** From the plugin's `startDownload`. */
  reference: text(),
  state: text().$type<Acquisition["state"]>().notNull().default("waiting"),
  percent: doublePrecision(),
  error: text(),
  /** The request's own date, which an administrator sets, takes precedence. */
  releaseDate: date({ mode: "string" }),
  nextCheckAt: timestampColumn().notNull().defaultNow(),
});
export type AcquisitionRow = typeof acquisitions.$inferSelect;
