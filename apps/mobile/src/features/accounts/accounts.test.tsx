import { fireEvent, screen } from "@testing-library/react-native";
import { createStore } from "jotai";
import { createFakePlatform } from "../../../test/fake-platform";
import { ADMINISTRATOR, MEMBER, SERVER_INFO } from "../../../test/fixtures";
import { mockGet } from "../../../test/mock-server";
import { renderApp } from "../../../test/render-app";
import { createPinStore } from "../../data/pin-store";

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
