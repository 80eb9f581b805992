import { useAtomValue } from "jotai";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { getErrorMessage, isConnectionError } from "../../api/errors";
import { activeServerAtom } from "../../data/saved-servers";
import { ErrorState } from "../../ui/state-view";

interface QueryErrorProps {
  error: Error;
  /** What failed to load, such as "this library". */
  subject: string;
  onRetry: () => unknown;
}

/** The state of a screen whose query failed with nothing cached. */
export function QueryError({ error, subject, onRetry }: QueryErrorProps): ReactNode {
  const serverName = useAtomValue(activeServerAtom)?.name ?? "Your server";
  const isUnreachable = isConnectionError(error);
  return (
    <ErrorState
      icon={isUnreachable ? CloudOff : undefined}
      title={getErrorMessage(error)}
      message={
        isUnreachable
          ? `Check your connection, and that ${serverName} is switched on.`
          : `${serverName} couldn’t load ${subject} just now.`
      }
      onRetry={onRetry}
    />
  );
}
