export { ApproveCodeSheet as default } from "../../../features/television/approve-code-sheet";
