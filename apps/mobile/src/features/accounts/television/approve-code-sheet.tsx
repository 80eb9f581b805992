import { zodResolver } from "@hookform/resolvers/zod";
import { deviceCodeApprovalSchema, type DeviceCodeApproval } from "@mantel/contract/accounts";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";
import { approveDeviceCode } from "../../../api/accounts";
import { getErrorMessage } from "../../../api/errors";
import { useAccount } from "../../../data/account-provider";
import { activeAccountAtom } from "../../../data/saved-servers";
import { SheetButtons } from "../../../ui/confirmation-sheet";
import { goBack } from "../../../ui/navigation";
import { Sheet } from "../../../ui/sheet";
import { Text } from "../../../ui/text";
import { FormField } from "../../../ui/text-field";
import { useToast } from "../../../ui/toast";

/** Runs on a phone or a tablet, and approves the code that a television displays. */
export function ApproveCodeSheet(): ReactNode {
  const { client } = useAccount();
  const username = useAtomValue(activeAccountAtom)?.username;
  const showToast = useToast();
  const form = useForm<DeviceCodeApproval>({
    resolver: zodResolver(deviceCodeApprovalSchema),
    defaultValues: { code: "" },
  });

  async function approveCode(body: DeviceCodeApproval): Promise<void> {
    try {
      await client.send(approveDeviceCode(body));
    } catch (error) {
      return form.setError("code", { message: getErrorMessage(error) });
    }
    goBack();
    showToast({ message: "Your TV is signing in" });
  }
  const submitCode = (): void => void form.handleSubmit(approveCode)();

  return (
    <Sheet
      title="Sign in a TV"
      footer={<SheetButtons label="Sign in" isLoading={form.formState.isSubmitting} onPress={submitCode} />}
    >
      <Text color="textSecondary">
        {`The TV will be signed in as ${username}. Only enter a code that you can see on your own TV.`}
      </Text>
      <FormField
        control={form.control}
        name="code"
        label="Code on the TV"
        onSubmitEditing={submitCode}
        autoFocus
        autoComplete="off"
        inputMode="numeric"
        placeholder="000 000"
        style={styles.code}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 60, fontSize: 26, letterSpacing: 4, textAlign: "center" },
});
