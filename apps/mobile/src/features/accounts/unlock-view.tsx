import { useAtomValue, useSetAtom } from "jotai";
import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSavedAccount } from "../../data/account-provider";
import type { SavedAccount } from "../../data/saved-servers";
import { cancelSelectionAtom, unlockAccountAtom } from "../../data/session";
import { Avatar } from "../../ui/avatar";
import { useBackAction } from "../../ui/back-action";
import { Button } from "../../ui/button";
import { BackRow, ScreenScrollView } from "../../ui/screen";
import { Text } from "../../ui/text";
import { spacing } from "../../ui/tokens";
import { PinCheck } from "./pin-check";
import { useIsCompactHeight } from "./pin-pad";

export function AccountHeading({ username }: { username: string }): ReactNode {
  return (
    <>
      <Avatar name={username} size={useIsCompactHeight() ? 44 : 72} />
      <Text role="heading" variant="title" align="center" numberOfLines={2}>
        {username}
      </Text>
    </>
  );
}

interface UnlockViewProps {
  serverId: string;
  account: SavedAccount;
  onUsePassword: () => void;
}

/** Stands between selecting a saved account and using it. An account without a PIN passes at once. */
export function UnlockView({ serverId, account, onUsePassword }: UnlockViewProps): ReactNode {
  const { pinStore } = useSavedAccount({ serverId, accountId: account.id });
  const unlockAccount = useSetAtom(unlockAccountAtom);
  const cancelSelection = useSetAtom(cancelSelectionAtom);
  const isCompact = useIsCompactHeight();
  const hasPin = useAtomValue(pinStore.isSetAtom);

  useEffect(() => {
    if (!hasPin) unlockAccount(null);
  }, [hasPin, unlockAccount]);
  useBackAction(cancelSelection);

  if (!hasPin) return null;
  return (
    <ScreenScrollView>
      <BackRow onPress={cancelSelection} />
      <View style={styles.column}>
        <AccountHeading username={account.username} />
        <PinCheck pinStore={pinStore} prompt="Enter your PIN" onSubmit={unlockAccount} />
        <Button
          label="Use password instead"
          variant="text"
          onPress={onUsePassword}
          style={!isCompact && styles.password}
        />
      </View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.sm },
  password: { marginTop: spacing.lg },
});
