import { spawn, type ChildProcess } from "node:child_process";
import { createRequire } from "node:module";

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve("expo/bin/cli");

// Without these, the CLI reports usage, checks versions online, downloads DevTools and probes the LAN.
const OFFLINE_ENVIRONMENT = { EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1", EXPO_UNSTABLE_HEADLESS: "1" };

/** Runs the Expo CLI in `projectDirectory`. The child is ended when this process exits. */
export function spawnExpo(
  projectDirectory: string,
  cliArguments: string[],
  environment: Record<string, string> = {},
): ChildProcess {
  const child = spawn(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    cwd: projectDirectory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
    stdio: ["ignore", "pipe", "inherit"],
  });
  process.once("exit", () => child.kill());
  return child;
}

/** Resolves to the command's standard output. */
export function runExpo(...parameters: Parameters<typeof spawnExpo>): Promise<string> {
  const child = spawnExpo(...parameters);
  let output = "";
  child.stdout?.setEncoding("utf8").on("data", (chunk: string) => (output += chunk));
  return new Promise((resolve, reject) => {
    child.once("close", (exitCode) => {
      if (exitCode === 0) resolve(output);
      else reject(new Error(`expo ${parameters[1].join(" ")} exited with code ${exitCode}\n${output}`));
    });
  });
}
