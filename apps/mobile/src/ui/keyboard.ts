import { useEffect, useState } from "react";
import { Keyboard, Platform } from "react-native";

/** Android emits no event before the keyboard moves. */
const EVENT_NAMES =
  Platform.OS === "ios"
    ? ({ show: "keyboardWillShow", hide: "keyboardWillHide" } as const)
    : ({ show: "keyboardDidShow", hide: "keyboardDidHide" } as const);

/** The height of the on-screen keyboard, or 0 while it is hidden. */
export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(EVENT_NAMES.show, ({ endCoordinates }) => setHeight(endCoordinates.height)),
      Keyboard.addListener(EVENT_NAMES.hide, () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return height;
}
