import { expect, test } from "vitest";
import { listBrowserAddresses } from "./addresses";

test.each([
  ["0.0.0.0", "IPv4", "http://localhost:4780"],
  ["127.0.0.1", "IPv4", "http://127.0.0.1:4780"],
  ["::1", "IPv6", "http://[::1]:4780"],
])("a server that listens on %s (%s) is opened at %s", (address, family, expectedUrl) => {
  expect(listBrowserAddresses({ address, family, port: 4780 })[0]).toBe(expectedUrl);
});
