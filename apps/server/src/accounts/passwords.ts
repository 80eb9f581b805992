import { hash, verify } from "@node-rs/argon2";

/** Keyboards differ in whether they compose accents, so both functions normalize first. The default is argon2id. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize("NFKC"));
}

export function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, password.normalize("NFKC"));
}
