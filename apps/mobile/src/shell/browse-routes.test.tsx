import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { http, HttpResponse } from "msw";
import { createItemDetail, createPage, createProgress, MOVIE_LIBRARY, SERVER_URL } from "../../test/fixtures";
import { createErrorResponse, mockCatalog, mockGet, mockServer } from "../../test/mock-server";
import { renderApp } from "../../test/render-app";

const MOVIE = createItemDetail({ id: "movie-1", title: "Far Tethys", overview: "A voice on the relay." });

function recordListQueries() {
  const queries = [];
  mockServer.use(
    http.get(`${SERVER_URL}/api/items`, ({ request }) => {
      queries.push(Object.fromEntries(new URL(request.url).searchParams));
      return HttpResponse.json(createPage([MOVIE]));
    }),
  );
  return queries;
}

async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

test("a Continue card says what is left", async () => {
  mockCatalog([{ ...MOVIE, progress: createProgress({ itemId: MOVIE.id }) }]);

  renderApp("/");

  expect(await screen.findByText("Continue")).toBeOnTheScreen();
  expect(screen.getAllByRole("button", { name: "Far Tethys, 1 h left" })[0]).toBeOnTheScreen();
});

test("Home leads through the Movies grid to a movie's detail", async () => {
  mockCatalog([MOVIE]);
  renderApp("/");

  await pressControl("tab", "Movies");
  await screen.findByText("1 movie");
  await pressControl("button", "Far Tethys, 2025");

  expect(await screen.findByText(MOVIE.overview)).toBeOnTheScreen();
  expect(screen).toHavePathname(`/item/${MOVIE.id}`);
});

test("choosing the current sort again reverses it", async () => {
  mockCatalog([MOVIE]);
  mockGet("/api/genres", []);
  const queries = recordListQueries();
  renderApp("/library");

  await pressControl("button", "Sort: Date added");
  await pressControl("radio", "Date added, descending");

  await waitFor(() => expect(queries.at(-1)).toMatchObject({ sort: "dateAdded", order: "asc" }));
});

test("one of several libraries of a kind can be chosen", async () => {
  mockCatalog([MOVIE], [MOVIE_LIBRARY, { id: "library-family", name: "Family films", kind: "movies" }]);
  const queries = recordListQueries();
  renderApp("/library");

  await pressControl("button", "Library: All libraries");
  await pressControl("radio", "Family films");

  await waitFor(() => expect(queries.at(-1)).toMatchObject({ libraryId: "library-family" }));
});

test("returning to a kind fetches its list again", async () => {
  mockCatalog([MOVIE], [MOVIE_LIBRARY, { id: "library-comics", name: "Comics", kind: "comics" }]);
  mockGet("/api/items", createPage([]));
  renderApp("/library");
  await screen.findByText("0 movies");
  await pressControl("tab", "Comics");
  await screen.findByText("0 comics");
  mockGet("/api/items", createPage([MOVIE]));

  await pressControl("tab", "Movies");

  expect(await screen.findByText("1 movie")).toBeOnTheScreen();
});

test("a series that is marked done while its detail is loading shows as done", async () => {
  const series = createItemDetail({
    id: "series",
    kind: "series",
    title: "Polar Station",
    childCount: 1,
    unwatchedCount: 2,
  });
  mockCatalog([series]);
  mockGet("/api/items/series", { ...series, unwatchedCount: 0 });
  let sendStaleResponse;
  const staleResponse = new Promise((resolve) => (sendStaleResponse = resolve));
  mockServer.use(
    http.get(`${SERVER_URL}/api/items/series`, () => staleResponse, { once: true }),
    http.put(`${SERVER_URL}/api/progress/series/episodes`, () =>
      HttpResponse.json({ changedEpisodeIds: [] }),
    ),
  );
  renderApp("/library");
  await pressControl("button", /^Polar Station/);
  await pressControl("button", "Mark done");
  await screen.findByText("Marked as done");

  sendStaleResponse(HttpResponse.json(series));

  expect(await screen.findByRole("button", { name: "Mark not done" })).toBeOnTheScreen();
});

test("a series opens on the season of its next episode", async () => {
  const createSeason = (seasonNumber) =>
    createItemDetail({
      id: `season-${seasonNumber}`,
      kind: "season",
      parentId: "series",
      title: `Season ${seasonNumber}`,
    });
  const episode = createItemDetail({
    kind: "episode",
    parentId: "season-2",
    title: "Midwinter",
    seasonNumber: 2,
    episodeNumber: 3,
  });
  const series = createItemDetail({ id: "series", kind: "series", nextItem: episode });
  mockCatalog([series, createSeason(1), createSeason(2), episode]);

  renderApp("/item/series");

  expect(await screen.findByRole("radio", { name: "Season 2" })).toBeChecked();
  expect(await screen.findByText("3. Midwinter")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Play S2 E3" })).toBeOnTheScreen();
});

test("a removed item says so", async () => {
  mockServer.use(
    http.get(`${SERVER_URL}/api/items/removed`, () => createErrorResponse(404, "item_not_found")),
  );

  renderApp("/item/removed");

  expect(await screen.findByText("This isn’t here any more")).toBeOnTheScreen();
});
