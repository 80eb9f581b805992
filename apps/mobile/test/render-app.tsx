import { configure } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import path from "node:path";
import { useEffect } from "react";
import { isUnlockedAtom } from "../src/data/saved-servers";
import { AppProviders, createAppStore } from "../src/shell/app-providers";
import { createFakePlatform } from "./fake-platform";
import { MEMBER, SERVER_INFO, SERVER_URL, TOKEN } from "./fixtures";
import "./mock-server";
import { createStoredSession } from "./stored-session";

const ROUTES_DIRECTORY = path.join(__dirname, "../src/routes");

// The first render of a route also compiles it.
configure({ asyncUtilTimeout: 90_000 });

function storeSession(platform, user) {
  const { durable, secure } = createStoredSession({
    baseUrl: SERVER_URL,
    serverInfo: SERVER_INFO,
    user,
    token: TOKEN,
  });
  for (const [key, value] of Object.entries(durable)) platform.durableStorage.setItem(key, value);
  for (const [key, value] of Object.entries(secure)) platform.secureStorage.setItem(key, value);
}

/**
 * Renders the real routes against `mockServer`, signed in as `user`.
 * With `user: null`, the app starts from whatever `platform` has stored, which is nothing by default.
 */
export function renderApp(initialUrl = "/", { user = MEMBER, platform = createFakePlatform() } = {}) {
  if (user) storeSession(platform, user);
  const store = createAppStore(platform);
  function Wrapper({ children }) {
    // In a test, unmounting stands for the end of the process. Locking the account stops its audio.
    useEffect(() => () => store.set(isUnlockedAtom, false), []);
    // renderRouter installs fake timers just before it renders; a timer that an effect set on them would never fire.
    jest.useRealTimers();
    return <AppProviders store={store}>{children}</AppProviders>;
  }
  return Object.assign(renderRouter(ROUTES_DIRECTORY, { initialUrl, wrapper: Wrapper }), { platform, store });
}
