import type { LucideIcon } from "lucide-react-native";
import CloudOff from "lucide-react-native/icons/cloud-off";
import FileX from "lucide-react-native/icons/file-x";
import Hourglass from "lucide-react-native/icons/hourglass";
import ServerCrash from "lucide-react-native/icons/server-crash";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import {
  ApiError,
  getErrorMessage,
  isConnectionError,
  isFileUnavailable,
  isNotFound,
} from "../../api/errors";
import { useIsOffline } from "../../data/account-provider";
import { FILE_GONE_MESSAGE } from "../../media/failure-text";
import { useLayout } from "../../ui/layout";
import { ErrorState } from "../../ui/state-view";
import { useTheme } from "../../ui/theme";
import { spacing } from "../../ui/tokens";
import { CloseButtonLayer } from "./player-frame";

/** In a lower window, the illustration would push Retry off the screen. */
const MINIMUM_ILLUSTRATED_HEIGHT = 380;

interface PlaybackErrorProps {
  /** The failed request's error; undefined when the player itself failed. */
  error: unknown;
  onRetry: () => void;
}

function describeFailure(
  error: unknown,
  isOffline: boolean,
): { icon: LucideIcon; title: string; message: string } {
  const apiError = error instanceof ApiError ? error : undefined;
  if (isOffline || isConnectionError(error)) {
    const title = apiError?.kind === "timeout" ? getErrorMessage(error) : "Playback needs the server";
    return {
      icon: CloudOff,
      title,
      message: "Your place is saved. The video continues when the server is back.",
    };
  }
  if (apiError?.code === "transcode_limit_reached") {
    return { icon: Hourglass, title: "The server is busy", message: apiError.message };
  }
  if (isFileUnavailable(error)) {
    return { icon: FileX, title: getErrorMessage(error), message: "Your place is saved." };
  }
  if (isNotFound(error)) {
    return { icon: FileX, title: FILE_GONE_MESSAGE, message: "Your place is saved, in case it comes back." };
  }
  if (apiError?.kind === "server") {
    return { icon: ServerCrash, title: getErrorMessage(error), message: "Your place is saved." };
  }
  const message = error ? getErrorMessage(error) : "The file may be damaged, or no longer on the server.";
  return { icon: FileX, title: "This video can’t be played", message };
}

export function PlaybackError({ error, onRetry }: PlaybackErrorProps): ReactNode {
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const { height, hasLargeText } = useLayout();
  const isCompact = height < MINIMUM_ILLUSTRATED_HEIGHT || hasLargeText;
  return (
    <>
      <ScrollView
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
        contentContainerStyle={styles.content}
      >
        <ErrorState {...describeFailure(error, isOffline)} isCompact={isCompact} onRetry={onRetry} />
      </ScrollView>
      <CloseButtonLayer />
    </>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingHorizontal: spacing.huge } });
