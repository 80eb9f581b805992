import { createHmac, timingSafeEqual } from "node:crypto";
import {
  createClientProofMessage,
  createServerProofMessage,
  proofRequestSchema,
  proofResponseSchema,
  type ProofRequest,
} from "@mantel/contract/addresses";
import { desc } from "drizzle-orm";
import type { ServerContext } from "../context";
import type { Database } from "../database/connection";
import type { App } from "../http/app";
import { createNotFoundError, HttpError } from "../http/errors";
import { endedLogins, logins } from "./schema";

/** Per minute and address. An app whose login the server doesn't know fails 20 times a minute. */
const MAXIMUM_FAILURE_COUNT = 200;

function createProof(tokenHash: string, message: string): Buffer {
  return createHmac("sha256", Buffer.from(tokenHash, "base64url")).update(message).digest();
}

/** The request names no login, so that whoever else receives it can't recognize the device. */
async function findTokenHash(
  database: Database,
  { nonce, proof }: ProofRequest,
): Promise<string | undefined> {
  const message = createClientProofMessage(nonce);
  const receivedProof = Buffer.from(proof, "hex");
  const queries = [
    database.select({ tokenHash: logins.tokenHash }).from(logins).orderBy(desc(logins.lastUsedAt)),
    database.select({ tokenHash: endedLogins.tokenHash }).from(endedLogins),
  ];
  for (const query of queries) {
    const login = (await query).find(({ tokenHash }) =>
      timingSafeEqual(createProof(tokenHash, message), receivedProof),
    );
    if (login) return login.tokenHash;
  }
  return undefined;
}

/** Shows an app that this is the server which issued its token, before the app sends that token over HTTP. */
export function registerServerProofRoute(app: App, { database }: ServerContext): void {
  const countAttempt = app.createRateLimit({ max: MAXIMUM_FAILURE_COUNT, timeWindow: 60_000 });

  app.post(
    "/api/auth/proof",
    {
      config: { access: "public" },
      schema: { body: proofRequestSchema, response: { 200: proofResponseSchema } },
    },
    async (request) => {
      const limit = await countAttempt(request);
      if (!limit.isAllowed && limit.isExceeded) {
        throw new HttpError(429, "too_many_attempts", "Too many attempts. Try again in a minute.");
      }
      const tokenHash = await findTokenHash(database, request.body);
      if (tokenHash === undefined) throw createNotFoundError("login");
      await countAttempt(request, { refund: true });
      // `request.host` would follow X-Forwarded-Host behind a trusted proxy, which a relay can set.
      const message = createServerProofMessage(request.body.nonce, request.headers.host ?? "");
      return { proof: createProof(tokenHash, message).toString("hex") };
    },
  );
}
