import CloudOff from "lucide-react-native/icons/cloud-off";
import FileX from "lucide-react-native/icons/file-x";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { getErrorMessage, isConnectionError } from "../../api/errors";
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

export function PlaybackError({ error, onRetry }: PlaybackErrorProps): ReactNode {
  const { colors } = useTheme();
  const isOffline = useIsOffline() || isConnectionError(error);
  const message = error
    ? getErrorMessage(error)
    : "The stream stopped, or this device can’t decode the file.";
  return (
    <>
      <ScrollView
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
        contentContainerStyle={styles.content}
      >
        <ErrorState
          icon={isOffline ? CloudOff : FileX}
          title={isOffline ? "Playback needs the server" : "This video can’t be played"}
          message={isOffline ? "Your place is saved. Check your connection, then try again." : message}
          onRetry={onRetry}
        />
      </ScrollView>
      <PlayerFrame>
        <PlayerHeader />
      </PlayerFrame>
    </>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
