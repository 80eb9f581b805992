export { ApproveCodeSheet as default } from "../../../features/accounts/television/approve-code-sheet";
