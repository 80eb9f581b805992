CREATE TABLE "download_preparations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"request_key" text NOT NULL,
	"item_id" uuid NOT NULL,
	"request" jsonb NOT NULL,
	"status" text NOT NULL,
	"percent" integer DEFAULT 0 NOT NULL,
	"error" jsonb,
	"content" jsonb,
	CONSTRAINT "download_preparations_requestKey_unique" UNIQUE("request_key")
);
--> statement-breakpoint
CREATE TABLE "downloaded_items" (
	"account_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	CONSTRAINT "downloaded_items_account_id_item_id_pk" PRIMARY KEY("account_id","item_id")
);
--> statement-breakpoint
CREATE TABLE "downloads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"login_id" uuid NOT NULL,
	"preparation_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "downloads_loginId_preparationId_unique" UNIQUE("login_id","preparation_id")
);
--> statement-breakpoint
ALTER TABLE "download_preparations" ADD CONSTRAINT "download_preparations_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "downloaded_items" ADD CONSTRAINT "downloaded_items_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "downloaded_items" ADD CONSTRAINT "downloaded_items_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "downloads" ADD CONSTRAINT "downloads_login_id_logins_id_fk" FOREIGN KEY ("login_id") REFERENCES "public"."logins"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "downloads" ADD CONSTRAINT "downloads_preparation_id_download_preparations_id_fk" FOREIGN KEY ("preparation_id") REFERENCES "public"."download_preparations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "download_preparations_item_id_index" ON "download_preparations" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "downloaded_items_item_id_index" ON "downloaded_items" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "downloads_preparation_id_index" ON "downloads" USING btree ("preparation_id");