import { isServerUrl } from "./navigation-filter";

test.each([
  ["https://home.example/media/admin/#/users", true],
  ["https://home.example/media/../other/", false],
  ["https://home.example/media-other/", false],
  ["https://home.example.other.example/media/", false],
  ["https://home.example@other.example/media/", false],
  ["http://home.example/media/admin/", false],
  ["not a URL", false],
])("navigation to %s is allowed: %s", (url, isAllowed) => {
  expect(isServerUrl(url, "https://home.example/media")).toBe(isAllowed);
});
