import { STATUS_CODES } from "node:http";
import { DrizzleQueryError } from "drizzle-orm";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { hasZodFastifySchemaValidationErrors } from "fastify-type-provider-zod";
import { isDatabaseUnavailable } from "../database/connection-errors";
import { VolumeTimeoutError } from "../storage/volume";

/** An error whose code and message are meant for the client. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** Also for an entity that exists and that the account may not see, so that the two look alike. */
export function createNotFoundError(entityName: string): HttpError {
  return new HttpError(404, `${entityName.replaceAll(" ", "_")}_not_found`, `No such ${entityName}`);
}

export function createFileUnavailableError(cause?: unknown): HttpError {
  return new HttpError(404, "file_unavailable", "The file is missing or unreadable on the server", { cause });
}

/** True for a full disk, an exceeded quota and a file size limit. */
export function isDiskFull(error: unknown): boolean {
  return ["ENOSPC", "EDQUOT", "EFBIG"].includes((error as NodeJS.ErrnoException | undefined)?.code ?? "");
}

function convertToHttpError(error: FastifyError): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof VolumeTimeoutError) return createFileUnavailableError(error);
  if (isDiskFull(error)) return new HttpError(507, "disk_full", "The server's disk is full");
  if (isDatabaseUnavailable(error))
    return new HttpError(503, "database_unavailable", "PostgreSQL doesn't answer");
  if (hasZodFastifySchemaValidationErrors(error)) {
    const problems = error.validation.map(
      ({ instancePath, message }) => `${instancePath.slice(1) || error.validationContext}: ${message}`,
    );
    return new HttpError(400, "invalid_request", problems.join("; "));
  }
  if (error.statusCode !== undefined && error.statusCode >= 400 && error.statusCode < 500) {
    const statusText = STATUS_CODES[error.statusCode] ?? "Bad Request";
    return new HttpError(error.statusCode, statusText.toLowerCase().replaceAll(" ", "_"), error.message);
  }
  return new HttpError(500, "server_error", "Server error, try again");
}

export function sendErrorResponse(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message } = convertToHttpError(error);
  if (statusCode >= 500 && !(error instanceof HttpError)) {
    // A DrizzleQueryError's message lists the statement's parameters, which can be secrets.
    request.log.error(
      { err: error instanceof DrizzleQueryError ? error.cause : error, req: request },
      "Request failed",
    );
  }
  // A file that failed before its first byte has already set its headers.
  void reply.removeHeader("etag").removeHeader("last-modified");
  if (statusCode !== 416) void reply.removeHeader("content-range");
  void reply
    .header("cache-control", "no-store")
    .code(statusCode)
    .type("application/json")
    .send(JSON.stringify({ error: { code, message } }));
}
