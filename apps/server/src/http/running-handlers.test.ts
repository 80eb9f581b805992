import { once } from "node:events";
import { get } from "node:http";
import { PassThrough } from "node:stream";
import { setTimeout as sleep } from "node:timers/promises";
import Fastify from "fastify";
import { expect, test } from "vitest";
import { awaitHandlersOnClose } from "./running-handlers";

test("closing doesn't wait for a handler whose stream the client cut short", async () => {
  const app = Fastify({ forceCloseConnections: true });
  awaitHandlersOnClose(app);
  const endlessStream = new PassThrough();
  endlessStream.write("start");
  app.get("/", async (_request, reply) => reply.send(endlessStream));
  const [response] = await once(get(await app.listen({ host: "127.0.0.1", port: 0 })), "response");
  response.destroy();

  const outcome = await Promise.race([
    app.close().then(() => "closed"),
    sleep(5000, "waiting", { ref: false }),
  ]);

  expect(outcome).toBe("closed");
});
