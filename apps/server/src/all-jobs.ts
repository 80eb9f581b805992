import type { Job } from "./jobs/job";

export const ALL_JOBS: Job<never>[] = [];
