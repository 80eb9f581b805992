-- A fingerprint was "PATH_DIGEST:UNIT_DIGEST", and is now the unit's digest alone. An empty or "outdated" one
-- asked for the file to be read again, as null now does.
UPDATE media_files SET fingerprint = nullif(nullif(split_part(fingerprint, ':', 2), ''), 'outdated');
--> statement-breakpoint
-- Reading a PDF again gives its cover a new artwork ID, in place of one that may be cached without its CJK text.
UPDATE media_files SET fingerprint = null WHERE container = 'pdf';
--> statement-breakpoint
-- Cached totals and facets are keyed by these two revisions. An update has a trigger for the old rows and one for
-- the new rows, since it can move a row to another library, or make a record incomplete.
CREATE FUNCTION replace_library_revisions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE libraries SET revision = gen_random_uuid() WHERE id IN (SELECT library_id FROM changed_rows);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER revision_after_insert AFTER INSERT ON items REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION replace_library_revisions();
--> statement-breakpoint
CREATE TRIGGER revision_after_update_from AFTER UPDATE ON items REFERENCING OLD TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION replace_library_revisions();
--> statement-breakpoint
CREATE TRIGGER revision_after_update_to AFTER UPDATE ON items REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION replace_library_revisions();
--> statement-breakpoint
CREATE TRIGGER revision_after_delete AFTER DELETE ON items REFERENCING OLD TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION replace_library_revisions();
--> statement-breakpoint
CREATE FUNCTION replace_completion_revisions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE accounts SET completion_revision = gen_random_uuid()
  WHERE id IN (SELECT account_id FROM changed_rows WHERE completed);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER revision_after_insert AFTER INSERT ON progress_records REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION replace_completion_revisions();
--> statement-breakpoint
CREATE TRIGGER revision_after_update_from AFTER UPDATE ON progress_records REFERENCING OLD TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION replace_completion_revisions();
--> statement-breakpoint
CREATE TRIGGER revision_after_update_to AFTER UPDATE ON progress_records REFERENCING NEW TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION replace_completion_revisions();
--> statement-breakpoint
CREATE TRIGGER revision_after_delete AFTER DELETE ON progress_records REFERENCING OLD TABLE AS changed_rows
  FOR EACH STATEMENT EXECUTE FUNCTION replace_completion_revisions();
