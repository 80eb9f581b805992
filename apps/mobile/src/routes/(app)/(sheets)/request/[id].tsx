import { RequestSheet } from "../../../../features/requests/request-sheet";
import { createRoute } from "../../../../shell/create-route";

export default createRoute(({ id }) => <RequestSheet requestId={id} />);
