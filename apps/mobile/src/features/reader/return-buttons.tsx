import { useAtomValue } from "jotai";
import Undo2 from "lucide-react-native/icons/undo-2";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Reader } from "../../media/reading/use-reader";
import { Button, IconButton } from "../../ui/button";
import { MINIMUM_TARGET_SIZE, spacing } from "../../ui/tokens";

/** That of the position slider. */
export const SLIDER_HEIGHT = 54;
const FOOTER_ACTION_HEIGHT = MINIMUM_TARGET_SIZE + spacing.md;

/** The height of a reader's footer with `actionCount` buttons under its slider. */
export function useFooterHeight(actionCount = 0): number {
  return (
    Math.max(useSafeAreaInsets().bottom, spacing.lg) + SLIDER_HEIGHT + actionCount * FOOTER_ACTION_HEIGHT
  );
}

interface ReturnButtonsProps {
  reader: Reader;
  /** The buttons in the footer, above which it floats. */
  actionCount: number;
}

/** Floats over the page after a lookup or a jump, until the user reads on. */
export function ReturnButtons({ reader, actionCount }: ReturnButtonsProps): ReactNode {
  const footerHeight = useFooterHeight(actionCount);
  if (!useAtomValue(reader.position.canGoBackAtom)) return null;
  return (
    <View style={[styles.row, { bottom: footerHeight + spacing.md }]}>
      <Button
        label="Back to where you were"
        icon={Undo2}
        size="medium"
        onPress={() => reader.goBack()}
        style={[styles.button, styles.raised]}
      />
      <IconButton
        label="Stay here"
        icon={X}
        iconSize={18}
        variant="primary"
        onPress={() => reader.stayHere()}
        style={styles.raised}
      />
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
  /** The buttons are as light as a page. */
  raised: { boxShadow: "0 2px 12px rgba(0,0,0,0.4)" },
  button: { flexShrink: 1 },
});
