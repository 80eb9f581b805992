import { finished } from "node:stream/promises";
import { countSlices, MAXIMUM_SLICE_COUNT } from "@mantel/contract/pages";
import { pageTextSchema, readingManifestSchema } from "@mantel/contract/reading";
import type { FastifyRequest } from "fastify";
import { z } from "zod";
import { createSignedUrl } from "../accounts/signed-urls";
import { getFileRevision } from "../catalog/file-revision";
import { getAbsolutePath, listPresentFiles } from "../catalog/media-files";
import type { ItemRow, MediaFileRow } from "../catalog/schema";
import { getVisibleItemRow } from "../catalog/viewer-policy";
import type { ServerContext } from "../context";
import { withArchive } from "../formats/archive";
import { listComicPages } from "../formats/comic";
import { UnreadableFileError } from "../formats/limits";
import { readPdfPageText } from "../formats/pdf";
import { idParamsSchema, type App } from "../http/app";
import { getDisconnectionSignal } from "../http/disconnection";
import { createFileUnavailableError, createNotFoundError, HttpError } from "../http/errors";
import { sendMediaFile } from "../http/send-file";
import { stat } from "../storage/media-file-system";
import { createPageArchive, getReadablePath } from "./page-archive";
import { describePages, getPageSizes } from "./page-sizes";
import { readComicPageImage, renderPdfPageImage } from "./pages";
import { FONT_SUFFIX_MARKER, getReadingRevision } from "./revision";

const DEFAULT_WIDTH = 1600;
const COMIC_CONTENT_TYPE = "application/vnd.comicbook+zip";
const CONTENT_TYPES: Record<string, string> = { epub: "application/epub+zip", pdf: "application/pdf" };

const pageParamsSchema = z.object({ id: z.string(), index: z.coerce.number().int().min(0) });
const pageQuerySchema = z.object({
  width: z.coerce.number().int().positive().default(DEFAULT_WIDTH),
  sliceIndex: z.coerce.number().int().min(0).default(0),
  sliceCount: z.coerce.number().int().min(1).max(MAXIMUM_SLICE_COUNT).default(1),
  revision: z.string().optional(),
});
const archiveQuerySchema = z.object({ sliced: z.stringbool().default(false) });

function isComic({ container }: MediaFileRow): boolean {
  return container === "cbz" || container === "cbr";
}

function assertPageExists({ pageCount, format }: ItemRow, index: number): void {
  if (format === "epub" || index >= (pageCount ?? 0)) throw createNotFoundError("page");
}

export function registerReadingRoutes(app: App, { database, cache }: ServerContext): void {
  /** Calls `read` with the file of the requested book or comic. A failure to read it gives 422. */
  async function withPublication<Result>(
    { login, params, log }: FastifyRequest<{ Params: { id: string } }>,
    read: (file: MediaFileRow, item: ItemRow) => Promise<Result>,
  ): Promise<Result> {
    const item = await getVisibleItemRow(database, login.account, params.id);
    if (item.kind !== "ebook" && item.kind !== "comic") throw createNotFoundError("file");
    const file = (await listPresentFiles(database, item.id)).find(({ status }) => status === "indexed");
    try {
      if (!file) throw new UnreadableFileError("The last scan couldn't read the file");
      return await read(file, item);
    } catch (error) {
      // An error of a system call, such as a full disk, says nothing about the file's content.
      if (error instanceof HttpError || (error instanceof Error && "syscall" in error)) throw error;
      log.warn({ err: error, itemId: item.id }, "Can't read a publication");
      throw new HttpError(422, "unreadable_file", "This file can't be opened");
    }
  }

  app.get(
    "/api/items/:id/reading",
    {
      config: { access: "member" },
      schema: { params: idParamsSchema, response: { 200: readingManifestSchema } },
    },
    (request) =>
      withPublication(request, async (file, { id }) => {
        // A failed download or page image doesn't tell the app its cause.
        await stat(getAbsolutePath(file)).catch((error: unknown) => {
          throw createFileUnavailableError(error);
        });
        const [revision, pages] = await Promise.all([
          getReadingRevision(file),
          file.container === "epub" ? null : describePages(cache, file),
        ]);
        const createUrl = (path: string): string =>
          createSignedUrl(request.login, `/api/items/${id}/${path}`);
        return {
          revision,
          downloadUrl: createUrl(isComic(file) ? "pages" : "file"),
          pages: pages && { ...pages, urlTemplate: `${createUrl("pages/{index}")}&revision=${revision}` },
        };
      }),
  );

  app.get(
    "/api/items/:id/file",
    { config: { access: "signed" }, schema: { params: idParamsSchema } },
    (request, reply) =>
      withPublication(request, async (file) =>
        sendMediaFile(reply, await getReadablePath(cache, file), {
          contentType: CONTENT_TYPES[file.container ?? ""] ?? COMIC_CONTENT_TYPE,
        }),
      ),
  );

  // A comic's own entry names may be in an encoding that a phone can't unpack, so these are renamed.
  app.get(
    "/api/items/:id/pages",
    { config: { access: "signed" }, schema: { params: idParamsSchema, querystring: archiveQuerySchema } },
    (request, reply) =>
      withPublication(request, async (file) => {
        if (!isComic(file)) throw createNotFoundError("comic");
        const sizes = request.query.sliced ? await getPageSizes(cache, file) : [];
        const slicing = {
          sliceCounts: sizes.map((size) => (size ? countSlices(size.width / size.height) : 1)),
          abortSignal: getDisconnectionSignal(reply),
        };
        await withArchive(await getReadablePath(cache, file), async (archive) => {
          void reply
            .type(COMIC_CONTENT_TYPE)
            .send(createPageArchive(listComicPages(archive), (page) => archive.readEntry(page), slicing));
          // The archive stays open until the response ends, or the client leaves.
          await Promise.allSettled([finished(reply.raw)]);
        });
        return reply;
      }),
  );

  app.get(
    "/api/items/:id/pages/:index",
    { config: { access: "signed" }, schema: { params: pageParamsSchema, querystring: pageQuerySchema } },
    (request, reply) =>
      withPublication(request, async (file, item) => {
        const { params, query } = request;
        assertPageExists(item, params.index);
        if (query.sliceIndex >= query.sliceCount) throw createNotFoundError("slice");
        const readPage = isComic(file) ? readComicPageImage : renderPdfPageImage;
        const { bytes, contentType, isFontMissing } = await readPage(
          await getReadablePath(cache, file),
          params.index,
          query,
          getDisconnectionSignal(reply),
        );
        const isImmutable =
          !isFontMissing && query.revision?.split(FONT_SUFFIX_MARKER)[0] === getFileRevision(file);
        return reply
          .type(contentType)
          .header("cache-control", isImmutable ? "private, max-age=31536000, immutable" : "private, no-cache")
          .send(bytes);
      }),
  );

  app.get(
    "/api/items/:id/pages/:index/text",
    { config: { access: "member" }, schema: { params: pageParamsSchema, response: { 200: pageTextSchema } } },
    (request) =>
      withPublication(request, async (file, item) => {
        assertPageExists(item, request.params.index);
        return {
          text: isComic(file) ? "" : await readPdfPageText(getAbsolutePath(file), request.params.index),
        };
      }),
  );
}
