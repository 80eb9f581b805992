import type { Item, ItemDetail } from "@mantel/contract/items";
import { router } from "expo-router";
import { atom } from "jotai";
import type { LucideIcon } from "lucide-react-native";
import BookOpen from "lucide-react-native/icons/book-open";
import Headphones from "lucide-react-native/icons/headphones";
import Images from "lucide-react-native/icons/images";
import Play from "lucide-react-native/icons/play";
import { getErrorMessage, isConnectionError } from "../../api/errors";
import { getItem } from "../../api/items";
import { useAccount } from "../../data/account-provider";
import { readNextEpisode } from "../../data/downloads/downloaded-items";
import { isVideo } from "../../data/progress/positions";
import { useItem } from "../../data/use-items";
import { useAudioEngine } from "../../media/audio/use-audio-engine";
import { useToast } from "../../ui/toast";
import { openItem } from "../item-navigation";
import { getResumeFraction } from "../item-text";
import { KINDS, type Activity } from "../kinds";

const PLAY_BUTTON = { label: "Play", resumeLabel: "Resume", icon: Play, iconFilled: true };
const START_BUTTONS: Record<Activity, typeof PLAY_BUTTON> = {
  video: PLAY_BUTTON,
  episodes: PLAY_BUTTON,
  music: PLAY_BUTTON,
  read: { label: "Read", resumeLabel: "Resume reading", icon: BookOpen, iconFilled: false },
  audiobook: { label: "Listen", resumeLabel: "Resume listening", icon: Headphones, iconFilled: false },
  view: { label: "View", resumeLabel: "View", icon: Images, iconFilled: false },
};

interface StartOptions {
  fromStart?: boolean;
  versionId?: string;
  /** For an album or an artist. */
  shuffle?: boolean;
  /** For a book, an audiobook or a comic. */
  chapterIndex?: number;
}

/** The one path by which Play, Read, Listen and Shuffle start an item. */
export function useStartItem(): (item: Item, options?: StartOptions) => void {
  const stores = useAccount();
  const { store, responses, isOfflineAtom } = stores;
  const audio = useAudioEngine();
  const showToast = useToast();

  /** The stored detail stands in while the server is unreachable. */
  async function fetchParent(parentId: string): Promise<ItemDetail> {
    const storedParent = responses.get(getItem(parentId));
    if (storedParent && store.get(isOfflineAtom)) return storedParent;
    return responses.fetch(getItem(parentId)).catch((error: unknown) => {
      if (isConnectionError(error) && storedParent) return storedParent;
      throw error;
    });
  }

  async function startNextEpisode(parentId: string): Promise<void> {
    try {
      const parent = await fetchParent(parentId);
      const nextItem = store.get(atom((get) => readNextEpisode(get, stores, parent)));
      if (nextItem) startItem(nextItem);
      else showToast({ message: "You’ve watched every episode" });
    } catch (error) {
      showToast({ message: getErrorMessage(error) });
    }
  }

  function startItem(item: Item, { fromStart, versionId, shuffle, chapterIndex }: StartOptions = {}): void {
    const params = { id: item.id, fromStart: fromStart ? "true" : undefined };
    switch (KINDS[item.kind].activity) {
      case "video":
        return router.push({ pathname: "/watch/[id]", params: { ...params, versionId } });
      case "episodes":
        return void startNextEpisode(item.id);
      case "read":
        return router.push({ pathname: "/read/[id]", params: { ...params, chapterIndex } });
      case "view":
        return openItem(item);
      case "music":
        return void audio.playMusic(item, { shuffle });
      case "audiobook":
        audio.playAudiobook(item, { positionMs: fromStart ? 0 : undefined, chapterIndex });
        return router.push("/player");
    }
  }

  return startItem;
}

/** `item` with its chapters, where they decide between Play and Resume: those of a completed video may name its credits. */
export function useItemWithCredits(item: Item): Item {
  const isUndecided = isVideo(item) && item.progress?.completed && getResumeFraction(item) !== null;
  return useItem(isUndecided ? item.id : null, { isRevalidated: false }).data ?? item;
}

/** The label and icon of the button that starts `item`, as props for `Button`. */
export function getStartButton(item: Item): { label: string; icon: LucideIcon; iconFilled: boolean } {
  const { resumeLabel, ...button } = START_BUTTONS[KINDS[item.kind].activity];
  return getResumeFraction(item) === null ? button : { ...button, label: resumeLabel };
}
