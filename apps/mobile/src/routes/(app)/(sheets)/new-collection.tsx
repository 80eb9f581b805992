import { NewCollectionSheet } from "../../../features/collections/name-sheets";
import { createRoute } from "../../../shell/create-route";

export default createRoute<{ itemId?: string }>(({ itemId }) => <NewCollectionSheet itemId={itemId} />);
