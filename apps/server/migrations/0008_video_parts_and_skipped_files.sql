CREATE TABLE "skipped_files" (
	"library_id" uuid NOT NULL,
	"root_path" text NOT NULL,
	"relative_path" text NOT NULL,
	"reason" text NOT NULL,
	CONSTRAINT "skipped_files_library_id_root_path_relative_path_pk" PRIMARY KEY("library_id","root_path","relative_path")
);
--> statement-breakpoint
ALTER TABLE "items" ALTER COLUMN "episode_number" SET DATA TYPE double precision;--> statement-breakpoint
ALTER TABLE "media_files" ADD COLUMN "part_group" text;--> statement-breakpoint
ALTER TABLE "media_files" ADD COLUMN "has_missing_part" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "media_files" ADD COLUMN "provider_ids" jsonb;--> statement-breakpoint
ALTER TABLE "skipped_files" ADD CONSTRAINT "skipped_files_library_id_libraries_id_fk" FOREIGN KEY ("library_id") REFERENCES "public"."libraries"("id") ON DELETE cascade ON UPDATE no action;