import type { z } from "zod";

/** The value that `text` encodes, or undefined when it isn't JSON. */
export function parseJson(text: string | null): unknown {
  try {
    return text === null ? undefined : JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Enumerations that a later server may extend. */
const EXTENSIBLE_FIELDS: unknown[] = ["kind", "format", "status", "state", "reason"];

function findEnclosingEntry(root: unknown, path: PropertyKey[]): { list: unknown[]; entry: unknown } | null {
  let enclosing = null;
  let node = root;
  for (const segment of path) {
    const child = (node as Record<PropertyKey, unknown>)[segment];
    if (Array.isArray(node)) enclosing = { list: node, entry: child };
    node = child;
  }
  return enclosing;
}

/**
 * Parses `body`, first removing from it each list entry with a value of `EXTENSIBLE_FIELDS` that this version doesn't know,
 * because phones update later than servers. Object schemas drop unknown fields themselves.
 */
export function parseResponse<Data>(schema: z.ZodType<Data>, body: unknown): z.ZodSafeParseResult<Data> {
  const result = schema.safeParse(body);
  if (result.success) return result;

  const unknownEntries = result.error.issues
    .filter((issue) => issue.code === "invalid_value" && EXTENSIBLE_FIELDS.includes(issue.path.at(-1)))
    .flatMap((issue) => findEnclosingEntry(body, issue.path) ?? []);
  for (const { list, entry } of unknownEntries) {
    if (list.includes(entry)) list.splice(list.indexOf(entry), 1);
  }
  return unknownEntries.length > 0 ? schema.safeParse(body) : result;
}
