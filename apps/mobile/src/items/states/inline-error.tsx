import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { getErrorMessage } from "../../api/errors";
import { Button } from "../../ui/button";
import { Text } from "../../ui/text";
import { spacing } from "../../ui/tokens";

/** The state of the part of a screen or a sheet whose query failed while the rest has content. */
export function InlineError({ error, onRetry }: { error: Error; onRetry: () => unknown }): ReactNode {
  return (
    <View role="alert" style={styles.error}>
      <Text color="textSecondary" align="center">
        {getErrorMessage(error)}
      </Text>
      <Button label="Retry" variant="secondary" size="medium" onPress={() => void onRetry()} />
    </View>
  );
}

const styles = StyleSheet.create({ error: { alignItems: "center", gap: spacing.md, padding: spacing.xl } });
