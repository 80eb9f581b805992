import { router } from "expo-router";
import { useAtomValue } from "jotai";
import KeyRound from "lucide-react-native/icons/key-round";
import Lock from "lucide-react-native/icons/lock";
import LogOut from "lucide-react-native/icons/log-out";
import { type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useAccount } from "../../data/account-provider";
import { savedStateAtom } from "../../data/saved-servers";
import { usePlatform } from "../../platform/context";
import { BlockColumns } from "../../ui/columns";
import { useLayout } from "../../ui/layout";
import { ListGroup, ListRow } from "../../ui/list";
import { Screen, ScreenHeader, ScreenScrollView } from "../../ui/screen";
import { spacing } from "../../ui/tokens";
import { CacheRow } from "./cache-row";
import { ChoiceRow } from "./choice-views";
import { ConnectionRow } from "./connection-views";

export function SettingsScreen({ accountList }: { accountList: ReactNode }): ReactNode {
  const { isTelevision } = usePlatform();
  const { formFactor } = useLayout();
  const { pinStore } = useAccount();
  const hasPin = useAtomValue(pinStore.isSetAtom);
  const { activeServerId: serverId, activeAccountId: accountId } = useAtomValue(savedStateAtom);
  return (
    <Screen>
      <ScreenHeader title="Settings" hasBackButton={formFactor === "phone"} />
      <ScreenScrollView style={styles.content}>
        <BlockColumns
          gap={spacing.xxl}
          leading={
            <>
              {accountList}
              <ListGroup title="Playback">
                <ChoiceRow name="subtitle-language" />
                <ChoiceRow name="audio-language" />
                {!isTelevision && <ChoiceRow name="cellular-quality" />}
                <ChoiceRow name="away-quality" />
              </ListGroup>
            </>
          }
          trailing={
            <>
              <ListGroup title="Your account">
                <ListRow
                  title="PIN"
                  icon={Lock}
                  value={hasPin ? "On" : "Off"}
                  onPress={() => router.push("/pin")}
                />
                <ListRow title="Change password" icon={KeyRound} onPress={() => router.push("/password")} />
              </ListGroup>
              <ListGroup
                title="This device"
                footer={`${isTelevision ? "Changes" : "Downloads and changes"} that are waiting to sync are kept.`}
              >
                <ConnectionRow />
                {!isTelevision && <ChoiceRow name="appearance" />}
                <CacheRow />
              </ListGroup>
              <ListGroup>
                <ListRow
                  title="Sign out"
                  icon={LogOut}
                  tone="danger"
                  trailing={null}
                  onPress={() => router.push({ pathname: "/sign-out", params: { serverId, accountId } })}
                />
              </ListGroup>
            </>
          }
        />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { marginTop: spacing.sm } });
