/** Folds case and Unicode form, so that names which look the same compare equal. */
export function createNameKey(name: string): string {
  return name.trim().normalize("NFKC").toUpperCase().toLowerCase().normalize("NFKC");
}

const LETTERS_WITHOUT_DECOMPOSITION: Record<string, string> = {
  æ: "ae",
  œ: "oe",
  ø: "o",
  đ: "d",
  ð: "d",
  þ: "th",
  ł: "l",
  ı: "i",
  ς: "σ",
};

/** Folds case, and removes the accents of Latin, Greek and Cyrillic letters. */
export function removeCaseAndAccents(text: string): string {
  return createNameKey(text)
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .normalize("NFC")
    .replace(/[æœøđðþłıς]/g, (letter) => LETTERS_WITHOUT_DECOMPOSITION[letter] ?? letter);
}

/** Reduces text to folded words with one space between them: "Rain on Calder St." → "rain on calder st". */
export function normalizeSearchText(text: string): string {
  return removeCaseAndAccents(text)
    .replace(/['’ʼ]/g, "")
    .replace(/[^\p{L}\p{N}\p{M}]+/gu, " ")
    .trim();
}
