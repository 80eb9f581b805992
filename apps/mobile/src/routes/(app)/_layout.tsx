export { AppStack as default } from "../../features/shell/app-stack";
export { CrashScreen as ErrorBoundary } from "../../features/shell/crash-screen";

export const unstable_settings = { anchor: "(tabs)" };
