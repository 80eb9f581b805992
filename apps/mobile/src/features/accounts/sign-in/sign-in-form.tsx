import { useAtomValue } from "jotai";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { selectedAccountAtom, type SavedAccount, type SavedServer } from "../../../data/saved-servers";
import { Button, IconButton } from "../../../ui/button";
import { ListGroup } from "../../../ui/list";
import { Text } from "../../../ui/text";
import { FieldError, FormField } from "../../../ui/text-field";
import { spacing } from "../../../ui/tokens";
import { AccountRow } from "../account-row";
import { openRemoveAccountSheet } from "../remove-account-sheet";
import { UnencryptedNotice } from "../unencrypted-notice";
import { useSignInForm } from "./use-sign-in-form";

interface SignInFormProps {
  server: SavedServer;
  /** Called when a saved account is chosen. Without it, none are listed. */
  onChooseAccount?: (account: SavedAccount) => void;
}

export function SignInForm({ server, onChooseAccount }: SignInFormProps): ReactNode {
  const selectedAccount = useAtomValue(selectedAccountAtom);
  const expiredAccount = selectedAccount?.isSignedIn === false ? selectedAccount : null;
  const { form, submit } = useSignInForm(server, selectedAccount?.username ?? "");
  const { errors, isSubmitting } = form.formState;
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  function chooseAccount(account: SavedAccount): void {
    onChooseAccount?.(account);
    if (account.isSignedIn) return;
    form.setValue("username", account.username);
    form.setFocus("password");
  }

  return (
    <View style={styles.form}>
      <UnencryptedNotice baseUrl={server.baseUrl} />
      {expiredAccount && (
        <Text role="status" color="textSecondary">
          Your session has ended. Sign in again, and anything unsynced will catch up. If the account was
          deleted, remove it from this device.
        </Text>
      )}
      <FormField
        control={form.control}
        name="username"
        label="Username"
        onSubmitEditing={() => form.setFocus("password")}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
      />
      <FormField
        control={form.control}
        name="password"
        label="Password"
        onSubmitEditing={submit}
        secureTextEntry={!isPasswordVisible}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="current-password"
        enterKeyHint="go"
        trailing={
          <IconButton
            label={isPasswordVisible ? "Hide password" : "Show password"}
            icon={isPasswordVisible ? EyeOff : Eye}
            variant="plain"
            color="textSecondary"
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      <FieldError message={errors.root?.message} />
      <Button label="Sign in" isLoading={isSubmitting} onPress={submit} style={styles.button} />
      {expiredAccount && (
        <Button
          label="Remove from this device"
          variant="text"
          onPress={() => openRemoveAccountSheet({ serverId: server.id, accountId: expiredAccount.id })}
        />
      )}
      {onChooseAccount && server.accounts.length > 0 && (
        <View style={styles.accounts}>
          <ListGroup title="Saved accounts">
            {server.accounts.map((account) => (
              <AccountRow
                key={account.id}
                serverId={server.id}
                account={account}
                onPress={() => chooseAccount(account)}
              />
            ))}
          </ListGroup>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
  button: { marginTop: spacing.sm },
  accounts: { marginTop: spacing.lg },
});
