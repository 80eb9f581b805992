import type { Collection } from "@mantel/contract/collections";
import { LinearGradient } from "expo-linear-gradient";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "../../ui/button";
import { useLayout } from "../../ui/layout";
import { Text } from "../../ui/text";
import { useTheme } from "../../ui/theme";
import { calculateTint } from "../../ui/tint";
import { radii, spacing } from "../../ui/tokens";
import { CoverStack } from "../cards/cover-stack-card";
import { formatItemCount } from "./collection-card";
import { openCollectionSheet } from "./collection-navigation";

const COVER_WIDTH = 232;

export function CollectionHeader({ collection }: { collection: Collection }): ReactNode {
  const theme = useTheme();
  const { gutter } = useLayout();
  const paddingTop = useSafeAreaInsets().top + spacing.huge;
  return (
    <LinearGradient
      colors={[calculateTint(collection.coverItems[0]?.tint, theme), theme.colors.background]}
      style={[styles.header, { paddingTop, paddingHorizontal: gutter }]}
    >
      <View style={[styles.cover, { boxShadow: `0 12px 32px ${theme.colors.shadow}` }]}>
        <CoverStack items={collection.coverItems} width={COVER_WIDTH} />
      </View>
      <Text role="heading" variant="title" align="center">
        {collection.name}
      </Text>
      <Text variant="footnote" color="textSecondary">
        {formatItemCount(collection)}
      </Text>
      <View style={styles.actions}>
        <Button
          label="Rename"
          icon={Pencil}
          variant="secondary"
          size="medium"
          onPress={() => openCollectionSheet("rename-collection", collection)}
        />
        <Button
          label="Delete"
          icon={Trash}
          variant="danger"
          size="medium"
          onPress={() => openCollectionSheet("delete-collection", collection)}
        />
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center", paddingBottom: spacing.md },
  cover: { marginBottom: spacing.lg, borderRadius: radii.input },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: 10,
    marginTop: spacing.md,
  },
});
