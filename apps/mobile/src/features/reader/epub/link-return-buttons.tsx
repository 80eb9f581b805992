import Undo2 from "lucide-react-native/icons/undo-2";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button, IconButton } from "../../../ui/button";
import { spacing } from "../../../ui/tokens";

interface LinkReturnButtonsProps {
  /** The height of whatever lies at the bottom of the screen. */
  footerHeight: number;
  onReturn: () => void;
  onStay: () => void;
}

/** Floats over the page after a link within the book was followed. */
export function LinkReturnButtons({ footerHeight, onReturn, onStay }: LinkReturnButtonsProps): ReactNode {
  return (
    <View style={[styles.row, { bottom: footerHeight + spacing.md }]}>
      <Button
        label="Back to where you were"
        icon={Undo2}
        size="medium"
        onPress={onReturn}
        style={styles.button}
      />
      <IconButton label="Stay here" icon={X} iconSize={18} variant="primary" onPress={onStay} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: "absolute",
    left: spacing.md,
    right: spacing.md,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    pointerEvents: "box-none",
  },
  button: { flexShrink: 1 },
});
