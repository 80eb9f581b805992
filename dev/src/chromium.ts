import { exitWithError, StartupError } from "@mantel/server/startup-error";
import which from "which";

const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

export const CHROMIUM_ARGUMENTS = [
  "--disable-gpu",
  "--disable-quic",
  "--no-first-run",
  "--disable-background-networking",
  "--disable-component-update",
  "--disable-sync",
  // A phone starts playback without a gesture, and so must a test that opens a player's route.
  "--autoplay-policy=no-user-gesture-required",
];

/** Playwright's own Chromium lacks H.264 and AAC, so the tests use the system's. Exits if there is none. */
export function findChromium(): string {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  return (
    commands.map((command) => which.sync(command, { nothrow: true })).find(Boolean) ??
    exitWithError(
      new StartupError(
        `Chromium was not found (tried ${commands.join(", ")}). Install it, or set CHROMIUM_PATH.`,
      ),
    )
  );
}
