import { hash } from "node:crypto";

/** 132 bits of a SHA-256, as 22 URL-safe characters. */
export function createDigest(data: string | Uint8Array): string {
  return hash("sha256", data, "base64url").slice(0, 22);
}
