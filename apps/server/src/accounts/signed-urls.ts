import { createHmac, timingSafeEqual } from "node:crypto";
import { z } from "zod";
import type { Login } from "./logins";

export const SIGNATURE_LIFETIME_MS = 24 * 60 * 60_000;
/** A resource has one URL within each such interval, so that caches keyed by URL get hits. */
const EXPIRY_RESOLUTION_MS = 60 * 60_000;
/** The app stores the URLs of artwork and photos with its lists, so these last as long as their login. */
const NON_EXPIRING_RESOURCE_PATTERN = /\/(artwork|photos)$/;

export const signedQuerySchema = z.object({
  login: z.string(),
  /** In seconds since the epoch. */
  expires: z.string().optional(),
  signature: z.string(),
});
type SignedQuery = z.infer<typeof signedQuerySchema>;

/**
 * A signature covers a resource path: the first four segments of a URL's path, such as
 * `/api/items/{id}/artwork` or `/api/files/{id}/stream`. It is valid for that path and for those below it.
 */
function getResourcePath(url: string): string {
  return url.split(/[/?]/, 5).join("/");
}

function requiresExpiry(url: string): boolean {
  return !NON_EXPIRING_RESOURCE_PATTERN.test(getResourcePath(url));
}

function createSignature(login: Login, url: string, expires?: string): string {
  const message = expires === undefined ? getResourcePath(url) : `${getResourcePath(url)}\n${expires}`;
  return createHmac("sha256", login.signingKey).update(message).digest("base64url").slice(0, 27);
}

function calculateDefaultExpiryMs(): number {
  return Math.floor(Date.now() / EXPIRY_RESOLUTION_MS) * EXPIRY_RESOLUTION_MS + SIGNATURE_LIFETIME_MS;
}

/** The query string, without "?", that authorizes `path` until `expiresAtMs` or the end of `login`. */
export function createSignedQuery(login: Login, path: string, expiresAtMs?: number): string {
  if (!requiresExpiry(path)) return `login=${login.id}&signature=${createSignature(login, path)}`;
  const expires = String(Math.ceil((expiresAtMs ?? calculateDefaultExpiryMs()) / 1000));
  return `login=${login.id}&expires=${expires}&signature=${createSignature(login, path, expires)}`;
}

export function createSignedUrl(login: Login, path: string, expiresAtMs?: number): string {
  return `${path}?${createSignedQuery(login, path, expiresAtMs)}`;
}

export function isSignatureValid(login: Login, url: string, { expires, signature }: SignedQuery): boolean {
  const expected = Buffer.from(createSignature(login, url, expires));
  const received = Buffer.from(signature);
  return expected.length === received.length && timingSafeEqual(expected, received);
}

export function isSignatureExpired(url: string, { expires }: SignedQuery): boolean {
  return expires === undefined ? requiresExpiry(url) : Number(expires) * 1000 <= Date.now();
}
