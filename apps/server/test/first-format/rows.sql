-- Rows as migration 0001_initial_schema stores them. Never edit them for a later format: add a migration.
-- Both passwords are "correct horse battery", and the login's token is "first-format-token".

insert into server_identity (id, name) values ('00000000-0000-4000-8000-000000000001', 'Harbour House');

insert into libraries (id, name, kind, paths, created_at) values
  ('00000000-0000-4000-8000-000000000021', 'Movies', 'movies', '{/media/movies}', '2027-01-01Z'),
  ('00000000-0000-4000-8000-000000000022', 'Books', 'books', '{/media/books}', '2027-01-02Z'),
  ('00000000-0000-4000-8000-000000000023', 'Audiobooks', 'audiobooks', '{/media/audiobooks}', '2027-01-03Z');

insert into accounts (id, username, username_key, password_hash, is_admin, library_ids) values
  ('00000000-0000-4000-8000-000000000011', 'Maya', 'maya', '$argon2id$v=19$m=19456,t=2,p=1$GGx6BbiOKjmbLke73jhzzQ$mqdYHqID1P9L9VHIlPSyfdTDm1iE3JWmB69ZkQKxjjc', true, null),
  ('00000000-0000-4000-8000-000000000012', 'Jonah', 'jonah', '$argon2id$v=19$m=19456,t=2,p=1$GGx6BbiOKjmbLke73jhzzQ$mqdYHqID1P9L9VHIlPSyfdTDm1iE3JWmB69ZkQKxjjc', false, '{00000000-0000-4000-8000-000000000021}');

insert into logins (id, account_id, token_hash, signing_key, device_name) values
  ('00000000-0000-4000-8000-000000000013', '00000000-0000-4000-8000-000000000011', 'HuFqn9BeIp9yJqmB7WVAOZFN87lidNK8i7rj7Z5HbWg', 'first-format-key', 'Phone');

insert into artwork (id, source, analyzed, tint) values
  ('poster', '{"type": "stored", "path": "artwork/poster.jpeg", "sizeBytes": 300, "modifiedAtMs": 0}', true, '#008080');

insert into items (id, library_id, kind, format, natural_key, title, sort_title, search_title, search_text, year, genres, duration_ms, artwork_id, own_artwork_id, scanned_metadata, edits, linked_edition_id, link_mode) values
  ('00000000-0000-4000-8000-000000000031', '00000000-0000-4000-8000-000000000021', 'movie', 'video', 'wickwood|2019', 'Wickwood Forest', 'wickwood forest', 'wickwood forest', ' wickwood forest', 2019, '{Drama}', 6000000, 'poster', 'poster',
    '{"title": "Wickwood", "year": 2019, "genres": ["Drama"]}', '{"title": "Wickwood Forest", "artworkId": "poster"}', null, null),
  ('00000000-0000-4000-8000-000000000032', '00000000-0000-4000-8000-000000000022', 'ebook', 'epub', 'tides', 'Tides', 'tides', 'tides', ' tides', null, '{}', null, null, null,
    '{"title": "Tides"}', null, '00000000-0000-4000-8000-000000000033', 'shared'),
  ('00000000-0000-4000-8000-000000000033', '00000000-0000-4000-8000-000000000023', 'audiobook', 'audio', 'tides', 'Tides', 'tides', 'tides', ' tides', null, '{}', 1000000, null, null,
    '{"title": "Tides"}', null, '00000000-0000-4000-8000-000000000032', 'shared');

