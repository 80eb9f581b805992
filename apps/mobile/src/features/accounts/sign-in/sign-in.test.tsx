import { fireEvent, screen } from "@testing-library/react-native";
import { http } from "msw";
import { MEMBER, PASSWORD, SERVER_INFO, SERVER_URL, TOKEN } from "../../../../test/fixtures";
import { createErrorResponse, mockGet, mockServer } from "../../../../test/mock-server";
import { renderApp } from "../../../../test/render-app";

async function enterAddress() {
  fireEvent.changeText(await screen.findByLabelText("Server address"), `${SERVER_URL}:80`);
  fireEvent.press(screen.getByRole("button", { name: "Connect" }));
}

function listValues(storage) {
  return storage.listKeys().map((key) => storage.getItem(key));
}

test("connecting and signing in opens Home, with the token in secure storage only", async () => {
  const { platform } = renderApp("/", { user: null });
  await enterAddress();
  fireEvent.press(await screen.findByRole("button", { name: "Continue to sign in" }));

  fireEvent.changeText(await screen.findByLabelText("Username"), MEMBER.username);
  fireEvent.changeText(screen.getByLabelText("Password"), PASSWORD);
  fireEvent.press(screen.getByRole("button", { name: "Sign in" }));

  expect(await screen.findByText("No libraries yet")).toBeOnTheScreen();
  expect(listValues(platform.secureStorage)).toEqual([TOKEN]);
  expect([platform.durableStorage, platform.cacheStorage].flatMap(listValues).join()).not.toContain(TOKEN);
});

test.each([
  ["This server is too old", { ...SERVER_INFO, version: "0.12.0" }],
  ["This isn’t a Mantel server", { name: "Router", version: "3.0.0" }],
])("Server Connect says: %s", async (expected, info) => {
  mockGet("/api/info", info);
  renderApp("/", { user: null });

  await enterAddress();

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test("a 401 returns to Sign In with the server and the username kept", async () => {
  mockServer.use(http.get(`${SERVER_URL}/api/home`, () => createErrorResponse(401, "unauthenticated")));

  renderApp();

  expect(await screen.findByText("Hartley House · Version 1.0.0")).toBeOnTheScreen();
  expect(screen.getByLabelText("Username")).toHaveDisplayValue(MEMBER.username);
});
