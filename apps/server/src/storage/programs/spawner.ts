import { fork } from "node:child_process";
import { Readable } from "node:stream";
import type { ProgramExit, ProgramRequest, RunningProgram } from "./local-program";
import type { SpawnerCommand, SpawnerEvent } from "./spawner-process";

interface RemoteProgram {
  outputs: Readable[];
  resolveExit: (exit: ProgramExit) => void;
}

/** A child process that opens no media, and starts programs in place of this process. */
export class Spawner {
  isRunning = true;
  private lastId = 0;
  private readonly programs = new Map<number, RemoteProgram>();
  private readonly child = fork(new URL("./spawner-process.mjs", import.meta.url), {
    execArgv: [],
    serialization: "advanced",
    stdio: ["ignore", "ignore", "inherit", "ipc"],
  });

  constructor() {
    this.child.on("message", (event: SpawnerEvent) => {
      if (event.type === "exit") this.finishProgram(event.id, event.exit);
      else this.programs.get(event.id)?.outputs[event.outputIndex]?.push(event.chunk);
    });
    this.child.on("error", () => this.handleExit()).on("exit", () => this.handleExit());
    this.child.unref();
    this.child.channel?.unref();
  }

  startProgram(request: ProgramRequest): RunningProgram {
    const id = ++this.lastId;
    const createOutput = (outputIndex: number): Readable =>
      new Readable({ read: () => this.sendCommand({ id, type: "resume", outputIndex }) });
    const extraOutputs = Array.from({ length: request.extraOutputCount ?? 0 }, (_, index) =>
      createOutput(2 + index),
    );
    const outputs: RunningProgram["outputs"] = [createOutput(0), createOutput(1), ...extraOutputs];
    const exit = new Promise<ProgramExit>((resolveExit) => this.programs.set(id, { outputs, resolveExit }));
    this.sendCommand({ id, type: "start", request });
    return { outputs, exit, kill: () => this.sendCommand({ id, type: "kill" }) };
  }

  private sendCommand(command: SpawnerCommand): void {
    if (this.isRunning) this.child.send(command);
  }

  private finishProgram(id: number, exit: ProgramExit): void {
    const program = this.programs.get(id);
    this.programs.delete(id);
    for (const output of program?.outputs ?? []) output.push(null);
    program?.resolveExit(exit);
  }

  private handleExit(): void {
    this.isRunning = false;
    for (const id of this.programs.keys()) this.finishProgram(id, { code: null, signal: "SIGKILL" });
  }
}
