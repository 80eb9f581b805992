import {
  createClientProofMessage,
  createServerProofMessage,
  proofResponseSchema,
} from "@mantel/contract/addresses";
import { hmac } from "@noble/hashes/hmac.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import { getServerInfo, postProof } from "./accounts";
import { isEncrypted } from "./addresses";
import { ApiError } from "./errors";
import { createStatusError, type Transport } from "./transport";

/** What a reverse proxy answers while the server behind it is down. */
const GATEWAY_STATUSES = [502, 503, 504];

export interface ServerIdentity {
  serverId: string;
  /** Absent before a sign-in. `createNonce` gives values that are unpredictable and never repeat. */
  login?: { getToken: () => string | null; createNonce: () => string };
}

export interface ProbeFailure {
  /**
   * `unavailable`: no answer, or a failure of the server or its proxy. `stranger`: something else has the address.
   * `unknownLogin`: it has the server's ID and doesn't know the token, as after a restore.
   */
  reason: "unavailable" | "stranger" | "unknownLogin";
  error: ApiError;
}

function createProof(token: string, message: string): string {
  return bytesToHex(hmac(sha256, sha256(utf8ToBytes(token)), utf8ToBytes(message)));
}

/**
 * Null when the server is at `url`. It takes one request, which holds no secret. With HTTPS the certificate is the
 * proof. Without a token there is no key, so the server's ID must do.
 */
export async function probeAddress(
  transport: Transport,
  url: string,
  { serverId, login }: ServerIdentity,
): Promise<ProbeFailure | null> {
  const token = isEncrypted(url) ? null : login?.getToken();
  const nonce = login?.createNonce() ?? "";
  const request = token
    ? postProof({ nonce, proof: createProof(token, createClientProofMessage(nonce)) })
    : getServerInfo();
  const reply = await transport.exchange(url, request).catch((error: ApiError) => error);
  if (reply instanceof ApiError) return { reason: "unavailable", error: reply };

  const { status, body } = reply;
  const error = new ApiError("unreachable", `${url} answered status ${status} without the server's proof`);
  if (reply.serverId !== serverId) {
    return { reason: GATEWAY_STATUSES.includes(status) ? "unavailable" : "stranger", error };
  }
  if (!token) return null;
  if (status >= 500) return { reason: "unavailable", error: createStatusError(request, reply) };
  if (status >= 400) return { reason: status === 404 ? "unknownLogin" : "unavailable", error };
  const expectedProof = createProof(token, createServerProofMessage(nonce, new URL(url).host));
  return proofResponseSchema.safeParse(body).data?.proof === expectedProof
    ? null
    : { reason: "stranger", error };
}
