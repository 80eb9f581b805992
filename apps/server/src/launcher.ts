import { fork } from "node:child_process";
import { pathToFileURL } from "node:url";
import { hasFuseMount } from "./storage/mount-table";
import { THREAD_POOL_SIZE } from "./storage/thread-pool";
import { STOP_SIGNALS, SUPERVISION_VARIABLE } from "./supervision";

/**
 * No signal ends a thread that waits for a hung FUSE daemon, so its process can't exit. This process opens no
 * media, and exits as soon as its child has stopped working.
 */
function superviseChild(modulePath: string): void {
  const child = fork(modulePath, { env: { ...process.env, [SUPERVISION_VARIABLE]: "1" } });
  // As a message, because the child may get the signal too, and a second one would end it at once.
  for (const signal of STOP_SIGNALS) process.once(signal, () => child.send(signal));
  child.on("message", () => process.exit(0));
  child.on("exit", (code) => process.exit(code ?? 1));
}

/** Starts the built server or worker. It is CommonJS, because loading an ES module fixes the thread pool's size. */
export function launchService(modulePath: string): void {
  process.env.UV_THREADPOOL_SIZE = String(THREAD_POOL_SIZE);
  if (hasFuseMount()) superviseChild(modulePath);
  else void import(pathToFileURL(modulePath).href);
}
