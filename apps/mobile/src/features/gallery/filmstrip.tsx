import { useEffect, useRef, useState, type ReactNode } from "react";
import { FlatList, StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import type { Photo } from "../../media/use-photos";
import { useLayout, type FormFactor } from "../../ui/layout";
import { Pressable } from "../../ui/pressable";
import { useTheme } from "../../ui/theme";
import { radii, spacing } from "../../ui/tokens";
import { PhotoImage } from "./photo-image";

/** `width` includes `gap`. A television's gap leaves room for the focus ring. */
const CELL_SIZES: Record<FormFactor, { width: number; height: number; gap: number }> = {
  phone: { width: 44, height: 44, gap: 3 },
  tablet: { width: 72, height: 52, gap: 4 },
  television: { width: 86, height: 48, gap: 14 },
};
/** How much taller the current photo's thumbnail is, except on a television. */
const SELECTED_GROWTH = 8;

interface FilmstripProps {
  photos: Photo[];
  index: number;
  onSelect: (index: number) => void;
}

export function Filmstrip({ photos, index, onSelect }: FilmstripProps): ReactNode {
  const { colors } = useTheme();
  const { width, formFactor } = useLayout();
  const isMotionReduced = useReducedMotion();
  const list = useRef<FlatList<Photo>>(null);
  const cell = CELL_SIZES[formFactor];
  const isTelevision = formFactor === "television";
  const visibleCount = Math.ceil(width / cell.width);
  const [firstIndex] = useState(Math.max(0, index - Math.floor(visibleCount / 2)));
  const selectedStyle = [
    styles.selected,
    isTelevision
      ? { borderColor: colors.accent }
      : { borderColor: colors.text, height: cell.height + SELECTED_GROWTH },
  ];

  // `scrollToIndex` can't centre a cell before the list has measured itself.
  const centeredOffset = Math.max(0, (index + 0.5) * cell.width - width / 2);
  useEffect(
    () => list.current?.scrollToOffset({ offset: centeredOffset, animated: !isMotionReduced }),
    [centeredOffset, isMotionReduced],
  );

  return (
    <FlatList
      ref={list}
      horizontal
      aria-label="Filmstrip"
      data={photos}
      extraData={index}
      getItemLayout={(_, cellIndex) => ({
        index: cellIndex,
        length: cell.width,
        offset: cellIndex * cell.width,
      })}
      initialScrollIndex={firstIndex}
      initialNumToRender={visibleCount + 1}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
      renderItem={({ item: photo, index: cellIndex }) => (
        <Pressable
          role="button"
          label={photo.title}
          aria-selected={cellIndex === index}
          focusRadius={radii.album}
          onPress={() => onSelect(cellIndex)}
          style={{ [isTelevision ? "marginHorizontal" : "paddingHorizontal"]: cell.gap / 2 }}
        >
          <PhotoImage
            photo={photo}
            displayWidth={cell.width}
            style={[
              styles.thumbnail,
              { width: cell.width - cell.gap, height: cell.height, backgroundColor: colors.surfaceRaised },
              cellIndex === index ? selectedStyle : styles.unselected,
            ]}
          />
        </Pressable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: "center", justifyContent: "center", paddingVertical: spacing.md },
  thumbnail: { borderRadius: radii.album },
  selected: { borderWidth: 2 },
  unselected: { opacity: 0.7 },
});
