import type { ComponentType } from "react";
import type { FocusGuideProps, View } from "react-native";

export type Direction = "up" | "down" | "left" | "right";
export type RemoteKey = Direction | "playPause";

/** The props of react-native-tvos's `TVFocusGuideView` that the app uses. */
export type GuideProps = Pick<
  FocusGuideProps,
  "trapFocusUp" | "trapFocusDown" | "trapFocusLeft" | "trapFocusRight" | "style" | "children"
> & {
  /** Focus that enters the guide goes to the first of these. */
  destinations?: View[];
};

/** A television's remote control and focus engine. The system moves focus by direction. */
export interface Remote {
  FocusGuide: ComponentType<GuideProps>;
  requestFocus: (view: View) => void;
  /** Observes keys without consuming them. A held direction repeats. Returns the unsubscriber. */
  addKeyListener: (listener: (key: RemoteKey) => void) => () => void;
  /** The newest listener runs first, and consumes the key by returning true. Returns the unsubscriber. */
  addBackListener: (listener: () => boolean) => () => void;
}
