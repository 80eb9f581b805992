ALTER TABLE "progress_history" ADD COLUMN "version_id" uuid;--> statement-breakpoint
ALTER TABLE "progress_history" ADD COLUMN "part_id" uuid;--> statement-breakpoint
ALTER TABLE "progress_history" ADD COLUMN "part_offset_ms" bigint;--> statement-breakpoint
ALTER TABLE "progress_history" ADD COLUMN "marked_done" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "progress_records" ADD COLUMN "version_id" uuid;--> statement-breakpoint
ALTER TABLE "progress_records" ADD COLUMN "part_id" uuid;--> statement-breakpoint
ALTER TABLE "progress_records" ADD COLUMN "part_offset_ms" bigint;--> statement-breakpoint
ALTER TABLE "progress_records" ADD COLUMN "marked_done" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "progress_records" ADD COLUMN "device_name" text;--> statement-breakpoint
UPDATE "progress_records" AS target SET ("part_id", "part_offset_ms") = (
  SELECT part.id, target.position_ms - part.start_ms FROM media_files AS part
  WHERE part.item_id = book.id AND part.status = 'indexed' AND part.start_ms <= target.position_ms
  ORDER BY part.start_ms DESC LIMIT 1
) FROM items AS book
WHERE book.kind = 'audiobook'
  AND target.item_id IN (book.id, CASE WHEN book.link_mode = 'shared' THEN book.linked_edition_id END);--> statement-breakpoint
UPDATE "progress_history" AS target SET ("part_id", "part_offset_ms") = (
  SELECT part.id, target.position_ms - part.start_ms FROM media_files AS part
  WHERE part.item_id = book.id AND part.status = 'indexed' AND part.start_ms <= target.position_ms
  ORDER BY part.start_ms DESC LIMIT 1
) FROM items AS book
WHERE book.kind = 'audiobook' AND target.item_id = book.id;
