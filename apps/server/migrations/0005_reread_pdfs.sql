-- The first format cached a blank cover when a PDF needed a font that wasn't installed. Reading the file again
-- gives its cover a new artwork ID.
UPDATE "media_files" SET "scanner_version" = 0 WHERE "container" = 'pdf';
