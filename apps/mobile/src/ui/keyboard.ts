import { useEffect, useState } from "react";
import { Keyboard, Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Android emits no event before the keyboard moves. */
const EVENT_NAMES =
  Platform.OS === "ios"
    ? ({ show: "keyboardWillShow", hide: "keyboardWillHide" } as const)
    : ({ show: "keyboardDidShow", hide: "keyboardDidHide" } as const);

/** The height of the on-screen keyboard, or 0 while it is hidden. On Android it excludes the navigation bar. */
export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(() => (Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0));
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(EVENT_NAMES.show, ({ endCoordinates }) => setHeight(endCoordinates.height)),
      Keyboard.addListener(EVENT_NAMES.hide, () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return height;
}

/**
 * The height that the keyboard and the system's bar cover at the bottom of the window. `KeyboardAvoidingView`
 * measures from its parent, so it leaves too little room on a screen below the banner.
 */
export function useKeyboardInset(): number {
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  return Platform.OS === "android" ? keyboardHeight + bottom : Math.max(keyboardHeight, bottom);
}
