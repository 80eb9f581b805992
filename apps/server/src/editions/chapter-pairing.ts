import type { ChapterPair } from "@mantel/contract/editions";
import { haveSameName, haveSameNumber } from "./chapter-titles";
import type { Timeline, TimelineEntry } from "./timeline";

// A pairing scores for each pair's titles and for each span between pairs whose text and audio lengths
// agree. A span scores from -1 to 1, so equal titles outweigh lengths, and lengths decide without them.
const SAME_NAME_SCORE = 4;
const SAME_NUMBER_SCORE = 3;
const UNRELATED_TITLES_SCORE = -0.4;
/** The relative difference in reading speed at which a span scores 0. */
const SPEED_TOLERANCE = 0.15;

/** These bound the search, so that its cost is linear in the number of chapters. */
const CANDIDATES_PER_CHAPTER = 6;
const MAXIMUM_PREDECESSOR_COUNT = 400;

interface Candidate {
  text: TimelineEntry;
  audio: TimelineEntry;
  titleScore: number;
}

interface Chain extends Candidate {
  score: number;
  previous: Chain | undefined;
}

function listContent({ entries }: Timeline): TimelineEntry[] {
  return entries.filter(({ title }) => !title.isFrontOrBackMatter);
}

/** Drops the second and later tracks of a chapter. */
function listAudioChapters(audio: Timeline): TimelineEntry[] {
  return listContent(audio).filter(({ title }, index, entries) => {
    const previousTitle = entries[index - 1]?.title;
    const isUntitled = title.name === "" && title.number === undefined;
    const isSameTitle = previousTitle?.name === title.name && previousTitle.number === title.number;
    // A title that every track repeats is the book's, and doesn't name a chapter.
    return isUntitled || !isSameTitle || entries.every((entry) => entry.title.fullText === title.fullText);
  });
}

/** Stores label every track "Chapter N", credits included. The count then differs from the book's. */
function hasTrackNumbers(textChapters: TimelineEntry[], audioChapters: TimelineEntry[]): boolean {
  const numberedTextChapters = textChapters.filter(
    ({ title }) => title.number !== undefined && title.level === "chapter",
  );
  const countsTracks = audioChapters.every(({ title }, index) => title.number === index + 1);
  const highestTextNumber = Math.max(0, ...numberedTextChapters.map(({ title }) => title.number ?? 0));
  return countsTracks && audioChapters.length !== highestTextNumber;
}

function scoreTitles(
  { title: text }: TimelineEntry,
  { title: audio }: TimelineEntry,
  trustsNumbers: boolean,
): number {
  const numberScore = trustsNumbers && haveSameNumber(text, audio) ? SAME_NUMBER_SCORE : 0;
  if (haveSameName(text, audio)) return SAME_NAME_SCORE + numberScore;
  return numberScore || UNRELATED_TITLES_SCORE;
}

function listCandidates(text: Timeline, audio: Timeline): Candidate[] {
  const textChapters = listContent(text);
  const audioChapters = listAudioChapters(audio);
  const trustsNumbers = !hasTrackNumbers(textChapters, audioChapters);
  // An entry far below the average length is a heading or a title page, which only its title can pair.
  const minimumUntitledLength = text.contentLength / textChapters.length / 10;
  const getDistance = (candidate: Candidate): number =>
    Math.abs(
      candidate.text.contentStart / text.contentLength - candidate.audio.contentStart / audio.contentLength,
    );

  return textChapters.flatMap((textChapter) =>
    audioChapters
      .map((audioChapter) => ({
        text: textChapter,
        audio: audioChapter,
        titleScore: scoreTitles(textChapter, audioChapter, trustsNumbers),
      }))
      .filter(({ titleScore }) => titleScore > 0 || textChapter.length >= minimumUntitledLength)
      .sort((left, right) => right.titleScore - left.titleScore || getDistance(left) - getDistance(right))
      .slice(0, CANDIDATES_PER_CHAPTER),
  );
}

function createSpanScorer(
  text: Timeline,
  audio: Timeline,
): (from: Candidate, to: Candidate | undefined) => number {
  const millisecondsPerUnit = audio.contentLength / text.contentLength;
  return (from, to) => {
    const textLength = (to?.text.contentStart ?? text.contentLength) - from.text.contentStart;
    const durationMs = (to?.audio.contentStart ?? audio.contentLength) - from.audio.contentStart;
    const speedError = Math.log(durationMs / (textLength * millisecondsPerUnit));
    return Number.isFinite(speedError) ? Math.max(-1, 1 - (speedError / SPEED_TOLERANCE) ** 2) : -1;
  };
}

/** The sequence of candidates, in order in both editions, with the highest score. */
function findBestSequence(
  candidates: Candidate[],
  scoreSpan: ReturnType<typeof createSpanScorer>,
): Candidate[] {
  const chains: Chain[] = [];
  for (const candidate of candidates) {
    const chain: Chain = { ...candidate, score: candidate.titleScore, previous: undefined };
    for (const previous of chains.slice(-MAXIMUM_PREDECESSOR_COUNT)) {
      if (previous.text.start >= candidate.text.start || previous.audio.start >= candidate.audio.start)
        continue;
      const score = previous.score + scoreSpan(previous, candidate) + candidate.titleScore;
      if (score > chain.score) Object.assign(chain, { score, previous });
    }
    chains.push(chain);
  }

  const getFinalScore = (chain: Chain): number => chain.score + scoreSpan(chain, undefined);
  const sequence: Candidate[] = [];
  let [chain] = chains.sort((left, right) => getFinalScore(right) - getFinalScore(left));
  for (; chain; chain = chain.previous) sequence.unshift(chain);
  return sequence;
}

/** Pairs chapters by number, name and relative length. Empty when the best pairing could be a coincidence. */
export function pairChapters(text: Timeline, audio: Timeline): ChapterPair[] {
  if (text.contentLength === 0 || audio.contentLength === 0) return [];
  const scoreSpan = createSpanScorer(text, audio);
  const sequence = findBestSequence(listCandidates(text, audio), scoreSpan);

  const textChapterCount = listContent(text).length;
  const audioChapterCount = listAudioChapters(audio).length;
  const coverage = sequence.length / Math.min(textChapterCount, audioChapterCount);
  const titleMatchCount = sequence.filter(({ titleScore }) => titleScore > 0).length;
  const meanSpanScore =
    sequence.reduce((total, pair, index) => total + scoreSpan(pair, sequence[index + 1]), 0) /
    sequence.length;

  const agreesByTitle = titleMatchCount >= sequence.length / 2 && coverage >= 0.3;
  // With many short tracks, some track starts near any chapter, whether or not the two belong together.
  const agreesByLength =
    meanSpanScore >= 0.7 && coverage >= 0.75 && audioChapterCount <= textChapterCount * 4;
  if (sequence.length < 2 || !(agreesByTitle || agreesByLength)) return [];
  return sequence.map((pair) => ({ textChapterIndex: pair.text.index, audioChapterIndex: pair.audio.index }));
}
