import { isLocalHostname, listAddresses } from "./addresses";

const LAN_URL = "http://192.168.1.20:4780";
const PUBLIC_URL = "https://home.example.org";
const learnedAddresses = { publicUrl: PUBLIC_URL, lanUrls: [LAN_URL] };

const listUrls = (knownAddresses) => listAddresses(knownAddresses).map(({ url }) => url);

test.each([
  ["192.168.1.20", true],
  ["10.0.0.2", true],
  ["172.31.0.2", true],
  ["172.32.0.2", false],
  ["203.0.113.7", false],
  ["100.64.0.2", false],
  ["[fd00::2]", true],
  ["[2001:db8::2]", false],
  ["nas", true],
  ["nas.local", true],
  ["10.example.org", false],
])("isLocalHostname(%j) is %s", (hostname, expected) => {
  expect(isLocalHostname(hostname)).toBe(expected);
});

test("a server that was set up at home gains its public address", () => {
  expect(listAddresses({ baseUrl: LAN_URL, learnedAddresses })).toEqual([
    { url: LAN_URL, isHome: true },
    { url: PUBLIC_URL, isHome: false },
  ]);
});

test.each([
  [undefined, [PUBLIC_URL]],
  [true, [PUBLIC_URL, LAN_URL]],
])("a server that was set up over HTTPS, with allowsHttp %s, uses %j", (allowsHttp, expected) => {
  expect(listUrls({ baseUrl: PUBLIC_URL, learnedAddresses, allowsHttp })).toEqual(expected);
});

test("an interface with a public IP address isn't used", () => {
  const addresses = { publicUrl: null, lanUrls: ["http://203.0.113.7:4780"] };

  expect(listUrls({ baseUrl: LAN_URL, learnedAddresses: addresses })).toEqual([LAN_URL]);
});
