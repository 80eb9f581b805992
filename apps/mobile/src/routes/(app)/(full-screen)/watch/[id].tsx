import { useAtomValue } from "jotai";
import { isScreenLockedAtom } from "../../../../features/accounts/screen-lock";
import { VideoPlayerScreen } from "../../../../features/video-player/video-player-screen";
import { createRoute } from "../../../../shell/create-route";

export default createRoute<{ id: string; versionId?: string; fromStart?: string }>(function WatchRoute({
  id,
  versionId,
  fromStart,
}) {
  const isLocked = useAtomValue(isScreenLockedAtom);
  return (
    <VideoPlayerScreen
      itemId={id}
      isLocked={isLocked}
      versionId={versionId}
      fromStart={fromStart === "true" || fromStart === "1"}
    />
  );
});
