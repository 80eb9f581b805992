import { atom, type Atom, type PrimitiveAtom } from "jotai";
import type { z } from "zod";
import type { KeyValueStorage } from "../platform/types";
import { readJson, writeJson, type Store } from "./storage";

/** Each feature declares its own preferences as constants of this type. */
export interface Preference<Value> {
  /** Unique in the app, such as `reader.fontSize`. It is stored, so it must not change. */
  key: string;
  schema: z.ZodType<Value>;
  /** Also replaces a stored value that doesn't match `schema`. */
  defaultValue: Value;
}

export interface PreferenceStore {
  getAtom: <Value>(preference: Preference<Value>) => Atom<Value>;
  get: <Value>(preference: Preference<Value>) => Value;
  set: <Value>(preference: Preference<Value>, value: Value) => void;
}

export function createPreferenceStore(store: Store, storage: KeyValueStorage): PreferenceStore {
  const atoms = new Map<string, unknown>();

  function getAtom<Value>({ key, schema, defaultValue }: Preference<Value>): PrimitiveAtom<Value> {
    if (!atoms.has(key)) {
      const storedValue = readJson(storage, `preferences/${key}`, schema);
      atoms.set(key, atom(storedValue === undefined ? defaultValue : storedValue));
    }
    return atoms.get(key) as PrimitiveAtom<Value>;
  }

  return {
    getAtom,
    get: (preference) => store.get(getAtom(preference)),
    set(preference, value) {
      const validValue = preference.schema.parse(value);
      writeJson(storage, `preferences/${preference.key}`, validValue);
      store.set(getAtom(preference), validValue);
    },
  };
}
