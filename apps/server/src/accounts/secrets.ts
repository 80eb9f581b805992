import { createHash, randomBytes } from "node:crypto";

export function createSecret(): string {
  return randomBytes(32).toString("base64url");
}

/** A secret has 256 random bits, so a fast hash without salt is enough. */
export function hashSecret(secret: string): string {
  return createHash("sha256").update(secret).digest("base64url");
}
