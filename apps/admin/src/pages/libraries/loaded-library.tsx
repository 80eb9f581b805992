import type { ManagedLibrary } from "@mantel/contract/library-management";
import type { ReactNode } from "react";
import { Redirect } from "wouter";
import { useLibraries } from "../../api/libraries";
import { Loaded } from "../../ui/loaded";

/** Leaves for the list of libraries when this one has been removed. */
export function LoadedLibrary({
  libraryId,
  children,
}: {
  libraryId: string;
  children: (library: ManagedLibrary) => ReactNode;
}): ReactNode {
  return (
    <Loaded query={useLibraries()} skeleton="page">
      {(libraries) => {
        const library = libraries.find(({ id }) => id === libraryId);
        return library ? children(library) : <Redirect to="/libraries" replace />;
      }}
    </Loaded>
  );
}
