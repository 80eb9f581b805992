import type { Item } from "@mantel/contract/items";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { hasJacket } from "../../items/artwork/artwork";
import { HeroCover } from "../../items/cards/item-card";
import { BackdropHero, HeroFrame } from "../../items/heroes/backdrop-hero";
import { PageTint } from "../../items/heroes/cover-header";
import { FactLine } from "../../items/heroes/fact-line";
import { chooseTitleVariant } from "../../items/heroes/title-size";
import { formatFacts } from "../../items/item-text";
import { hasPortrait, KINDS } from "../../items/kinds";
import { useLayout } from "../../ui/layout";
import { Pressable } from "../../ui/pressable";
import { Text } from "../../ui/text";
import { useTheme } from "../../ui/theme";
import { spacing } from "../../ui/tokens";
import { getHeroImage, type DetailHeroProps } from "./hero-image";
import { LargeDetailHero } from "./large-detail-hero";

const NARROW_COVER_WIDTH = 164;
const WIDE_COVER_WIDTH = 210;
/** Keeps a cover clear of the top bar's buttons on a narrow phone. */
const TOP_BUTTON_CLEARANCE = 72;

/** The item's landscape image behind its title; without one, its cover on its tint. */
export function DetailHero(props: DetailHeroProps): ReactNode {
  return useLayout().formFactor === "phone" ? <PhoneDetailHero {...props} /> : <LargeDetailHero {...props} />;
}

function PhoneDetailHero({
  item,
  height = 440,
  parentLink,
  hasAlbumCover,
  badges,
  children,
}: DetailHeroProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const image = getHeroImage(item, hasAlbumCover);
  const content = (
    <>
      <View style={!image && styles.centered}>
        <Text
          role="heading"
          variant={image ? chooseTitleVariant(item.title) : "title"}
          align={image ? undefined : "center"}
          numberOfLines={4}
        >
          {item.title}
        </Text>
        {parentLink && (
          <Pressable
            role="link"
            {...parentLink}
            compactSize={24}
            style={[styles.link, image && styles.leadingLink]}
          >
            <Text variant="bodyMedium" color="accent" align="center" numberOfLines={1}>
              {parentLink.label}
            </Text>
          </Pressable>
        )}
        <FactLine facts={formatFacts(item)} badges={badges} isCentered={!image} />
      </View>
      <View style={styles.actions}>{children}</View>
    </>
  );
  if (!image) return <CoverHero item={item}>{content}</CoverHero>;
  return (
    <HeroFrame item={item}>
      <BackdropHero item={item} image={image} height={top + height}>
        {content}
      </BackdropHero>
    </HeroFrame>
  );
}

function CoverHero({ item, children }: { item: Item; children: ReactNode }): ReactNode {
  const { gutter, width } = useLayout();
  const { top } = useSafeAreaInsets();
  const isBook = hasJacket(item);
  const isNarrow = isBook || KINDS[item.kind].shape === "poster" || hasPortrait(item);
  const wideWidth = Math.min(WIDE_COVER_WIDTH, width - 2 * TOP_BUTTON_CLEARANCE);
  const { colors, isDark } = useTheme();
  return (
    <View style={[styles.coverHero, { paddingTop: top + 38, paddingHorizontal: gutter }]}>
      <PageTint artworkColor={item.tint} />
      <View style={styles.cover}>
        <HeroCover item={item} width={isNarrow ? NARROW_COVER_WIDTH : wideWidth} />
        {isBook && (
          <View
            style={[
              styles.ledge,
              {
                backgroundColor: isDark ? colors.track : colors.surface,
                boxShadow: `0 8px 12px ${colors.shadow}`,
              },
            ]}
          />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: "center" },
  link: { maxWidth: "100%" },
  leadingLink: { alignSelf: "flex-start" },
  actions: { gap: spacing.md, marginTop: 14 },
  coverHero: { paddingBottom: spacing.md },
  cover: { alignItems: "center", marginBottom: spacing.lg },
  ledge: { width: 264, height: 5, borderRadius: 2 },
});
