import { existsSync } from "node:fs";
import path from "node:path";
import { z } from "zod";
import type { App } from "../http/app";
import { HttpError } from "../http/errors";
import { sendFile } from "../http/send-file";
import { PACKAGE_DIRECTORY } from "../package-directory";

const BUILT_PAGES_DIRECTORY = path.join(PACKAGE_DIRECTORY, "..", "admin", "dist");
const ASSET_CONTENT_TYPES: Record<string, string> = {
  ".css": "text/css",
  ".js": "text/javascript",
  ".svg": "image/svg+xml",
  ".ttf": "font/ttf",
  ".woff": "font/woff",
  ".woff2": "font/woff2",
};
const assetParamsSchema = z.object({ fileName: z.string().regex(/^\w[\w.-]*$/) });

/** The pages hold no data, so they are public. Every URL is relative, for a proxy's path prefix. */
export function registerPageRoutes(app: App, directory = BUILT_PAGES_DIRECTORY): void {
  const config = { access: "public" } as const;
  const schema = { hide: true };

  app.get("/", { config, schema }, (_request, reply) => reply.redirect("admin/"));
  app.get("/admin", { config, schema }, (_request, reply) => reply.redirect("admin/"));
  app.get("/join", { config, schema }, (_request, reply) => reply.redirect("admin/#/join"));

  app.get("/admin/", { config, schema }, (_request, reply) => {
    const indexPath = path.join(directory, "index.html");
    if (!existsSync(indexPath))
      throw new HttpError(404, "pages_not_built", "The management pages aren't built; run npm run build");
    return sendFile(reply, indexPath, { contentType: "text/html; charset=utf-8" });
  });

  app.get(
    "/admin/assets/:fileName",
    { config, schema: { ...schema, params: assetParamsSchema } },
    ({ params }, reply) => {
      const contentType = ASSET_CONTENT_TYPES[path.extname(params.fileName)] ?? "application/octet-stream";
      return sendFile(reply, path.join(directory, "assets", params.fileName), {
        contentType,
        immutable: true,
      });
    },
  );
}
