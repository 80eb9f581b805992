import { libraryKindSchema } from "@mantel/contract/libraries";
import { LibraryFiltersSheet } from "../../../features/library/library-filters-sheet";
import { createRoute } from "../../../shell/create-route";

export default createRoute<{ kind?: string }>(({ kind }) => (
  <LibraryFiltersSheet kind={libraryKindSchema.catch("movies").parse(kind)} />
));
