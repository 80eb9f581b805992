import { isPublicHttpUrl, listBaseUrls } from "./server-address";

test.each([
  ["nas:4780", "http://nas:4780"],
  ["192.168.1.5", "http://192.168.1.5:4780"],
  ["  192. 168.1.5 :8000 ", "http://192.168.1.5:8000"],
  ["HTTP://NAS.local:4780/", "http://nas.local:4780"],
  ["media.example.com", "https://media.example.com"],
  ["https://example.com/Mantel/?tab=1#top", "https://example.com/Mantel"],
  ["nas/mantel/", "http://nas:4780/mantel"],
  ["http://nas:4780/admin/#/users", "http://nas:4780"],
  ["https://example.com/media/admin", "https://example.com/media"],
  ["https://example.com/join", "https://example.com"],
  ["172.31.0.2", "http://172.31.0.2:4780"],
  ["100.100.1.2", "http://100.100.1.2:4780"],
  ["http://media.example.com", "http://media.example.com"],
  ["nas:80", "http://nas:80"],
  ["[fd00::5]", "http://[fd00::5]:4780"],
])("%j most likely means %s", (address, expected) => {
  expect(listBaseUrls(address)[0]).toBe(expected);
});

test("an https address never falls back to http", () => {
  expect(listBaseUrls("https://nas")).toEqual(["https://nas"]);
});

test.each([
  "media.example.com",
  "media.example.com:4780",
  "203.0.113.5",
  "172.32.0.1",
  "[2001:db8::5]",
  "10.0.0.1.example.com",
])("the public host %s never falls back to http", (address) => {
  expect(listBaseUrls(address)).toEqual([`https://${address}`]);
});

test("a proxy's prefix may be /admin", () => {
  expect(listBaseUrls("https://example.com/admin")).toContain("https://example.com/admin");
});

test.each([
  ["http://media.example.com", true],
  ["https://media.example.com", false],
  ["http://192.168.1.5:4780", false],
])("isPublicHttpUrl(%s) is %s", (baseUrl, expected) => {
  expect(isPublicHttpUrl(baseUrl)).toBe(expected);
});

test.each(["", "   ", "http://", "ftp://nas", "nas:99999", "maya:secret@nas"])(
  "%j isn't an address",
  (address) => {
    expect(listBaseUrls(address)).toEqual([]);
  },
);
