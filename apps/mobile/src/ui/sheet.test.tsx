import { act, render, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Dimensions, Platform, StyleSheet } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { createFakePlatform } from "../../test/fake-platform";
import { PlatformContext } from "../platform/context";
import { Sheet } from "./sheet";

test("a sheet fits between the status bar and the keyboard", () => {
  const { width, height } = Dimensions.get("window");
  const insets = { top: 47, right: 0, bottom: 34, left: 0 };
  const keyboardHeight = 336;
  render(
    <PlatformContext value={createFakePlatform()}>
      <SafeAreaProvider initialMetrics={{ frame: { x: 0, y: 0, width, height }, insets }}>
        <Sheet title="New request" />
      </SafeAreaProvider>
    </PlatformContext>,
  );

  act(() =>
    DeviceEventEmitter.emit(Platform.OS === "ios" ? "keyboardWillShow" : "keyboardDidShow", {
      endCoordinates: { height: keyboardHeight },
    }),
  );

  const panel = screen.UNSAFE_getAllByProps({ collapsable: false })[0];
  expect(StyleSheet.flatten(panel.props.style).maxHeight).toBeLessThan(height - keyboardHeight - insets.top);
});
