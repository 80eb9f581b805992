import send from "@fastify/send";
import type { FastifyReply } from "fastify";
import { createFileUnavailableError, HttpError } from "./errors";

export interface SendFileOptions {
  contentType: string;
  /** For a URL whose content never changes. */
  immutable?: boolean;
}

/** Node's default of 64 KiB costs several times the CPU per gigabyte of video. */
const READ_BUFFER_BYTES = 512 * 1024;

/** Sends a file by absolute path, with Range and conditional requests. */
export async function sendFile(
  reply: FastifyReply,
  filePath: string,
  options: SendFileOptions,
): Promise<FastifyReply> {
  // `send` takes a URL path, which it decodes.
  const result = await send(reply.request.raw, encodeURIComponent(filePath), {
    dotfiles: "allow",
    index: false,
    contentType: false,
    cacheControl: false,
    highWaterMark: READ_BUFFER_BYTES,
  });
  if (result.statusCode === 416) {
    void reply.header("content-range", result.headers["Content-Range"]);
    throw new HttpError(416, "range_not_satisfiable", "The Range header lies outside the file");
  }
  if (result.statusCode === 412) throw new HttpError(412, "precondition_failed", "The file has changed");
  if (result.type !== "file") {
    throw createFileUnavailableError();
  }
  const freshness = options.immutable ? "max-age=31536000, immutable" : "no-cache";
  return reply
    .code(result.statusCode)
    .headers(result.headers)
    .type(options.contentType)
    .header("cache-control", `private, ${freshness}, no-transform`)
    .send(result.stream);
}
