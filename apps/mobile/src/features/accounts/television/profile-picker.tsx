import { router } from "expo-router";
import { useAtomValue, useSetAtom } from "jotai";
import Lock from "lucide-react-native/icons/lock";
import Plus from "lucide-react-native/icons/plus";
import Server from "lucide-react-native/icons/server";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSavedAccount } from "../../../data/account-provider";
import { savedServersAtom, type SavedAccount, type SavedServer } from "../../../data/saved-servers";
import { selectAccountAtom } from "../../../data/session";
import { joinMetadataFields } from "../../../items/item-text";
import { Avatar } from "../../../ui/avatar";
import { Button } from "../../../ui/button";
import { Icon } from "../../../ui/icon";
import { useLayout } from "../../../ui/layout";
import { FocusRing, Pressable } from "../../../ui/pressable";
import { Caption, Text } from "../../../ui/text";
import { useTheme } from "../../../ui/theme";
import { radii, spacing } from "../../../ui/tokens";

const AVATAR_SIZE = 108;

interface TileProps {
  name: string;
  note?: string;
  hasPin?: boolean;
  onPress: () => void;
  children: ReactNode;
}

function Tile({ name, note, hasPin, onPress, children }: TileProps): ReactNode {
  return (
    <Pressable
      role="button"
      label={joinMetadataFields(name, note, hasPin && "Needs a PIN")}
      focusEffect="scale"
      focusPriority="high"
      onPress={onPress}
      style={styles.tile}
    >
      {(isFocused) => (
        <>
          <View style={styles.avatar}>
            {children}
            {isFocused && <FocusRing radius={radii.round} />}
          </View>
          <View style={styles.name}>
            {hasPin && <Icon icon={Lock} size={14} color="textSecondary" />}
            <Text
              variant="section"
              color={isFocused ? "text" : "textSecondary"}
              numberOfLines={1}
              style={styles.shrink}
            >
              {name}
            </Text>
          </View>
          <Caption numberOfLines={1}>{note ?? " "}</Caption>
        </>
      )}
    </Pressable>
  );
}

function AccountTile({ server, account }: { server: SavedServer; account: SavedAccount }): ReactNode {
  const reference = { serverId: server.id, accountId: account.id };
  const hasPin = useAtomValue(useSavedAccount(reference).pinStore.isSetAtom);
  const selectAccount = useSetAtom(selectAccountAtom);
  const serverName = useAtomValue(savedServersAtom).length > 1 ? server.name : undefined;
  return (
    <Tile
      name={account.username}
      note={account.isSignedIn ? serverName : "Signed out"}
      hasPin={hasPin}
      onPress={() => selectAccount(reference)}
    >
      <Avatar name={account.username} size={AVATAR_SIZE} />
    </Tile>
  );
}

interface ProfilePickerProps {
  /** The server that Add account signs in to. */
  activeServer: SavedServer;
  onAddAccount: () => void;
}

export function ProfilePicker({ activeServer, onAddAccount }: ProfilePickerProps): ReactNode {
  const servers = useAtomValue(savedServersAtom);
  const { colors } = useTheme();
  const { gutter } = useLayout();
  return (
    <View style={styles.picker}>
      <Text role="heading" variant="displayLarge" align="center">
        Who’s here?
      </Text>
      <ScrollView
        horizontal
        style={styles.row}
        contentContainerStyle={[styles.tiles, { paddingHorizontal: gutter }]}
      >
        {servers.flatMap((server) =>
          server.accounts.map((account) => (
            <AccountTile key={`${server.id}/${account.id}`} server={server} account={account} />
          )),
        )}
        <Tile name="Add account" onPress={onAddAccount}>
          <View style={[styles.addDisc, { backgroundColor: colors.fill }]}>
            <Icon icon={Plus} size={34} strokeWidth={1.5} />
          </View>
        </Tile>
      </ScrollView>
      <Button
        label={activeServer.name}
        accessibilityLabel={`Change server, ${activeServer.name}`}
        icon={Server}
        variant="secondary"
        size="medium"
        onPress={() => router.push("/connect")}
        style={styles.server}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1, paddingTop: 80, paddingBottom: spacing.lg },
  row: { flexGrow: 0, marginTop: spacing.xl },
  tiles: { flexGrow: 1, justifyContent: "center", gap: spacing.xl, paddingVertical: spacing.xl },
  tile: { width: 124, alignItems: "center" },
  avatar: { marginBottom: spacing.xl },
  name: { flexDirection: "row", alignItems: "center", gap: 6, maxWidth: "100%" },
  shrink: { flexShrink: 1 },
  addDisc: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
  },
  server: { alignSelf: "center", marginTop: "auto" },
});
