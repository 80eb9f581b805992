export type ApiErrorKind =
  /** The request got no complete response from the server. A proxy or another device may have answered. */
  | "unreachable"
  | "timeout"
  /** Status 401. */
  | "unauthorized"
  /** Any other 4xx status. */
  | "refused"
  /** A 5xx status. */
  | "server"
  /** The body doesn't match the schema. */
  | "unexpectedResponse";

interface ErrorResponse {
  status: number;
  /** The server's `error.code`. */
  code?: string;
  body?: unknown;
}

export class ApiError extends Error {
  override readonly name = "ApiError";
  readonly kind: ApiErrorKind;
  readonly status: number | undefined;
  readonly code: string | undefined;
  readonly body: unknown;

  constructor(kind: ApiErrorKind, message: string, response?: ErrorResponse) {
    super(message);
    this.kind = kind;
    this.status = response?.status;
    this.code = response?.code;
    this.body = response?.body;
  }
}

export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && (error.kind === "unreachable" || error.kind === "timeout");
}

export function hasStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}

/** The item exists, but the server can't read its file just now. */
export function isFileUnavailable(error: unknown): boolean {
  return error instanceof ApiError && error.code === "file_unavailable";
}

/** The resource was removed or is hidden from the account. `file_unavailable` has the same status, and is temporary. */
export function isNotFound(error: unknown): boolean {
  return hasStatus(error, 404) && !isFileUnavailable(error);
}

/** The sentence that the user sees for `error`. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return "Something went wrong, try again";
  switch (error.kind) {
    case "unreachable":
      return "Server not reachable";
    case "timeout":
      return "The server took too long to answer";
    case "unauthorized":
      return "Sign in again to continue";
    case "refused":
      return isFileUnavailable(error) ? "The file or its disk is unavailable" : error.message;
    case "server":
      return "Server error, try again";
    case "unexpectedResponse":
      return "The server sent an answer that this app can’t read";
  }
}
