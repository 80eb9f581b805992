import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { BOOK, mockAudioServer } from "../../../test/mock-audio-server";
import { mockCatalog } from "../../../test/mock-server";
import { renderApp } from "../../../test/render-app";

const mockRenders = [];

/** Replaces one export with a component that records each of its renders under `getId(props)`. */
function mockWithProfiler(actualModule, exportName, getId) {
  const { createElement, Profiler } = require("react");
  const ProfiledComponent = (props) =>
    createElement(
      Profiler,
      { id: getId(props), onRender: (id) => mockRenders.push(id) },
      createElement(actualModule[exportName], props),
    );
  return { ...actualModule, [exportName]: ProfiledComponent };
}

// Every screen draws with these three, so any other component's render shows up in them.
jest.mock("../../ui/text", () =>
  ["Text", "CompactText", "Footnote", "Caption", "Overline"].reduce(
    (textModule, name) => mockWithProfiler(textModule, name, ({ children }) => [children].flat().join("")),
    jest.requireActual("../../ui/text"),
  ),
);
jest.mock("../../ui/pressable", () =>
  mockWithProfiler(jest.requireActual("../../ui/pressable"), "Pressable", ({ label }) => label),
);
jest.mock("../../ui/slider", () =>
  mockWithProfiler(jest.requireActual("../../ui/slider"), "Slider", ({ label }) => label),
);

test("a tick renders only the scrubber and the time labels", async () => {
  mockCatalog([BOOK]);
  const { progressWrites } = mockAudioServer();
  const { player } = renderApp("/item/book").platform.audio;
  fireEvent.press(await screen.findByRole("button", { name: "Listen" }));
  await waitFor(() => expect(progressWrites).toHaveLength(1));
  await act(() => player.emitTick(1));
  await screen.findByText("0:01");
  mockRenders.length = 0;

  await act(() => player.emitTick(2));

  expect(mockRenders).toEqual(["Position", "0:02", "20 min left in book", "−4:58"]);
});
