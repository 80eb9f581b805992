import type { ReactNode } from "react";
import { ActivityIndicator, type ActivityIndicatorProps } from "react-native";
import type { ColorName } from "./palettes";
import { useTheme } from "./theme";

interface SpinnerProps extends Pick<ActivityIndicatorProps, "size" | "style"> {
  /** What a screen reader announces. */
  label: string;
  color?: ColorName;
}

export function Spinner({ label, color = "textSecondary", ...props }: SpinnerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ActivityIndicator {...props} accessible role="progressbar" aria-label={label} color={colors[color]} />
  );
}
