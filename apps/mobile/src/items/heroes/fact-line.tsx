import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "../../ui/badge";
import { Footnote } from "../../ui/text";

interface FactLineProps {
  facts: string;
  badges?: string[];
  isCentered?: boolean;
}

/** The line under a hero's title. It is as high without badges, which arrive later. */
export function FactLine({ facts, badges = [], isCentered }: FactLineProps): ReactNode {
  return (
    <View style={[styles.line, isCentered && styles.centered]}>
      <Footnote align={isCentered ? "center" : undefined} numberOfLines={3} style={styles.facts}>
        {facts}
      </Footnote>
      {badges.map((badge) => (
        <Badge key={badge} label={badge} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 6, minHeight: 20, marginTop: 2 },
  centered: { justifyContent: "center" },
  facts: { marginRight: 2 },
});
