import path from "node:path";

export const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, "../..");

/** Git-ignored. Everything in it is generated and can be deleted. */
export const STATE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, ".dev");
export const DEMO_LIBRARY_DIRECTORY = path.join(STATE_DIRECTORY, "library");
export const PREVIEW_DIRECTORY = path.join(REPOSITORY_DIRECTORY, "dev/preview");
export const MOBILE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, "apps/mobile");
