export { PasswordSheet as default } from "../../../features/accounts/password-sheet";
