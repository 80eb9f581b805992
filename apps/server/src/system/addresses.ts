import type { AddressInfo } from "node:net";
import { networkInterfaces } from "node:os";

const WILDCARD_ADDRESSES = ["0.0.0.0", "::"];

/** The addresses at which other devices on the network can reach a server that listens on `address`. */
export function listNetworkAddresses({ address, port }: AddressInfo): string[] {
  const listensEverywhere = WILDCARD_ADDRESSES.includes(address);
  return Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter(
      (entry) =>
        entry.family === "IPv4" && !entry.internal && (listensEverywhere || entry.address === address),
    )
    .map((entry) => `http://${entry.address}:${port}`);
}

/** The addresses that a browser can open, on the server itself first. A wildcard address isn't one of them. */
export function listBrowserAddresses(listener: AddressInfo): string[] {
  const { address, family, port } = listener;
  if (WILDCARD_ADDRESSES.includes(address))
    return [`http://localhost:${port}`, ...listNetworkAddresses(listener)];
  return [`http://${family === "IPv6" ? `[${address}]` : address}:${port}`];
}
