import type { ServerAddresses } from "@mantel/contract/addresses";

const PRIVATE_IPV4_PATTERN = /^(10\.\d+|127\.\d+|169\.254|172\.(1[6-9]|2\d|3[01])|192\.168)\.\d+\.\d+$/;
/** Loopback, unique local and link-local. */
const PRIVATE_IPV6_PATTERN = /^\[(::1\]|f[cd][\da-f]{2}:|fe[89ab][\da-f]:)/;
/** A name without dots, or in a domain that is reserved for home networks. */
const LOCAL_NAME_PATTERN = /^([^.:]+|.+\.(local|localhost|lan|internal|home\.arpa))$/;

export interface ServerAddress {
  /** A base URL without a trailing slash. */
  url: string;
  /** It works only on the server's own network. */
  isHome: boolean;
}

export type AddressList = [ServerAddress, ...ServerAddress[]];

/** What a device knows about where one server is. */
export interface KnownAddresses {
  /** The address that the user entered. */
  baseUrl: string;
  learnedAddresses?: ServerAddresses;
  /** The user's consent to learned HTTP addresses, which only a `baseUrl` with HTTPS needs. */
  allowsHttp?: boolean;
}

export function isEncrypted(url: string): boolean {
  return url.startsWith("https:");
}

export function isLocalHostname(hostname: string): boolean {
  return [PRIVATE_IPV4_PATTERN, PRIVATE_IPV6_PATTERN, LOCAL_NAME_PATTERN].some((pattern) =>
    pattern.test(hostname),
  );
}

/** The addresses that the app may use, the entered one first. */
export function listAddresses({ baseUrl, learnedAddresses, allowsHttp }: KnownAddresses): AddressList {
  const { publicUrl, lanUrls = [] } = learnedAddresses ?? {};
  const createAddress = (url: string): ServerAddress => ({
    url,
    isHome: url !== publicUrl && isLocalHostname(new URL(url).hostname),
  });
  // A rented server's interface has a public IP address, to which HTTP would cross the internet.
  const homeUrls = lanUrls.filter((url) => createAddress(url).isHome);
  const learnedUrls = [...new Set([...homeUrls, ...(publicUrl ? [publicUrl] : [])])].filter(
    (url) => url !== baseUrl && (allowsHttp || !isEncrypted(baseUrl) || isEncrypted(url)),
  );
  return [createAddress(baseUrl), ...learnedUrls.map(createAddress)];
}
