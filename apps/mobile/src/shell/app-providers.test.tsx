import { render } from "@testing-library/react-native";
import { playAlbum, startEngine } from "../../test/audio-engine";
import { activeStoresAtom } from "../data/session";
import { AppProviders } from "./app-providers";

jest.mock("react-native-gesture-handler", () => ({ GestureHandlerRootView: () => null }));
jest.mock("expo-font", () => ({ useFonts: () => [true] }));

function remountApp(store) {
  render(<AppProviders store={store} />).unmount();
  render(<AppProviders store={store} />);
}

test("audio plays on while React unmounts and mounts again", async () => {
  const { store, player } = await playAlbum();

  remountApp(store);

  expect(player.playing).toBe(true);
});

test("mounting again without audio asks for the PIN", async () => {
  const { store, stores, engine } = await playAlbum();
  stores.pinStore.set("1234");
  engine.pause();

  remountApp(store);

  expect(store.get(activeStoresAtom)).toBeNull();
});

test("each mount locks the orientation, which a new Android activity doesn't inherit", () => {
  const { store, platform } = startEngine();

  remountApp(store);

  expect(platform.orientation.restoreDefault).toHaveBeenCalledTimes(2);
});
