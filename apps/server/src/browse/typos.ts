/** In a shorter term, one edit matches too many unrelated words. */
const MINIMUM_TYPO_TERM_LENGTH = 4;

export function allowsTypo(term: string): boolean {
  return [...term].length >= MINIMUM_TYPO_TERM_LENGTH;
}

/** LIKE patterns for a word that starts with `term` after one substitution, insertion, transposition or deletion. */
export function createTypoPatterns(term: string): string[] {
  const characters = [...term];
  // The shortest terms match only whole words, as an edited one starts too many unrelated words.
  const ending = characters.length === MINIMUM_TYPO_TERM_LENGTH ? " %" : "%";
  const patterns = characters.flatMap((character, index) => {
    const before = characters.slice(0, index).join("");
    const [nextCharacter = "", ...remainingCharacters] = characters.slice(index + 1);
    const remainder = remainingCharacters.join("");
    const after = nextCharacter + remainder;
    return [
      `% ${before}_${after}${ending}`,
      `% ${before}_${character}${after}${ending}`,
      `% ${before}${nextCharacter}${character}${remainder}${ending}`,
      // Only a whole word, as the shortened term starts too many unrelated ones.
      `% ${before}${after} %`,
    ];
  });
  return [...new Set(patterns)];
}
