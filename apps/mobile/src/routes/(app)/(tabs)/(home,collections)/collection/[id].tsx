import { CollectionScreen } from "../../../../../features/collections/collection-screen";
import { createRoute } from "../../../../../shell/create-route";

export default createRoute(({ id }) => <CollectionScreen collectionId={id} />);
