import type { DownloadEstimates } from "@mantel/contract/downloads";
import type { Item } from "@mantel/contract/items";
import { z } from "zod";
import { QUALITIES } from "../playback-preferences";
import type { Preference } from "../preference-store";
import { isFinished } from "../progress/completion";
import { isStarted } from "../progress/progress-effects";
import type { DownloadStore, DownloadStoreOptions } from "./download-store";

export const NEXT_EPISODE_COUNT = 3;

const ruleSchema = z.object({
  seriesId: z.string(),
  firstSeasonNumber: z.number(),
  quality: z.enum(QUALITIES),
});
export type EpisodeRule = z.infer<typeof ruleSchema>;

export const EPISODE_RULES: Preference<EpisodeRule[]> = {
  key: "downloads.episodeRules",
  schema: z.array(ruleSchema),
  defaultValue: [],
};

/** A completed episode that still resumes stays until the following one has been started. */
function isRemovable(episode: Item, followingEpisode: Item | undefined): boolean {
  if (!episode.progress?.completed) return false;
  return (
    isFinished(episode, episode.progress) || (followingEpisode !== undefined && isStarted(followingEpisode))
  );
}

/** From a series' episodes in their order. Specials are a sequence of their own. */
export function selectNextEpisodes(
  episodes: DownloadEstimates,
  firstSeasonNumber: number,
): DownloadEstimates {
  const isInSequence = ({ seasonNumber }: Item): boolean =>
    firstSeasonNumber === 0 ? seasonNumber === 0 : (seasonNumber ?? 1) >= firstSeasonNumber;
  return episodes
    .filter(({ item }) => isInSequence(item) && !item.progress?.completed)
    .slice(0, NEXT_EPISODE_COUNT);
}

/** Keeps the next unwatched episodes of some series downloaded, and removes the watched ones that it added. */
export class EpisodeRules {
  private lastRefill: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly downloads: DownloadStore,
    private readonly options: DownloadStoreOptions,
  ) {}

  /** Replaces the series' rule. `episodes` are what `selectNextEpisodes` gives for it now. */
  addRule(rule: EpisodeRule, episodes: { item: Item; sizeBytes: number }[]): void {
    this.options.preferences.set(EPISODE_RULES, [...this.listRulesExcept([rule.seriesId]), rule]);
    this.downloads.add(episodes, { quality: rule.quality, isFromRule: true });
  }

  /** The downloads that the rules added stay. */
  removeRules(seriesIds: (string | undefined)[]): void {
    this.options.preferences.set(EPISODE_RULES, this.listRulesExcept(seriesIds));
  }

  /** After the previous call has ended. Without the server, nothing changes. */
  refill(): void {
    this.lastRefill = this.lastRefill.then(() =>
      Promise.allSettled(this.listRulesExcept([]).map((rule) => this.applyRule(rule))),
    );
  }

  private listRulesExcept(seriesIds: (string | undefined)[]): EpisodeRule[] {
    return this.options.preferences
      .get(EPISODE_RULES)
      .filter(({ seriesId }) => !seriesIds.includes(seriesId));
  }

  private async applyRule(rule: EpisodeRule): Promise<void> {
    const { downloads } = this;
    const { seriesId, firstSeasonNumber, quality } = rule;
    const episodes = await downloads.fetchEstimates({ type: "item", id: seriesId }, [quality]);
    if (!this.listRulesExcept([]).includes(rule)) return;
    const watchedIds = episodes
      .map(({ item }) => item)
      .filter((item, index, items) => isRemovable(item, items[index + 1]))
      .map(({ id }) => id)
      .filter((id) => downloads.index.getEntry(id)?.isFromRule && !downloads.isPlaying(id));
    const nextEpisodes = selectNextEpisodes(episodes, firstSeasonNumber);
    downloads.add(
      nextEpisodes.map(({ item, sizes }) => ({ item, sizeBytes: sizes[0]?.sizeBytes ?? 0 })),
      { quality, isFromRule: true },
    );
    await downloads.remove(watchedIds);
  }
}
