import { router } from "expo-router";

/** Closes the current screen or sheet. A route that a link opened has nothing below it, so Home replaces it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
