import { spawn } from "node:child_process";
import type { Readable } from "node:stream";
import { assertFileReadable, monitorFile } from "../storage/external-reads";
import { getVolume } from "../storage/volumes";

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
  /**
   * The process is killed if this file's volume becomes unresponsive. ffmpeg takes a read error for the file's end
   * and exits with 0, so `waitForExit` checks the file too.
   */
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
  if (inputPath !== undefined) getVolume(inputPath).assertResponsive();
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
  const outputs = [child.stdout, ...(child.stdio.slice(3) as Readable[])];
  let stopMonitoring: (() => void) | undefined;
  const failure = new Promise<Error | undefined>((resolve) => {
    child.on("error", resolve);
    child.on("close", (code, signal) =>
      resolve(
        code === 0 ? undefined : new Error(`${program} exited with ${signal ?? code}: ${errorText.trim()}`),
      ),
    );
    if (inputPath === undefined) return;
    stopMonitoring = monitorFile(inputPath, (error) => {
      resolve(error);
      child.kill("SIGKILL");
      // A process that is blocked on a mount may not exit, so its outputs wouldn't end.
      for (const output of outputs) output.on("error", () => undefined).destroy(error);
    });
  });
  void failure.then(() => stopMonitoring?.());

  return {
    pid: child.pid,
    stdout: child.stdout,
    extraOutputs: outputs.slice(1),
    async waitForExit() {
      const error = await failure;
      if (inputPath !== undefined) await assertFileReadable(inputPath);
      if (error) throw error;
    },
  };
}
