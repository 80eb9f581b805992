import { screen } from "@testing-library/react-native";
import { createItemDetail } from "./fixtures";
import { mockCatalog } from "./mock-server";
import { renderApp } from "./render-app";

test("a stored session opens Home with the server's items", async () => {
  mockCatalog([createItemDetail({ title: "Wickwood" })]);

  renderApp();

  expect(await screen.findAllByText("Wickwood")).not.toHaveLength(0);
});

test("a fresh install opens Server Connect", async () => {
  renderApp("/", { user: null });

  expect(await screen.findByLabelText("Server address")).toBeOnTheScreen();
});
