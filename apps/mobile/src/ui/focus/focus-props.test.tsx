import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { useIsFocused } from "expo-router";
import { getDefaultStore } from "jotai";
import { Platform, TextInput } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { createFakePlatform } from "../../../test/fake-platform";
import { createFakeRemote } from "../../../test/fake-remote";
import { PlatformContext } from "../../platform/context";
import { Button } from "../button";
import { Sheet } from "../sheet";
import { Slider } from "../slider";
import { TextField } from "../text-field";
import { FocusManager, FocusManagerContext } from "./focus-manager";

jest.mock("expo-router", () => ({ useIsFocused: jest.fn() }));
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));

beforeEach(() => useIsFocused.mockReturnValue(true));

function renderOnTelevision(element) {
  const remote = createFakeRemote();
  render(
    <PlatformContext value={createFakePlatform({ isTelevision: true, hasNativeSheets: false, remote })}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <FocusManagerContext value={new FocusManager(getDefaultStore())}>{element}</FocusManagerContext>
      </SafeAreaInsetsContext>
    </PlatformContext>,
  );
  return remote;
}

function renderFocusedSlider() {
  const callbacks = { onChange: jest.fn(), onCommit: jest.fn() };
  const remote = renderOnTelevision(
    <Slider label="Position" value={20} maximum={100} remoteStep={10} valueText="" {...callbacks} />,
  );
  fireEvent(screen.getByLabelText("Position"), "focus");
  return { remote, ...callbacks };
}

test("a preferred control asks the system for focus only until it gets it", () => {
  renderOnTelevision(<Button label="Play" hasTVPreferredFocus />);
  expect(screen.getByRole("button").props.hasTVPreferredFocus).toBe(true);

  fireEvent(screen.getByRole("button"), "focus");

  expect(screen.getByRole("button").props.hasTVPreferredFocus).toBe(false);
});

test("a control under another route takes no focus", () => {
  useIsFocused.mockReturnValue(false);

  renderOnTelevision(<Button label="Play" hasTVPreferredFocus />);

  expect(screen.getByRole("button").props).toMatchObject({ focusable: false, hasTVPreferredFocus: false });
});

test("a sheet keeps the focus inside itself", () => {
  renderOnTelevision(<Sheet title="Speed" />);

  expect(screen.getByTestId("focus-guide").props).toMatchObject({
    trapFocusUp: true,
    trapFocusDown: true,
    trapFocusLeft: true,
    trapFocusRight: true,
  });
});

test("a slider keeps left and right, and lets up and down leave", () => {
  renderFocusedSlider();

  const { trapFocusLeft, trapFocusRight, trapFocusUp, trapFocusDown } =
    screen.getByTestId("focus-guide").props;

  expect([trapFocusLeft, trapFocusRight, trapFocusUp, trapFocusDown]).toEqual([
    true,
    true,
    undefined,
    undefined,
  ]);
});

test("a slider has the role that lets VoiceOver adjust it", () => {
  renderFocusedSlider();

  const { role, accessibilityRole } = screen.getByLabelText("Position").props;

  expect([role, accessibilityRole]).toEqual([undefined, "adjustable"]);
});

test("a slider previews each arrow and commits once on Select", () => {
  const { remote, onChange, onCommit } = renderFocusedSlider();

  remote.pressKey("right");
  remote.pressKey("right");
  fireEvent.press(screen.getByLabelText("Position"));

  expect(onChange.mock.calls).toEqual([[30], [40]]);
  expect(onCommit.mock.calls).toEqual([[40]]);
});

if (Platform.OS === "ios") {
  function renderField(props) {
    const remote = renderOnTelevision(<TextField label="Note" {...props} />);
    const input = screen.UNSAFE_getByType(TextInput);
    input.instance.focus.mockClear();
    return { remote, input };
  }

  test("on Apple TV, a field takes focus without opening the keyboard", async () => {
    const { remote, input } = renderField({ autoFocus: true });

    await waitFor(() => expect(remote.requestFocus).toHaveBeenCalled());

    expect(input.instance.focus).not.toHaveBeenCalled();
    expect(input.props.autoFocus).toBeUndefined();
  });

  test("on Apple TV, Select opens a field's keyboard", () => {
    const { input } = renderField();

    fireEvent.press(screen.getByRole("button", { name: "Note" }));

    expect(input.instance.focus).toHaveBeenCalledTimes(1);
  });

  test("on Apple TV, a multiline field has one line", () => {
    expect(renderField({ multiline: true }).input.props.multiline).toBe(false);
  });
}
