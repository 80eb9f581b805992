import type { LucideIcon } from "lucide-react-native";
import CloudOff from "lucide-react-native/icons/cloud-off";
import FileX from "lucide-react-native/icons/file-x";
import Hourglass from "lucide-react-native/icons/hourglass";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { ApiError, getErrorMessage, isConnectionError } from "../../api/errors";
import { useIsOffline } from "../../api/reachability";
import { ErrorState } from "../../ui/state-view";
import { useTheme } from "../../ui/theme";
import { PlayerFrame } from "./player-frame";
import { PlayerHeader } from "./player-header";

interface PlaybackErrorProps {
  /** The failed request's error; undefined when the player itself failed. */
  error: unknown;
  onRetry: () => void;
}

function describeFailure(
  error: unknown,
  isOffline: boolean,
): { icon: LucideIcon; title: string; message: string } {
  if (isOffline || isConnectionError(error)) {
    const message = "Your place is saved. The video continues when the server is back.";
    return { icon: CloudOff, title: "Playback needs the server", message };
  }
  if (error instanceof ApiError && error.code === "transcode_limit_reached") {
    return { icon: Hourglass, title: "The server is busy", message: error.message };
  }
  const message = error ? getErrorMessage(error) : "The file may be damaged, or no longer on the server.";
  return { icon: FileX, title: "This video can’t be played", message };
}

export function PlaybackError({ error, onRetry }: PlaybackErrorProps): ReactNode {
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  return (
    <>
      <ScrollView
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
        contentContainerStyle={styles.content}
      >
        <ErrorState {...describeFailure(error, isOffline)} onRetry={onRetry} />
      </ScrollView>
      <PlayerFrame>
        <PlayerHeader />
      </PlayerFrame>
    </>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
