export { ConnectionSheet as default } from "../../../features/settings/connection-views";
