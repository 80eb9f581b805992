const LANGUAGE_NAMES = new Intl.DisplayNames("en", { type: "language", fallback: "none" });

/** Canonicalization turns both ISO 639-2 forms, such as `ger` and `deu`, into `de`. */
export function parseLocale(language: string | null | undefined): Intl.Locale | undefined {
  try {
    return language ? new Intl.Locale(language) : undefined;
  } catch {
    // Files hold arbitrary text in their language tags.
    return undefined;
  }
}

export function isSameLanguage(left: string | null | undefined, right: string | null | undefined): boolean {
  const leftLanguage = parseLocale(left)?.language;
  return leftLanguage !== undefined && leftLanguage === parseLocale(right)?.language;
}

export function getLanguageName(language: string | null): string | null {
  const locale = parseLocale(language);
  return (locale && LANGUAGE_NAMES.of(locale.baseName)) ?? language;
}
