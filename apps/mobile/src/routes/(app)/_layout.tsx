export { AppStack as default } from "../../shell/app-stack";
export { CrashScreen as ErrorBoundary } from "../../shell/crash-screen";

export const unstable_settings = { anchor: "(tabs)" };
