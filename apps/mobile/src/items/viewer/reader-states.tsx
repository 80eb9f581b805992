import ChevronLeft from "lucide-react-native/icons/chevron-left";
import FileX from "lucide-react-native/icons/file-x";
import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { hasStatus, isNotFound } from "../../api/errors";
import { goBack } from "../../ui/navigation";
import { BackButton, Screen } from "../../ui/screen";
import { Skeleton, SkeletonGroup } from "../../ui/skeleton";
import { ErrorState } from "../../ui/state-view";
import { spacing } from "../../ui/tokens";
import { TopBar } from "../../ui/top-bar";
import { NotFoundScreen } from "../states/not-found-screen";
import { QueryError } from "../states/query-error";

const LINE_WIDTHS = ["100%", "96%", "100%", "92%", "98%", "54%", "94%", "100%", "97%", "71%"] as const;

export const BACK_ACTION = { label: "Back", icon: ChevronLeft, onPress: goBack };

/** A screen with only a Back button, around a loading or error state. */
export function StateScreen({ children }: { children: ReactNode }): ReactNode {
  return (
    <Screen>
      <TopBar isOpaque={false} isOverArtwork={false} paddingHorizontal={14}>
        <BackButton />
      </TopBar>
      {children}
    </Screen>
  );
}

export function UnreadableScreen(): ReactNode {
  return (
    <Screen>
      <ErrorState
        icon={FileX}
        title="This file can’t be opened"
        message="It may be damaged, locked with a password or protected by DRM."
        action={BACK_ACTION}
      />
    </Screen>
  );
}

interface PendingScreenProps extends Omit<ComponentProps<typeof QueryError>, "error"> {
  error: Error | undefined;
  /** Shown while there is no `error`. */
  loader?: ReactNode;
}

/** What a reader or a viewer shows while it has no content. */
export function PendingScreen({ error, loader, ...props }: PendingScreenProps): ReactNode {
  if (isNotFound(error)) return <NotFoundScreen />;
  if (hasStatus(error, 422)) return <UnreadableScreen />;
  return <StateScreen>{error ? <QueryError {...props} error={error} /> : loader}</StateScreen>;
}

export function PageSkeleton(): ReactNode {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width="55%" height={26} style={styles.title} />
      {LINE_WIDTHS.map((width, index) => (
        <Skeleton key={index} width={width} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    alignSelf: "center",
    width: "100%",
    maxWidth: 640,
    gap: 18,
    padding: spacing.xxxl,
    paddingTop: 96,
  },
  title: { alignSelf: "center", marginBottom: spacing.lg },
});
