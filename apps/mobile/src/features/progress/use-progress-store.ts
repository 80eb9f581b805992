import { useConnection } from "../../api/session";
import { getProgressStore, type ProgressStore } from "./progress-store";

export function useProgressStore(): ProgressStore {
  return getProgressStore(useConnection());
}
