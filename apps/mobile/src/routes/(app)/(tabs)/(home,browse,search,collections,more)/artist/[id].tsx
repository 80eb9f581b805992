import { ArtistScreen } from "../../../../../features/item-detail/artist-screen";
import { createRoute } from "../../../../../shell/create-route";

export default createRoute(({ id }) => <ArtistScreen key={id} artistId={id} />);
