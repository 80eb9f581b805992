const DEFAULT_PORT = 4780;
const SCHEME_PATTERN = /^([a-z][a-z\d+.-]*):\/\//i;
const EXPLICIT_PORT_PATTERN = /^[^/?#]*:\d+([/?#]|$)/;
/** An IP address, a name without dots, or a name in a domain that is reserved for home networks. */
const LOCAL_HOST_PATTERN = /^([\d.]+|[^.]+|.+\.(local|lan|internal|home\.arpa))$/;

function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** The base URLs that a typed address can mean, most likely first. Empty when it isn't an address. */
export function listBaseUrls(typedAddress: string): string[] {
  const address = typedAddress.replace(/\s/g, "");
  const scheme = SCHEME_PATTERN.exec(address)?.[1]?.toLowerCase();
  const location = address.replace(SCHEME_PATTERN, "");
  if (scheme !== undefined && scheme !== "http" && scheme !== "https") return [];

  const url = parseUrl(`${scheme ?? "http"}://${location}`);
  if (!url?.hostname || url.username || url.password) return [];
  const path = url.pathname.replace(/\/+$/, "");
  const hasPort = EXPLICIT_PORT_PATTERN.test(location);
  const host = scheme === undefined && hasPort ? `${url.hostname}:${url.port || 80}` : url.host;

  const secureUrl = `https://${host}${path}`;
  const plainUrl = `http://${host}${path}`;
  const defaultPortUrls = hasPort ? [] : [`http://${host}:${DEFAULT_PORT}${path}`];
  if (scheme === "https") return [secureUrl];
  if (scheme === "http") return [plainUrl, ...defaultPortUrls];
  return LOCAL_HOST_PATTERN.test(url.hostname)
    ? [...defaultPortUrls, plainUrl, secureUrl]
    : [secureUrl, ...defaultPortUrls, plainUrl];
}
