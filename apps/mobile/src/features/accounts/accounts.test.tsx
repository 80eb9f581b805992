import { act, fireEvent, screen } from "@testing-library/react-native";
import { createStore } from "jotai";
import { createFakePlatform } from "../../../test/fake-platform";
import { ADMINISTRATOR, MEMBER, SERVER_INFO, TOKEN } from "../../../test/fixtures";
import { mockGet } from "../../../test/mock-server";
import { renderApp } from "../../../test/render-app";
import { createPinStore } from "../../data/pin-store";
import { saveLoginAtom } from "../../data/session";
import { showToastAtom } from "../../ui/toast";

test("an account with a PIN opens only after the PIN, also from a link", async () => {
  const platform = createFakePlatform();
  createPinStore(createStore(), platform, `pin.${SERVER_INFO.id}.${MEMBER.id}`).set("2468");
  renderApp("/settings", { platform });
  await screen.findByText("Enter your PIN");

  for (const digit of "2468") fireEvent.press(screen.getByRole("button", { name: digit }));

  expect(await screen.findByText("No libraries yet")).toBeOnTheScreen();
});

test("a former administrator loses the management links", async () => {
  mockGet("/api/requests", []);
  mockGet("/api/account", { ...ADMINISTRATOR, isAdmin: false });

  renderApp("/more", { user: ADMINISTRATOR });

  await screen.findByText("Member");
  expect(screen.queryByText("Server management")).toBeNull();
});

test("the chosen appearance reaches the system's views", async () => {
  const { platform } = renderApp("/setting/appearance");

  fireEvent.press(await screen.findByRole("radio", { name: "Light" }));

  expect(platform.setColorScheme).toHaveBeenLastCalledWith("light");
});

test("an account's toast ends when another account signs in", async () => {
  const { store } = renderApp("/");
  act(() => store.set(showToastAtom, { message: "Removed “Wickwood”" }));
  await screen.findByText("Removed “Wickwood”");

  act(() => store.set(saveLoginAtom, SERVER_INFO.id, { token: TOKEN, user: ADMINISTRATOR }));

  await screen.findByRole("button", { name: `Account, ${ADMINISTRATOR.username}` });
  expect(screen.queryByText("Removed “Wickwood”")).toBeNull();
});
