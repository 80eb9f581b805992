import path from "node:path";
import { newPasswordSchema, usernameSchema } from "@mantel/contract/accounts";
import { z } from "zod";
import { StartupError } from "./startup-error";

const DATABASE_URL_MESSAGE =
  "Set it to PostgreSQL's address, such as postgres://mantel@localhost:5432/mantel";

/** By default, the budget of all caches exceeds STREAM_CACHE_MEGABYTES by this much. */
const OTHER_CACHE_MEGABYTES = 6144;

const PROXY_MESSAGE = "List addresses or ranges, such as 127.0.0.1,172.18.0.0/16";

const proxySchema = z
  .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], PROXY_MESSAGE)
  .refine((range) => !range.endsWith("/0"), "A range of /0 would let any client choose its address");

const environmentSchema = z
  .object({
    DATABASE_URL: z.string(DATABASE_URL_MESSAGE).regex(/^postgres(ql)?:\/\//, DATABASE_URL_MESSAGE),
    HOST: z.string().default("0.0.0.0"),
    PORT: z.coerce.number().int().min(0).max(65_535).default(4780),
    TRUSTED_PROXIES: z
      .string()
      .transform((text) => text.split(/[\s,]+/).filter(Boolean))
      .pipe(z.array(proxySchema))
      .default([]),
    DATA_DIRECTORY: z.string().default("./data"),
    ADMIN_USERNAME: usernameSchema.optional(),
    ADMIN_PASSWORD: newPasswordSchema.optional(),
    MAX_TRANSCODES: z.coerce.number().int().min(1).default(4),
    CACHE_MEGABYTES: z.coerce.number().int().min(1).optional(),
    STREAM_CACHE_MEGABYTES: z.coerce.number().int().min(1).default(4096),
    MEDIA_TIMEOUT_SECONDS: z.coerce.number().min(1).default(15),
    LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
  })
  .refine((values) => (values.ADMIN_USERNAME === undefined) === (values.ADMIN_PASSWORD === undefined), {
    path: ["ADMIN_PASSWORD"],
    message: "Set both ADMIN_USERNAME and ADMIN_PASSWORD, or neither",
  });

export interface Settings {
  databaseUrl: string;
  host: string;
  port: number;
  /** The addresses and CIDR ranges of the peers whose X-Forwarded-For counts. */
  trustedProxies: string[];
  /** Absolute. */
  dataDirectory: string;
  firstAdministrator: { username: string; password: string } | null;
  maximumTranscodeCount: number;
  /** Of all caches together. */
  cacheBytes: number;
  /** The part of `cacheBytes` that segments may take. */
  streamCacheBytes: number;
  /** A directory counts as unresponsive once one file system call in it has taken this long. */
  mediaTimeoutMs: number;
  logLevel: string;
}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== "");
  const result = environmentSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) {
    const problems = result.error.issues.map(
      (issue) => `${issue.path.join(".")} is invalid: ${issue.message}.`,
    );
    throw new StartupError(problems.join(" "));
  }
  const values = result.data;
  const { ADMIN_USERNAME: username, ADMIN_PASSWORD: password } = values;
  const cacheMegabytes = values.CACHE_MEGABYTES ?? values.STREAM_CACHE_MEGABYTES + OTHER_CACHE_MEGABYTES;
  return {
    databaseUrl: values.DATABASE_URL,
    host: values.HOST,
    port: values.PORT,
    trustedProxies: values.TRUSTED_PROXIES,
    dataDirectory: path.resolve(values.DATA_DIRECTORY),
    firstAdministrator: username && password ? { username, password } : null,
    maximumTranscodeCount: values.MAX_TRANSCODES,
    cacheBytes: cacheMegabytes * 1024 * 1024,
    streamCacheBytes: Math.min(values.STREAM_CACHE_MEGABYTES, cacheMegabytes) * 1024 * 1024,
    mediaTimeoutMs: values.MEDIA_TIMEOUT_SECONDS * 1000,
    logLevel: values.LOG_LEVEL,
  };
}