insert into media_files (id, library_id, item_id, root_path, relative_path, size_bytes, modified_at_ms, status, duration_ms, container, bitrate, streams) values
  ('00000000-0000-4000-8000-000000000041', '00000000-0000-4000-8000-000000000021', '00000000-0000-4000-8000-000000000031', '/media/movies', 'Wickwood (2019).mp4', 1500000000, 1700000000000, 'indexed', 6000000, 'mp4', 2000000,
    '{"startTimeMs": 0,
      "video": {"index": 0, "codec": "h264", "codecTag": "avc1", "profile": "High", "level": 40, "pixelFormat": "yuv420p", "bitDepth": 8, "hdrFormat": null, "dolbyVisionProfile": null, "width": 1920, "height": 1080, "storedWidth": 1920, "storedHeight": 1080, "rotationDegrees": 0, "frameRate": 24, "interlaced": false, "bitrate": null},
      "audio": [{"index": 1, "codec": "aac", "profile": "LC", "channelCount": 2, "sampleRate": 48000, "bitDepth": null, "bitrate": 128000, "lossless": false, "language": "eng", "title": null, "isDefault": true}],
      "subtitles": [{"index": 1000, "codec": "subrip", "sidecarPath": "Wickwood (2019).es.srt", "language": "es", "title": null, "isDefault": false, "isForced": false, "isHearingImpaired": false, "width": null, "height": null}]}');

insert into chapters (item_id, index, title, start_ms, text_locator) values
  ('00000000-0000-4000-8000-000000000032', 0, 'Soundings', null, 'text/one.xhtml'),
  ('00000000-0000-4000-8000-000000000033', 0, 'Soundings', 0, null);

insert into edition_links (ebook_id, audiobook_id, link_mode, is_automatic, manual_pairs, alignment, source_digest) values
  ('00000000-0000-4000-8000-000000000032', '00000000-0000-4000-8000-000000000033', 'shared', false, '[{"textChapterIndex": 0, "audioChapterIndex": 0}]',
    '{"textUnit": "character", "textLength": 20000, "chapterOffsets": [0], "durationMs": 1000000,
      "spans": [{"textChapterIndex": 0, "audioChapterIndex": 0, "textStart": 0, "textEnd": 20000, "startMs": 0, "endMs": 1000000}]}', 'digest');

insert into progress_records (account_id, item_id, position_ms, locator, chapter_index, chapter_fraction, percent, completed, updated_at, client_session_started_at, session_id, sequence_number) values
  ('00000000-0000-4000-8000-000000000011', '00000000-0000-4000-8000-000000000031', 1800000, null, null, null, 30, false, '2027-01-05T20:00:00Z', '1970-01-01Z', 'phone-session', 7),
  ('00000000-0000-4000-8000-000000000011', '00000000-0000-4000-8000-000000000032', 500000, 'epubcfi(/6/2!/4/2)', 0, 0.5, 50, false, '2027-01-04T20:00:00Z', '1970-01-01Z', 'reader-session', 2),
  ('00000000-0000-4000-8000-000000000011', '00000000-0000-4000-8000-000000000033', 500000, 'epubcfi(/6/2!/4/2)', 0, 0.5, 50, false, '2027-01-04T20:00:00Z', '1970-01-01Z', 'reader-session', 2);

insert into progress_history (account_id, item_id, position_ms, percent, completed, id, sequence_number, reason) values
  ('00000000-0000-4000-8000-000000000011', '00000000-0000-4000-8000-000000000031', 600000, 10, false, 'tablet-session', 3, 'replaced');

insert into collections (id, account_id, public_id, name, name_key) values
  ('00000000-0000-4000-8000-000000000051', '00000000-0000-4000-8000-000000000011', 'weekend', 'Weekend', 'weekend');

insert into collection_items (collection_id, item_id, position) values
  ('00000000-0000-4000-8000-000000000051', '00000000-0000-4000-8000-000000000032', 1),
  ('00000000-0000-4000-8000-000000000051', '00000000-0000-4000-8000-000000000031', 2);

insert into requests (id, account_id, title, search_title, kind, note, status, release_date) values
  ('00000000-0000-4000-8000-000000000061', '00000000-0000-4000-8000-000000000012', 'Far Tethys', 'far tethys', 'movie', 'In 4K', 'pending', '2027-03-01');

insert into plugin_configurations (plugin_id, settings) values
  ('radarr', '{"url": "http://radarr.invalid:7878", "apiKey": "first-format-key"}');

insert into connected_libraries (library_id, plugin_id, remote_library_id, remote_path, local_path) values
  ('00000000-0000-4000-8000-000000000021', 'radarr', '1', '/movies', '/media/movies');
