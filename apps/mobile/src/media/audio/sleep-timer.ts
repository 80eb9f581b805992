/** Minutes, or the end of the current chapter or song. */
export type SleepLength = number | "chapterEnd";
export type SleepTimer = { type: "deadline"; minutes: number; deadlineMs: number } | { type: "chapterEnd" };

export function createSleepTimer(length: SleepLength): SleepTimer {
  if (length === "chapterEnd") return { type: "chapterEnd" };
  return { type: "deadline", minutes: length, deadlineMs: Date.now() + length * 60_000 };
}

export function isSleepTimerDue(timer: SleepTimer | null, hasChapterEnded: boolean): boolean {
  if (!timer) return false;
  return timer.type === "deadline" ? Date.now() >= timer.deadlineMs : hasChapterEnded;
}
