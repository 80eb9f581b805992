import type { ReactNode } from "react";
import { BASE_URL } from "../../api/client";
import { useQuery } from "../../api/queries";

const LOOPBACK_HOSTNAMES = ["localhost", "127.0.0.1", "[::1]"];

/** The address of these pages, unless that works only on the server itself and the server knows a better one. */
export function ServerAddresses(): ReactNode {
  const isLoopback = LOOPBACK_HOSTNAMES.includes(location.hostname);
  const networkAddresses = useQuery<string[]>(isLoopback ? "/api/admin/addresses" : null).data ?? [];
  const addresses = networkAddresses.length > 0 ? networkAddresses : [BASE_URL];
  return (
    <ul className="card" aria-label="Server address">
      {addresses.map((address) => (
        <li key={address} className="row address">
          {address}
        </li>
      ))}
    </ul>
  );
}
