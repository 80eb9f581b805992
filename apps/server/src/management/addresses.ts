import type { AddressInfo } from "node:net";
import { networkInterfaces } from "node:os";

/** The addresses at which other devices on the network can reach a server that listens on `address`. */
export function listNetworkAddresses({ address, port }: AddressInfo): string[] {
  const listensEverywhere = address === "0.0.0.0" || address === "::";
  return Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter(
      (entry) =>
        entry.family === "IPv4" && !entry.internal && (listensEverywhere || entry.address === address),
    )
    .map((entry) => `http://${entry.address}:${port}`);
}
