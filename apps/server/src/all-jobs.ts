import { deleteExpiredLoginsJob } from "./accounts/login-cleanup";
import { analyzeArtworkJob } from "./artwork/analysis-job";
import { dailyBackupJob } from "./backups/backups";
import { deleteOutdatedDerivedFilesJob } from "./catalog/derived-files";
import { updateStatisticsJob } from "./catalog/statistics";
import { deleteExpiredDownloadsJob } from "./downloads/cleanup";
import { prepareDownloadJob } from "./downloads/preparations";
import type { Job } from "./jobs/job";
import type { ApplicationContext } from "./open-context";
import { PLAYBACK_JOBS } from "./playback/jobs";
import { scheduleSyncsJob, syncLibraryJob } from "./plugins/connected-libraries/sync";
import { advanceDownloadsJob, scheduleDownloadCheckJob } from "./requests/acquisition/jobs";
import { indexBatchJob } from "./scanner/batches";
import { deleteRemovedLibrariesJob } from "./scanner/libraries/removal";
import { scanLibraryJob } from "./scanner/scan-jobs";
import { scheduleScansJob } from "./scanner/schedule";
import { trimCacheJob } from "./system/cache-trim";
import { deleteTemporaryFilesJob } from "./system/temporary-files";

export const ALL_JOBS: Job<never, ApplicationContext>[] = [
  scanLibraryJob,
  indexBatchJob,
  scheduleScansJob,
  deleteRemovedLibrariesJob,
  analyzeArtworkJob,
  trimCacheJob,
  deleteOutdatedDerivedFilesJob,
  deleteTemporaryFilesJob,
  deleteExpiredLoginsJob,
  dailyBackupJob,
  updateStatisticsJob,
  syncLibraryJob,
  scheduleSyncsJob,
  advanceDownloadsJob,
  scheduleDownloadCheckJob,
  prepareDownloadJob,
  deleteExpiredDownloadsJob,
  ...PLAYBACK_JOBS,
];
