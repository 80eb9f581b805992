import type { Stats } from "node:fs";
import type { IncomingHttpHeaders, OutgoingHttpHeaders, ServerResponse } from "node:http";
import { Readable } from "node:stream";
import { promisify } from "node:util";
import type { FastifyReply } from "fastify";
import isFresh from "fresh";
import parseRange, { type Range } from "range-parser";
import { openLocalFile, openMediaFile, STREAM_CHUNK_BYTES, type OpenFile } from "../storage/open-file";
import { getDisconnectionSignal } from "./disconnection";
import { createFileUnavailableError, HttpError } from "./errors";

export interface SendFileOptions {
  contentType: string;
  /** For a URL whose content never changes. */
  immutable?: boolean;
}

type Validators = Record<"etag" | "last-modified", string>;

function createValidators({ size, mtime }: Stats): Validators {
  return {
    etag: `W/"${size.toString(16)}-${mtime.getTime().toString(16)}"`,
    "last-modified": mtime.toUTCString(),
  };
}

/** `condition` is a list of entity tags, or a date. */
function isUnchanged(condition: string | string[] | undefined, validators: Validators): boolean {
  if (typeof condition !== "string") return true;
  const conditionName = /"|^\*$/.test(condition) ? "if-none-match" : "if-modified-since";
  return isFresh({ [conditionName]: condition }, validators);
}

/** Undefined if the whole file is sent: `Range` is absent, malformed or outdated, or has several ranges. */
function selectRange(
  headers: IncomingHttpHeaders,
  size: number,
  validators: Validators,
): Range | "unsatisfiable" | undefined {
  if (!headers.range?.startsWith("bytes=") || !isUnchanged(headers["if-range"], validators)) return undefined;
  // A suffix that is longer than the file selects all of it, which range-parser takes for unsatisfiable.
  const rangeHeader = Number(/^bytes=-(\d+)$/.exec(headers.range)?.[1]) > size ? "bytes=0-" : headers.range;
  const ranges = parseRange(size, rangeHeader, { combine: true });
  if (ranges === -1) return "unsatisfiable";
  return ranges !== -2 && ranges.length === 1 ? ranges[0] : undefined;
}

function rethrowAsUnavailable(error: unknown): never {
  throw createFileUnavailableError(error);
}

/**
 * Awaits each write, so that the chunks can share one buffer. A piped stream needs a new buffer for each, and
 * collecting those takes several times the CPU of sending them.
 */
async function writeChunks(
  response: ServerResponse,
  firstChunk: Buffer,
  laterChunks: AsyncIterable<Buffer>,
): Promise<void> {
  const writeChunk = promisify<Buffer, void>(response.write.bind(response));
  await writeChunk(firstChunk);
  for await (const chunk of laterChunks) await writeChunk(chunk);
  response.end();
}

async function sendOpenFile(
  reply: FastifyReply,
  file: OpenFile,
  options: SendFileOptions,
): Promise<FastifyReply> {
  const disconnectionSignal = getDisconnectionSignal(reply);
  if (disconnectionSignal.aborted) file.close();
  disconnectionSignal.throwIfAborted();
  reply.raw.once("close", () => file.close());

  const stats = await file.readStats().catch(rethrowAsUnavailable);
  disconnectionSignal.throwIfAborted();
  if (!stats.isFile()) throw createFileUnavailableError();
  const { headers, method } = reply.request;
  const validators = createValidators(stats);
  if (!isUnchanged(headers["if-match"] ?? headers["if-unmodified-since"], validators))
    throw new HttpError(412, "precondition_failed", "The file has changed");
  const isCached = isFresh(headers, validators);
  const range = isCached ? undefined : selectRange(headers, stats.size, validators);
  if (range === "unsatisfiable") {
    void reply.header("content-range", `bytes */${stats.size}`);
    throw new HttpError(416, "range_not_satisfiable", "The Range header lies outside the file");
  }

  const freshness = options.immutable ? "max-age=31536000, immutable" : "no-cache";
  void reply.headers({
    ...validators,
    "accept-ranges": "bytes",
    "cache-control": `private, ${freshness}, no-transform`,
  });
  if (isCached) return reply.code(304).send();

  const { start, end } = range ?? { start: 0, end: stats.size - 1 };
  if (range) void reply.code(206).header("content-range", `bytes ${start}-${end}/${stats.size}`);
  const byteCount = end + 1 - start;
  const contentHeaders = { "content-type": options.contentType, "content-length": byteCount };
  if (method === "HEAD") return reply.headers(contentHeaders).send(Readable.from([]));

  const chunks = file.readChunks(start, end + 1, Buffer.allocUnsafe(Math.min(byteCount, STREAM_CHUNK_BYTES)));
  // Until the reply is hijacked, a failure still gets an error response.
  const { value: firstChunk = Buffer.alloc(0) } = await chunks.next();
  const { raw, statusCode, log } = reply.headers(contentHeaders).hijack();
  raw.writeHead(statusCode, reply.getHeaders() as OutgoingHttpHeaders);
  writeChunks(raw, firstChunk, chunks).catch((error: unknown) => {
    if (!disconnectionSignal.aborted) log.warn({ err: error }, "Sending a file failed after its headers");
    raw.destroy();
  });
  return reply;
}

/** Sends a file of the server or of its data directory, with Range and conditional requests. */
export async function sendFile(
  reply: FastifyReply,
  filePath: string,
  options: SendFileOptions,
): Promise<FastifyReply> {
  return sendOpenFile(reply, await openLocalFile(filePath).catch(rethrowAsUnavailable), options);
}

/** As `sendFile`, for a path that may lie in a library. */
export async function sendMediaFile(
  reply: FastifyReply,
  filePath: string,
  options: SendFileOptions,
): Promise<FastifyReply> {
  return sendOpenFile(reply, await openMediaFile(filePath).catch(rethrowAsUnavailable), options);
}
