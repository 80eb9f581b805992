import type { Item } from "@mantel/contract/items";
import { LinearGradient } from "expo-linear-gradient";
import Layers from "lucide-react-native/icons/layers";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../ui/icon";
import { ThemeProvider } from "../../ui/theme";
import { calculateCardGradient } from "../../ui/tint";
import { radii } from "../../ui/tokens";
import { Artwork } from "../artwork/artwork";
import { ASPECT_RATIOS, KINDS } from "../kinds";
import { Card } from "./card";

/** Fractions of the card's width, for the first, second and third cover. */
const COVER_SLOTS = [
  { center: 0.5, width: 0.42 },
  { center: 0.25, width: 0.35 },
  { center: 0.75, width: 0.35 },
];
const PAIR_SLOTS = [
  { center: 0.41, width: 0.42 },
  { center: 0.67, width: 0.35 },
];

interface CoverStackProps {
  items: Item[];
  width: number;
  radius?: number;
}

/** Up to three overlapping covers on a shelf, on the tint of the first. */
export function CoverStack({ items, width, radius = radii.input }: CoverStackProps): ReactNode {
  const tint = items[0]?.tint;
  const shelfHeight = Math.round(width * 0.085);
  const slots = items.length === 2 ? PAIR_SLOTS : COVER_SLOTS;
  return (
    <ThemeProvider name="dark">
      <LinearGradient
        aria-hidden
        colors={calculateCardGradient(tint)}
        style={[
          styles.stack,
          { width, height: Math.round(width / ASPECT_RATIOS.collection), borderRadius: radius },
        ]}
      >
        <View style={[styles.shelf, { height: shelfHeight }]} />
        {items.length === 0 && (
          <Icon icon={Layers} size={width * 0.2} color="textTertiary" strokeWidth={1.4} />
        )}
        {slots.map((slot, index) => {
          const item = items[index];
          if (!item) return null;
          const coverWidth = Math.round(width * slot.width);
          const aspectRatio = KINDS[item.kind].activity === "music" ? 1 : ASPECT_RATIOS.poster;
          return (
            <View
              key={item.id}
              style={[
                styles.cover,
                {
                  left: width * slot.center - coverWidth / 2,
                  bottom: shelfHeight,
                  zIndex: slots.length - index,
                },
              ]}
            >
              <Artwork
                item={item}
                width={coverWidth}
                height={Math.round(coverWidth / aspectRatio)}
                radius={4}
              />
            </View>
          );
        })}
      </LinearGradient>
    </ThemeProvider>
  );
}

interface CoverStackCardProps {
  title: string;
  subtitle: string;
  items: Item[];
  width: number;
  captionInset?: number;
  onPress: () => void;
  onLongPress?: () => void;
}

export function CoverStackCard({ items, ...props }: CoverStackCardProps): ReactNode {
  return (
    <Card {...props} radius={radii.input}>
      <CoverStack items={items} width={props.width} />
    </Card>
  );
}

const styles = StyleSheet.create({
  stack: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  shelf: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    borderTopWidth: 2,
    borderTopColor: "rgba(255,255,255,0.16)",
    backgroundColor: "rgba(0,0,0,0.25)",
  },
  cover: { position: "absolute", borderRadius: 4, boxShadow: "0 0 12px rgba(0,0,0,0.5)" },
});
