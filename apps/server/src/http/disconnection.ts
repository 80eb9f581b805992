import type { FastifyReply } from "fastify";
import { HttpError } from "./errors";

/** Fires when the client disconnects before the response is complete. Its reason is an error that isn't logged. */
export function getDisconnectionSignal({ raw }: FastifyReply): AbortSignal {
  const disconnection = new AbortController();
  const abortIfIncomplete = (): void => {
    if (!raw.writableFinished)
      disconnection.abort(new HttpError(499, "client_disconnected", "The client disconnected"));
  };
  if (raw.destroyed) abortIfIncomplete();
  else raw.once("close", abortIfIncomplete);
  return disconnection.signal;
}
