import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import { z } from "zod";
import type { PlatformAdapters } from "../platform/types";
import { createEmitter } from "./emitter";
import { parseJson } from "./parse-response";

export const PIN_LENGTH = 4;
export const MAXIMUM_PIN_ATTEMPT_COUNT = 5;

const pinRecordSchema = z.object({ salt: z.string(), hash: z.string(), failureCount: z.number() });
type PinRecord = z.infer<typeof pinRecordSchema>;

/** A record that can't be read accepts no PIN, so the password is needed. */
const UNREADABLE_RECORD: PinRecord = { salt: "", hash: "", failureCount: MAXIMUM_PIN_ATTEMPT_COUNT };

export interface PinStore {
  isSet: () => boolean;
  /** At 0, no PIN is accepted until `resetAttempts`. No clock is involved, so changing it gains nothing. */
  getRemainingAttemptCount: () => number;
  verify: (pin: string) => boolean;
  /** Null removes the PIN. */
  set: (pin: string | null) => void;
  /** For when the user has given the account's password. */
  resetAttempts: () => void;
  subscribe: (listener: () => void) => () => void;
}

/** A slow hash would add nothing for 10,000 candidates: secure storage and the attempt limit protect the PIN. */
function hashPin(pin: string, salt: string): string {
  return bytesToHex(sha256(utf8ToBytes(salt + pin)));
}

/** One account's PIN and its count of wrong attempts, both in secure storage under `storageKey`. */
export function createPinStore(
  { secureStorage, createRandomId }: Pick<PlatformAdapters, "secureStorage" | "createRandomId">,
  storageKey: string,
): PinStore {
  const changes = createEmitter();
  const storedText = secureStorage.getItem(storageKey);
  let record = storedText
    ? pinRecordSchema.nullable().catch(UNREADABLE_RECORD).parse(parseJson(storedText))
    : null;

  function writeRecord(nextRecord: PinRecord | null): void {
    secureStorage.setItem(storageKey, JSON.stringify(nextRecord));
    record = nextRecord;
    changes.emit();
  }

  return {
    subscribe: changes.subscribe,
    isSet: () => record !== null,
    getRemainingAttemptCount: () => MAXIMUM_PIN_ATTEMPT_COUNT - (record?.failureCount ?? 0),
    verify(pin) {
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
      if (record) writeRecord({ ...record, failureCount: 0 });
    },
  };
}
