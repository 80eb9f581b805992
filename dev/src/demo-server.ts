import cors from "@fastify/cors";
import { readSettings } from "@mantel/server/settings";
import { startServer, type RunningServer } from "@mantel/server/start-server";
import { MANAGEMENT_PAGES_DIRECTORY } from "./management-pages";
import { DEMO_ADMINISTRATOR, DEMO_PASSWORD } from "./seed/accounts";
import { standInDownloadsPlugin } from "./stand-in-downloads";

/** The production server, with the demo administrator and the CORS headers that the preview's origin needs. */
export function startDemoServer(environment: Record<string, string | undefined>): Promise<RunningServer> {
  const settings = readSettings({
    LOG_LEVEL: "warn",
    ...environment,
    ADMIN_USERNAME: DEMO_ADMINISTRATOR,
    ADMIN_PASSWORD: DEMO_PASSWORD,
  });
  return startServer(settings, {
    plugins: [standInDownloadsPlugin],
    managementPagesDirectory: MANAGEMENT_PAGES_DIRECTORY,
    async configureApp(app) {
      // The preview's stand-in for the WebView is an iframe, which the production headers forbid.
      app.addHook("onRequest", (_request, reply, done) => {
        const policy = String(reply.getHeader("content-security-policy"));
        reply.raw.removeHeader("x-frame-options");
        reply.raw.setHeader("content-security-policy", policy.replace("frame-ancestors 'self';", ""));
        done();
      });
      await app.register(cors, {
        // The demo password is public, so pages from other hosts must not be able to use it.
        origin: [/^http:\/\/(localhost|\d+\.\d+\.\d+\.\d+|[\w-]+\.local|\[::1\]):\d+$/],
        methods: ["GET", "HEAD", "POST", "PUT", "PATCH", "DELETE"],
        exposedHeaders: "*",
        maxAge: 7200,
      });
    },
  });
}
