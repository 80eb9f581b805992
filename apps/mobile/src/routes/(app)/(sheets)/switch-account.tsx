export { SwitchAccountSheet as default } from "../../../features/accounts/account-list";
