import { fileURLToPath } from "node:url";

/** `apps/server`: this module is one level below it, both in `src` and when bundled into `dist`. */
export const PACKAGE_DIRECTORY = fileURLToPath(new URL("..", import.meta.url));
