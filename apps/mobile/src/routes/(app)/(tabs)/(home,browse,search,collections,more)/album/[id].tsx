import { AlbumScreen } from "../../../../../features/item-detail/album-screen";
import { createRoute } from "../../../../../shell/create-route";

export default createRoute(({ id }) => <AlbumScreen key={id} albumId={id} />);
