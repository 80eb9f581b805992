export { PinSheet as default } from "../../../features/accounts/pin-sheet";
