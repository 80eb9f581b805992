import type { PhotoList } from "@mantel/contract/reading";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { FlatList, StyleSheet } from "react-native";
import { useLayout } from "../../ui/layout";
import { Pressable } from "../../ui/pressable";
import { useTheme } from "../../ui/theme";
import { radii, spacing } from "../../ui/tokens";
import { PhotoImage } from "./photo-image";

const CELL_SIZE = 44;

interface FilmstripProps {
  photoList: PhotoList;
  index: number;
  onSelect: (index: number) => void;
}

export function Filmstrip({
  photoList: { photos, urlTemplate },
  index,
  onSelect,
}: FilmstripProps): ReactNode {
  const { colors } = useTheme();
  const { width } = useLayout();
  const list = useRef<FlatList<PhotoList["photos"][number]>>(null);
  const visibleCount = Math.ceil(width / CELL_SIZE);
  const [firstIndex] = useState(Math.max(0, index - Math.floor(visibleCount / 2)));

  useEffect(() => list.current?.scrollToIndex({ index, viewPosition: 0.5 }), [index]);

  return (
    <FlatList
      ref={list}
      horizontal
      aria-label="Filmstrip"
      data={photos}
      extraData={index}
      getItemLayout={(_, cellIndex) => ({
        index: cellIndex,
        length: CELL_SIZE,
        offset: cellIndex * CELL_SIZE,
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
          onPress={() => onSelect(cellIndex)}
          style={styles.cell}
        >
          <PhotoImage
            photo={photo}
            urlTemplate={urlTemplate}
            displayWidth={CELL_SIZE}
            style={[
              styles.thumbnail,
              cellIndex === index ? [styles.selected, { borderColor: colors.text }] : styles.unselected,
            ]}
          />
        </Pressable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", paddingVertical: spacing.md },
  cell: { width: CELL_SIZE, height: CELL_SIZE + 8, alignItems: "center", justifyContent: "center" },
  thumbnail: { width: CELL_SIZE - 3, borderRadius: radii.album / 2 },
  selected: { height: CELL_SIZE + 8, borderWidth: 2, borderRadius: radii.album },
  unselected: { height: CELL_SIZE, opacity: 0.7 },
});
