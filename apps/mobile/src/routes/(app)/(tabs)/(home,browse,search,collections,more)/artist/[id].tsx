import { ArtistScreen } from "../../../../../features/item-detail/artist-screen";
import { DetailLoader } from "../../../../../items/states/detail-loader";
import { createRoute } from "../../../../../shell/create-route";

export default createRoute(({ id }) => <DetailLoader key={id} itemId={id} component={ArtistScreen} />);
