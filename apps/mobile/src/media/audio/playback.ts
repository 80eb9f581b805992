import type { PlaybackSession } from "@mantel/contract/playback";
import { z } from "zod";
import { deletePlaybackSession, postPlayback } from "../../api/playback";
import type { AccountStores } from "../../data/account-stores";
import { CELLULAR_QUALITY, QUALITY_LIMITS } from "../../data/playback-preferences";
import type { Preference } from "../../data/preference-store";
import type { Store } from "../../data/storage";
import type { RepeatMode } from "../../platform/audio-types";
import type { PlatformAdapters } from "../../platform/types";
import type { AudioOutput } from "./audio-output";

export const MINIMUM_SPEED = 0.5;
/** expo-audio's limit. */
export const MAXIMUM_SPEED = 2;
/** Further into a song or a chapter than this, Previous restarts it. */
export const RESTART_THRESHOLD_MS = 3_000;
/** Two player errors this close together come from the file, not from the network. */
const REPEATED_ERROR_RANGE_MS = 5_000;

export const REPEAT_MODE: Preference<RepeatMode> = {
  key: "audio.repeatMode",
  schema: z.enum(["off", "all", "one"]),
  defaultValue: "off",
};

/** Bound to one account. */
export interface PlaybackContext {
  store: Store;
  platform: PlatformAdapters;
  connection: AccountStores;
  output: AudioOutput;
  /** Pauses, and tells the user why. */
  reportFailure: (message: string) => void;
}

/** What has the player: the music queue or one audiobook. */
export interface Playback {
  readonly speedPreference: Preference<number>;
  seekTo: (positionMs: number) => void;
  skipToNext: () => void;
  skipToPrevious: () => void;
  handlePlay: () => void;
  handlePause: () => void;
  handlePosition: (filePositionMs: number) => void;
  handleFinish: () => void;
  handleError: () => void;
  savePosition: () => void;
  /** Gives up the player, which is paused by then. */
  release: () => void;
}

export function createSpeedPreference(name: string): Preference<number> {
  return {
    key: `audio.speed.${name}`,
    schema: z.number().min(MINIMUM_SPEED).max(MAXIMUM_SPEED),
    defaultValue: 1,
  };
}

export function isRepeatedError(previousErrorPositionMs: number | null, positionMs: number): boolean {
  return (
    previousErrorPositionMs !== null &&
    Math.abs(positionMs - previousErrorPositionMs) < REPEATED_ERROR_RANGE_MS
  );
}

export async function openSession(
  { platform, connection }: PlaybackContext,
  itemId: string,
  startPositionMs: number,
): Promise<PlaybackSession> {
  const { isCellular } = await platform.network.getState();
  const quality = isCellular ? connection.preferences.get(CELLULAR_QUALITY) : "original";
  const maxBitrate = QUALITY_LIMITS[quality].maxAudioBitrate;
  return connection.client.send(
    postPlayback(itemId, {
      profile: platform.deviceProfile,
      maxBitrate,
      startPositionMs,
    }),
  );
}

/** Stops a conversion early. The server also ends idle ones, so a failure needs no handling. */
export function closeSession({ connection }: PlaybackContext, session: PlaybackSession | null): void {
  if (!session || (session.parts ?? [session]).every(({ mode }) => mode === "direct")) return;
  connection.client.send(deletePlaybackSession(session.id)).catch(() => {});
}
