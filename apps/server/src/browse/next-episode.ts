import { CONTINUE_MINIMUM_PERCENT } from "@mantel/contract/progress";

export interface EpisodeState {
  id: string;
  seasonNumber: number | null;
  progress: { percent: number; completed: boolean; updatedAt: Date } | null;
}

function getLastWatchedTime({ progress }: EpisodeState): number {
  const isStarted = progress !== null && (progress.completed || progress.percent >= CONTINUE_MINIMUM_PERCENT);
  return isStarted ? progress.updatedAt.getTime() : 0;
}

/**
 * Given episodes in broadcast order: the one last watched if it is unfinished, otherwise the first
 * uncompleted one after it. Specials are offered only when there are no regular episodes.
 */
export function chooseNextEpisode<Episode extends EpisodeState>(episodes: Episode[]): Episode | undefined {
  const regularEpisodes = episodes.filter(({ seasonNumber }) => seasonNumber !== 0);
  const candidates = regularEpisodes.length > 0 ? regularEpisodes : episodes;

  const lastWatchedTime = candidates.reduce(
    (time, episode) => Math.max(time, getLastWatchedTime(episode)),
    0,
  );
  const startIndex =
    lastWatchedTime === 0
      ? 0
      : candidates.findLastIndex((episode) => getLastWatchedTime(episode) === lastWatchedTime);
  return candidates.slice(startIndex).find(({ progress }) => !progress?.completed);
}
