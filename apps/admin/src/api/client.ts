import type { LoginResponse } from "@mantel/contract/accounts";
import { errorResponseSchema } from "@mantel/contract/common";

/** The server's address, with any path prefix of a reverse proxy. */
export const BASE_URL = new URL("..", location.href).href.replace(/\/$/, "");

/** A browser keeps `localStorage` apart by port, unlike cookies. Servers on one origin differ in `BASE_URL`. */
const TOKEN_KEY = `mantel.token ${BASE_URL}`;

export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

function createRequestOptions(body: unknown): { body?: BodyInit; headers: Record<string, string> } {
  const token = localStorage.getItem(TOKEN_KEY);
  const headers: Record<string, string> = token ? { authorization: `Bearer ${token}` } : {};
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
  const response = await fetch(BASE_URL + path, { method, signal, ...createRequestOptions(body) }).catch(
    () => {
      throw new ApiError(0, "unreachable", "Server not reachable");
    },
  );
  const responseBody: unknown = await response.json().catch(() => undefined);
  if (response.ok) return responseBody as Result;

  const { code, message } = errorResponseSchema.safeParse(responseBody).data?.error ?? {
    code: "server_error",
    message: "Server error, try again",
  };
  throw new ApiError(response.status, code, message);
}

/** Posts `credentials` to a sign-in route. Later requests use its token, or none if it fails. */
export async function startSession(path: string, credentials: unknown): Promise<void> {
  localStorage.removeItem(TOKEN_KEY);
  const { token } = await sendRequest<LoginResponse>("POST", path, credentials);
  localStorage.setItem(TOKEN_KEY, token);
}
