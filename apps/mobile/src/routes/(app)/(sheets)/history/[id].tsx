import { HistorySheet } from "../../../../features/item-detail/history-sheet";
import { createRoute } from "../../../../shell/create-route";

export default createRoute(({ id }) => <HistorySheet itemId={id} />);
