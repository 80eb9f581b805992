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
import { useSignInForm } from "./use-sign-in-form";

interface SignInFormProps {
  server: SavedServer;
  /** Called when a saved account that needs no password is chosen. Without it, none are listed. */
  onChooseAccount?: (account: SavedAccount) => void;
}

export function SignInForm({ server, onChooseAccount }: SignInFormProps): ReactNode {
  const selectedAccount = useAtomValue(selectedAccountAtom);
  const expiredAccount = selectedAccount?.isSignedIn === false ? selectedAccount : null;
  const { form, submit } = useSignInForm(server, selectedAccount?.username ?? "");
  const { errors, isSubmitting } = form.formState;
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  function chooseAccount(account: SavedAccount): void {
    if (account.isSignedIn) return onChooseAccount?.(account);
    form.setValue("username", account.username);
    form.setFocus("password");
  }

  return (
    <View style={styles.form}>
      {expiredAccount && (
        <Text role="status" color="textSecondary">
          Your session has ended. Sign in again, and anything unsynced will catch up.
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
      {onChooseAccount && server.accounts.length > 0 && (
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
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
  button: { marginTop: spacing.sm, marginBottom: spacing.xxl },
});
