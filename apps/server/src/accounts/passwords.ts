import { hash, verify } from "@node-rs/argon2";
import pLimit from "p-limit";

/** Each hash takes a thread and 19 MiB of memory. */
const limitHashing = pLimit(4);

/** Keyboards differ in whether they compose accents, so both functions normalize first. The default is argon2id. */
export function hashPassword(password: string): Promise<string> {
  return limitHashing(() => hash(password.normalize("NFKC")));
}

export function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
  return limitHashing(() => verify(passwordHash, password.normalize("NFKC")));
}
