import { LibraryScreen } from "../../../../features/library/library-screen";
import { createRoute } from "../../../../shell/create-route";

export default createRoute<{ kind?: string }>(({ kind }) => <LibraryScreen requestedKind={kind} />);
