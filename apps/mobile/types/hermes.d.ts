// `lib` in tsconfig.json lists only those of TypeScript's libraries that Hermes implements completely.
// This file declares what Hermes has of the others. It follows lib/VM/JSLib of the Hermes release that
// react-native/sdks/.hermesv1version names.

interface String {
  matchAll(pattern: RegExp): IterableIterator<RegExpExecArray>;
}

interface ReadonlyArray<T> {
  findLast<S extends T>(predicate: (value: T, index: number) => value is S): S | undefined;
  findLast(predicate: (value: T, index: number) => unknown): T | undefined;
  findLastIndex(predicate: (value: T, index: number) => unknown): number;
  toReversed(): T[];
  toSpliced(start: number, deleteCount?: number, ...items: T[]): T[];
  with(index: number, value: T): T[];
}

interface Array<T> {
  findLast<S extends T>(predicate: (value: T, index: number) => value is S): S | undefined;
  findLast(predicate: (value: T, index: number) => unknown): T | undefined;
  findLastIndex(predicate: (value: T, index: number) => unknown): number;
  toReversed(): T[];
  toSpliced(start: number, deleteCount?: number, ...items: T[]): T[];
  with(index: number, value: T): T[];
}

// Globals of Hermes, React Native and Expo's runtime that React Native's own types omit.

declare function atob(base64: string): string;
declare function btoa(binary: string): string;
declare function queueMicrotask(callback: () => void): void;
declare function structuredClone<T>(value: T): T;

declare const performance: { now: () => number };

declare class TextEncoder {
  encode(text: string): Uint8Array<ArrayBuffer>;
}

/** Expo's, which decodes UTF-8 only. */
declare class TextDecoder {
  decode(bytes: ArrayBuffer | ArrayBufferView): string;
}

/** React Native's declaration refuses a promise's `resolve` as `handler`. */
declare function setTimeout(handler: (value: undefined) => void, timeoutMs: number): number;
