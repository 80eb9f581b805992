import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "./button";
import { goBack } from "./navigation";
import { Sheet } from "./sheet";
import { Text } from "./text";

interface SheetButtonsProps {
  label: string;
  variant?: "primary" | "danger";
  disabled?: boolean;
  isLoading?: boolean;
  onPress: () => void;
}

/** A sheet's footer: Cancel beside the main action. */
export function SheetButtons(props: SheetButtonsProps): ReactNode {
  return (
    <View style={styles.buttons}>
      <Button label="Cancel" variant="secondary" onPress={goBack} fillsRow />
      <Button {...props} fillsRow />
    </View>
  );
}

interface ConfirmationSheetProps {
  title: string;
  message: string;
  action: Omit<SheetButtonsProps, "variant">;
  children?: ReactNode;
}

/** Asks before an action that can't be undone. */
export function ConfirmationSheet({ title, message, action, children }: ConfirmationSheetProps): ReactNode {
  return (
    <Sheet title={title} footer={<SheetButtons {...action} variant="danger" />}>
      <Text color="textSecondary">{message}</Text>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: 10, paddingTop: 4 },
});
