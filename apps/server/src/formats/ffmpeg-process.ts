import type { Readable } from "node:stream";
import { finished } from "node:stream/promises";
import { assertFileReadable, monitorFile } from "../storage/external-reads";
import type { ProgramExit, ProgramRequest } from "../storage/programs/local-program";
import { startProgram } from "../storage/programs/programs";
import { getVolume } from "../storage/volumes";

const RETAINED_ERROR_LENGTH = 2000;

export interface MediaProcess {
  stdout: Readable;
  /** File descriptors 3 and up, as many as `extraOutputCount`. */
  extraOutputs: Readable[];
  /** Resolves when the process exits with code 0, and otherwise rejects with `MediaProcessError`. */
  waitForExit: () => Promise<void>;
}

export interface MediaProcessOptions extends Pick<
  ProgramRequest,
  "input" | "extraOutputCount" | "isLowPriority"
> {
  /** Kills the process. Its outputs and `waitForExit` then fail with the signal's reason. */
  abortSignal?: AbortSignal;
  /**
   * The process is killed if this file's volume becomes unresponsive. ffmpeg takes a read error for the file's end
   * and exits with 0, so `waitForExit` checks the file too.
   */
  inputPath?: string;
}

export class MediaProcessError extends Error {
  constructor(
    program: string,
    readonly exit: ProgramExit,
    /** The start of the standard error, which names the first cause. */
    readonly errorText: string,
  ) {
    super(exit.startError ?? `${program} exited with ${exit.signal ?? exit.code}: ${errorText.trim()}`);
  }
}

/**
 * Starts ffmpeg or ffprobe. Have it write only to pipes: a reader that pauses then throttles it, and if this
 * process is killed, its next write fails and it exits.
 */
export function startMediaProcess(
  program: "ffmpeg" | "ffprobe",
  programArguments: string[],
  { abortSignal, inputPath, ...options }: MediaProcessOptions = {},
): MediaProcess {
  abortSignal?.throwIfAborted();
  if (inputPath !== undefined) getVolume(inputPath).assertResponsive();
  const { outputs, exit, kill } = startProgram({
    program,
    programArguments: ["-v", "error", ...programArguments],
    ...options,
  });
  const [stdout, stderr, ...extraOutputs] = outputs;

  let errorText = "";
  stderr.on(
    "data",
    (chunk: Buffer) => (errorText = (errorText + chunk.toString()).slice(0, RETAINED_ERROR_LENGTH)),
  );

  const failure = new Promise<Error | undefined>((resolve) => {
    const stopMonitoring = inputPath === undefined ? undefined : monitorFile(inputPath, abandonProcess);
    const handleAbort = (): void => abandonProcess(abortSignal?.reason as Error);
    function settlePromise(error: Error | undefined): void {
      stopMonitoring?.();
      abortSignal?.removeEventListener("abort", handleAbort);
      resolve(error);
    }
    /** A process that is blocked on a mount may not exit, so nothing waits for it. */
    function abandonProcess(error: Error): void {
      kill();
      for (const output of outputs) output.on("error", () => undefined).destroy(error);
      settlePromise(error);
    }
    abortSignal?.addEventListener("abort", handleAbort);
    void Promise.all([exit, finished(stderr).catch(() => undefined)]).then(([result]) =>
      settlePromise(result.code === 0 ? undefined : new MediaProcessError(program, result, errorText)),
    );
  });

  return {
    stdout,
    extraOutputs,
    async waitForExit() {
      const error = await failure;
      if (inputPath !== undefined) await assertFileReadable(inputPath);
      if (error) throw error;
    },
  };
}
