import { z } from "zod";

interface Write {
  payload: { path: string; body?: unknown };
  coalescingKey?: string;
  dependencyKeys?: string[];
}

const creationSchema = z.object({ id: z.string() });

/** What the write changes, such as `collections/{id}` for the collection and for its items. */
export function getResourcePath({ payload: { path, body } }: Write): string {
  const [, , type, id = creationSchema.safeParse(body).data?.id] = path.split(/[/?]/);
  return `${type}/${id}`;
}

function listKeys(write: Write): string[] {
  const { coalescingKey, dependencyKeys = [] } = write;
  return [getResourcePath(write), ...(coalescingKey ? [coalescingKey] : []), ...dependencyKeys];
}

/** Whether the two must reach the server in the order in which they were queued. */
export function areWritesDependent(first: Write, second: Write): boolean {
  const keys = listKeys(first);
  return listKeys(second).some((key) => keys.includes(key));
}
