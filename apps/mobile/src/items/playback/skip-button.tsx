import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { usePlatform } from "../../platform/context";
import { IconButton } from "../../ui/button";
import { Text } from "../../ui/text";

interface SkipButtonProps {
  /** Negative to skip back. */
  offsetMs: number;
  variant: "plain" | "overlay";
  size?: number;
  iconSize: number;
  onSkip: (offsetMs: number) => void;
}

/** A circular arrow around the number of seconds that it skips. */
export function SkipButton({ offsetMs, onSkip, ...look }: SkipButtonProps): ReactNode {
  const { isTelevision } = usePlatform();
  const [isFocused, setIsFocused] = useState(false);
  const seconds = Math.abs(offsetMs) / 1000;
  return (
    <View>
      <IconButton
        {...look}
        label={`${offsetMs < 0 ? "Back" : "Forward"} ${seconds} seconds`}
        icon={offsetMs < 0 ? RotateCcw : RotateCw}
        onPress={() => onSkip(offsetMs)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      <View aria-hidden style={styles.seconds}>
        <Text
          variant="micro"
          weight="semibold"
          color={isTelevision && isFocused ? "textInverse" : "text"}
          allowFontScaling={false}
          style={{ fontSize: look.iconSize * 0.3 }}
        >
          {seconds}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  seconds: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
});
