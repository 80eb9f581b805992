CREATE TABLE "ended_logins" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"ended_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "server_identity" ADD COLUMN "public_url" text;
--> statement-breakpoint
-- A login also ends by cascade, with its account. Only a management session has `expires_at`, and it needs no proof.
CREATE FUNCTION record_ended_login() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO ended_logins (token_hash) VALUES (OLD.token_hash) ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER record_after_delete AFTER DELETE ON logins
  FOR EACH ROW WHEN (OLD.expires_at IS NULL) EXECUTE FUNCTION record_ended_login();
