DROP INDEX "items_by_genre";--> statement-breakpoint
CREATE INDEX "items_by_author" ON "items" USING btree ("author") WHERE author is not null;--> statement-breakpoint
CREATE INDEX "items_by_series_title" ON "items" USING btree ("series_title") WHERE series_title is not null;--> statement-breakpoint
CREATE INDEX "items_by_genre" ON "items" USING gin ("genres") WHERE kind not in ('track', 'episode', 'image') and genres <> '{}';