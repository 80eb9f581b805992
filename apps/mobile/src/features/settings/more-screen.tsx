import { router } from "expo-router";
import { useAtomValue } from "jotai";
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import Inbox from "lucide-react-native/icons/inbox";
import Laptop from "lucide-react-native/icons/laptop";
import Library from "lucide-react-native/icons/library";
import ListMusic from "lucide-react-native/icons/list-music";
import Puzzle from "lucide-react-native/icons/puzzle";
import ScanSearch from "lucide-react-native/icons/scan-search";
import Settings from "lucide-react-native/icons/settings";
import Tv from "lucide-react-native/icons/tv";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  activeAccountAtom,
  activeServerAtom,
  savedServersAtom,
  type SavedAccount,
} from "../../data/saved-servers";
import { useRequests } from "../../data/use-requests";
import { DownloadsCard } from "../../items/downloads/downloads-card";
import { formatKindCount } from "../../items/item-text";
import { useQueueLength } from "../../media/audio/audio-state";
import { usePlatform } from "../../platform/context";
import { Avatar } from "../../ui/avatar";
import { Chip } from "../../ui/chip";
import { BlockColumns } from "../../ui/columns";
import { Icon } from "../../ui/icon";
import { useHasLargeText, useLayout } from "../../ui/layout";
import { ListGroup, ListRow } from "../../ui/list";
import { Screen, ScreenHeader, ScreenScrollView } from "../../ui/screen";
import { Footnote, Text } from "../../ui/text";
import { spacing } from "../../ui/tokens";
import { useAccountRefresh } from "./use-account-refresh";

const MANAGEMENT_LINKS = [
  { page: "libraries", title: "Libraries", icon: Library },
  { page: "plugins", title: "Plugins", icon: Puzzle },
  { page: "scans", title: "Scans", icon: ScanSearch },
  { page: "users", title: "Users", icon: Users },
];

function ManagementLinks(): ReactNode {
  const baseUrl = useAtomValue(activeServerAtom)?.baseUrl;
  if (!usePlatform().WebView) {
    return (
      <ListGroup title="Server management">
        <ListRow
          title="Open it in a browser"
          subtitle={`${baseUrl}/admin`}
          icon={Laptop}
          onPress={() => router.push("/management")}
        />
      </ListGroup>
    );
  }
  return (
    <ListGroup title="Server management" footer="Opens your server’s own pages inside Mantel.">
      {MANAGEMENT_LINKS.map(({ page, ...row }) => (
        <ListRow
          key={page}
          {...row}
          trailing={<Icon icon={ArrowUpRight} size={17} color="textTertiary" />}
          onPress={() => router.push(`/management?page=${page}`)}
        />
      ))}
    </ListGroup>
  );
}

function AccountCard({ account }: { account: SavedAccount }): ReactNode {
  const serverName = useAtomValue(activeServerAtom)?.name;
  const serverCount = useAtomValue(savedServersAtom).length;
  const hasLargeText = useHasLargeText();
  return (
    <ListGroup>
      <View style={[styles.account, hasLargeText ? styles.stacked : styles.sideBySide]}>
        <Avatar name={account.username} size={52} />
        <View style={!hasLargeText && styles.accountText}>
          <Text variant="section">{account.username}</Text>
          <Footnote>{account.isAdmin ? "Administrator" : "Member"}</Footnote>
          {serverCount > 1 && <Footnote numberOfLines={1}>{serverName}</Footnote>}
        </View>
        <Chip
          label="Switch"
          accessibilityLabel="Switch account"
          onPress={() => router.push("/switch-account")}
        />
      </View>
    </ListGroup>
  );
}

export function MoreScreen(): ReactNode {
  useAccountRefresh();
  const { isTelevision } = usePlatform();
  const account = useAtomValue(activeAccountAtom);
  const pendingCount = useRequests().data?.filter(({ status }) => status === "pending").length;
  const { formFactor, isWide } = useLayout();
  const queueLength = useQueueLength();
  if (!account) return null;
  return (
    <Screen>
      <ScreenHeader title={formFactor === "phone" ? "More" : "Account"} />
      <ScreenScrollView style={styles.content}>
        <BlockColumns
          gap={spacing.lg}
          leading={
            <>
              <AccountCard account={account} />
              {!isTelevision && <DownloadsCard />}
              <ListGroup>
                <ListRow
                  title="Requests"
                  icon={Inbox}
                  value={pendingCount ? `${pendingCount} pending` : undefined}
                  onPress={() => router.push("/requests")}
                />
                <ListRow
                  title="Queue"
                  icon={ListMusic}
                  value={queueLength > 0 ? formatKindCount(queueLength, "track") : undefined}
                  onPress={() => router.push("/queue")}
                />
                {!isTelevision && (
                  <ListRow title="Sign in a TV" icon={Tv} onPress={() => router.push("/sign-in-tv")} />
                )}
                <ListRow title="Settings" icon={Settings} onPress={() => router.push("/settings")} />
              </ListGroup>
            </>
          }
          trailing={
            account.isAdmin && (
              <View style={!isWide && styles.management}>
                <ManagementLinks />
              </View>
            )
          }
        />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { marginTop: spacing.sm },
  account: { gap: 14, padding: spacing.lg },
  sideBySide: { flexDirection: "row", alignItems: "center" },
  stacked: { alignItems: "flex-start" },
  accountText: { flex: 1 },
  management: { marginTop: spacing.sm },
});
