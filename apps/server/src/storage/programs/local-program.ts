import { spawn } from "node:child_process";
import { constants, setPriority } from "node:os";
import type { Readable } from "node:stream";

export interface ProgramRequest {
  program: string;
  programArguments: string[];
  /** The standard input. Default: empty. */
  input?: string;
  /** Pipes on file descriptors 3 and up. */
  extraOutputCount?: number;
  isLowPriority?: boolean;
}

export interface ProgramExit {
  code: number | null;
  signal: NodeJS.Signals | null;
  /** Why the program couldn't be started. */
  startError?: string;
}

export interface RunningProgram {
  /** Standard output, standard error, and the extra outputs. */
  outputs: [Readable, Readable, ...Readable[]];
  /** Never rejects. */
  exit: Promise<ProgramExit>;
  /** With SIGKILL, because after SIGTERM, ffmpeg would still try to flush into a full pipe. */
  kill: () => void;
}

/** Starts the program as a child of this process. */
export function startLocalProgram(request: ProgramRequest): RunningProgram {
  const { program, programArguments, input, extraOutputCount = 0, isLowPriority } = request;
  const child = spawn(program, programArguments, {
    stdio: Array.from({ length: 3 + extraOutputCount }, () => "pipe" as const),
  });
  // An early exit breaks this pipe; the exit code reports the cause.
  child.stdin.on("error", () => undefined).end(input);
  if (isLowPriority && child.pid) setPriority(child.pid, constants.priority.PRIORITY_LOW);
  return {
    outputs: [child.stdout, child.stderr, ...(child.stdio.slice(3) as Readable[])],
    exit: new Promise((resolve) => {
      child.on("error", ({ message }) => resolve({ code: null, signal: null, startError: message }));
      child.on("close", (code, signal) => resolve({ code, signal }));
    }),
    kill: () => void child.kill("SIGKILL"),
  };
}
