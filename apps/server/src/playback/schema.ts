import { bigint, index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { logins } from "../accounts/schema";
import { items, mediaFiles } from "../catalog/schema";
import { timestampColumn } from "../database/columns";
import type { PlaybackPlan } from "./plan";

export interface SessionPart {
  fileId: string;
  /** From `getFileRevision`: a plan is valid only for the content that it was made for. */
  fileRevision: string;
  plan: PlaybackPlan;
  /** Set for each part of a video in several files: where it starts in their common HLS stream. */
  timelineOffsetMs?: number;
}

/** Stored, so that a stream's URLs keep working after a long pause or a restart. */
export const playbackSessions = pgTable(
  "playback_sessions",
  {
    id: uuid().primaryKey().defaultRandom(),
    loginId: uuid()
      .notNull()
      .references(() => logins.id, { onDelete: "cascade" }),
    itemId: uuid()
      .notNull()
      .references(() => items.id, { onDelete: "cascade" }),
    /** One, except for an audiobook or a video in several files. */
    parts: jsonb().$type<SessionPart[]>().notNull(),
    startPositionMs: bigint({ mode: "number" }).notNull(),
    createdAt: timestampColumn().notNull().defaultNow(),
    endedAt: timestampColumn(),
  },
  (table) => [index().on(table.loginId), index().on(table.itemId)],
);

export const keyframeIndexes = pgTable("keyframe_indexes", {
  fileId: uuid()
    .primaryKey()
    .references(() => mediaFiles.id, { onDelete: "cascade" }),
  fileRevision: text().notNull(),
  /** Presentation times on the container's timeline. Empty when the file has no usable timestamps. */
  timesMs: integer().array().notNull(),
});
