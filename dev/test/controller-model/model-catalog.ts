import { SERVER_ID_HEADER } from "@mantel/contract/addresses";
import { editionLinks } from "@mantel/server/catalog/edition-link-schema";
import { chapters, mediaFiles } from "@mantel/server/catalog/schema";
import { insertItem, insertLibrary } from "@mantel/server/test/catalog-rows";
import { runInRealTime } from "./simulated-clock";

export const MINUTE_MS = 60_000;
export const BOOK_DURATION_MS = 120 * MINUTE_MS;
export const CHAPTER_COUNT = 6;
const CHAPTER_DURATION_MS = BOOK_DURATION_MS / CHAPTER_COUNT;
const PART_COUNT = 4;
/** Of the PDF, and of the EPUB in the simulated WebView. */
export const PAGE_COUNT = 360;
/** How long a page takes to narrate. It makes three pages one minute. */
export const PAGE_DURATION_MS = BOOK_DURATION_MS / PAGE_COUNT;
export const CHAPTER_PAGE_COUNT = PAGE_COUNT / CHAPTER_COUNT;

const CHAPTER_INDEXES = [...Array(CHAPTER_COUNT).keys()];

/** A movie in two cuts, an EPUB that shares its position with an audiobook of four files, and a PDF. */
export async function insertCatalog(database) {
  const { id: libraryId } = await insertLibrary(database);
  const addItem = (kind, format, values) =>
    insertItem(database, { libraryId, title: format, kind, format, ...values });
  const addFiles = (itemId, files) =>
    database
      .insert(mediaFiles)
      .values(
        files.map((file, index) => ({
          ...{ libraryId, itemId, rootPath: "/media", relativePath: `${itemId}/${index}` },
          ...{ sizeBytes: 1, modifiedAtMs: 1, status: "indexed", ...file },
        })),
      )
      .returning();
  const addChapters = (itemId, getFields) =>
    database
      .insert(chapters)
      .values(
        CHAPTER_INDEXES.map((index) => ({ itemId, index, depth: 0, title: `${index}`, ...getFields(index) })),
      );

  const movie = await addItem("movie", "video", { durationMs: 90 * MINUTE_MS });
  const audiobook = await addItem("audiobook", "audio", { durationMs: BOOK_DURATION_MS });
  const epub = await addItem("ebook", "epub", { linkMode: "shared", linkedEditionId: audiobook.id });
  const pdf = await addItem("ebook", "pdf", { pageCount: PAGE_COUNT });
  const linkStatement = "update items set link_mode = 'shared', linked_edition_id = $1 where id = $2";
  await database.$client.query(linkStatement, [epub.id, audiobook.id]);
  const cuts = await addFiles(movie.id, [{ durationMs: 90 * MINUTE_MS }, { durationMs: 120 * MINUTE_MS }]);
  const partMs = BOOK_DURATION_MS / PART_COUNT;
  const parts = await addFiles(
    audiobook.id,
    Array.from({ length: PART_COUNT }, (_, index) => ({ startMs: index * partMs, durationMs: partMs })),
  );
  await addChapters(audiobook.id, (index) => ({ startMs: index * CHAPTER_DURATION_MS }));
  await addChapters(epub.id, (index) => ({ textLocator: `${index}.html` }));
  await addChapters(pdf.id, (index) => ({ textLocator: `${index * CHAPTER_PAGE_COUNT}` }));
  const alignment = {
    textUnit: "character",
    textLength: CHAPTER_COUNT * 1000,
    chapterOffsets: CHAPTER_INDEXES.map((index) => index * 1000),
    durationMs: BOOK_DURATION_MS,
    spans: [],
  };
  const link = { ebookId: epub.id, audiobookId: audiobook.id, linkMode: "shared", isAutomatic: true };
  await database.insert(editionLinks).values({ ...link, alignment, sourceDigest: "" });
  return { movie, cuts, audiobook, parts, epub, pdf };
}

function createPlaybackSession({ movie, cuts, parts }, itemId, { versionId }) {
  const files = itemId === movie.id ? [cuts.find(({ id }) => id === versionId) ?? cuts[0]] : parts;
  const streams = files.map(({ id, startMs }) => ({ id, startMs, mode: "direct", streamUrl: `/${id}` }));
  return {
    ...{ ...streams[0], id: "session", itemId, versionId: files[0].id, parts: streams, reason: null },
    ...{ video: null, audio: null, audioTrack: null, subtitleTrack: null, seekPreviews: null },
    ...{ audioTracks: [], subtitleTracks: [] },
  };
}

/** The real server, except for the two routes that would read media files. */
export function createCatalogServer(app, serverId, catalog) {
  function createResponse(data) {
    return { statusCode: 200, headers: { [SERVER_ID_HEADER]: serverId }, body: JSON.stringify(data) };
  }
  return {
    inject(request) {
      const [, , resource, itemId, action] = new URL(request.url).pathname.split("/");
      if (resource === "playback")
        return createResponse(createPlaybackSession(catalog, itemId, JSON.parse(request.payload)));
      if (action !== "reading") return runInRealTime(() => app.inject(request));
      const pages = itemId === catalog.pdf.id ? { count: PAGE_COUNT, urlTemplate: "", aspectRatio: 1 } : null;
      return createResponse({ revision: "1", downloadUrl: "/file", pages });
    },
  };
}
