import { z } from "zod";

const MAXIMUM_REDIRECT_COUNT = 5;
const MAXIMUM_BODY_BYTES = 128 * 1024 * 1024;

export class ServiceError extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

export interface ServiceClient {
  /** `location` is a path below the base URL, or a whole URL on the same origin. */
  sendRequest(location: string, init?: { method?: string; json?: unknown }): Promise<Response>;
  getJson<Data>(location: string, schema: z.ZodType<Data>): Promise<Data>;
  getBytes(location: string): Promise<Buffer>;
}

export async function readBody(response: Response): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of (response.body ?? []) as AsyncIterable<Uint8Array>) {
    byteCount += chunk.length;
    if (byteCount > MAXIMUM_BODY_BYTES)
      throw new Error(`The reply is larger than ${MAXIMUM_BODY_BYTES} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

export async function parseJsonBody<Data>(response: Response, schema: z.ZodType<Data>): Promise<Data> {
  const text = String(await readBody(response));
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    const field = error instanceof z.ZodError ? ` (${error.issues[0]?.path.join(".")})` : "";
    throw new Error(`The reply isn’t what this application sends${field}. Check the address.`, {
      cause: error,
    });
  }
}

async function createStatusError(response: Response): Promise<ServiceError> {
  const { status, headers } = response;
  if (status === 401 || status === 403) {
    const needsDigest = headers.get("www-authenticate")?.startsWith("Digest");
    return new ServiceError(
      status,
      needsDigest ? "It asks for Digest authentication; switch it to Basic" : "The credentials were refused",
    );
  }
  // Radarr, Sonarr and Lidarr explain a refusal in this shape.
  const problems = await parseJsonBody(response, z.array(z.object({ errorMessage: z.string() }))).catch(
    () => [],
  );
  return new ServiceError(
    status,
    problems.map(({ errorMessage }) => errorMessage).join("; ") || `It answered with status ${status}`,
  );
}

/** A client that reaches only the origin of `baseUrl`, whatever a link or a redirect in a reply names. */
export function createServiceClient(
  baseUrl: string,
  headers: Record<string, string>,
  abortSignal: AbortSignal,
): ServiceClient {
  const { origin } = new URL(baseUrl);

  const sendRequest: ServiceClient["sendRequest"] = async (location, { method, json } = {}) => {
    let url = new URL(location.startsWith("/") ? baseUrl.replace(/\/+$/, "") + location : location);
    for (let redirectCount = 0; redirectCount <= MAXIMUM_REDIRECT_COUNT; redirectCount += 1) {
      if (url.origin !== origin)
        throw new Error(`It points to ${url.origin}, which isn’t the address that you entered`);
      const response = await fetch(url, {
        method,
        headers: json === undefined ? headers : { ...headers, "content-type": "application/json" },
        body: json === undefined ? undefined : JSON.stringify(json),
        redirect: "manual",
        signal: abortSignal,
      }).catch((error: Error) => {
        abortSignal.throwIfAborted();
        throw new Error(
          `Can’t reach ${origin} (${(error.cause as NodeJS.ErrnoException | undefined)?.code ?? "no connection"})`,
        );
      });
      if (response.ok) return response;
      const target = response.status < 400 && response.headers.get("location");
      if (!target) throw await createStatusError(response);
      await response.body?.cancel();
      url = new URL(target, url);
    }
    throw new Error(`It redirects more than ${MAXIMUM_REDIRECT_COUNT} times`);
  };

  return {
    sendRequest,
    getJson: async (location, schema) => parseJsonBody(await sendRequest(location), schema),
    getBytes: async (location) => readBody(await sendRequest(location)),
  };
}
