import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { http, HttpResponse } from "msw";
import { createProgress, SERVER_URL } from "../../../test/fixtures";
import { createErrorResponse, mockCatalog, mockServer } from "../../../test/mock-server";
import { mockVideoServer, MOVIE } from "../../../test/mock-video-server";
import { renderApp } from "../../../test/render-app";
import { startPlayer } from "../../../test/video-player";
import { createTimePosition } from "../../data/progress/positions";

const [VERSION] = MOVIE.versions;
const TWO_CUTS = {
  ...MOVIE,
  durationMs: 300_000,
  versions: [
    { ...VERSION, durationMs: 300_000 },
    { ...VERSION, id: "longer", label: "Director’s Cut", durationMs: 420_000 },
  ],
  progress: createProgress({ itemId: "movie", ...createTimePosition(337_000, 420_000), versionId: "longer" }),
};
const CREDITS = {
  itemId: "movie",
  index: 0,
  title: "Credits",
  depth: 0,
  startMs: 6_900_000,
  textLocator: null,
};

let server;
beforeEach(() => {
  server = mockVideoServer();
});

function mockMovieLeftAt(positionMs) {
  const progress = createProgress({ itemId: "movie", ...createTimePosition(positionMs, MOVIE.durationMs) });
  mockCatalog([{ ...MOVIE, chapters: [CREDITS], progress }]);
}

function answerPlayback(createResponse) {
  mockServer.use(http.post(`${SERVER_URL}/api/playback/movie`, createResponse));
}

describe("a position in the longer cut", () => {
  beforeEach(() => mockCatalog([TWO_CUTS]));

  test("resumes in that cut", async () => {
    await startPlayer(server);

    expect(server.progressWrites.at(-1)).toMatchObject({
      versionId: "longer",
      positionMs: 337_000,
      completed: false,
    });
  });

  test("isn't a position in the other cut, which plays from its start", async () => {
    await startPlayer(server, { query: "?versionId=version" });

    expect(server.progressWrites.at(-1)).toMatchObject({ versionId: "version", positionMs: 0 });
  });

  test("selects that cut on the detail, which shows the selected version's length", async () => {
    renderApp("/item/movie");
    await screen.findByText("2025 · 7 min");

    fireEvent.press(screen.getByRole("radio", { name: /^4K/ }));

    expect(screen.getByText("2025 · 5 min")).toBeTruthy();
  });
});

test.each([
  ["in its credits", 6_950_000, "Play", 0],
  ["completed before its credits", 6_860_000, "Resume", 6_860_000],
])("a movie left %s", async (_name, positionMs, label, expectedMs) => {
  mockMovieLeftAt(positionMs);
  renderApp("/item/movie");

  fireEvent.press(await screen.findByRole("button", { name: label }));

  await waitFor(() => expect(server.progressWrites[0]).toMatchObject({ positionMs: expectedMs }));
});

test("a finished movie stays finished when it can't be played", async () => {
  mockMovieLeftAt(7_200_000);
  answerPlayback(() => HttpResponse.error());

  renderApp("/watch/movie");

  await screen.findByText("Playback needs the server");
  expect(server.progressWrites).toEqual([]);
});

test("a jump that completes the movie can be undone on screen", async () => {
  const player = await startPlayer(server);
  act(() => player.advanceTo(7_190));

  fireEvent.press(screen.getByRole("button", { name: "Go back to 1:00:00" }));

  await waitFor(() =>
    expect(server.progressWrites.at(-1)).toMatchObject({ positionMs: 3_600_000, completed: false }),
  );
  expect(player.currentTime).toBe(3600);
});

test("a removed movie says that its file is gone", async () => {
  answerPlayback(() => createErrorResponse(404, "item_not_found", "No such item"));

  renderApp("/watch/movie");

  expect(await screen.findByText("This file is no longer on the server")).toBeTruthy();
});
