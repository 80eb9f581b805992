import { screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";
import { http, HttpResponse } from "msw";
import { createFakePlatform } from "../../test/fake-platform";
import { createItemDetail, SERVER_URL } from "../../test/fixtures";
import { mockCatalog, mockServer } from "../../test/mock-server";
import { renderApp } from "../../test/render-app";

const CACHED_URI = "file:///cache/artwork";
const ITEMS = ["cached", "uncached"].map((id) =>
  createItemDetail({ id, title: id, artworkUrl: `/api/items/${id}/artwork?signature=1` }),
);

const listImageUris = () =>
  screen.UNSAFE_queryAllByType(Image).flatMap(({ props }) => props.source?.uri ?? []);

test("a start without the server shows cached artwork, and gives no view a signed URL", async () => {
  mockCatalog(ITEMS);
  const findCachedImage = async ({ cacheKey }) => (cacheKey.includes("/cached/") ? CACHED_URI : null);
  const platform = createFakePlatform({ findCachedImage });
  const firstRun = renderApp("/", { platform });
  await waitFor(() => expect(listImageUris().join()).toContain("signature"));
  firstRun.unmount();
  mockServer.use(http.all(`${SERVER_URL}/*`, () => HttpResponse.error()));

  renderApp("/", { platform });
  await screen.findByText("Offline");

  await waitFor(() => expect(new Set(listImageUris())).toEqual(new Set([CACHED_URI])));
});
