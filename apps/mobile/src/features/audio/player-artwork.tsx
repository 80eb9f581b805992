import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Artwork, BookCover, hasJacket, type ArtworkItem } from "../../items/artwork/artwork";
import { radii, spacing } from "../../ui/tokens";
import { useArtworkRenewal } from "./use-artwork-renewal";

/** As large as the space that the controls leave. */
export function PlayerArtwork({ item }: { item: ArtworkItem }): ReactNode {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const renewArtwork = useArtworkRenewal();
  const handleError = (): void => renewArtwork(item.id);
  const side = Math.floor(Math.min(width, height));
  const cover = hasJacket(item) ? (
    <BookCover item={item} width={Math.floor(Math.min(width, height / 1.5))} onError={handleError} />
  ) : (
    <View style={styles.sleeve}>
      <Artwork item={item} width={side} height={side} radius={radii.still} onError={handleError} />
    </View>
  );
  return (
    <View style={styles.artworkArea} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <View style={styles.artwork}>{side > 0 && cover}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  artworkArea: { flex: 1, minHeight: 120, marginTop: spacing.md, marginBottom: spacing.xs },
  artwork: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
  sleeve: { borderRadius: radii.still, boxShadow: "0 18px 44px rgba(0,0,0,0.45)" },
});
