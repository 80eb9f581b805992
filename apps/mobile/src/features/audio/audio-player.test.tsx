import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { http } from "msw";
import { SERVER_URL } from "../../../test/fixtures";
import { BOOK, mockAudioServer } from "../../../test/mock-audio-server";
import { createErrorResponse, mockCatalog, mockServer } from "../../../test/mock-server";
import { renderApp } from "../../../test/render-app";

test("the player of a removed book says once that its file is gone", async () => {
  mockCatalog([BOOK]);
  mockAudioServer();
  const respond = () => createErrorResponse(404, "item_not_found", "No such item");
  mockServer.use(http.post(`${SERVER_URL}/api/playback/book`, respond));
  renderApp("/item/book");

  fireEvent.press(await screen.findByRole("button", { name: "Listen" }));

  await waitFor(() => expect(screen.getAllByText("This file is no longer on the server")).toHaveLength(1));
});
