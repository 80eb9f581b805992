import compress from "@fastify/compress";
import helmet from "@fastify/helmet";
import rateLimit from "@fastify/rate-limit";
import swagger from "@fastify/swagger";
import Fastify, { LogController, type FastifyBaseLogger, type FastifyRequest } from "fastify";
import { jsonSchemaTransform, validatorCompiler, type ZodTypeProvider } from "fastify-type-provider-zod";
import { z } from "zod";
import type { ServerContext } from "../context";
import { SERVER_VERSION } from "../server-version";
import type { App } from "./app";
import { createNotFoundError, sendErrorResponse } from "./errors";
import { awaitHandlersOnClose } from "./running-handlers";

const MAXIMUM_BODY_BYTES = 1024 * 1024;
/** For receiving a request. Fastify turns Node's own limit off. */
const REQUEST_TIMEOUT_MS = 5 * 60_000;
/** Below this size, compression costs more time than it saves on a link of 100 Mbit/s. */
const COMPRESSION_THRESHOLD_BYTES = 16 * 1024;

/** Logs the route's pattern, because a URL can hold a signature or a search term. */
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url };
}

/** Parsing drops every field that `schema` lacks. Compiling waits for the first response, to keep the start short. */
function createSerializer({ schema }: { schema: z.ZodType }): (data: unknown) => string {
  let compiledSchema: z.ZodType | undefined;
  return (data) => JSON.stringify((compiledSchema ??= z.compile(schema)).parse(data));
}

/** A Fastify instance with Mantel's HTTP conventions and no routes. */
export async function createApp({ logger, settings }: ServerContext): Promise<App> {
  const loggerInstance: FastifyBaseLogger = logger.child({}, { serializers: { req: serializeRequest } });
  const app = Fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustedProxies,
    bodyLimit: MAXIMUM_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // A paused player keeps its stream open, which would block a shutdown.
    forceCloseConnections: true,
    frameworkErrors: sendErrorResponse,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(createSerializer);
  app.setErrorHandler(sendErrorResponse);
  app.setNotFoundHandler(() => {
    throw createNotFoundError("route");
  });

  awaitHandlersOnClose(app);
  // A device's HTTP cache would store an account's data, and the request's token with it. Media routes override this.
  app.addHook("onRequest", (_request, reply, done) => {
    void reply.header("cache-control", "no-store");
    done();
  });

  await app.register(helmet, {
    // Most households use plain HTTP on their LAN; a reverse proxy that adds HTTPS also sets HSTS.
    strictTransportSecurity: false,
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
    // Signatures, not origins, guard artwork and streams.
    crossOriginResourcePolicy: { policy: "cross-origin" },
  });
  await app.register(compress, {
    encodings: ["gzip"],
    zlibOptions: { level: 1 },
    threshold: COMPRESSION_THRESHOLD_BYTES,
    // In addition to the types that mime-db lists as compressible, such as JSON.
    customTypes: /^application\/vnd\.apple\.mpegurl/,
    // `sendFile` sets `no-transform`, so that a file keeps its length and its byte offsets.
    respectNoTransform: true,
    globalDecompression: false,
  });
  await app.register(rateLimit, { global: false });
  await app.register(swagger, {
    openapi: {
      info: { title: "Mantel", version: SERVER_VERSION },
      components: { securitySchemes: { token: { type: "http", scheme: "bearer" } } },
      security: [{ token: [] }],
    },
    transform: jsonSchemaTransform,
  });
  return app;
}
