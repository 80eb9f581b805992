import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { createItemDetail } from "../../../test/fixtures";
import { ALBUM, mockAudioServer } from "../../../test/mock-audio-server";
import { mockCatalog } from "../../../test/mock-server";
import { renderApp } from "../../../test/render-app";

// Jest resolves the compiled copies, which lack worklets and the current JSX transform. Metro resolves the sources.
jest.mock("react-native-draggable-flatlist", () => jest.requireActual("react-native-draggable-flatlist/src"));
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () =>
  jest.requireActual("react-native-gesture-handler/src/components/ReanimatedSwipeable"),
);

test("a screen reader's Move up changes what plays next", async () => {
  mockCatalog([createItemDetail(ALBUM)]);
  mockAudioServer();
  const { player } = renderApp("/album/album").platform.audio;
  fireEvent.press(await screen.findByRole("button", { name: "Play" }));
  await waitFor(() => expect(player.playing).toBe(true));
  act(() => router.push("/queue"));

  fireEvent(await screen.findByLabelText("three, Halcyon"), "accessibilityAction", {
    nativeEvent: { actionName: "moveUp" },
  });
  await act(() => player.emitFinish());

  await waitFor(() => expect(player.uri).toMatch(/three$/));
});
