import { createInterface } from "node:readline";
import { spawnExpo } from "./expo-cli";
import { isLoopback, waitUntilListening } from "./ports";

const STARTUP_OUTPUT = /^(Starting|Waiting on|Logs for|Networking has|Skipping|Using|\s*$)/;

interface MetroOptions {
  projectDirectory: string;
  host: string;
  port: number;
  environment?: Record<string, string>;
}

/** Resolves once Metro accepts connections. If Metro fails, this process exits too. */
export async function startMetro({ projectDirectory, host, port, environment }: MetroOptions): Promise<void> {
  const hostOption = isLoopback(host) ? "--localhost" : "--lan";
  const child = spawnExpo(projectDirectory, ["start", hostOption, "--port", String(port)], environment);
  if (child.stdout) {
    createInterface(child.stdout).on("line", (line) => {
      if (!STARTUP_OUTPUT.test(line)) console.log(line);
    });
  }
  child.once("exit", (exitCode) => {
    if (!exitCode) return;
    console.error(`Metro on port ${port} exited with code ${exitCode}.`);
    process.exit(1);
  });
  await waitUntilListening(port);
}
