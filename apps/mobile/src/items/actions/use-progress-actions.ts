import type { Item } from "@mantel/contract/items";
import type { EpisodeCompletionRequest } from "@mantel/contract/progress";
import { getErrorMessage } from "../../api/errors";
import { putEpisodeCompletion } from "../../api/progress";
import { useAccount } from "../../data/account-provider";
import { usePlatform } from "../../platform/context";
import { useToast } from "../../ui/toast";
import { KINDS } from "../kinds";

type Undo = () => Promise<unknown> | void;

/** Each action shows a toast: its result with Undo, or its failure. None rejects. */
interface ProgressActions {
  /** For a series or a season, marks all its episodes, which needs the server. */
  markDone: (item: Item) => Promise<void>;
  markNotDone: (item: Item) => Promise<void>;
  /** Hides the card and keeps the position. */
  removeFromContinue: (item: Item) => void;
}

export function useProgressActions(): ProgressActions {
  const { progress: store, client, pendingWrites, invalidateQueries } = useAccount();
  const { haptics } = usePlatform();
  const showToast = useToast();

  function showError(error: unknown): void {
    haptics.signalError();
    showToast({ message: getErrorMessage(error) });
  }

  function showResult(message: string, undo: Undo): void {
    haptics.signalSuccess();
    showToast({ message, action: { label: "Undo", onPress: () => void undo()?.catch(showError) } });
  }

  /** It is never queued: replayed days later, it would override what other devices have done since. */
  async function setEpisodesCompleted(parentId: string, body: EpisodeCompletionRequest): Promise<string[]> {
    await pendingWrites.flush();
    const { changedEpisodeIds } = await client.send(putEpisodeCompletion(parentId, body));
    invalidateQueries();
    return changedEpisodeIds;
  }

  async function setCompleted(item: Item, completed: boolean): Promise<Undo> {
    if (KINDS[item.kind].activity === "episodes") {
      const episodeIds = await setEpisodesCompleted(item.id, { completed });
      return () => setEpisodesCompleted(item.id, { completed: !completed, episodeIds });
    }
    const previousPosition = await store.setCompleted(item, completed);
    return () => store.restorePosition(item, previousPosition);
  }

  return {
    markDone: (item) =>
      setCompleted(item, true).then((undo) => showResult("Marked as done", undo), showError),
    markNotDone: (item) =>
      setCompleted(item, false).then((undo) => showResult("Marked as not done", undo), showError),
    removeFromContinue(item) {
      store.setHiddenFromContinue(item, true);
      showResult("Removed from Continue", () => store.setHiddenFromContinue(item, false));
    },
  };
}
