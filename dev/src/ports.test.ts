import { once } from "node:events";
import { createServer } from "node:net";
import { expect, onTestFinished, test } from "vitest";
import { assertPortsAvailable } from "./ports";

test("a busy port's error names the port and its setting", async () => {
  const listener = createServer().listen(0, "127.0.0.1");
  onTestFinished(() => void listener.close());
  await once(listener, "listening");
  const { port } = listener.address();

  await expect(assertPortsAvailable("127.0.0.1", { METRO_PORT: port })).rejects.toThrow(
    `Port ${port} is already in use. Stop the program that uses it, or set METRO_PORT.`,
  );
});
