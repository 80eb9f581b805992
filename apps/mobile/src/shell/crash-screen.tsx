import type { ErrorBoundaryProps } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { Screen } from "../ui/screen";
import { ErrorState } from "../ui/state-view";

/** Replaces the app's routes after one of them throws while rendering. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen>
      <ErrorState
        icon={TriangleAlert}
        title="Something went wrong"
        message="Mantel couldn’t show this screen."
        onRetry={() => void retry()}
      />
    </Screen>
  );
}
