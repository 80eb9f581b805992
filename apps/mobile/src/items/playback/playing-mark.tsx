import ChartNoAxesColumn from "lucide-react-native/icons/chart-no-axes-column";
import type { ReactNode } from "react";
import { Icon } from "../../ui/icon";

/** Marks the current song or chapter in a list. */
export function PlayingMark({ size = 20 }: { size?: number }): ReactNode {
  return <Icon icon={ChartNoAxesColumn} size={size} color="accent" strokeWidth={3} />;
}
