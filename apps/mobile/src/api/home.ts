import { homeSchema, type Home } from "@mantel/contract/home";
import { useQuery, type Query } from "./query";

export function useHome(onResponse: (home: Home) => void): Query<Home> {
  return useQuery("/api/home", homeSchema, { onResponse });
}
