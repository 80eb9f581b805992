import { StartupError } from "@mantel/server/startup-error";
import { once } from "node:events";
import { connect, createServer } from "node:net";
import waitUntil from "p-wait-for";

export function isLoopback(host: string): boolean {
  return ["127.0.0.1", "localhost"].includes(host);
}

/** `ports` maps the name of each setting to its value. */
export async function assertPortsAvailable(host: string, ports: Record<string, number>): Promise<void> {
  const listeners = [];
  try {
    for (const [settingName, port] of Object.entries(ports)) {
      const listener = createServer().listen(port, host);
      listeners.push(listener);
      await once(listener, "listening").catch(({ code }: NodeJS.ErrnoException) => {
        throw new StartupError(
          code === "EADDRINUSE"
            ? `Port ${port} is already in use. Stop the program that uses it, or set ${settingName}.`
            : `Can't listen on ${host}:${port} (${code}). Check HOST and ${settingName}.`,
        );
      });
    }
  } finally {
    for (const listener of listeners) listener.close();
  }
}

async function isListening(port: number): Promise<boolean> {
  const socket = connect(port, "127.0.0.1");
  const [result] = await Promise.allSettled([once(socket, "connect")]);
  socket.destroy();
  return result.status === "fulfilled";
}

export function waitUntilListening(port: number): Promise<void> {
  return waitUntil(() => isListening(port), { interval: 100 });
}
