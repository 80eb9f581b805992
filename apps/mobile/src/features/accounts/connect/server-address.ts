import { isLocalHostname } from "../../../api/addresses";

const DEFAULT_PORT = 4780;
const SCHEME_PATTERN = /^([a-z][a-z\d+.-]*):\/\//i;
const EXPLICIT_PORT_PATTERN = /^[^/?#]*:\d+([/?#]|$)/;
/** The management pages or the join page, whose address people copy from a browser. */
const PAGE_PATH_PATTERN = /\/(admin|join)$/i;
/** 100.64.0.0/10, which VPNs use and the internet doesn't route. */
const VPN_HOST_PATTERN = /^100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7])\.\d+\.\d+$/;

function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

function isLocalHost(hostname: string): boolean {
  return isLocalHostname(hostname) || VPN_HOST_PATTERN.test(hostname);
}

/** Whether requests to `baseUrl` may cross the internet without TLS. */
export function isPublicHttpUrl(baseUrl: string): boolean {
  const url = parseUrl(baseUrl);
  return url?.protocol === "http:" && !isLocalHost(url.hostname);
}

function listOrigins(url: URL, scheme: string | undefined, hasPort: boolean): string[] {
  const host = scheme === undefined && hasPort ? `${url.hostname}:${url.port || 80}` : url.host;
  const defaultPortOrigins = hasPort ? [] : [`http://${host}:${DEFAULT_PORT}`];
  if (scheme === "http") return [`http://${host}`, ...defaultPortOrigins];
  if (scheme === "https" || !isLocalHost(url.hostname)) return [`https://${host}`];
  return [...defaultPortOrigins, `http://${host}`, `https://${host}`];
}

/**
 * The base URLs that a typed address can mean, most likely first. Empty when it isn't an address.
 * A public host gets HTTP only when `typedAddress` has that scheme.
 */
export function listBaseUrls(typedAddress: string): string[] {
  const address = typedAddress.replace(/\s/g, "");
  const scheme = SCHEME_PATTERN.exec(address)?.[1]?.toLowerCase();
  const location = address.replace(SCHEME_PATTERN, "");
  if (scheme !== undefined && scheme !== "http" && scheme !== "https") return [];

  const url = parseUrl(`${scheme ?? "http"}://${location}`);
  if (!url?.hostname || url.username || url.password) return [];
  const typedPath = url.pathname.replace(/\/+$/, "");
  // `typedPath` stays a candidate, because a proxy's prefix can have a page's name.
  const paths = new Set([typedPath.replace(PAGE_PATH_PATTERN, ""), typedPath]);
  const origins = listOrigins(url, scheme, EXPLICIT_PORT_PATTERN.test(location));
  return [...paths].flatMap((path) => origins.map((origin) => origin + path));
}

/** Whether `typedAddress` is a public host without a scheme, for which only HTTPS is tried. */
export function isHttpsAssumed(typedAddress: string): boolean {
  const isHttpsOnly = listBaseUrls(typedAddress).every((baseUrl) => baseUrl.startsWith("https:"));
  return isHttpsOnly && !SCHEME_PATTERN.test(typedAddress.trim());
}
