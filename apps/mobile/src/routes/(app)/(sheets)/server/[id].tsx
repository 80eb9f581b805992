import { ServerSheet } from "../../../../features/accounts/server-sheet";
import { createRoute } from "../../../../shell/create-route";

export default createRoute(({ id }) => <ServerSheet serverId={id} />);
