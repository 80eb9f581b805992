import { z } from "zod";
import { startSuiteServer } from "../suite-server";

const SAMPLES_BY_FORMAT = {
  "date-time": "2025-01-01T00:00:00.000Z",
  date: "2025-01-01",
  uuid: "00000000-0000-4000-8000-000000000000",
};

/** A test server, and every route that it registered, including the generated HEAD routes. */
export async function startServerWithRoutes() {
  const routes = [];
  const server = await startSuiteServer(
    {},
    {
      configureApp(app) {
        app.addHook("onRoute", ({ method, url, config, schema = {} }) => {
          routes.push({ name: `${method} ${url}`, method, url, access: config.access, schema });
        });
      },
    },
  );
  return { server, routes };
}

function createValue(schema, name, getText) {
  if (schema.anyOf) return createValue(schema.anyOf[0], name, getText);
  if (schema.enum) return schema.enum[0];
  switch ([schema.type].flat()[0]) {
    case "object":
      return Object.fromEntries(
        Object.entries(schema.properties ?? {})
          .map(([key, property]) => [key, createValue(property, key, getText)])
          .filter(([, value]) => value !== undefined),
      );
    case "array":
      return [createValue(schema.items, name, getText)].filter((value) => value !== undefined);
    case "string":
      return SAMPLES_BY_FORMAT[schema.format] ?? getText(name);
    case "boolean":
      return false;
    default:
      return Math.max(schema.minimum ?? 0, 0) + ("exclusiveMinimum" in schema ? 1 : 0);
  }
}

function createSample(schema, getText) {
  return schema && createValue(z.toJSONSchema(schema, { io: "input", unrepresentable: "any" }), "", getText);
}

/** Calls `route` with a request made from its schemas. `getText` gives each string by its field's name. */
export function callRoute(client, route, getText: (fieldName: string) => string | undefined) {
  const params = createSample(route.schema.params, getText);
  const path = route.url.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  const query = new URLSearchParams(createSample(route.schema.querystring, getText));
  return client.sendRequest(route.method, `${path}?${query}`, createSample(route.schema.body, getText));
}
