import { libraryKindSchema } from "@mantel/contract/libraries";
import { LibraryPickerSheet } from "../../../features/library/library-picker-sheet";
import { createRoute } from "../../../shell/create-route";

export default createRoute<{ kind?: string }>(({ kind }) => (
  <LibraryPickerSheet kind={libraryKindSchema.catch("movies").parse(kind)} />
));
