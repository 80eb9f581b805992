import { router } from "expo-router";
import { useAtomValue, useSetAtom } from "jotai";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { activeServerAtom, savedServersAtom } from "../../../data/saved-servers";
import { activeStoresAtom, saveServerAtom, selectServerAtom } from "../../../data/session";
import { useAction } from "../../../data/use-action";
import { Button } from "../../../ui/button";
import { Logo } from "../../../ui/logo";
import { Screen, ScreenScrollView } from "../../../ui/screen";
import { Text } from "../../../ui/text";
import { useTheme } from "../../../ui/theme";
import { radii, spacing } from "../../../ui/tokens";
import { UnencryptedNotice } from "../unencrypted-notice";
import { checkBaseUrl, type ServerCheck } from "./check-server";
import { listBaseUrls } from "./server-address";
import { ServerCheckCard } from "./server-check-card";

function Confirmation({ baseUrl }: { baseUrl: string }): ReactNode {
  const { colors } = useTheme();
  const savedServers = useAtomValue(savedServersAtom);
  const saveServer = useSetAtom(saveServerAtom);
  const selectServer = useSetAtom(selectServerAtom);
  const [failedCheck, setFailedCheck] = useState<ServerCheck | null>(null);

  const join = useAction(async () => {
    const check = await checkBaseUrl(baseUrl);
    if (check.status !== "found") return setFailedCheck(check);
    // Any host can claim a saved server's ID, so a link must not change where its accounts' tokens go.
    const hasAccounts = savedServers.some(({ id, accounts }) => id === check.info.id && accounts.length > 0);
    if (!hasAccounts) saveServer(check.baseUrl, check.info);
    selectServer(check.info.id);
    router.dismissTo("/sign-in");
  });

  return (
    <>
      <Text role="heading" variant="display">
        Join this server?
      </Text>
      <Text color="textSecondary">Continue only if this is your household’s address.</Text>
      <View style={[styles.address, { backgroundColor: colors.surface }]}>
        <Text variant="section">{baseUrl}</Text>
      </View>
      {failedCheck ? <ServerCheckCard check={failedCheck} /> : <UnencryptedNotice baseUrl={baseUrl} />}
      <Button
        label={failedCheck ? "Retry" : "Continue to sign in"}
        isLoading={join.isRunning}
        onPress={join.run}
        style={styles.button}
      />
    </>
  );
}

/** What `mantel://join?address=` opens. Any page can hold such a link, so nothing is contacted or saved unasked. */
export function JoinScreen({ address }: { address: string }): ReactNode {
  const [baseUrl] = listBaseUrls(address);
  const isSignedIn = useAtomValue(activeStoresAtom) !== null;
  const hasServer = useAtomValue(activeServerAtom) !== null;

  function closeScreen(): void {
    if (router.canGoBack()) router.back();
    else if (isSignedIn) router.replace("/");
    else router.replace(hasServer ? "/sign-in" : "/connect");
  }

  return (
    <Screen>
      <ScreenScrollView>
        <View style={styles.column}>
          <View style={styles.logo}>
            <Logo />
          </View>
          {baseUrl ? (
            <Confirmation key={baseUrl} baseUrl={baseUrl} />
          ) : (
            <>
              <Text role="heading" variant="display">
                This link has no address
              </Text>
              <Text color="textSecondary">Scan the code again, or type the address into the app.</Text>
            </>
          )}
          <Button label={baseUrl ? "Cancel" : "Close"} variant="secondary" onPress={closeScreen} />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    alignSelf: "center",
    justifyContent: "center",
    gap: spacing.md,
    width: "100%",
    maxWidth: 440,
    padding: spacing.xs,
  },
  logo: { marginBottom: spacing.md },
  address: { marginTop: spacing.sm, padding: spacing.lg, borderRadius: radii.card },
  button: { marginTop: spacing.md },
});
