import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Pressable } from "../pressable";
import { Text } from "../text";
import { radii, spacing } from "../tokens";
import { getHorizontalStep, useRemoteKeys } from "./use-remote-keys";

const CAPTION_DURATION_MS = 2_500;

function TransientCaption({ text }: { text: string }): ReactNode {
  const [isVisible, setIsVisible] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(false), CAPTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isVisible) return null;
  return (
    <Text variant="label" tabular style={styles.caption}>
      {text}
    </Text>
  );
}

interface RemoteSurfaceProps {
  /** What Select does. */
  label: string;
  /** Shown briefly whenever it changes. */
  caption?: string;
  /** `step` is 1 for right and -1 for left. */
  onStep: (step: number) => void;
  /** Called for up and down, and for Select unless `onSelect` is given. */
  onShowControls: () => void;
  onSelect?: () => void;
}

/** Holds the focus over a picture whose controls are hidden, so that the arrows act on the picture. */
export function RemoteSurface({
  label,
  caption,
  onStep,
  onShowControls,
  onSelect = onShowControls,
}: RemoteSurfaceProps): ReactNode {
  useRemoteKeys((key) => {
    if (key === "up" || key === "down") onShowControls();
    else if (key !== "playPause") onStep(getHorizontalStep(key));
  });
  return (
    <Pressable
      role="button"
      label={label}
      hasTVPreferredFocus
      focusEffect="none"
      onPress={onSelect}
      style={styles.surface}
    >
      {caption ? <TransientCaption key={caption} text={caption} /> : null}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  surface: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "flex-end" },
  caption: {
    marginBottom: spacing.xxxl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    overflow: "hidden",
    borderRadius: radii.card,
    backgroundColor: "rgba(12,11,13,0.82)",
  },
});
