import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { Image } from "expo-image";
import { router } from "expo-router";
import { Dimensions, Platform } from "react-native";
import { ScreenStack } from "react-native-screens";
import { createFakePlatform } from "../../test/fake-platform";
import { createFakeRemote } from "../../test/fake-remote";
import { createItem } from "../../test/fixtures";
import { mockGet } from "../../test/mock-server";
import { mockVideoServer } from "../../test/mock-video-server";
import { renderApp } from "../../test/render-app";
import { startPlayer } from "../../test/video-player";
import { isScreenLockedAtom } from "../features/accounts/screen-lock";

beforeAll(() => Dimensions.set({ window: { width: 1920, height: 1080, scale: 2, fontScale: 1 } }));

function createAppleTv() {
  return createFakePlatform({ isTelevision: true, hasNativeSheets: false, remote: createFakeRemote() });
}

async function startPlayerWithoutControls() {
  const platform = createAppleTv();
  await startPlayer(mockVideoServer(), { platform });
  platform.remote.pressBack();
}

async function showTopResult() {
  const item = createItem({ artworkUrl: "/api/artwork?signature=1" });
  mockGet("/api/search", [{ kind: item.kind, items: [item], hasMore: false }]);
  renderApp("/search", { platform: createAppleTv() });
  fireEvent.changeText(await screen.findByPlaceholderText(/./, { includeHiddenElements: true }), "far");
  return screen.findByRole("button", { name: /^Top result/ });
}

test("no route is in a native stack, which would take Menu before the app", async () => {
  await startPlayer(mockVideoServer(), { platform: createAppleTv() });

  expect(screen.UNSAFE_queryAllByType(ScreenStack)).toHaveLength(0);
});

if (Platform.OS === "ios") {
  test("Menu leaves the app from the lock screen", async () => {
    const platform = createAppleTv();
    const { store } = renderApp("/", { platform });
    await screen.findByText("No libraries yet");

    act(() => store.set(isScreenLockedAtom, true));
    await screen.findByText("Enter your PIN");

    expect(platform.remote.isMenuKeyEnabled()).toBe(false);
  });
}

test("Back hides the video's controls and stays in the player", async () => {
  await startPlayerWithoutControls();

  expect(screen.queryByRole("heading")).toBeNull();
  expect(screen).toHavePathname("/watch/movie");
});

test("no view covers the surface that holds focus while the video's controls are hidden", async () => {
  await startPlayerWithoutControls();

  const views = screen.UNSAFE_root.findAll(({ type }) => typeof type === "string");

  expect(views.at(-1).props["aria-label"] ?? views.at(-1).props.accessibilityLabel).toBe("Pause");
});

test("focus is requested again once a closed panel has left the screen", async () => {
  const platform = createAppleTv();
  await startPlayer(mockVideoServer(), { platform });
  fireEvent.press(screen.getByRole("button", { name: "Quality" }));
  await screen.findAllByRole("radio");
  const isPanelMounted = () => screen.queryAllByRole("radio", { includeHiddenElements: true }).length > 0;
  const panelStates = [];
  platform.remote.requestFocus.mockImplementation(() => panelStates.push(isPanelMounted()));

  act(() => router.back());

  await waitFor(() => expect(panelStates).toContain(false));
});

test("the top result's control holds its artwork, instead of lying under it", async () => {
  const topResult = await showTopResult();

  expect(within(topResult).UNSAFE_queryAllByType(Image)).toHaveLength(1);
});

test("artwork has the display's resolution on the enlarged canvas", async () => {
  const { props } = within(await showTopResult()).UNSAFE_getByType(Image);

  // 80 points, at 4 pixels each.
  expect(props).toMatchObject({
    source: { uri: expect.stringMatching(/width=360$/) },
    allowDownscaling: false,
  });
});
