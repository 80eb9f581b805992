import { errorResponseSchema } from "@mantel/contract/common";
import { CSRF_HEADER } from "@mantel/contract/management";

/** The server's address, with any path prefix of a reverse proxy. */
export const BASE_URL = new URL("..", location.href).href.replace(/\/$/, "");

export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

function createBodyOptions(body: unknown): { body?: BodyInit; headers: Record<string, string> } {
  const headers = { [CSRF_HEADER]: "1" };
  if (body === undefined || body instanceof Blob) return { body, headers };
  return { body: JSON.stringify(body), headers: { ...headers, "content-type": "application/json" } };
}

/** The pages ship with their server, so a response is trusted to have the contract's type. */
export async function sendRequest<Result = undefined>(
  method: string,
  path: string,
  body?: unknown,
  timeoutMs?: number,
): Promise<Result> {
  const signal = timeoutMs === undefined ? undefined : AbortSignal.timeout(timeoutMs);
  const response = await fetch(BASE_URL + path, { method, signal, ...createBodyOptions(body) }).catch(() => {
    throw new ApiError(0, "unreachable", "Server not reachable");
  });
  const responseBody: unknown = await response.json().catch(() => undefined);
  if (response.ok) return responseBody as Result;

  const { code, message } = errorResponseSchema.safeParse(responseBody).data?.error ?? {
    code: "server_error",
    message: "Server error, try again",
  };
  throw new ApiError(response.status, code, message);
}
