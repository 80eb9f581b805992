import { normalizeSearchText } from "@mantel/contract/text";
import { and, asc, like, or, sql, type SQL } from "drizzle-orm";
import { items } from "../catalog/schema";
import { allowsTypo, createTypoPatterns } from "./typos";

const TRIGRAM_LENGTH = 3;
/** If this many titles start with a `q` of one or two letters, the other matches are left out. */
const SUFFICIENT_PREFIX_MATCH_COUNT = 300;
const UNSPACED_SCRIPT_PATTERN = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}]/u;

/** A normalized term holds only letters, digits and marks, so it has no LIKE wildcard to escape. */
function matchTerm(term: string): SQL {
  // One or two letters match only the start of a word, which the trigram index can answer.
  const matchesAnywhere = term.length >= TRIGRAM_LENGTH || UNSPACED_SCRIPT_PATTERN.test(term);
  return like(items.searchText, matchesAnywhere ? `%${term}%` : `% ${term}%`);
}

function matchTermWithTypo(term: string): SQL | undefined {
  if (!allowsTypo(term)) return matchTerm(term);
  return or(
    matchTerm(term),
    sql`${items.searchText} like any(${sql.param(createTypoPatterns(term))}::text[])`,
  );
}

/** Runs `find` with the condition for `q` as typed and, if nothing matches, with one that tolerates typos. */
export async function findMatches<Result extends { totalCount: number }>(
  q: string,
  find: (searchCondition: SQL | undefined) => Promise<Result>,
): Promise<Result> {
  const phrase = normalizeSearchText(q);
  if (phrase === "") return find(sql`strpos(${items.title}, ${q}) > 0`);

  if (phrase.length < TRIGRAM_LENGTH) {
    const prefixResult = await find(like(items.searchTitle, `${phrase}%`));
    if (prefixResult.totalCount >= SUFFICIENT_PREFIX_MATCH_COUNT) return prefixResult;
  }

  const terms = phrase.split(" ");
  const exactResult = await find(and(...terms.map(matchTerm)));
  if (exactResult.totalCount > 0 || !terms.some(allowsTypo)) return exactResult;
  return find(and(...terms.map(matchTermWithTypo)));
}

/** Lower is better: the whole title, its start, a word's start, anywhere in it, then artist, author or series. */
export function rankMatch(q: string): SQL<number> {
  const phrase = normalizeSearchText(q);
  return sql<number>`(case
    when ${items.searchTitle} = ${phrase} then 0
    when starts_with(${items.searchTitle}, ${phrase}) then 2
    when strpos(${items.searchTitle}, ${` ${phrase}`}) > 0 then 4
    when strpos(${items.searchTitle}, ${phrase}) > 0 then 6
    else 8
  end + (${items.kind} in ('track', 'episode', 'image'))::int)`;
}

export function orderByRelevance(q: string): SQL[] {
  return [rankMatch(q), asc(items.searchTitle), asc(items.id)];
}
