import type { ReactElement, ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useLayout, type CardShape } from "../../ui/layout";
import { SectionHeader } from "../../ui/section-header";
import { Shelf } from "../../ui/shelf";
import { FOCUS_CLEARANCE, spacing } from "../../ui/tokens";
import { ASPECT_RATIOS } from "../kinds";

/** The shelf behind a row of books whose covers are `cardWidth` wide. */
export function BookShelf({ cardWidth }: { cardWidth: number }): ReactNode {
  return <Shelf style={[styles.shelf, { top: Math.round(cardWidth / ASPECT_RATIOS.book) }]} />;
}

interface CardRowProps<Entry> {
  title: string;
  entries: Entry[];
  shape: CardShape;
  renderCard: (entry: Entry, width: number) => ReactElement;
  onSeeAll?: () => void;
}

/** A titled row of cards that scrolls sideways. It draws nothing without entries. */
export function CardRow<Entry extends { id: string }>({
  title,
  entries,
  shape,
  renderCard,
  onSeeAll,
}: CardRowProps<Entry>): ReactNode {
  const { formFactor, width, gutter, cardWidths } = useLayout();
  if (entries.length === 0) return null;
  const cardWidth = cardWidths[shape];
  const clearance = formFactor === "television" ? FOCUS_CLEARANCE : 0;
  const gap = formFactor === "phone" ? spacing.md : spacing.lg;
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <SectionHeader title={title} onPress={onSeeAll} />
      <View style={{ marginTop: clearance / 4 }}>
        {shape === "book" && <BookShelf cardWidth={cardWidth} />}
        <FlatList
          horizontal
          data={entries}
          renderItem={({ item }) => renderCard(item, cardWidth)}
          initialNumToRender={Math.ceil(width / cardWidth)}
          windowSize={3}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={{ marginVertical: -clearance }}
          contentContainerStyle={{
            paddingHorizontal: gutter,
            paddingVertical: clearance,
            gap: shape === "book" ? 18 : gap,
          }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingBottom: spacing.sm },
  shelf: { position: "absolute", left: 0, right: 0 },
});
