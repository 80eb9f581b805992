import type { ReactNode } from "react";
import { BASE_URL } from "../../api/client";
import { useQuery } from "../../api/queries";
import { Loaded } from "../../ui/loaded";

const LOOPBACK_HOSTNAMES = ["localhost", "127.0.0.1", "[::1]"];

export function AddressList({ addresses }: { addresses: string[] }): ReactNode {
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

/** The address of these pages, unless that works only on the server itself and the server knows a better one. */
export function LoadedAddresses({ children }: { children: (addresses: string[]) => ReactNode }): ReactNode {
  const isLoopback = LOOPBACK_HOSTNAMES.includes(location.hostname);
  const networkAddresses = useQuery<string[]>(isLoopback ? "/api/admin/addresses" : null);
  if (!isLoopback) return children([BASE_URL]);
  return (
    <Loaded query={networkAddresses} skeleton="line">
      {(addresses) => children(addresses.length > 0 ? addresses : [BASE_URL])}
    </Loaded>
  );
}

export function ServerAddresses(): ReactNode {
  return <LoadedAddresses>{(addresses) => <AddressList addresses={addresses} />}</LoadedAddresses>;
}
