import { homeSchema, type Home } from "@mantel/contract/home";
import { useQuery, type Query } from "./query";

export function useHome(): Query<Home> {
  return useQuery("/api/home", homeSchema);
}
