import { acquisitionSchema } from "@mantel/contract/plugins";
import { z } from "zod";
import { HttpError } from "../../http/errors";
import { callPlugin, getEnabledPlugin, redactMessage, type ConfiguredPlugin } from "../../plugins/calls";
import type { PluginHostContext } from "../../plugins/host-context";
import type { requests } from "../schema";
import type { AcquisitionRow } from "./schema";
import { getAcquisition, searchPlugin, selectExactMatches } from "./suggestions";

/** `startDownload` may transfer the file itself. */
const START_TIMEOUT_MS = 30 * 60_000;
const PERCENT_STEP = 5;

const statusSchema = z.object({
  state: acquisitionSchema.shape.state,
  percent: z.number().min(0).max(100).nullable().catch(null),
  error: z.string().nullable().catch(null),
  // Servarr states an unknown date as the year 1.
  releaseDate: z.iso
    .date()
    .regex(/^[1-9]/)
    .nullable()
    .catch(null),
});

export interface Download {
  request: typeof requests.$inferSelect;
  acquisition: AcquisitionRow;
  saveChange: (change: Partial<AcquisitionRow>) => Promise<unknown>;
  abortSignal: AbortSignal;
}

/** Free text is downloaded only when it names exactly one title, since a guess would fetch the wrong one. */
async function matchTitle(
  context: PluginHostContext,
  configured: ConfiguredPlugin,
  { request, abortSignal }: Download,
): Promise<string> {
  const matches = selectExactMatches(
    await searchPlugin(context, configured, request.kind, request.title, { abortSignal }),
    request.title,
  );
  if (matches[0] && matches.length === 1) return matches[0].candidateId;
  const finding = matches.length === 0 ? "nothing" : `${matches.length} titles`;
  throw new HttpError(
    422,
    "no_single_match",
    `${configured.plugin.name} finds ${finding} called “${request.title}”`,
  );
}

async function startDownload(
  context: PluginHostContext,
  configured: ConfiguredPlugin,
  download: Download,
): Promise<string> {
  const { request, acquisition, saveChange, abortSignal } = download;
  const candidateId = acquisition.candidateId ?? (await matchTitle(context, configured, download));

  let savedPercent = -PERCENT_STEP;
  let pendingSave: Promise<unknown> = Promise.resolve();
  function reportPercent(percent: number): void {
    if (!(percent >= savedPercent + PERCENT_STEP && percent <= 100)) return;
    savedPercent = percent;
    // The final status follows, so a lost intermediate one doesn't matter.
    pendingSave = pendingSave
      .then(() => saveChange({ state: "downloading", percent, error: null }))
      .catch(() => undefined);
  }

  const downloadRequest = { kind: request.kind, title: request.title, candidateId };
  const reference = await callPlugin(
    context,
    configured,
    async (pluginContext) =>
      z
        .string()
        .parse(await getAcquisition(configured).startDownload(pluginContext, downloadRequest, reportPercent)),
    { timeoutMs: START_TIMEOUT_MS, abortSignal },
  ).finally(() => pendingSave);
  await saveChange({ candidateId, reference });
  return reference;
}

/** Starts the download unless it has been started, and returns its status. */
export async function advanceDownload(
  context: PluginHostContext,
  download: Download,
): Promise<Partial<AcquisitionRow> & Pick<AcquisitionRow, "state">> {
  const { acquisition, abortSignal } = download;
  try {
    const configured = await getEnabledPlugin(context, acquisition.pluginId);
    const reference = acquisition.reference ?? (await startDownload(context, configured, download));
    const status = await callPlugin(
      context,
      configured,
      async (pluginContext) =>
        statusSchema.parse(await getAcquisition(configured).getStatus(pluginContext, reference)),
      { abortSignal },
    );
    return {
      ...status,
      error: status.error && `${configured.plugin.name}: ${redactMessage(configured, status.error)}`,
    };
  } catch (error) {
    if (error instanceof HttpError) return { state: "failed", percent: null, error: error.message };
    throw error;
  }
}
