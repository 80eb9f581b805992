import type { LoginRequest, LoginResponse } from "@mantel/contract/accounts";
import type { Page } from "@mantel/contract/common";
import type { Item, ItemKind } from "@mantel/contract/items";

export interface SeedClient {
  /** Resolves to the response's JSON; rejects on any status from 400. */
  sendRequest: <Result = unknown>(method: string, path: string, body?: unknown) => Promise<Result>;
  /** The first item of `kind` with exactly this title. */
  findItem: (kind: ItemKind, title: string) => Promise<Item | undefined>;
}

export class ResponseError extends Error {
  readonly status: number;

  constructor(status: number, message: string) {
    super(message);
    this.status = status;
  }
}

function createSeedClient(baseUrl: string, token?: string): SeedClient {
  async function sendRequest<Result>(method: string, path: string, body?: unknown): Promise<Result> {
    const headers = new Headers();
    if (token) headers.set("authorization", `Bearer ${token}`);
    if (body !== undefined) headers.set("content-type", "application/json");
    const response = await fetch(baseUrl + path, { method, headers, body: JSON.stringify(body) });
    const text = await response.text();
    if (!response.ok)
      throw new ResponseError(response.status, `${method} ${path}: ${response.status} ${text}`);
    return (text ? JSON.parse(text) : undefined) as Result;
  }

  async function findItem(kind: ItemKind, title: string): Promise<Item | undefined> {
    const page = await sendRequest<Page<Item>>(
      "GET",
      `/api/items?${new URLSearchParams({ kind, q: title }).toString()}`,
    );
    return page.items.find((item) => item.title === title);
  }

  return { sendRequest, findItem };
}

/** Signs in, runs `action`, and signs out, so that seeding leaves no device in the account's list. */
export async function runSignedIn(
  baseUrl: string,
  credentials: LoginRequest,
  action: (client: SeedClient) => Promise<void>,
): Promise<void> {
  const { token } = await createSeedClient(baseUrl).sendRequest<LoginResponse>(
    "POST",
    "/api/auth/login",
    credentials,
  );
  const client = createSeedClient(baseUrl, token);
  await action(client);
  await client.sendRequest("POST", "/api/auth/logout");
}
