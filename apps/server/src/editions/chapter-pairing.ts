import type { ChapterPair } from "@mantel/contract/editions";
import { listAudioChapters, listCandidates, listContent, type Candidate } from "./chapter-candidates";
import type { Timeline } from "./timeline";

// A pairing scores for each pair's titles and for each span between pairs whose text and audio lengths
// agree. A span scores from -1 to 1, so equal titles outweigh lengths, and lengths decide without them.

/** The relative difference in reading speed at which a span scores 0. */
const SPEED_TOLERANCE = 0.15;
/** Bounds the search, so that its cost is linear in the number of candidates. */
const MAXIMUM_PREDECESSOR_COUNT = 400;

interface Chain extends Candidate {
  score: number;
  previous: Chain | undefined;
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
  const [bestChain] = chains.sort((left, right) => getFinalScore(right) - getFinalScore(left));
  const sequence: Candidate[] = [];
  for (let chain = bestChain; chain; chain = chain.previous) sequence.push(chain);
  return sequence.reverse();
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
