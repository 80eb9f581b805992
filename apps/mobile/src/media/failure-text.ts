import { getErrorMessage, isNotFound } from "../api/errors";

export const FILE_GONE_MESSAGE = "This file is no longer on the server";

/** The sentence that the user sees when the request for a source fails with `error`. */
export function getPlaybackErrorMessage(error: unknown): string {
  return isNotFound(error) ? FILE_GONE_MESSAGE : getErrorMessage(error);
}
