import type { ItemDetail } from "@mantel/contract/items";
import type { PlaybackRequest } from "@mantel/contract/playback";
import { useEffect, useState } from "react";
import {
  AUDIO_LANGUAGE,
  CELLULAR_QUALITY,
  QUALITY_LIMITS,
  SUBTITLE_LANGUAGE,
  type Quality,
} from "../../data/playback-preferences";
import { usePreference } from "../../data/use-preference";
import { usePlatform } from "../../platform/context";
import { limitToFullHd, restrictProfile, UNDECODABLE_FORMATS } from "./undecodable-formats";

/** What was chosen for this viewing. An absent field follows the account's preferences. */
export interface StreamChoices extends Pick<
  PlaybackRequest,
  "versionId" | "audioTrack" | "subtitleTrack" | "forceTranscode"
> {
  quality?: Quality;
}

function useIsCellular(): boolean | undefined {
  const { network } = usePlatform();
  const [isCellular, setIsCellular] = useState<boolean>();
  useEffect(() => {
    void network.getState().then((state) => setIsCellular(state.isCellular));
    return network.subscribe((state) => {
      if (state.isConnected) setIsCellular(state.isCellular);
    });
  }, [network]);
  return isCellular;
}

/** Combines `choices` with the preferences and the device. `quality` is undefined until the network is known. */
export function useStreamRequest(
  item: ItemDetail,
  { quality: chosenQuality, ...choices }: StreamChoices,
): { quality: Quality | undefined; createRequest: (startPositionMs: number) => PlaybackRequest } {
  const { deviceProfile } = usePlatform();
  const [audioLanguage] = usePreference(AUDIO_LANGUAGE);
  const [subtitleLanguage] = usePreference(SUBTITLE_LANGUAGE);
  const [cellularQuality] = usePreference(CELLULAR_QUALITY);
  const [undecodableFormats] = usePreference(UNDECODABLE_FORMATS);
  const isCellular = useIsCellular();
  const quality = chosenQuality ?? (isCellular ? cellularQuality : "original");

  function createRequest(startPositionMs: number): PlaybackRequest {
    const { maxHeight, maxVideoBitrate } = QUALITY_LIMITS[quality];
    const versions = item.versions.filter(({ id }) => !choices.versionId || id === choices.versionId);
    const profile = restrictProfile(deviceProfile, versions, undecodableFormats, Date.now());
    return {
      ...choices,
      profile: choices.forceTranscode ? limitToFullHd(profile) : profile,
      audioLanguage,
      subtitleLanguage,
      maxHeight,
      maxBitrate: maxVideoBitrate,
      startPositionMs,
    };
  }

  return { quality: isCellular === undefined ? undefined : quality, createRequest };
}
