import { GalleryScreen } from "../../../../../features/gallery/gallery-screen";
import { DetailLoader } from "../../../../../items/states/detail-loader";
import { createRoute } from "../../../../../shell/create-route";

export default createRoute(({ id }) => <DetailLoader itemId={id} component={GalleryScreen} />);
