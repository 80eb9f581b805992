import type { DownloadEstimates, DownloadRequest, DownloadTarget } from "@mantel/contract/downloads";
import { postDownloadEstimates } from "../../api/downloads";
import type { PlatformAdapters } from "../../platform/types";
import type { Connection } from "../connection";
import type { ItemStore } from "../item-store";
import { AUDIO_LANGUAGE, getQualityLimits, SUBTITLE_LANGUAGE, type Quality } from "../playback-preferences";
import type { PreferenceStore } from "../preference-store";
import type { DownloadEntry } from "./download-index";

interface RequestContext extends Pick<Connection, "client"> {
  items: ItemStore;
  preferences: PreferenceStore;
  platform: Pick<PlatformAdapters, "deviceProfile">;
}

function describeDevice({
  platform,
  preferences,
}: RequestContext): Pick<DownloadRequest, "profile" | "audioLanguage" | "subtitleLanguage"> {
  return {
    profile: platform.deviceProfile,
    audioLanguage: preferences.get(AUDIO_LANGUAGE),
    subtitleLanguage: preferences.get(SUBTITLE_LANGUAGE),
  };
}

export function createDownloadRequest(
  context: RequestContext,
  { itemId, kind, quality, versionId, audioTrack }: DownloadEntry,
): DownloadRequest {
  return { ...describeDevice(context), ...getQualityLimits(kind, quality), itemId, versionId, audioTrack };
}

/** What `target` holds, with a size for each of `qualities`. Its items have this device's progress. */
export async function fetchDownloadEstimates(
  context: RequestContext,
  target: DownloadTarget,
  qualities: readonly Quality[],
  versionId: string | undefined,
): Promise<DownloadEstimates> {
  const { client, items } = context;
  const { recordVersion } = items;
  const limits = qualities.map((quality) => ({
    ...getQualityLimits("movie", quality),
    maxAudioBitrate: getQualityLimits("track", quality).maxBitrate,
  }));
  const estimates = await client.send(
    postDownloadEstimates({ ...describeDevice(context), target, limits, versionId }),
  );
  const receivedItems = estimates.map(({ item }) => item);
  items.receive(receivedItems, false);
  items.receiveRecords(receivedItems, recordVersion, false);
  return estimates.map((estimate) => ({ ...estimate, item: items.get(estimate.item.id) ?? estimate.item }));
}
