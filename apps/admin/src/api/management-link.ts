import { startSession } from "./client";

/** Signs in with the app's link, `#link=CODE&page=NAME`, if that opened the pages. */
export async function redeemManagementLink(): Promise<void> {
  const parameters = new URLSearchParams(location.hash.slice(1));
  const code = parameters.get("link");
  if (code === null) return;
  // After a failure, the pages ask for a password.
  await Promise.allSettled([startSession("/api/auth/management-link", { code })]);
  history.replaceState(null, "", `#/${parameters.get("page") ?? ""}`);
}
