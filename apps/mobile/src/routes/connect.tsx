export { ConnectScreen as default } from "../features/connect/connect-screen";
