import { setTimeout as sleep } from "node:timers/promises";
import type { FastifyRequest } from "fastify";
import type { App } from "./app";
import { HttpError } from "./errors";

/** A handler can block without end, as on a write to a hung data directory. */
const CLOSE_TIMEOUT_MS = 10_000;

/** Closing a connection doesn't end its handler, which may still write files. This makes `app.close` wait. */
export function awaitHandlersOnClose(app: App): void {
  const runningRequests = new Set<FastifyRequest>();
  let onIdle: (() => void) | undefined;
  let isClosing = false;

  function removeRequest(request: FastifyRequest): void {
    runningRequests.delete(request);
    if (runningRequests.size === 0) onIdle?.();
  }

  app.addHook("onRoute", (route) => {
    const { handler } = route;
    route.handler = function (request, reply) {
      if (isClosing) throw new HttpError(503, "shutting_down", "The server is shutting down");
      runningRequests.add(request);
      // An error that is thrown here reaches the `onSend` hook.
      const result: unknown = handler.call(this, request, reply);
      const removeHandler = (): void => removeRequest(request);
      if (result instanceof Promise) result.then(removeHandler, removeHandler);
      else removeHandler();
      return result;
    };
  });

  // A handler that returns its reply never settles if the response is cut short, as a stream is at every seek.
  app.addHook("onSend", (request, _reply, _payload, done) => {
    removeRequest(request);
    done();
  });

  app.addHook("onClose", async () => {
    isClosing = true;
    if (runningRequests.size === 0) return;
    await Promise.race([
      new Promise<void>((resolve) => (onIdle = resolve)),
      sleep(CLOSE_TIMEOUT_MS, null, { ref: false }),
    ]);
  });
}
