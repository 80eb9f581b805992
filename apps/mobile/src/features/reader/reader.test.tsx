import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { http, HttpResponse } from "msw";
import { AppState } from "react-native";
import { createFakePlatform } from "../../../test/fake-platform";
import { createItemDetail, createProgress, SERVER_URL } from "../../../test/fixtures";
import { createErrorResponse, mockCatalog, mockGet, mockServer } from "../../../test/mock-server";
import { renderApp } from "../../../test/render-app";

const BOOK = createItemDetail({ id: "book", kind: "ebook", format: "epub", progress: null });
const POSITION = { locator: "epubcfi(/6/4!/4/2)", percent: 40, chapterIndex: 1, chapterFraction: 0.5 };
const PAGE_TURN = { type: "located", position: POSITION, remainingPageCount: 2, cause: "turn" };
const DOWNLOAD = {
  ...{ id: "download", status: "ready", percent: 100, error: null, playback: null },
  files: [{ role: "media", itemId: "book", name: "book.epub", url: "/api/items/book/file", sizeBytes: 7 }],
  reading: { revision: "1", pages: null },
};

let writes;

beforeEach(() => {
  writes = [];
  AppState.addEventListener.mockClear();
  mockCatalog([BOOK]);
  mockGet("/api/items/book/reading", { revision: "1", downloadUrl: "/api/items/book/file", pages: null });
  mockServer.use(
    http.post(`${SERVER_URL}/api/downloads`, () => HttpResponse.json(DOWNLOAD)),
    http.delete(`${SERVER_URL}/api/downloads/download`, () => new HttpResponse(null, { status: 204 })),
    http.get(`${SERVER_URL}/api/items/book/file`, () => HttpResponse.text("archive")),
    http.put(`${SERVER_URL}/api/progress/book`, async ({ request }) => {
      writes.push(await request.json());
      return HttpResponse.json(createProgress({ itemId: "book", ...writes.at(-1) }));
    }),
  );
});

async function openBook() {
  const { WebView } = renderApp("/read/book").platform;
  const emitEvent = (event) => act(() => WebView.props.onMessage(JSON.stringify(event)));
  await screen.findByTestId("web-view");
  emitEvent({ type: "ready" });
  await waitFor(() => expect(WebView.messages.at(-1)).toContain(`"type":"open"`));
  emitEvent({ type: "opened", chapterPercents: [], isRightToLeft: false });
  return { WebView, emitEvent };
}

function moveToBackground() {
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener("background")));
}

test("a page turn is written when the app goes to the background", async () => {
  const { emitEvent } = await openBook();
  emitEvent(PAGE_TURN);

  moveToBackground();

  await waitFor(() => expect(writes).toMatchObject([POSITION]));
});

test("a relayout doesn't replace the position of a page turn", async () => {
  const { emitEvent } = await openBook();
  emitEvent(PAGE_TURN);

  emitEvent({ ...PAGE_TURN, position: { ...POSITION, percent: 39 }, cause: null });

  moveToBackground();
  await waitFor(() => expect(writes).toMatchObject([POSITION]));
});

test("the WebView navigates only to the book's own documents", async () => {
  const { shouldNavigate } = (await openBook()).WebView.props;

  const urls = ["blob:https://page.invalid/1", "https://publisher.invalid/", "file:///book"];

  expect(urls.map(shouldNavigate)).toEqual([true, false, false]);
});

test("a book that the page can't parse is refused", async () => {
  (await openBook()).emitEvent({ type: "failed", message: "Failed to load container file" });

  expect(screen.getByText("This file can’t be opened")).toBeTruthy();
});

test("a device without a WebView points to a phone or tablet", async () => {
  renderApp("/read/book", { platform: createFakePlatform({ WebView: null }) });

  expect(await screen.findByText("Open it on a phone or tablet")).toBeTruthy();
});

test("a book whose file is unavailable opens on Retry", async () => {
  const respond = () => createErrorResponse(404, "file_unavailable");
  mockServer.use(http.get(`${SERVER_URL}/api/items/book/reading`, respond, { once: true }));
  renderApp("/read/book");
  await screen.findByText("The file or its disk is unavailable");

  fireEvent.press(screen.getByText("Retry"));

  expect(await screen.findByTestId("web-view")).toBeTruthy();
});
