import { analyzeArtworkJob } from "./artwork/analysis-job";
import { dailyBackupJob } from "./backups/backups";
import type { Job } from "./jobs/job";
import { PLAYBACK_JOBS } from "./playback/jobs";
import { deleteUnusedComicsJob } from "./reading/page-archive";
import { indexBatchJob } from "./scanner/batches";
import { scanLibraryJob } from "./scanner/scan-jobs";
import { scheduleScansJob } from "./scanner/schedule";
import { advanceDownloadsJob, scheduleDownloadCheckJob } from "./acquisition/jobs";
import { scheduleSyncsJob, syncLibraryJob } from "./connected-libraries/sync";
import { updateStatisticsJob } from "./catalog/statistics";
import { deleteTemporaryFilesJob } from "./system/temporary-files";

export const ALL_JOBS: Job<never>[] = [
  scanLibraryJob,
  indexBatchJob,
  scheduleScansJob,
  analyzeArtworkJob,
  deleteUnusedComicsJob,
  deleteTemporaryFilesJob,
  dailyBackupJob,
  updateStatisticsJob,
  syncLibraryJob,
  scheduleSyncsJob,
  advanceDownloadsJob,
  scheduleDownloadCheckJob,
  ...PLAYBACK_JOBS,
];
