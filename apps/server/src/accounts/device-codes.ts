import {
  DEVICE_CODE_LENGTH,
  deviceCodeApprovalSchema,
  deviceCodePollSchema,
  deviceCodeRequestSchema,
  deviceCodeSchema,
  deviceCodeStatusSchema,
} from "@mantel/contract/accounts";
import { randomInt } from "node:crypto";
import type { ServerContext } from "../context";
import type { App } from "../http/app";
import { HttpError } from "../http/errors";
import { createAttemptLimit } from "./attempt-limit";
import { createLogin, findLoginById } from "./logins";
import { createSecret, hashSecret } from "./secrets";

const CODE_LIFETIME_MS = 5 * 60_000;
const MAXIMUM_CODE_COUNT = 500;
const MAXIMUM_CODE_COUNT_PER_ADDRESS = 20;

interface PendingCode {
  code: string;
  secretHash: string;
  deviceName: string | undefined;
  address: string;
  expiresAtMs: number;
  approvingLoginId?: string;
}

function createUnknownCodeError(): HttpError {
  return new HttpError(404, "unknown_code", "That code is wrong or has expired. Check the TV and try again.");
}

function createUniqueCode(pendingCodes: PendingCode[]): string {
  const code = String(randomInt(10 ** DEVICE_CODE_LENGTH)).padStart(DEVICE_CODE_LENGTH, "0");
  return pendingCodes.some((pending) => pending.code === code) ? createUniqueCode(pendingCodes) : code;
}

/** Signs a television in without a password: it displays a code, and a signed-in device approves it. */
export function registerDeviceCodeRoutes(app: App, { database }: ServerContext): void {
  const limitAttempts = createAttemptLimit(app, (request) => request.login.account.id);
  const pendingCodes = new Set<PendingCode>();

  function listUnexpiredCodes(): PendingCode[] {
    for (const pending of pendingCodes) if (pending.expiresAtMs <= Date.now()) pendingCodes.delete(pending);
    return [...pendingCodes];
  }

  app.post(
    "/api/auth/device-codes",
    {
      config: { access: "public" },
      schema: { body: deviceCodeRequestSchema, response: { 201: deviceCodeSchema } },
    },
    ({ body: { deviceName }, ip: address }, reply) => {
      const codes = listUnexpiredCodes();
      const ownCodeCount = codes.filter((pending) => pending.address === address).length;
      if (codes.length >= MAXIMUM_CODE_COUNT || ownCodeCount >= MAXIMUM_CODE_COUNT_PER_ADDRESS) {
        throw new HttpError(429, "too_many_attempts", "Too many codes. Try again in a few minutes.");
      }
      const [code, secret] = [createUniqueCode(codes), createSecret()];
      const expiresAtMs = Date.now() + CODE_LIFETIME_MS;
      pendingCodes.add({ code, secretHash: hashSecret(secret), deviceName, address, expiresAtMs });
      void reply.code(201);
      return { code, secret };
    },
  );

  app.post(
    "/api/auth/device-codes/approve",
    { config: { access: "member" }, schema: { body: deviceCodeApprovalSchema } },
    async ({ body, login }, reply) => {
      await limitAttempts(reply, () => {
        const pending = listUnexpiredCodes().find(({ code }) => code === body.code);
        if (!pending || pending.approvingLoginId) throw createUnknownCodeError();
        pending.approvingLoginId = login.id;
        return Promise.resolve();
      });
      return reply.code(204).send();
    },
  );

  app.post(
    "/api/auth/device-codes/poll",
    {
      config: { access: "public" },
      schema: { body: deviceCodePollSchema, response: { 200: deviceCodeStatusSchema } },
    },
    async ({ body }) => {
      const receivedHash = hashSecret(body.secret);
      const pending = listUnexpiredCodes().find(({ secretHash }) => secretHash === receivedHash);
      if (!pending) throw createUnknownCodeError();
      if (!pending.approvingLoginId) return { login: null };

      pendingCodes.delete(pending);
      // An approval ends with its login, as after a sign-out or a password change.
      const approvingLogin = await findLoginById(database, pending.approvingLoginId);
      if (!approvingLogin) throw createUnknownCodeError();
      const { account } = approvingLogin;
      const token = await createLogin(database, account.id, { deviceName: pending.deviceName });
      return { login: { token, user: account } };
    },
  );
}
