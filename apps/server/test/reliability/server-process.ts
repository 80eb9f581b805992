import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { PACKAGE_DIRECTORY } from "../../src/package-directory";
import { createApiClient } from "../api-client";
import { TEST_PASSWORD } from "../test-server";

/** The production entry point as a process of its own, on a free loopback port. */
export async function startServerProcess(environment: Record<string, string>) {
  const child = spawn(process.execPath, ["--import", "tsx", "src/main.ts"], {
    cwd: PACKAGE_DIRECTORY,
    stdio: ["ignore", "pipe", "pipe"],
    env: {
      ...process.env,
      HOST: "127.0.0.1",
      PORT: "0",
      LOG_LEVEL: "info",
      ADMIN_USERNAME: "admin",
      ADMIN_PASSWORD: TEST_PASSWORD,
      ...environment,
    },
  });
  const exit = once(child, "exit");
  let errorText = "";
  child.stderr.on("data", (chunk) => (errorText += chunk));
  const baseUrl = await new Promise<string>((resolve, reject) => {
    void exit.then(() => reject(new Error(`The server exited before it listened: ${errorText}`)));
    createInterface(child.stdout).on("line", (line) => {
      const address = /listening at (http:[^"]+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
  });
  const credentials = { username: "admin", password: TEST_PASSWORD };
  const { body } = await createApiClient(baseUrl).post("/api/auth/login", credentials);

  return {
    baseUrl,
    processId: child.pid,
    admin: createApiClient(baseUrl, body.token),
    /** Resolves with the exit code. */
    async kill(signal: NodeJS.Signals) {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}
