import { normalizeIP, type RateLimitOptions } from "@fastify/rate-limit";
import type { FastifyReply, FastifyRequest } from "fastify";
import type { App } from "../http/app";
import { HttpError } from "../http/errors";

const MAXIMUM_FAILURE_COUNT = 10;
const FAILURE_WINDOW_MS = 5 * 60_000;

/** Runs a check of a password or a code. A check that throws counts as a failure, and too many give 429. */
export type LimitAttempts = <Result>(reply: FastifyReply, attempt: () => Promise<Result>) => Promise<Result>;

/**
 * Counts failures by the client's address (for IPv6, its /64) and by `getSubject`. A username as the subject
 * keeps one member's failures from locking out a household that shares an address.
 */
export function createAttemptLimit(app: App, getSubject: (request: FastifyRequest) => string): LimitAttempts {
  const options: RateLimitOptions = {
    max: MAXIMUM_FAILURE_COUNT,
    timeWindow: FAILURE_WINDOW_MS,
    // More keys than argon2 lets anyone try in one window, so that a counter can't be evicted.
    cache: 100_000,
    keyGenerator: (request) => `${normalizeIP(request.ip)} ${getSubject(request)}`,
  };
  const countAttempt = app.createRateLimit(options);

  return async (reply, attempt) => {
    const limit = await countAttempt(reply.request);
    if (!limit.isAllowed && limit.isExceeded) {
      void reply.header("retry-after", limit.ttlInSeconds);
      throw new HttpError(429, "too_many_attempts", "Too many attempts. Try again in a few minutes.");
    }
    const result = await attempt();
    await countAttempt(reply.request, { refund: true });
    return result;
  };
}
