import { suggestionQuerySchema, suggestionSchema } from "@mantel/contract/plugins";
import { z } from "zod";
import type { App } from "../../http/app";
import type { PluginHostContext } from "../../plugins/host-context";
import { listSuggestions } from "./suggestions";

export function registerSuggestionRoutes(app: App, context: PluginHostContext): void {
  app.get(
    "/api/request-suggestions",
    {
      config: { access: "member" },
      schema: { querystring: suggestionQuerySchema, response: { 200: z.array(suggestionSchema) } },
    },
    ({ query }) => listSuggestions(context, query.kind, query.q),
  );
}
