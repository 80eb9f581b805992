import { SERVER_ID_HEADER } from "@mantel/contract/addresses";
import { errorResponseSchema } from "@mantel/contract/common";
import type { Endpoint } from "./endpoint";
import { ApiError } from "./errors";
import { parseJson, parseResponse } from "./parse-response";
import { Timeouts } from "./timeouts";

const DEFAULT_TIMEOUT_MS = 8_000;

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

export interface Reply {
  status: number;
  /** Undefined when the body is empty or isn't JSON. */
  body: unknown;
  /** Null unless a Mantel server wrote the response. */
  serverId: string | null;
}

/** Sends requests to whatever has an address. It decides nothing about trust. */
export class Transport {
  readonly timeouts = new Timeouts();

  constructor(private readonly customFetch?: Fetch) {}

  /** Rejects with an `ApiError` when there is no complete response. */
  async exchange(
    baseUrl: string,
    { method, path, body, timeoutMs = DEFAULT_TIMEOUT_MS }: Endpoint,
    token?: string | null,
    controller = new AbortController(),
  ): Promise<Reply> {
    const cancelTimeout = this.timeouts.start(timeoutMs, () => controller.abort());
    try {
      const response = await (this.customFetch ?? fetch)(baseUrl + path, {
        method,
        headers: {
          ...(token ? { Authorization: `Bearer ${token}` } : {}),
          ...(body === undefined ? {} : { "Content-Type": "application/json" }),
        },
        body: body === undefined ? undefined : JSON.stringify(body),
        credentials: "omit",
        signal: controller.signal,
      });
      const serverId = response.headers.get(SERVER_ID_HEADER);
      const reply = { status: response.status, body: parseJson(await response.text()), serverId };
      // On Android, `text` resolves with a partial body when the connection ends midway.
      if (serverId !== null && reply.body === undefined && reply.status !== 204) {
        throw new Error("The response was cut off");
      }
      return reply;
    } catch (error) {
      const kind = controller.signal.aborted ? "timeout" : "unreachable";
      throw new ApiError(kind, `${method} ${path} failed: ${String(error)}`);
    } finally {
      cancelTimeout();
    }
  }
}

export function createStatusError(request: Endpoint, { status, body }: Reply): ApiError {
  const error = errorResponseSchema.safeParse(body).data?.error;
  const message = error?.message ?? `${request.method} ${request.path} returned status ${status}`;
  const response = { status, code: error?.code, body };
  if (status >= 500) return new ApiError("server", message, response);
  return new ApiError(status === 401 ? "unauthorized" : "refused", message, response);
}

/** The data of a successful `reply`. Throws an `ApiError` for any other. */
export function readReply<Data>(request: Endpoint<Data>, reply: Reply): Data {
  if (reply.status >= 400) throw createStatusError(request, reply);
  const result = parseResponse(request.schema, reply.body);
  if (result.success) return result.data;
  throw new ApiError("unexpectedResponse", `${request.path}: ${result.error.message}`, reply);
}

/** For an address that isn't a saved server's yet. It sends no token, and believes any answer. */
export async function sendAnonymousRequest<Data>(baseUrl: string, request: Endpoint<Data>): Promise<Data> {
  return readReply(request, await new Transport().exchange(baseUrl, request));
}
