export { RootStack as default } from "../features/shell/root-stack";
