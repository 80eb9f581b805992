import { act, renderHook } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { useKeyboardInset } from "./keyboard";

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const COVERED_HEIGHT = 336;

function showKeyboard() {
  // ReactRootView.java subtracts the navigation bar from the height, and emits no `keyboardWillShow`.
  const isAndroid = Platform.OS === "android";
  const event = { endCoordinates: { height: COVERED_HEIGHT - (isAndroid ? INSETS.bottom : 0) } };
  if (!isAndroid) DeviceEventEmitter.emit("keyboardWillShow", event);
  DeviceEventEmitter.emit("keyboardDidShow", event);
}

function renderKeyboardInset() {
  const wrapper = ({ children }) => <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>;
  return renderHook(useKeyboardInset, { wrapper }).result;
}

afterEach(() => act(() => DeviceEventEmitter.emit("keyboardDidHide", {})));

test("the inset is the height that the keyboard covers", () => {
  const inset = renderKeyboardInset();

  act(showKeyboard);

  expect(inset.current).toBe(COVERED_HEIGHT);
});

test("a keyboard that opened before the screen counts", () => {
  renderKeyboardInset();
  act(showKeyboard);

  expect(renderKeyboardInset().current).toBe(COVERED_HEIGHT);
});
