import { readFileSync } from "node:fs";
import path from "node:path";
import Ajv from "ajv";

export interface Exchange {
  method: string;
  url: URL;
  body: unknown;
  status: number;
  reply: unknown;
}

function encodePointer(segments: string[]) {
  return segments.map((segment) => encodeURIComponent(segment.replaceAll("/", "~1"))).join("/");
}

/**
 * Checks a fake's traffic against the application's OpenAPI description, when OPENAPI_DIRECTORY names a
 * directory of them. `isPartial` allows paths and parameters that the description leaves out.
 */
export function findOpenApiProblems(fileName: string, exchanges: Exchange[], isPartial: boolean): string[] {
  if (!process.env.OPENAPI_DIRECTORY) return [];
  const description = JSON.parse(
    readFileSync(path.join(process.env.OPENAPI_DIRECTORY, fileName), "utf8"),
    (_key, value) => {
      // Ajv accepts `nullable` only beside `type`.
      if (value?.nullable && !value.type)
        return { anyOf: [{ type: "null" }, { ...value, nullable: undefined }] };
      return value;
    },
  );
  const ajv = new Ajv({ strict: false, validateFormats: false, validateSchema: false }).addSchema(
    description,
    "api",
  );
  const templates = Object.keys(description.paths).sort(
    (left, right) => left.split("{").length - right.split("{").length,
  );

  function validatePayload(pointer: string[], payload: unknown) {
    const schemaPointer = [...pointer, "content", "application/json", "schema"];
    if (
      payload === undefined ||
      Buffer.isBuffer(payload) ||
      !schemaPointer.reduce((node, key) => node?.[key], description)
    )
      return [];
    return ajv.validate({ $ref: `api#/${encodePointer(schemaPointer)}` }, payload)
      ? []
      : [JSON.stringify(ajv.errors)];
  }

  return exchanges.flatMap(({ method, url, body, status, reply }) => {
    const template = templates.find((candidate) =>
      new RegExp(`^${candidate.replace(/\{.*?\}/g, "[^/]+")}$`).test(url.pathname),
    );
    const operation = description.paths[template]?.[method.toLowerCase()];
    if (!operation) return isPartial ? [] : [`${method} ${url.pathname} isn't in the description`];
    const pointer = ["paths", template, method.toLowerCase()];
    const isUnknown = (name: string) =>
      !isPartial && !operation.parameters?.some((parameter) => parameter.name === name);
    const problems = [
      ...[...url.searchParams.keys()].filter(isUnknown).map((name) => `unknown parameter ${name}`),
      // A command's fields depend on its name, which the description doesn't express.
      ...(url.pathname.endsWith("/command") ? [] : validatePayload([...pointer, "requestBody"], body)),
      ...(status < 300 ? validatePayload([...pointer, "responses", "200"], reply) : []),
    ];
    return problems.map((problem) => `${method} ${url.pathname}: ${problem}`);
  });
}
