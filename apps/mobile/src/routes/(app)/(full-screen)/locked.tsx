export { LockScreen as default } from "../../../features/accounts/lock-screen";
