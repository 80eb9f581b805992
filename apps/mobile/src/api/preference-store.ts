import type { z } from "zod";
import type { KeyValueStorage } from "../platform/types";
import { createEmitter } from "./emitter";
import { readJson, writeJson } from "./storage";

/** Each feature declares its own preferences as constants of this type. */
export interface Preference<Value> {
  /** Unique in the app, such as `reader.fontSize`. It is stored, so it must not change. */
  key: string;
  schema: z.ZodType<Value>;
  /** Also replaces a stored value that doesn't match `schema`. */
  defaultValue: Value;
}

export interface PreferenceStore {
  /** Returns the same object until the preference is set again. */
  get: <Value>(preference: Preference<Value>) => Value;
  set: <Value>(preference: Preference<Value>, value: Value) => void;
  subscribe: (listener: () => void) => () => void;
}

export function createPreferenceStore(storage: KeyValueStorage): PreferenceStore {
  const values = new Map<string, unknown>();
  const changes = createEmitter();
  return {
    subscribe: changes.subscribe,
    get<Value>({ key, schema, defaultValue }: Preference<Value>): Value {
      if (!values.has(key)) {
        const storedValue = readJson(storage, `preferences/${key}`, schema);
        values.set(key, storedValue === undefined ? defaultValue : storedValue);
      }
      return values.get(key) as Value;
    },
    set({ key, schema }, value) {
      const validValue = schema.parse(value);
      writeJson(storage, `preferences/${key}`, validValue);
      values.set(key, validValue);
      changes.emit();
    },
  };
}
