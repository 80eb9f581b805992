export { TabShell as default } from "../../../shell/tab-shell";
