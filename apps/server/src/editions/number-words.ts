const CARDINALS =
  "one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen";
const ORDINALS =
  "first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth";
const TENS = "twenty thirty forty fifty sixty seventy eighty ninety";
const ROMAN_PATTERN = /^c{0,3}(xc|xl|l?x{0,3})(ix|iv|v?i{0,3})$/;
const ROMAN_VALUES: Record<string, number> = { i: 1, v: 5, x: 10, l: 50, c: 100 };

export interface LeadingNumber {
  value: number;
  wordCount: number;
}

function parseUnitsWord(word = ""): number {
  return Math.max(CARDINALS.split(" ").indexOf(word), ORDINALS.split(" ").indexOf(word)) + 1;
}

function parseRomanNumeral(word: string): number {
  if (!ROMAN_PATTERN.test(word)) return 0;
  const values = [...word].map((letter) => ROMAN_VALUES[letter] ?? 0);
  return values.reduce(
    (total, value, index) => total + (value < (values[index + 1] ?? 0) ? -value : value),
    0,
  );
}

/** Reads digits, a Roman numeral, or English words below a hundred, from lower-case words. */
export function parseLeadingNumber([firstWord = "", secondWord]: string[]): LeadingNumber | undefined {
  if (/^\d{1,4}$/.test(firstWord)) return { value: Number(firstWord), wordCount: 1 };
  const tensIndex = TENS.split(" ").indexOf(firstWord.replace(/ieth$/, "y"));
  if (tensIndex >= 0) {
    const units = parseUnitsWord(secondWord);
    const hasUnits = units >= 1 && units <= 9;
    return { value: (tensIndex + 2) * 10 + (hasUnits ? units : 0), wordCount: hasUnits ? 2 : 1 };
  }
  const value = parseUnitsWord(firstWord) || parseRomanNumeral(firstWord);
  return value > 0 ? { value, wordCount: 1 } : undefined;
}
