import type { ReactNode } from "react";
import { View } from "react-native";
import { usePlatform } from "../../platform/context";
import type { GuideProps } from "../../platform/remote-types";

export const TRAP_ALL_DIRECTIONS = {
  trapFocusUp: true,
  trapFocusDown: true,
  trapFocusLeft: true,
  trapFocusRight: true,
} satisfies GuideProps;

/** Steers focus on a television. Elsewhere it is a plain view. */
export function FocusGuide(props: GuideProps): ReactNode {
  const { remote } = usePlatform();
  return remote ? <remote.FocusGuide {...props} /> : <View style={props.style}>{props.children}</View>;
}
