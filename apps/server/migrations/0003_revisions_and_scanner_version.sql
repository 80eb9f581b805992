CREATE TABLE "removed_libraries" (
	"library_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "media_files" ALTER COLUMN "fingerprint" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "media_files" ALTER COLUMN "fingerprint" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "accounts" ADD COLUMN "completion_revision" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "media_files" ADD COLUMN "scanner_version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "media_files" ADD COLUMN "has_transient_error" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "removed_libraries" ADD CONSTRAINT "removed_libraries_library_id_libraries_id_fk" FOREIGN KEY ("library_id") REFERENCES "public"."libraries"("id") ON DELETE cascade ON UPDATE no action;