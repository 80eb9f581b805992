import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { HeroCover } from "../../items/cards/item-card";
import { BackdropHero, HeroFrame } from "../../items/heroes/backdrop-hero";
import { CoverHeader, useHeaderCoverWidth } from "../../items/heroes/cover-header";
import { HeroText } from "../../items/heroes/hero-text";
import { HERO_HEIGHT_FRACTIONS } from "../../items/heroes/large-hero-skeleton";
import { HERO_TEXT_WIDTH } from "../../items/heroes/side-backdrop";
import { formatFacts, getKindLabel } from "../../items/item-text";
import { KINDS } from "../../items/kinds";
import { useLayout } from "../../ui/layout";
import { Pressable } from "../../ui/pressable";
import { Text } from "../../ui/text";
import { spacing } from "../../ui/tokens";
import { getHeroImage, type DetailHeroProps } from "./hero-image";
import { Overview } from "./overview";

const MAXIMUM_HEIGHT_PER_WIDTH = 0.95;

/** `DetailHero` for a tablet or a television. It includes the overview. */
export function LargeDetailHero({
  item,
  parentLink,
  hasAlbumCover,
  badges,
  children,
}: DetailHeroProps): ReactNode {
  const { width, height, formFactor } = useLayout();
  const { top } = useSafeAreaInsets();
  const coverWidth = useHeaderCoverWidth();
  const image = getHeroImage(item, hasAlbumCover);
  // Beside a book's cover, the progress card is as wide as the text.
  const columnStyle = !KINDS[item.kind].isBook && styles.narrowColumn;
  const content = (
    <>
      <HeroText
        overline={getKindLabel(item.kind)}
        title={item.title}
        titleLineCount={formFactor === "television" ? 2 : 3}
        facts={formatFacts(item)}
        badges={badges}
        byline={
          parentLink && (
            <Pressable role="link" {...parentLink} compactSize={26} style={styles.link}>
              <Text variant="section" weight="medium" color="accent" numberOfLines={1}>
                {parentLink.label}
              </Text>
            </Pressable>
          )
        }
      >
        {item.overview && (
          <View style={columnStyle}>
            <Overview text={item.overview} />
          </View>
        )}
      </HeroText>
      <View style={[styles.actions, columnStyle]}>{children}</View>
    </>
  );

  if (!image) {
    return (
      <CoverHeader artworkColor={item.tint} cover={<HeroCover item={item} width={coverWidth} />}>
        {content}
      </CoverHeader>
    );
  }
  const fraction = HERO_HEIGHT_FRACTIONS[KINDS[item.kind].activity === "video" ? "video" : "list"];
  return (
    <HeroFrame item={item}>
      <BackdropHero
        item={item}
        image={image}
        height={top + Math.min(height * fraction, width * MAXIMUM_HEIGHT_PER_WIDTH)}
      >
        {content}
      </BackdropHero>
    </HeroFrame>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: "flex-start", maxWidth: "100%" },
  actions: { gap: spacing.md, marginTop: spacing.lg },
  narrowColumn: { maxWidth: HERO_TEXT_WIDTH },
});
