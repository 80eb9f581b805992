import type { Collection } from "@mantel/contract/collections";
import { LinearGradient } from "expo-linear-gradient";
import Download from "lucide-react-native/icons/download";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAccount } from "../../data/account-provider";
import { useCoverItems } from "../../data/collections/use-collections";
import { formatItemCount } from "../../items/cards/collection-card";
import { CoverStack } from "../../items/cards/cover-stack-card";
import { openDownloadSheet } from "../../items/downloads/download-navigation";
import { CoverHeader } from "../../items/heroes/cover-header";
import { HeroText } from "../../items/heroes/hero-text";
import { Button, IconButton } from "../../ui/button";
import { useLayout } from "../../ui/layout";
import { Footnote, Text } from "../../ui/text";
import { useTheme } from "../../ui/theme";
import { calculateTint } from "../../ui/tint";
import { radii, spacing } from "../../ui/tokens";
import { listCollectionActions } from "./action-sheets";

const COVER_WIDTH = 232;

export function CollectionHeader({ collection }: { collection: Collection }): ReactNode {
  const theme = useTheme();
  const { formFactor, gutter } = useLayout();
  const isPhone = formFactor === "phone";
  const canDownload = useAccount().downloads !== null && collection.itemIds.length > 0;
  const coverItems = useCoverItems(collection);
  const paddingTop = useSafeAreaInsets().top + spacing.huge;
  const cover = (
    <View
      style={[
        styles.cover,
        isPhone && styles.stackedCover,
        { boxShadow: `0 12px 32px ${theme.colors.shadow}` },
      ]}
    >
      <CoverStack items={coverItems} width={COVER_WIDTH} />
    </View>
  );
  const actions = (
    <View style={[styles.actions, isPhone && styles.centered]}>
      {canDownload && (
        <Button
          label="Download"
          icon={Download}
          variant="secondary"
          size="medium"
          onPress={() => openDownloadSheet({ type: "collection", id: collection.id })}
        />
      )}
      {listCollectionActions(collection).map(({ tone, ...action }) =>
        // Three labels don't fit a phone's row.
        isPhone && canDownload ? (
          <IconButton key={action.label} {...action} variant={tone ?? "secondary"} />
        ) : (
          <Button key={action.label} {...action} variant={tone ?? "secondary"} size="medium" />
        ),
      )}
    </View>
  );
  if (!isPhone) {
    return (
      <CoverHeader artworkColor={coverItems[0]?.tint} cover={cover}>
        <HeroText
          overline="Collection"
          title={collection.name}
          titleLineCount={3}
          facts={formatItemCount(collection)}
        />
        {actions}
      </CoverHeader>
    );
  }
  return (
    <LinearGradient
      colors={[calculateTint(coverItems[0]?.tint, theme), theme.colors.background]}
      style={[styles.header, { paddingTop, paddingHorizontal: gutter }]}
    >
      {cover}
      <Text role="heading" variant="title" align="center" numberOfLines={4}>
        {collection.name}
      </Text>
      <Footnote>{formatItemCount(collection)}</Footnote>
      {actions}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center", paddingBottom: spacing.md },
  cover: { borderRadius: radii.input },
  stackedCover: { marginBottom: spacing.lg },
  centered: { justifyContent: "center" },
  actions: {
    alignItems: "center",
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 10,
    marginTop: spacing.md,
  },
});
