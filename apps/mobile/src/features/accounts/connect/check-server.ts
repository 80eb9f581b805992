import { type ServerInfo } from "@mantel/contract/accounts";
import { getServerInfo } from "../../../api/accounts";
import { ApiError, isConnectionError } from "../../../api/errors";
import { sendAnonymousRequest } from "../../../api/transport";
import { isHttpsAssumed, listBaseUrls } from "./server-address";

export const MINIMUM_SERVER_VERSION = "1.0.0";

export type ServerCheck =
  | { status: "found" | "tooOld"; baseUrl: string; info: ServerInfo }
  | { status: "invalidAddress" | "unreachable" | "httpsUnreachable" | "serverError" | "otherProduct" };

export function isVersionSupported(version: string): boolean {
  const numbers = version.split(".").map((part) => parseInt(part, 10) || 0);
  const differences = MINIMUM_SERVER_VERSION.split(".").map(
    (minimum, index) => (numbers[index] ?? 0) - Number(minimum),
  );
  return (differences.find((difference) => difference !== 0) ?? 0) >= 0;
}

export async function checkBaseUrl(baseUrl: string): Promise<ServerCheck> {
  try {
    const info = await sendAnonymousRequest(baseUrl, getServerInfo());
    return { status: isVersionSupported(info.version) ? "found" : "tooOld", baseUrl, info };
  } catch (error) {
    if (isConnectionError(error)) return { status: "unreachable" };
    return { status: error instanceof ApiError && error.kind === "server" ? "serverError" : "otherProduct" };
  }
}

/** Asks every base URL that `typedAddress` can mean at once, and takes the most likely one that answers. */
export async function checkServer(typedAddress: string): Promise<ServerCheck> {
  const failures: ServerCheck[] = [];
  for (const pendingCheck of listBaseUrls(typedAddress).map(checkBaseUrl)) {
    const check = await pendingCheck;
    if ("info" in check) return check;
    failures.push(check);
  }
  // The other base URLs are guesses: a NAS's own page on port 80 says nothing about this server.
  const [failure = { status: "invalidAddress" }] = failures;
  return failure.status === "unreachable" && isHttpsAssumed(typedAddress)
    ? { status: "httpsUnreachable" }
    : failure;
}
