import { hasFuseMount } from "../mount-table";
import { startLocalProgram, type ProgramRequest, type RunningProgram } from "./local-program";
import { Spawner } from "./spawner";

// A new process closes the descriptors that it inherits, and `spawn` blocks the event loop until it has. Closing
// a file of a hung FUSE mount blocks, so one open stream there would stop the server at its next `spawn`.

let spawner: Spawner | undefined;

/** Call it before opening a media file, so that the spawner inherits no descriptor of a FUSE mount. */
export function prepareSpawner(): void {
  if (!spawner?.isRunning) spawner = hasFuseMount() ? new Spawner() : undefined;
}

export function startProgram(request: ProgramRequest): RunningProgram {
  prepareSpawner();
  return spawner ? spawner.startProgram(request) : startLocalProgram(request);
}
