import { librarySchema, type Library } from "@mantel/contract/libraries";
import { useQuery, type Query } from "./query";

const librariesSchema = librarySchema.array();

export function useLibraries(): Query<Library[]> {
  return useQuery("/api/libraries", librariesSchema);
}
