import { queueArtworkAnalysis } from "./artwork/analysis-job";
import { deleteUnusedArtwork } from "./artwork/cleanup";
import { queueStatisticsUpdate } from "./catalog/statistics";
import { updateEditionLinks } from "./editions/automatic-links";
import { queueSyncs } from "./plugins/connected-libraries/sync";
import { fulfilRequests } from "./requests/fulfilment";
import type { ScanCompletionStep } from "./scanner/scanner-context";

export const SCAN_COMPLETION_STEPS: ScanCompletionStep[] = [
  updateEditionLinks,
  ({ database }) => fulfilRequests(database),
  ({ database }, library) => queueSyncs(database, library.id),
  deleteUnusedArtwork,
  ({ database }) => queueArtworkAnalysis(database),
  ({ database }) => queueStatisticsUpdate(database),
];
