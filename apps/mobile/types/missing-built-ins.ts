/* eslint-disable @typescript-eslint/ban-ts-comment, @typescript-eslint/no-unsafe-call */

// Nothing imports this file. The type check fails here if a missing built-in becomes declared, as when
// `lib` changes or a dependency's types reference the DOM's or Node's.
export const MISSING_BUILT_INS = [
  // @ts-expect-error
  [0].toSorted(),
  // @ts-expect-error
  new Uint8Array().toReversed(),
  // @ts-expect-error
  Object.groupBy,
  // @ts-expect-error
  Map.groupBy,
  // @ts-expect-error
  Array.fromAsync,
  // @ts-expect-error
  Iterator,
  // @ts-expect-error
  FinalizationRegistry,
  // @ts-expect-error
  SharedArrayBuffer,
  // @ts-expect-error
  Intl.DisplayNames,
  // @ts-expect-error
  Intl.DurationFormat,
  // @ts-expect-error
  Intl.ListFormat,
  // @ts-expect-error
  Intl.Locale,
  // @ts-expect-error
  Intl.PluralRules,
  // @ts-expect-error
  Intl.RelativeTimeFormat,
  // @ts-expect-error
  Intl.Segmenter,
  // @ts-expect-error
  crypto,
  // @ts-expect-error
  document,
  // @ts-expect-error
  window,
  // @ts-expect-error
  localStorage,
  // @ts-expect-error
  navigator,
  // @ts-expect-error
  Buffer,
];
