import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import { atom, type Atom } from "jotai";
import { z } from "zod";
import { parseJson } from "../api/parse-response";
import type { PlatformAdapters } from "../platform/types";
import type { Store } from "./storage";

export const PIN_LENGTH = 4;
export const MAXIMUM_PIN_ATTEMPT_COUNT = 5;

const pinRecordSchema = z.object({ salt: z.string(), hash: z.string(), failureCount: z.number() });
type PinRecord = z.infer<typeof pinRecordSchema>;

/** A record that can't be read accepts no PIN, so the password is needed. */
const UNREADABLE_RECORD: PinRecord = { salt: "", hash: "", failureCount: MAXIMUM_PIN_ATTEMPT_COUNT };

export interface PinStore {
  isSetAtom: Atom<boolean>;
  /** At 0, no PIN is accepted until `resetAttempts`. No clock is involved, so changing it gains nothing. */
  remainingAttemptCountAtom: Atom<number>;
  verify: (pin: string) => boolean;
  /** Null removes the PIN. */
  set: (pin: string | null) => void;
  /** For when the user has given the account's password. */
  resetAttempts: () => void;
  destroy: () => Promise<void>;
}

/** A slow hash would add nothing for 10,000 candidates: secure storage and the attempt limit protect the PIN. */
function hashPin(pin: string, salt: string): string {
  return bytesToHex(sha256(utf8ToBytes(salt + pin)));
}

/** One account's PIN and its count of wrong attempts, both in secure storage under `storageKey`. */
export function createPinStore(
  store: Store,
  { secureStorage, createRandomId }: Pick<PlatformAdapters, "secureStorage" | "createRandomId">,
  storageKey: string,
): PinStore {
  const storedText = secureStorage.getItem(storageKey);
  const recordAtom = atom(
    storedText ? pinRecordSchema.nullable().catch(UNREADABLE_RECORD).parse(parseJson(storedText)) : null,
  );

  function writeRecord(record: PinRecord | null): void {
    secureStorage.setItem(storageKey, JSON.stringify(record));
    store.set(recordAtom, record);
  }

  return {
    isSetAtom: atom((get) => get(recordAtom) !== null),
    remainingAttemptCountAtom: atom(
      (get) => MAXIMUM_PIN_ATTEMPT_COUNT - (get(recordAtom)?.failureCount ?? 0),
    ),
    destroy: () => secureStorage.removeItem(storageKey),
    verify(pin) {
      const record = store.get(recordAtom);
      if (!record || record.failureCount >= MAXIMUM_PIN_ATTEMPT_COUNT) return false;
      const isCorrect = hashPin(pin, record.salt) === record.hash;
      writeRecord({ ...record, failureCount: isCorrect ? 0 : record.failureCount + 1 });
      return isCorrect;
    },
    set(pin) {
      const salt = createRandomId();
      writeRecord(pin === null ? null : { salt, hash: hashPin(pin, salt), failureCount: 0 });
    },
    resetAttempts() {
      const record = store.get(recordAtom);
      if (record) writeRecord({ ...record, failureCount: 0 });
    },
  };
}
