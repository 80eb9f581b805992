export interface ApiResponse {
  status: number;
  headers: Headers;
  /** Parsed JSON, or a Buffer for any other content type. */
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- tests assert on the shape
  body: any;
}

export type ApiClient = ReturnType<typeof createApiClient>;

export function createApiClient(baseUrl: string, token?: string) {
  async function sendRequest(
    method: string,
    path: string,
    body?: unknown,
    headers = {},
  ): Promise<ApiResponse> {
    const response = await fetch(baseUrl + path, {
      method,
      body: body === undefined ? undefined : JSON.stringify(body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { "content-type": "application/json" }),
        ...headers,
      },
    });
    const isJson = method !== "HEAD" && response.headers.get("content-type")?.startsWith("application/json");
    const responseBody = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body: responseBody };
  }

  return {
    token,
    sendRequest,
    get: (path: string, headers = {}) => sendRequest("GET", path, undefined, headers),
    post: (path: string, body?: unknown) => sendRequest("POST", path, body),
    put: (path: string, body?: unknown) => sendRequest("PUT", path, body),
    patch: (path: string, body?: unknown) => sendRequest("PATCH", path, body),
    delete: (path: string) => sendRequest("DELETE", path),
  };
}
