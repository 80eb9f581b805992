import { createHmac, timingSafeEqual } from "node:crypto";
import type { Login } from "./logins";

/**
 * A signature covers a resource path: the first four segments of a URL's path, such as
 * `/api/items/{id}/artwork` or `/api/files/{id}/stream`. It is valid for that path and for those below it.
 */
function getResourcePath(url: string): string {
  return url.split(/[/?]/, 5).join("/");
}

function createSignature(login: Login, url: string): string {
  return createHmac("sha256", login.signingKey).update(getResourcePath(url)).digest("base64url").slice(0, 27);
}

/** The query string, without "?", that authorizes `path` for as long as the login exists. */
export function createSignedQuery(login: Login, path: string): string {
  return `login=${login.id}&signature=${createSignature(login, path)}`;
}

export function createSignedUrl(login: Login, path: string): string {
  return `${path}?${createSignedQuery(login, path)}`;
}

export function isSignatureValid(login: Login, url: string, signature: string): boolean {
  const expected = Buffer.from(createSignature(login, url));
  const received = Buffer.from(signature);
  return expected.length === received.length && timingSafeEqual(expected, received);
}
