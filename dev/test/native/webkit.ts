import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import { waitUntilListening } from "../../src/ports";

async function findFreePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address();
  await once(server.close(), "close");
  return port;
}

/** Starts WebKitGTK on a virtual display, and controls it through the W3C WebDriver protocol. */
export async function startWebKit() {
  const port = await findFreePort();
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), "mantel-webkit-"));
  const driver = spawn("xvfb-run", ["--auto-servernum", "WebKitWebDriver", `--port=${port}`], {
    // Its own process group, which holds Xvfb and the browser too.
    detached: true,
    stdio: "ignore",
    env: {
      ...process.env,
      TMPDIR: temporaryDirectory,
      WEBKIT_DISABLE_COMPOSITING_MODE: "1",
      NO_AT_BRIDGE: "1",
    },
  });
  await once(driver, "spawn");
  await Promise.race([
    waitUntilListening(port),
    once(driver, "exit").then(([exitCode]) => {
      throw new Error(`xvfb-run WebKitWebDriver exited with code ${exitCode}. .ci/run installs both.`);
    }),
  ]);

  async function stop() {
    process.kill(-driver.pid);
    await rm(temporaryDirectory, { recursive: true, force: true, maxRetries: 3 });
  }

  async function sendCommand(commandPath: string, parameters: object) {
    const response = await fetch(`http://127.0.0.1:${port}${commandPath}`, {
      method: "POST",
      body: JSON.stringify(parameters),
    });
    const { value } = await response.json();
    if (!response.ok) throw new Error(`${commandPath} failed with ${value.error}: ${value.message}`);
    return value;
  }

  try {
    const { sessionId } = await sendCommand("/session", { capabilities: {} });
    const sessionPath = `/session/${sessionId}`;
    return {
      stop,
      openUrl: (url: string) => sendCommand(`${sessionPath}/url`, { url }),
      /** Calls `pageFunction` in the page. It can't use variables of this process. */
      evaluate: (pageFunction, ...args) =>
        sendCommand(`${sessionPath}/execute/sync`, {
          script: `return (${pageFunction})(...arguments)`,
          args,
        }),
      clickAt(x: number, y: number) {
        const actions = [
          { type: "pointerMove", x: Math.round(x), y: Math.round(y) },
          { type: "pointerDown", button: 0 },
          { type: "pointerUp", button: 0 },
        ];
        return sendCommand(`${sessionPath}/actions`, {
          actions: [{ type: "pointer", id: "mouse", actions }],
        });
      },
    };
  } catch (error) {
    await stop();
    throw error;
  }
}
