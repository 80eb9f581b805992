import { haveSameName, haveSameNumber, type ChapterTitle } from "./chapter-titles";
import type { Timeline, TimelineEntry } from "./timeline";

const SAME_NAME_SCORE = 4;
const SAME_NUMBER_SCORE = 3;
const UNRELATED_TITLES_SCORE = -0.4;
const CANDIDATES_PER_CHAPTER = 6;

/** A chapter of the text, and a track at which its narration may start. */
export interface Candidate {
  text: TimelineEntry;
  audio: TimelineEntry;
  titleScore: number;
}

export function listContent({ entries }: Timeline): TimelineEntry[] {
  return entries.filter(({ title }) => !title.isFrontOrBackMatter);
}

/** Drops the second and later tracks of a chapter. */
export function listAudioChapters(audio: Timeline): TimelineEntry[] {
  const entries = listContent(audio);
  // A title that every track repeats is the book's, and doesn't name a chapter.
  if (new Set(entries.map(({ title }) => title.fullText)).size === 1) return entries;
  return entries.filter(({ title }, index) => {
    const previousTitle = entries[index - 1]?.title;
    const isUntitled = title.name === "" && title.number === undefined;
    const isSameTitle = previousTitle?.name === title.name && previousTitle.number === title.number;
    return isUntitled || !isSameTitle;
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

function scoreTitles(text: ChapterTitle, audio: ChapterTitle, trustsNumbers: boolean): number {
  const numberScore = trustsNumbers && haveSameNumber(text, audio) ? SAME_NUMBER_SCORE : 0;
  if (haveSameName(text, audio)) return SAME_NAME_SCORE + numberScore;
  return numberScore || UNRELATED_TITLES_SCORE;
}

/** Two titles with the same name or number share one of these keys. Every title has the key "any". */
function listTitleKeys({ name, fullText, level, number }: ChapterTitle): Set<string> {
  const nameKeys = name === "" ? [] : [`name ${name}`, `name ${fullText}`];
  const numberKeys = number === undefined ? [] : [`${level} ${number}`];
  return new Set(["any", ...nameKeys, ...numberKeys]);
}

function groupByTitleKey(entries: TimelineEntry[]): Map<string, TimelineEntry[]> {
  const groups = new Map<string, TimelineEntry[]>();
  for (const entry of entries) {
    for (const key of listTitleKeys(entry.title)) {
      if (!groups.has(key)) groups.set(key, []);
      groups.get(key)?.push(entry);
    }
  }
  return groups;
}

/** Finds `contentStart` in the ordered `entries` by binary search, and returns the entries on each side. */
function listNeighbors(entries: TimelineEntry[], contentStart: number): TimelineEntry[] {
  let lowIndex = 0;
  let highIndex = entries.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if ((entries[middleIndex]?.contentStart ?? 0) < contentStart) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return entries.slice(Math.max(0, lowIndex - CANDIDATES_PER_CHAPTER), lowIndex + CANDIDATES_PER_CHAPTER);
}

/** For each chapter in order, the few tracks with the most similar title, and then the most similar position. */
export function listCandidates(text: Timeline, audio: Timeline): Candidate[] {
  const textChapters = listContent(text);
  const audioChapters = listAudioChapters(audio);
  const audioChaptersByKey = groupByTitleKey(audioChapters);
  const trustsNumbers = !hasTrackNumbers(textChapters, audioChapters);
  // An entry far below the average length is a heading or a title page, which only its title can pair.
  const minimumUntitledLength = text.contentLength / textChapters.length / 10;

  return textChapters.flatMap((textChapter) => {
    const expectedStart = (textChapter.contentStart / text.contentLength) * audio.contentLength;
    const getDistance = (candidate: Candidate): number =>
      Math.abs(candidate.audio.contentStart - expectedStart);
    const neighbors = [...listTitleKeys(textChapter.title)].flatMap((key) =>
      listNeighbors(audioChaptersByKey.get(key) ?? [], expectedStart),
    );
    return [...new Set(neighbors)]
      .map((audioChapter) => ({
        text: textChapter,
        audio: audioChapter,
        titleScore: scoreTitles(textChapter.title, audioChapter.title, trustsNumbers),
      }))
      .filter(({ titleScore }) => titleScore > 0 || textChapter.length >= minimumUntitledLength)
      .sort((left, right) => right.titleScore - left.titleScore || getDistance(left) - getDistance(right))
      .slice(0, CANDIDATES_PER_CHAPTER);
  });
}
