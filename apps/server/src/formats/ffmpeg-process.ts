import { spawn } from "node:child_process";
import type { Readable } from "node:stream";
import { assertFileReadable } from "./file-bytes";

const RETAINED_ERROR_LENGTH = 2000;

export interface MediaProcess {
  pid: number | undefined;
  stdout: Readable;
  /** File descriptors 3 and up, as many as `extraOutputCount`. */
  extraOutputs: Readable[];
  /** Resolves when the process exits with code 0, and otherwise rejects with the end of its standard error. */
  waitForExit: () => Promise<void>;
}

export interface MediaProcessOptions {
  abortSignal?: AbortSignal;
  extraOutputCount?: number;
  input?: string;
  /** ffmpeg takes a read error for the file's end and exits with 0, so `waitForExit` checks this file too. */
  inputPath?: string;
}

/**
 * Starts a long-running ffmpeg or ffprobe. Have it write only to pipes: a reader that pauses then throttles
 * it, and if this process is killed, its next write fails and it exits.
 */
export function startMediaProcess(
  program: "ffmpeg" | "ffprobe",
  programArguments: string[],
  { abortSignal, extraOutputCount = 0, input, inputPath }: MediaProcessOptions = {},
): MediaProcess {
  const child = spawn(program, ["-v", "error", ...programArguments], {
    stdio: Array.from({ length: 3 + extraOutputCount }, () => "pipe" as const),
    signal: abortSignal,
    // After SIGTERM, ffmpeg would still try to flush into a full pipe.
    killSignal: "SIGKILL",
  });
  // An early exit breaks this pipe; the exit code reports the cause.
  child.stdin.on("error", () => undefined).end(input);

  let errorText = "";
  child.stderr.on(
    "data",
    (chunk: Buffer) => (errorText = (errorText + chunk.toString()).slice(-RETAINED_ERROR_LENGTH)),
  );
  const failure = new Promise<Error | undefined>((resolve) => {
    child.on("error", resolve);
    child.on("close", (code, signal) =>
      resolve(
        code === 0 ? undefined : new Error(`${program} exited with ${signal ?? code}: ${errorText.trim()}`),
      ),
    );
  });

  return {
    pid: child.pid,
    stdout: child.stdout,
    extraOutputs: child.stdio.slice(3) as Readable[],
    async waitForExit() {
      const error = await failure;
      if (inputPath !== undefined) await assertFileReadable(inputPath);
      if (error) throw error;
    },
  };
}
