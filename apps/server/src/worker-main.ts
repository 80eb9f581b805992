import { ALL_JOBS } from "./all-jobs";
import { startJobWorker } from "./jobs/worker";
import { openContext, closeContext } from "./open-context";
import { readSettings } from "./settings";
import { stopOnSignal } from "./shutdown";
import { exitWithError } from "./startup-error";

try {
  const context = await openContext(readSettings(process.env));
  const worker = await startJobWorker(context, ALL_JOBS);
  context.logger.info("Worker started");
  stopOnSignal(async () => {
    await worker.stop();
    await closeContext(context);
  });
} catch (error) {
  exitWithError(error);
}
