import { useAtomValue, useSetAtom } from "jotai";
import LogOut from "lucide-react-native/icons/log-out";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { activeAccountAtom, activeServerAtom } from "../../api/saved-servers";
import { signOutAtom } from "../../api/session";
import { Avatar } from "../../ui/avatar";
import { ListGroup, ListRow } from "../../ui/list";
import { Screen, ScreenHeader, ScreenScrollView } from "../../ui/screen";
import { Text } from "../../ui/text";
import { spacing } from "../../ui/tokens";

export function MoreScreen(): ReactNode {
  const account = useAtomValue(activeAccountAtom);
  const server = useAtomValue(activeServerAtom);
  const signOut = useSetAtom(signOutAtom);
  const [isSigningOut, setIsSigningOut] = useState(false);
  if (!account || !server) return null;
  return (
    <Screen>
      <ScreenHeader title="More" />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <ListGroup>
          <View style={styles.account}>
            <Avatar name={account.username} size={52} />
            <View style={styles.accountText}>
              <Text variant="section">{account.username}</Text>
              <Text variant="footnote" color="textSecondary">
                {account.isAdmin ? "Administrator" : "Member"} · {server.name}
              </Text>
            </View>
          </View>
        </ListGroup>
        <ListGroup>
          <ListRow
            title="Sign out"
            icon={LogOut}
            tone="danger"
            trailing={null}
            disabled={isSigningOut}
            onPress={() => {
              setIsSigningOut(true);
              void signOut({ serverId: server.id, accountId: account.id });
            }}
          />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.sm },
  account: { flexDirection: "row", alignItems: "center", gap: 14, padding: spacing.lg },
  accountText: { flex: 1 },
});
