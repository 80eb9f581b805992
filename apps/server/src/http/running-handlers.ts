import { setTimeout as sleep } from "node:timers/promises";
import type { App } from "./app";
import { HttpError } from "./errors";

/** A handler can block without end, as on a read from a hung network mount. */
const CLOSE_TIMEOUT_MS = 10_000;

/** Closing a connection doesn't end its handler, which may still write files. This makes `app.close` wait. */
export function awaitHandlersOnClose(app: App): void {
  const runningHandlers = new Set<Promise<unknown>>();
  let isClosing = false;

  app.addHook("onRoute", (route) => {
    const { handler } = route;
    route.handler = function (request, reply) {
      if (isClosing) throw new HttpError(503, "shutting_down", "The server is shutting down");
      const result: unknown = handler.call(this, request, reply);
      if (result instanceof Promise) {
        const removeHandler = (): boolean => runningHandlers.delete(result);
        runningHandlers.add(result);
        result.then(removeHandler, removeHandler);
      }
      return result;
    };
  });

  app.addHook("onClose", async () => {
    isClosing = true;
    await Promise.race([Promise.allSettled(runningHandlers), sleep(CLOSE_TIMEOUT_MS, null, { ref: false })]);
  });
}
