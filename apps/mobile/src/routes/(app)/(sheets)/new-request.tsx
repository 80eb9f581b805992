export { NewRequestSheet as default } from "../../../features/requests/new-request-sheet";
