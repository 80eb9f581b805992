import { VideoPlayerScreen } from "../../../../features/video-player/video-player-screen";
import { createRoute } from "../../../../shell/create-route";

export default createRoute<{ id: string; versionId?: string; fromStart?: string }>(
  ({ id, versionId, fromStart }) => (
    <VideoPlayerScreen
      itemId={id}
      versionId={versionId}
      fromStart={fromStart === "true" || fromStart === "1"}
    />
  ),
);
