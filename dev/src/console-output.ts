import { networkInterfaces } from "node:os";
import { isLoopback } from "./ports";
import { DEMO_ADMINISTRATOR, DEMO_MEMBERS, DEMO_PASSWORD } from "./seed/accounts";
import type { DevSettings } from "./settings";

const LOGGED_PROGRESS_INTERVAL = 10;

export function printLibraryProgress(completedCount: number, totalCount: number): void {
  const message = `Building the demo library: ${completedCount} of ${totalCount} titles`;
  const isFinished = completedCount === totalCount;
  if (process.stdout.isTTY) process.stdout.write(`\r${message}${isFinished ? "\n" : ""}`);
  else if (isFinished || completedCount % LOGGED_PROGRESS_INTERVAL === 0) console.log(message);
}

/** The address by which clients reach a server that listens on `host`. */
export function getReachableHost(host: string): string {
  if (host !== "0.0.0.0" && host !== "::") return host;
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  return addresses.find(({ family, internal }) => family === "IPv4" && !internal)?.address ?? "127.0.0.1";
}

export function printInstructions({ host, ports }: DevSettings): void {
  const reachableHost = getReachableHost(host);
  const serverUrl = `http://${reachableHost}:${ports.PORT}`;
  const phoneInstructions = isLoopback(host)
    ? "Restart with HOST=0.0.0.0 npm run dev, so that a phone on your network can connect."
    : `Open a debug build (Metro is at ${reachableHost}:${ports.METRO_PORT}) and connect to ${serverUrl}.`;
  console.log(`
Mantel is running. Press Ctrl+C to stop.

  Preview   http://${reachableHost}:${ports.PREVIEW_PORT} (the first visit takes about a minute, to bundle the app)
  Server    ${serverUrl}, which also has the management pages
  Sign in   ${DEMO_ADMINISTRATOR} (administrator), ${DEMO_MEMBERS.join(" or ")}, with the password ${DEMO_PASSWORD}
  Phone     ${phoneInstructions}
            docs/building.md shows how to make a debug build.
`);
}
