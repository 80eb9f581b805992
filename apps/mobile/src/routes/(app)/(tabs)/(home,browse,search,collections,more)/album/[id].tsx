import { AlbumScreen } from "../../../../../features/item-detail/album-screen";
import { DetailLoader } from "../../../../../items/states/detail-loader";
import { createRoute } from "../../../../../shell/create-route";

export default createRoute(({ id }) => <DetailLoader key={id} itemId={id} component={AlbumScreen} />);
