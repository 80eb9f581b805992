import { useAtomValue, useSetAtom } from "jotai";
import Server from "lucide-react-native/icons/server";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { savedServersAtom } from "../../../data/saved-servers";
import { forgetServerAtom } from "../../../data/session";
import { IconButton } from "../../../ui/button";
import { ListGroup, ListRow } from "../../../ui/list";
import { spacing } from "../../../ui/tokens";

/** A server without accounts can be forgotten here, since Settings needs a signed-in account. */
export function SavedServers({ onSelect }: { onSelect: (serverId: string) => void }): ReactNode {
  const servers = useAtomValue(savedServersAtom);
  const forgetServer = useSetAtom(forgetServerAtom);
  if (servers.length === 0) return null;
  return (
    <ListGroup title="Saved servers">
      {servers.map(({ id, name, baseUrl, accounts }) => (
        <View key={id} style={styles.row}>
          <View style={styles.server}>
            <ListRow
              icon={Server}
              title={name}
              subtitle={baseUrl}
              trailing={accounts.length === 0 ? null : undefined}
              onPress={() => onSelect(id)}
            />
          </View>
          {accounts.length === 0 && (
            <IconButton
              label={`Forget ${name}`}
              icon={X}
              variant="plain"
              color="textSecondary"
              onPress={() => forgetServer(id)}
              style={styles.forget}
            />
          )}
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  server: { flex: 1 },
  forget: { marginRight: spacing.xs },
});
