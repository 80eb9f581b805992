import {
  startLocalProgram,
  type ProgramExit,
  type ProgramRequest,
  type RunningProgram,
} from "./local-program";

// The entry point of the process that `Spawner` starts.

export type SpawnerCommand = { id: number } & (
  { type: "start"; request: ProgramRequest } | { type: "resume"; outputIndex: number } | { type: "kill" }
);

export type SpawnerEvent = { id: number } & (
  { type: "data"; outputIndex: number; chunk: Buffer } | { type: "exit"; exit: ProgramExit }
);

const programs = new Map<number, RunningProgram>();

function sendEvent(event: SpawnerEvent): void {
  process.send?.(event);
}

function startProgram(id: number, request: ProgramRequest): void {
  const program = startLocalProgram(request);
  programs.set(id, program);
  for (const [outputIndex, output] of program.outputs.entries()) {
    output.on("data", (chunk: Buffer) => {
      // Until the "resume" command, so that a reader that pauses throttles the program.
      output.pause();
      sendEvent({ id, type: "data", outputIndex, chunk });
    });
  }
  void program.exit.then((exit) => {
    programs.delete(id);
    sendEvent({ id, type: "exit", exit });
  });
}

function killProgram(program: RunningProgram): void {
  program.kill();
  for (const output of program.outputs) output.destroy();
}

process.on("message", (command: SpawnerCommand) => {
  const program = programs.get(command.id);
  if (command.type === "start") startProgram(command.id, command.request);
  else if (command.type === "resume") program?.outputs[command.outputIndex]?.resume();
  else if (program) killProgram(program);
});

process.on("disconnect", () => {
  programs.forEach(killProgram);
  process.exit(0);
});
