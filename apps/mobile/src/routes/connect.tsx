export { ConnectScreen as default } from "../features/accounts/connect/connect-screen";
