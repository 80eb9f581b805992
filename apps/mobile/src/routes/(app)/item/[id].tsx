import { ItemScreen } from "../../../features/item-detail/item-screen";
import { createRoute } from "../../../shell/create-route";

export default createRoute(({ id }) => <ItemScreen key={id} itemId={id} />);
