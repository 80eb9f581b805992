import { zodResolver } from "@hookform/resolvers/zod";
import { passwordCheckSchema, type PasswordCheck as PasswordForm } from "@mantel/contract/accounts";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { postPasswordCheck } from "../../api/accounts";
import { getErrorMessage } from "../../api/errors";
import { useAccount } from "../../data/account-provider";
import { Button } from "../../ui/button";
import { FormField } from "../../ui/text-field";
import { spacing } from "../../ui/tokens";

/** Takes the active account's password in place of its PIN. The login stays, so playback isn't interrupted. */
export function PasswordCheck({ onVerified }: { onVerified: () => void }): ReactNode {
  const { client, pinStore } = useAccount();
  const form = useForm({ resolver: zodResolver(passwordCheckSchema), defaultValues: { password: "" } });

  async function checkPassword(values: PasswordForm): Promise<void> {
    try {
      await client.send(postPasswordCheck(values));
    } catch (error) {
      return form.setError("password", { message: getErrorMessage(error) });
    }
    pinStore.resetAttempts();
    onVerified();
  }
  const submit = (): void => void form.handleSubmit(checkPassword)();

  return (
    <View style={styles.form}>
      <FormField
        control={form.control}
        name="password"
        label="Password"
        onSubmitEditing={submit}
        secureTextEntry
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="current-password"
        enterKeyHint="go"
      />
      <Button label="Continue" isLoading={form.formState.isSubmitting} onPress={submit} />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.lg } });
