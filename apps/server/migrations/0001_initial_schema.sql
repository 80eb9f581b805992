CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"username" text NOT NULL,
	"username_key" text NOT NULL,
	"password_hash" text NOT NULL,
	"is_admin" boolean NOT NULL,
	"library_ids" uuid[],
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "accounts_username_key" UNIQUE("username_key")
);
--> statement-breakpoint
CREATE TABLE "logins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"signing_key" text NOT NULL,
	"device_name" text,
	"parent_login_id" uuid,
	"expires_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"last_used_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "logins_token_hash" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "acquisitions" (
	"request_id" uuid PRIMARY KEY NOT NULL,
	"plugin_id" text NOT NULL,
	"candidate_id" text,
	"reference" text,
	"state" text DEFAULT 'waiting' NOT NULL,
	"percent" double precision,
	"error" text,
	"release_date" date,
	"next_check_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "artwork" (
	"id" text PRIMARY KEY NOT NULL,
	"source" jsonb NOT NULL,
	"analyzed" boolean DEFAULT false NOT NULL,
	"thumbhash" text,
	"tint" text
);
--> statement-breakpoint
CREATE TABLE "chapters" (
	"item_id" uuid NOT NULL,
	"index" integer NOT NULL,
	"title" text NOT NULL,
	"depth" integer DEFAULT 0 NOT NULL,
	"start_ms" bigint,
	"text_locator" text,
	CONSTRAINT "chapters_item_id_index_pk" PRIMARY KEY("item_id","index")
);
--> statement-breakpoint
CREATE TABLE "items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"library_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"format" text,
	"parent_id" uuid,
	"series_id" uuid,
	"natural_key" text COLLATE "C" NOT NULL,
	"missing" boolean DEFAULT false NOT NULL,
	"added_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"title" text NOT NULL,
	"sort_title" text COLLATE "C" NOT NULL,
	"order_key" text COLLATE "C" DEFAULT '' NOT NULL,
	"search_title" text COLLATE "C" NOT NULL,
	"search_text" text NOT NULL,
	"year" integer,
	"overview" text,
	"genres" text[] DEFAULT '{}' NOT NULL,
	"artist" text,
	"author" text,
	"narrator" text,
	"album_title" text,
	"series_title" text,
	"season_number" integer,
	"episode_number" integer,
	"last_episode_number" integer,
	"disc_number" integer,
	"track_number" integer,
	"volume_number" double precision,
	"issue_number" double precision,
	"width" integer,
	"height" integer,
	"captured_at" timestamp (3) with time zone,
	"reading_direction" text,
	"duration_ms" bigint,
	"page_count" integer,
	"child_count" integer DEFAULT 0 NOT NULL,
	"artwork_id" text,
	"backdrop_id" text,
	"thumbhash" text,
	"tint" text,
	"own_artwork_id" text,
	"own_backdrop_id" text,
	"scanned_metadata" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"connected_metadata" jsonb,
	"edits" jsonb,
	"linked_edition_id" uuid,
	"link_mode" text
);
--> statement-breakpoint
CREATE TABLE "media_files" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"library_id" uuid NOT NULL,
	"item_id" uuid,
	"root_path" text NOT NULL,
	"relative_path" text NOT NULL,
	"size_bytes" bigint NOT NULL,
	"modified_at_ms" bigint NOT NULL,
	"fingerprint" text DEFAULT '' NOT NULL,
	"content_hash" text,
	"status" text NOT NULL,
	"error" text,
	"version_label" text,
	"start_ms" bigint DEFAULT 0 NOT NULL,
	"duration_ms" bigint,
	"container" text,
	"bitrate" integer,
	"streams" jsonb
);
--> statement-breakpoint
CREATE TABLE "collection_items" (
	"collection_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"position" integer NOT NULL,
	CONSTRAINT "collection_items_collection_id_item_id_pk" PRIMARY KEY("collection_id","item_id")
);
--> statement-breakpoint
CREATE TABLE "collections" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"public_id" text NOT NULL,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "collections_public_id" UNIQUE("account_id","public_id"),
	CONSTRAINT "collections_name_key" UNIQUE("account_id","name_key")
);
--> statement-breakpoint
CREATE TABLE "connected_artwork" (
	"reference_digest" text PRIMARY KEY NOT NULL,
	"artwork_id" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "connected_libraries" (
	"library_id" uuid PRIMARY KEY NOT NULL,
	"plugin_id" text NOT NULL,
	"remote_library_id" text NOT NULL,
	"remote_path" text NOT NULL,
	"local_path" text NOT NULL,
	"synced_at" timestamp (3) with time zone,
	"matched_item_count" integer DEFAULT 0 NOT NULL,
	"error" text
);
--> statement-breakpoint
CREATE TABLE "edition_links" (
	"ebook_id" uuid NOT NULL,
	"audiobook_id" uuid NOT NULL,
	"link_mode" text,
	"is_automatic" boolean NOT NULL,
	"manual_pairs" jsonb,
	"alignment" jsonb NOT NULL,
	"source_digest" text NOT NULL,
	CONSTRAINT "edition_links_ebook_id_audiobook_id_pk" PRIMARY KEY("ebook_id","audiobook_id")
);
--> statement-breakpoint
CREATE TABLE "worker_heartbeats" (
	"pool_id" text PRIMARY KEY NOT NULL,
	"seen_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "libraries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"paths" text[] NOT NULL,
	"revision" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "keyframe_indexes" (
	"file_id" uuid PRIMARY KEY NOT NULL,
	"file_revision" text NOT NULL,
	"times_ms" integer[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "playback_sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"login_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"parts" jsonb NOT NULL,
	"start_position_ms" bigint NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"ended_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "plugin_configurations" (
	"plugin_id" text PRIMARY KEY NOT NULL,
	"settings" jsonb NOT NULL,
	"last_error" text
);
--> statement-breakpoint
CREATE TABLE "progress_history" (
	"account_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"position_ms" bigint,
	"locator" text,
	"chapter_index" integer,
	"chapter_fraction" double precision,
	"percent" double precision NOT NULL,
	"completed" boolean NOT NULL,
	"id" text NOT NULL,
	"sequence_number" bigint,
	"reason" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "progress_history_account_id_item_id_id_pk" PRIMARY KEY("account_id","item_id","id")
);
--> statement-breakpoint
CREATE TABLE "progress_records" (
	"account_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"position_ms" bigint,
	"locator" text,
	"chapter_index" integer,
	"chapter_fraction" double precision,
	"percent" double precision NOT NULL,
	"completed" boolean NOT NULL,
	"last_item_id" uuid,
	"hidden_from_continue" boolean DEFAULT false NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"client_session_started_at" timestamp (3) with time zone NOT NULL,
	"session_id" text NOT NULL,
	"sequence_number" bigint,
	CONSTRAINT "progress_records_account_id_item_id_pk" PRIMARY KEY("account_id","item_id")
);
--> statement-breakpoint
CREATE TABLE "requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"title" text NOT NULL,
	"search_title" text COLLATE "C" NOT NULL,
	"kind" text NOT NULL,
	"note" text,
	"status" text DEFAULT 'pending' NOT NULL,
	"release_date" date,
	"item_id" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "scan_batches" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"scan_id" uuid NOT NULL,
	"units" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "scans" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"library_id" uuid NOT NULL,
	"status" text DEFAULT 'queued' NOT NULL,
	"trigger" text NOT NULL,
	"processed_file_count" integer DEFAULT 0 NOT NULL,
	"total_file_count" integer DEFAULT 0 NOT NULL,
	"changed_file_count" integer DEFAULT 0 NOT NULL,
	"unreadable_file_count" integer DEFAULT 0 NOT NULL,
	"missing_file_count" integer DEFAULT 0 NOT NULL,
	"error" text,
	"queued_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"started_at" timestamp (3) with time zone,
	"finished_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "server_identity" (
	"singleton" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"name" text DEFAULT 'Mantel' NOT NULL,
	CONSTRAINT "server_identity_single_row" CHECK ("server_identity"."singleton")
);
--> statement-breakpoint
ALTER TABLE "logins" ADD CONSTRAINT "logins_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "logins" ADD CONSTRAINT "logins_parent_login_id_logins_id_fk" FOREIGN KEY ("parent_login_id") REFERENCES "public"."logins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "acquisitions" ADD CONSTRAINT "acquisitions_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chapters" ADD CONSTRAINT "chapters_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_library_id_libraries_id_fk" FOREIGN KEY ("library_id") REFERENCES "public"."libraries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_parent_id_items_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_linked_edition_id_items_id_fk" FOREIGN KEY ("linked_edition_id") REFERENCES "public"."items"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_files" ADD CONSTRAINT "media_files_library_id_libraries_id_fk" FOREIGN KEY ("library_id") REFERENCES "public"."libraries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_files" ADD CONSTRAINT "media_files_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "collection_items" ADD CONSTRAINT "collection_items_collection_id_collections_id_fk" FOREIGN KEY ("collection_id") REFERENCES "public"."collections"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "collection_items" ADD CONSTRAINT "collection_items_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "collections" ADD CONSTRAINT "collections_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connected_libraries" ADD CONSTRAINT "connected_libraries_library_id_libraries_id_fk" FOREIGN KEY ("library_id") REFERENCES "public"."libraries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "edition_links" ADD CONSTRAINT "edition_links_ebook_id_items_id_fk" FOREIGN KEY ("ebook_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "edition_links" ADD CONSTRAINT "edition_links_audiobook_id_items_id_fk" FOREIGN KEY ("audiobook_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "keyframe_indexes" ADD CONSTRAINT "keyframe_indexes_file_id_media_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."media_files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "playback_sessions" ADD CONSTRAINT "playback_sessions_login_id_logins_id_fk" FOREIGN KEY ("login_id") REFERENCES "public"."logins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "playback_sessions" ADD CONSTRAINT "playback_sessions_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "progress_history" ADD CONSTRAINT "progress_history_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "progress_history" ADD CONSTRAINT "progress_history_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "progress_records" ADD CONSTRAINT "progress_records_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "progress_records" ADD CONSTRAINT "progress_records_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scan_batches" ADD CONSTRAINT "scan_batches_scan_id_scans_id_fk" FOREIGN KEY ("scan_id") REFERENCES "public"."scans"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scans" ADD CONSTRAINT "scans_library_id_libraries_id_fk" FOREIGN KEY ("library_id") REFERENCES "public"."libraries"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "logins_account_id_index" ON "logins" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "artwork_pending" ON "artwork" USING btree ("id") WHERE not analyzed;--> statement-breakpoint
CREATE INDEX "items_by_natural_key" ON "items" USING btree ("natural_key");--> statement-breakpoint
CREATE INDEX "items_by_artwork" ON "items" USING btree (coalesce(artwork_id, backdrop_id));--> statement-breakpoint
CREATE INDEX "items_by_parent" ON "items" USING btree ("parent_id","order_key");--> statement-breakpoint
CREATE INDEX "items_by_series" ON "items" USING btree ("series_id") WHERE series_id is not null;--> statement-breakpoint
CREATE INDEX "items_by_linked_edition" ON "items" USING btree ("linked_edition_id") WHERE linked_edition_id is not null;--> statement-breakpoint
CREATE INDEX "items_by_title" ON "items" USING btree ("library_id","kind","sort_title","id") WHERE not missing;--> statement-breakpoint
CREATE INDEX "items_by_date_added" ON "items" USING btree ("library_id","kind","added_at","id") WHERE not missing;--> statement-breakpoint
CREATE INDEX "items_by_year" ON "items" USING btree ("library_id","kind","year","sort_title","id") WHERE not missing;--> statement-breakpoint
CREATE INDEX "items_by_year_descending" ON "items" USING btree ("library_id","kind","year" DESC NULLS LAST,"sort_title","id") WHERE not missing;--> statement-breakpoint
CREATE INDEX "items_by_search_title" ON "items" USING btree ("search_title","kind","library_id","id") WHERE not missing;--> statement-breakpoint
CREATE INDEX "items_by_genre" ON "items" USING gin ("genres") WHERE kind not in ('track', 'episode', 'image');--> statement-breakpoint
CREATE INDEX "items_by_search_text" ON "items" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE UNIQUE INDEX "media_files_path" ON "media_files" USING btree ("library_id","root_path","relative_path");--> statement-breakpoint
CREATE INDEX "media_files_by_item" ON "media_files" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "media_files_missing" ON "media_files" USING btree ("library_id","content_hash") WHERE status = 'missing';--> statement-breakpoint
CREATE INDEX "collection_items_by_position" ON "collection_items" USING btree ("collection_id","position");--> statement-breakpoint
CREATE INDEX "collection_items_by_item" ON "collection_items" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "edition_links_by_audiobook" ON "edition_links" USING btree ("audiobook_id");--> statement-breakpoint
CREATE UNIQUE INDEX "edition_links_one_per_ebook" ON "edition_links" USING btree ("ebook_id") WHERE link_mode is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "edition_links_one_per_audiobook" ON "edition_links" USING btree ("audiobook_id") WHERE link_mode is not null;--> statement-breakpoint
CREATE INDEX "playback_sessions_login_id_index" ON "playback_sessions" USING btree ("login_id");--> statement-breakpoint
CREATE INDEX "playback_sessions_item_id_index" ON "playback_sessions" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "progress_history_by_item" ON "progress_history" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "progress_records_unfinished" ON "progress_records" USING btree ("account_id","updated_at") WHERE not completed;--> statement-breakpoint
CREATE INDEX "progress_records_completed" ON "progress_records" USING btree ("account_id","item_id") WHERE completed;--> statement-breakpoint
CREATE INDEX "progress_records_by_item" ON "progress_records" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "requests_by_account" ON "requests" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "requests_by_item" ON "requests" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "scans_by_library" ON "scans" USING btree ("library_id","queued_at");--> statement-breakpoint
CREATE UNIQUE INDEX "scans_one_queued" ON "scans" USING btree ("library_id") WHERE status = 'queued';