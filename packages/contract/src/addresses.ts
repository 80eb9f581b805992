import { z } from "zod";

/** Every response has this header, with the `id` of `/api/info`. A proxy's or another device's answer lacks it. */
export const SERVER_ID_HEADER = "mantel-server-id";

/** Base URLs, without a trailing slash. */
export const serverAddressesSchema = z.object({
  /** Entered by an administrator. */
  publicUrl: z.string().nullable(),
  /** Of the network interfaces on which the server listens. */
  lanUrls: z.array(z.string()),
});
export type ServerAddresses = z.infer<typeof serverAddressesSchema>;

const digestSchema = z.string().regex(/^[\da-f]{64}$/);

/** Each `proof` is an HMAC-SHA-256 in hex. Its key is the SHA-256 of the token, which the server stores. */
export const proofRequestSchema = z.object({ nonce: z.string().min(16).max(100), proof: digestSchema });
export type ProofRequest = z.infer<typeof proofRequestSchema>;
export const proofResponseSchema = z.object({ proof: digestSchema });

export function createClientProofMessage(nonce: string): string {
  return `client\n${nonce}`;
}

/** `host` is the request's Host header, so a proof that was relayed from another address doesn't match. */
export function createServerProofMessage(nonce: string, host: string): string {
  return `server\n${nonce}\n${host.toLowerCase()}`;
}
