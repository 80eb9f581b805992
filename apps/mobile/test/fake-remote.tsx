import { act } from "@testing-library/react-native";
import { View } from "react-native";

/** A remote without a focus engine. Its guide is a view with the test ID "focus-guide". */
export function createFakeRemote() {
  const keyListeners = new Set<(key) => void>();
  const backListeners = new Set<() => boolean>();
  const addListener = (listeners) => (listener) => {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  };
  return {
    FocusGuide: (props) => <View testID="focus-guide" {...props} />,
    requestFocus: jest.fn(),
    addKeyListener: addListener(keyListeners),
    addBackListener: addListener(backListeners),
    /** tvOS leaves the app on Menu only while this is false; see `native-remote.ts`. */
    isMenuKeyEnabled: () => backListeners.size > 0,
    pressBack: () => act(() => void [...backListeners].reverse().some((listener) => listener())),
    pressKey: (key) => act(() => [...keyListeners].forEach((listener) => listener(key))),
  };
}
