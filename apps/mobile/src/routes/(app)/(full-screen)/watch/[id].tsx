import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { VideoPlayerScreen } from "../../../../features/video-player/video-player-screen";

export default function WatchRoute(): ReactNode {
  const { id, versionId, fromStart } = useLocalSearchParams<{
    id: string;
    versionId?: string;
    fromStart?: string;
  }>();
  const isFromStart = fromStart === "true" || fromStart === "1";
  return <VideoPlayerScreen itemId={id} versionId={versionId} fromStart={isFromStart} />;
}
