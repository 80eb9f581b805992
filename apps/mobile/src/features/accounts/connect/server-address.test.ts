import { listBaseUrls } from "./server-address";

test.each([
  ["nas:4780", "http://nas:4780"],
  ["192.168.1.5", "http://192.168.1.5:4780"],
  ["  192. 168.1.5 :8000 ", "http://192.168.1.5:8000"],
  ["HTTP://NAS.local:4780/", "http://nas.local:4780"],
  ["media.example.com", "https://media.example.com"],
  ["https://example.com/Mantel/?tab=1#top", "https://example.com/Mantel"],
  ["nas/mantel/", "http://nas:4780/mantel"],
  ["nas:80", "http://nas:80"],
  ["[fd00::5]", "http://[fd00::5]:4780"],
])("%j most likely means %s", (address, expected) => {
  expect(listBaseUrls(address)[0]).toBe(expected);
});

test("an https address never falls back to http", () => {
  expect(listBaseUrls("https://nas")).toEqual(["https://nas"]);
});

test.each(["", "   ", "http://", "ftp://nas", "nas:99999", "maya:secret@nas"])(
  "%j isn't an address",
  (address) => {
    expect(listBaseUrls(address)).toEqual([]);
  },
);
