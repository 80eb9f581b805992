CREATE TABLE "item_aliases" (
	"id" uuid PRIMARY KEY NOT NULL,
	"item_id" uuid NOT NULL
);
--> statement-breakpoint
DROP INDEX "media_files_path";--> statement-breakpoint
DROP INDEX "scans_by_library";--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "successor_id" uuid;--> statement-breakpoint
ALTER TABLE "media_files" ADD COLUMN "has_moved" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "media_files" ADD COLUMN "group_key" text;--> statement-breakpoint
ALTER TABLE "scans" ADD COLUMN "sequence_number" bigserial NOT NULL;--> statement-breakpoint
ALTER TABLE "scans" ADD COLUMN "deferred_file_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "item_aliases" ADD CONSTRAINT "item_aliases_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "item_aliases_by_item" ON "item_aliases" USING btree ("item_id");--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_successor_id_items_id_fk" FOREIGN KEY ("successor_id") REFERENCES "public"."items"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "items_by_successor" ON "items" USING btree ("successor_id") WHERE successor_id is not null;--> statement-breakpoint
CREATE INDEX "media_files_by_content" ON "media_files" USING btree ("content_hash");--> statement-breakpoint
CREATE UNIQUE INDEX "media_files_path" ON "media_files" USING btree ("library_id","root_path","relative_path",(case when status = 'missing' then id::text else '' end));--> statement-breakpoint
CREATE INDEX "scans_by_library" ON "scans" USING btree ("library_id","sequence_number");--> statement-breakpoint
-- The new column numbered the existing scans in storage order.
UPDATE scans SET sequence_number = ordered.sequence_number
FROM (SELECT id, row_number() OVER (ORDER BY queued_at) AS sequence_number FROM scans) AS ordered
WHERE scans.id = ordered.id;
