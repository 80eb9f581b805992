export { AppStack as default } from "../../features/shell/app-stack";

export const unstable_settings = { anchor: "(tabs)" };
