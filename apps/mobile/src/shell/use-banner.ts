import { atom, useAtom, useAtomValue, useSetAtom } from "jotai";
import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import CloudOff from "lucide-react-native/icons/cloud-off";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import { useAccount, useIsOffline } from "../data/account-provider";
import { useHasDownloads } from "../data/downloads/use-downloads";
import { countChanges } from "../data/pending-writes";
import { updateAccountAtom } from "../data/saved-servers";
import { getResourcePath } from "../data/write-dependencies";

export interface BannerContent {
  icon: LucideIcon;
  iconColor: "accent" | "danger";
  title: string;
  message: string;
  action: { label: string; onPress: () => void };
  /** A state, not a problem: one line without a frame. */
  isQuiet?: boolean;
}

/** The resources whose stalled writes the user has dismissed. It isn't stored, so a restart shows them again. */
const dismissedPathsAtom = atom<string[]>([]);

function describeOfflineState(writeCount: number, hasDownloads: boolean): string {
  if (writeCount === 0) return hasDownloads ? "Downloads still play" : "Showing what’s saved on this device";
  return `${writeCount} ${writeCount === 1 ? "change" : "changes"} will sync when you reconnect`;
}

/** The most pressing problem with the server or the queued writes, or null. */
export function useBanner(): BannerContent | null {
  const { serverId, accountId, addressAtom, pendingWrites, invalidateQueries } = useAccount();
  const { writes, refusals } = useAtomValue(pendingWrites.stateAtom);
  const stalledWrites = useAtomValue(pendingWrites.stalledWritesAtom);
  const { isLoginUnknown } = useAtomValue(addressAtom);
  const [dismissedPaths, setDismissedPaths] = useAtom(dismissedPathsAtom);
  const updateAccount = useSetAtom(updateAccountAtom);
  const isOffline = useIsOffline();
  const hasDownloads = useHasDownloads();

  if (isOffline && isLoginUnknown) {
    return {
      icon: ShieldAlert,
      iconColor: "accent",
      title: "The server doesn’t know this device",
      message: "That happens after a restore. Sign in again only on your own network; your changes are kept.",
      action: { label: "Sign in", onPress: () => updateAccount(serverId, accountId, { isSignedIn: false }) },
    };
  }
  if (isOffline) {
    const retry = (): void => {
      void pendingWrites.flush();
      invalidateQueries();
    };
    return {
      icon: CloudOff,
      iconColor: "accent",
      title: "Offline",
      message: describeOfflineState(countChanges(writes), hasDownloads),
      isQuiet: true,
      action: { label: "Retry", onPress: retry },
    };
  }
  const [refusal] = refusals;
  if (refusal) {
    return {
      icon: CircleAlert,
      iconColor: "danger",
      title: "A change wasn’t saved",
      message: `${refusal.description}: ${refusal.reason}`,
      action: { label: "Dismiss", onPress: () => pendingWrites.dismissRefusal(refusal.id) },
    };
  }
  const stalledCount = countChanges(stalledWrites);
  const stalledWrite = stalledWrites.find((write) => !dismissedPaths.includes(getResourcePath(write)));
  if (!stalledWrite) return null;
  return {
    icon: Clock,
    iconColor: "accent",
    title: stalledCount === 1 ? "A change is waiting" : `${stalledCount} changes are waiting`,
    message: `${stalledWrite.description}: server error. The app keeps trying.`,
    action: { label: "Dismiss", onPress: () => setDismissedPaths(stalledWrites.map(getResourcePath)) },
  };
}
