import { errorResponseSchema } from "@mantel/contract/common";
import type { Endpoint } from "./endpoint";
import { ApiError } from "./errors";
import { parseJson, parseResponse } from "./parse-response";

const REQUEST_TIMEOUT_MS = 8_000;
/** What a reverse proxy answers, without JSON, while the server behind it is down. */
const GATEWAY_STATUSES = [502, 503, 504];

export interface ApiClient {
  /** Rejects with an `ApiError`. */
  send: <Data>(endpoint: Endpoint<Data>) => Promise<Data>;
  /** Makes a URL from a response, such as `streamUrl`, absolute. */
  resolveUrl: (path: string) => string;
  /** Applies the timeout without a timer, which Android stops in the background. */
  abortOverdueRequests: () => void;
}

export interface ApiClientOptions {
  getBaseUrl: () => string;
  getToken?: () => string | null;
  /** Called when the server answers 401 to the current token. */
  onUnauthorized?: () => void;
  onReachability?: (isReachable: boolean) => void;
  fetch?: (url: string, init: RequestInit) => Promise<Response>;
}

function createStatusError(request: Endpoint, status: number, body: unknown): ApiError {
  const error = errorResponseSchema.safeParse(body).data?.error;
  const message = error?.message ?? `${request.method} ${request.path} returned status ${status}`;
  const response = { status, code: error?.code, body };
  if (status >= 500) return new ApiError("server", message, response);
  if (status === 401) return new ApiError("unauthorized", message, response);
  // A 4xx without a JSON body comes from a proxy or a captive portal, not from the server.
  return new ApiError(body === undefined ? "unexpectedResponse" : "refused", message, response);
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const deadlines = new Map<AbortController, number>();
  const resolveUrl = (path: string): string => options.getBaseUrl() + path;

  async function fetchResponse(
    request: Endpoint,
    token: string | null | undefined,
  ): Promise<{ status: number; body: unknown }> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    deadlines.set(controller, Date.now() + REQUEST_TIMEOUT_MS);
    try {
      const response = await (options.fetch ?? fetch)(resolveUrl(request.path), {
        method: request.method,
        headers: {
          ...(token ? { Authorization: `Bearer ${token}` } : {}),
          ...(request.body === undefined ? {} : { "Content-Type": "application/json" }),
        },
        body: request.body === undefined ? undefined : JSON.stringify(request.body),
        credentials: "omit",
        signal: controller.signal,
      });
      return { status: response.status, body: parseJson(await response.text()) };
    } catch (error) {
      options.onReachability?.(false);
      const kind = controller.signal.aborted ? "timeout" : "unreachable";
      throw new ApiError(kind, `${request.method} ${request.path} failed: ${String(error)}`);
    } finally {
      clearTimeout(timer);
      deadlines.delete(controller);
    }
  }

  async function sendRequest<Data>(request: Endpoint<Data>): Promise<Data> {
    const token = options.getToken?.();
    const { status, body } = await fetchResponse(request, token);
    options.onReachability?.(body !== undefined || !GATEWAY_STATUSES.includes(status));
    if (status === 401 && token === options.getToken?.()) options.onUnauthorized?.();
    if (status >= 400) throw createStatusError(request, status, body);

    if (body === undefined && status !== 204) {
      throw new ApiError("unexpectedResponse", `${request.path} returned a body that isn't JSON`, { status });
    }
    const result = parseResponse(request.schema, body);
    if (result.success) return result.data;
    throw new ApiError("unexpectedResponse", `${request.path}: ${result.error.message}`, { status, body });
  }

  return {
    send: sendRequest,
    resolveUrl,
    abortOverdueRequests() {
      for (const [controller, deadline] of deadlines) {
        if (Date.now() > deadline) controller.abort();
      }
    },
  };
}
