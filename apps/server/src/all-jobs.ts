import type { Job } from "./jobs/job";
import { PLAYBACK_JOBS } from "./playback/jobs";

export const ALL_JOBS: Job<never>[] = [...PLAYBACK_JOBS];
