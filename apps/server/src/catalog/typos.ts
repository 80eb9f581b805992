/** In a shorter term, one edit matches too many unrelated words. */
const MINIMUM_TYPO_TERM_LENGTH = 4;

export function allowsTypo(term: string): boolean {
  return [...term].length >= MINIMUM_TYPO_TERM_LENGTH;
}

/** LIKE patterns for the words that are one substitution, insertion, deletion or transposition from `term`. */
export function createTypoPatterns(term: string): string[] {
  const characters = [...term];
  const patterns = characters.flatMap((character, index) => {
    const before = characters.slice(0, index).join("");
    const [nextCharacter = "", ...remainingCharacters] = characters.slice(index + 1);
    const remainder = remainingCharacters.join("");
    const after = nextCharacter + remainder;
    return [
      `${before}_${after}`,
      `${before}_${character}${after}`,
      `${before}${after}`,
      `${before}${nextCharacter}${character}${remainder}`,
    ];
  });
  return [...new Set(patterns)];
}
